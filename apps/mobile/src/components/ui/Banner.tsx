import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { Action } from './types';
import { fonts, radii, sizes, spacing, type Tone, tones } from '../../theme/theme';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'sparkles-outline',
  success: 'checkmark-circle-outline',
  info: 'information-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
  neutral: 'information-circle-outline',
};

type BannerProps = { message: string; tone?: Tone; icon?: IconName; action?: Action };

export function Banner({ message, tone = 'info', icon, action }: BannerProps) {
  const { foreground, background } = tones[tone];

  // iOS has no live regions.
  useEffect(() => {
    if (tone === 'error' && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, tone]);

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <Text variant="caption" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton inline color="text" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, fontFamily: fonts.medium },
});
