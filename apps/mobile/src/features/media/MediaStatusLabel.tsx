import type { MediaItem } from './mediaItems';
import { usePercentStore } from './queue/activityStore';
import { retryUpload } from './queue/retries';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useIsOnline } from '../../services/query/useIsOnline';

const LABELS = {
  preparing: 'Preparing',
  waiting: 'Waiting to upload',
  processing: 'Finishing up',
  pendingElsewhere: 'Uploading from another device',
  uploaded: 'Uploaded',
};

/** `name` identifies the item to a screen reader: "photo 2". */
type MediaStatusLabelProps = { item: MediaItem; name: string };

export function MediaStatusLabel({ item, name }: MediaStatusLabelProps) {
  const { id, status } = item;
  const percent = usePercentStore((percents) => percents[id] ?? 0);
  const isOnline = useIsOnline();
  const isAwaitingConnection =
    !isOnline && (status.kind === 'waiting' || status.kind === 'processing');

  if (status.kind === 'failed') {
    return (
      <Stack gap="xs" align="flex-start">
        <Text variant="caption" color="error" accessibilityLiveRegion="polite">
          {status.message}
        </Text>
        {status.canRetry && (
          <TextButton
            inline
            label="Try again"
            aria-label={`Try again, ${name}`}
            onPress={() => retryUpload(id)}
          />
        )}
      </Stack>
    );
  }
  if (status.kind === 'uploading') {
    return (
      <Stack gap="xs">
        <Text variant="caption" color="secondary">
          Uploading {percent}%
        </Text>
        <ProgressBar progress={percent / 100} label={`Uploading ${name}`} />
      </Stack>
    );
  }
  return (
    <Text variant="caption" color={isAwaitingConnection ? 'warning' : 'secondary'}>
      {isAwaitingConnection ? 'Waiting for signal' : LABELS[status.kind]}
    </Text>
  );
}
