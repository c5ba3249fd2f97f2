import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Schema } from '../../../services/api/types';
import { motion } from '../../../theme/theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

type ZoomablePhotoProps = {
  photo: Schema<'Media'>;
  label: string;
  /** While zoomed, a drag moves the photo, so the pager must not scroll. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
};

/** A photo that fills the window, with pinch, double tap and drag. */
export function ZoomablePhoto({ photo, label, isZoomed, onZoomChange }: ZoomablePhotoProps) {
  const { width, height } = useWindowDimensions();
  const aspectRatio = (photo.width ?? 1) / (photo.height ?? 1);
  const fittedWidth = Math.min(width, height * aspectRatio);
  const fittedHeight = fittedWidth / aspectRatio;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Keeps the photo's edges from moving inside the window's. */
  const setOffset = (x: number, y: number, targetScale: number) => {
    'worklet';
    const maxX = Math.max(0, (fittedWidth * targetScale - width) / 2);
    const maxY = Math.max(0, (fittedHeight * targetScale - height) / 2);
    offsetX.set(clamp(x, -maxX, maxX));
    offsetY.set(clamp(y, -maxY, maxY));
  };

  /** Zooms so that the point under (focalX, focalY) stays there. */
  const zoomTo = (targetScale: number, focalX: number, focalY: number) => {
    'worklet';
    const ratio = targetScale / scale.get();
    const x = focalX - width / 2;
    const y = focalY - height / 2;
    setOffset(x + (offsetX.get() - x) * ratio, y + (offsetY.get() - y) * ratio, targetScale);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const targetScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      zoomTo(targetScale, focalX, focalY);
      scale.set(targetScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) =>
      setOffset(offsetX.get() + changeX, offsetY.get() + changeY, scale.get()),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoomTo(targetScale, x, y);
      scale.set(withTiming(targetScale, { duration: motion.fastMs }));
      scheduleOnRN(onZoomChange, targetScale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={photo.url}
            placeholder={photo.gallery_url}
            placeholderContentFit="contain"
            contentFit="contain"
            allowDownscaling={false}
            accessible
            alt={label}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
