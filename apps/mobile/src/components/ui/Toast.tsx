import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { Action } from './types';
import { colors, shadows, sizes, spacing } from '../../theme/theme';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears a screen's bottom bar or floating button. */
const BOTTOM_OFFSET = 88;

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
  notification: { name: 'notifications', color: 'accentText' },
} as const;

type ToastOptions = {
  title?: string;
  message: string;
  tone?: keyof typeof TONE_ICONS;
  /** For example Undo. Pressing it also dismisses the toast. */
  action?: Action;
};

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join('. '),
    );
    const durationMs = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({
  title,
  message,
  tone = 'success',
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }) {
  const insets = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Icon {...TONE_ICONS[tone]} />
      <View style={styles.message}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant={title ? 'caption' : 'body'}>{message}</Text>
      </View>
      {action && (
        <TextButton
          inline
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.cardPressed,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
});
