import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { StatusMessage } from '../../../components/ui/StatusMessage';

/** Plays from the moment it is mounted. Unmounting releases the player. */
export function VideoSlide({ url }: { url: string }) {
  const player = useVideoPlayer(url);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) =>
      setHasFailed(status === 'error'),
    );
    player.play();
    return () => subscription.remove();
  }, [player]);

  if (hasFailed) {
    return (
      <StatusMessage
        tone="error"
        icon="videocam-off-outline"
        title="We couldn’t play this video"
        message="Check your connection and try again."
        action={{
          label: 'Try again',
          onPress: () => void player.replaceAsync(url).then(() => player.play()),
        }}
      />
    );
  }
  return <VideoView testID="video" player={player} playsInline style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
