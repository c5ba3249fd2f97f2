import { Banner } from '../../components/ui/Banner';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../formatting/numbers';
import { useIsOnline } from '../../services/query/useIsOnline';
import { retryUpload } from '../media/queue/retries';
import { useUploadProgress } from '../media/useListingMedia';

export function UploadProgress({ listingId }: { listingId: string }) {
  const uploads = useUploadProgress(listingId);
  const isOnline = useIsOnline();
  if (!uploads) return null;
  const { uploadedCount, totalCount, stalledIds } = uploads;
  return (
    <Stack gap="sm">
      <Text variant="bodyStrong">
        {uploadedCount} of {totalCount} uploaded
      </Text>
      <ProgressBar label="Uploads" progress={uploadedCount / totalCount} />
      {isOnline && stalledIds.length > 0 && (
        <Banner
          tone="error"
          message={`${formatCount(stalledIds.length, 'upload')} failed. Check your signal.`}
          action={{ label: 'Try again', onPress: () => stalledIds.forEach(retryUpload) }}
        />
      )}
    </Stack>
  );
}
