import { type ReactNode, useEffect, useMemo, useState } from 'react';
import {
  Animated,
  Modal,
  PanResponder,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { colors, motion, radii, spacing } from '../../theme/theme';

const ENTRY_OFFSET = 160;
const DISMISS_DRAG_DISTANCE = 90;

type SheetProps = {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Takes the full height, and leaves scrolling and padding to the children (a list). */
  tall?: boolean;
  footer?: ReactNode;
};

/**
 * A bottom sheet. Its children mount when it opens.
 *
 * It closes without an animation, because iOS refuses to present another modal (a sheet, the
 * camera, the browser) while one is animating out.
 */
export function Sheet({ visible, ...props }: SheetProps) {
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

function SheetPanel({ title, onClose, children, tall, footer }: Omit<SheetProps, 'visible'>) {
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useSheetMotion(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          tall && styles.tall,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <View {...dragHandlers}>
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
          </Row>
        </View>
        {tall ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Slides the panel in, and lets a downward drag on its header dismiss it. */
function useSheetMotion(onClose: () => void) {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));
  const [settle] = useState(
    () => () =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: motion.normalMs,
        useNativeDriver: true,
      }).start(),
  );

  useEffect(settle, [settle]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy }) => {
          settle();
          if (dy > DISMISS_DRAG_DISTANCE) onClose();
        },
        onPanResponderTerminate: settle,
      }),
    [onClose, settle, translateY],
  );

  return { translateY, dragHandlers: panResponder.panHandlers };
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.cardBorder,
    backgroundColor: colors.sheet,
  },
  tall: { flex: 1 },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.chipBorder,
  },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  title: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
