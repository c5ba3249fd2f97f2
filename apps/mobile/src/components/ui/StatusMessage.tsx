import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import type { Action } from './types';
import { spacing, type Tone } from '../../theme/theme';

type StatusMessageProps = {
  title: string;
  message?: string;
  icon?: IconName;
  /** A drawing, in place of the icon. */
  art?: ReactNode;
  tone?: Tone;
  action?: Action;
  /** Heads other content, and so takes only its own height. */
  compact?: boolean;
  children?: ReactNode;
};

/** Fills the space of missing content: empty, failed, signed out or confirmed. */
export function StatusMessage({
  title,
  message,
  icon,
  art,
  tone,
  action,
  compact,
  children,
}: StatusMessageProps) {
  return (
    <View style={[styles.container, compact && styles.compact]}>
      {art ?? (icon && <IconTile icon={icon} tone={tone} size={compact ? 60 : 72} />)}
      <Stack gap="sm" style={styles.text}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.huge,
  },
  compact: { flexGrow: 0, gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  text: { maxWidth: 288 },
  action: { minWidth: 220, paddingHorizontal: spacing.xxl },
});
