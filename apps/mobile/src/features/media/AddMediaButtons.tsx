import { MAX_COUNTS } from './limits';
import { type PickTarget, useMediaPicking } from './useMediaPicking';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';

const BUTTONS = {
  photo: [
    { source: 'camera', label: 'Camera', icon: 'camera-outline', name: 'Camera' },
    { source: 'library', label: 'Library', icon: 'images-outline', name: 'Library' },
  ],
  video: [
    { source: 'camera', label: 'Record', icon: 'videocam-outline', name: 'Record a video' },
    { source: 'library', label: 'Choose', icon: 'film-outline', name: 'Choose a video' },
  ],
} as const;

export function AddMediaButtons(target: PickTarget) {
  const { type } = target;
  const { pickFiles, activeSource, error, isFull } = useMediaPicking(target);
  return (
    <Stack>
      {error && <Banner tone="warning" {...error} />}
      {isFull ? (
        <Text variant="caption" color="secondary">
          That’s all {MAX_COUNTS[type]} {type}s. Delete one to add another.
        </Text>
      ) : (
        <Row wrap align="stretch">
          {BUTTONS[type].map(({ source, label, icon, name }) => (
            <Button
              key={source}
              fill
              compact
              variant="secondary"
              label={label}
              aria-label={name}
              icon={icon}
              busy={activeSource === source}
              disabled={activeSource !== null && activeSource !== source}
              onPress={() => void pickFiles(source)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
