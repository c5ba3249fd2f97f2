import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { spacing } from '../../theme/theme';

const LEADING_BUTTONS = {
  menu: { icon: 'menu', label: 'Open menu' },
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export type TopBarProps = {
  title?: string;
  subtitle?: string;
  /** A smaller title, for one that is long, such as a listing's. */
  compact?: boolean;
  /** Replaces the title and subtitle, for example with a search input. */
  titleContent?: ReactNode;
  /** Defaults to `menu` on a drawer screen and `back` elsewhere. */
  leading?: keyof typeof LEADING_BUTTONS;
  onLeadingPress?: () => void;
  actions?: ReactNode;
};

export function TopBar({
  title,
  subtitle,
  compact,
  titleContent,
  leading,
  onLeadingPress,
  actions,
}: TopBarProps) {
  const navigation = useNavigation();
  const leadingType = leading ?? (navigation.getState()?.type === 'drawer' ? 'menu' : 'back');
  const navigate = () =>
    leadingType === 'menu' ? navigation.dispatch(DrawerActions.openDrawer()) : navigation.goBack();

  return (
    <View style={styles.bar}>
      <IconButton {...LEADING_BUTTONS[leadingType]} onPress={onLeadingPress ?? navigate} />
      <View style={[styles.title, !actions && styles.titleWithoutActions]}>
        {titleContent ?? (
          <>
            {title ? (
              <Text
                variant={compact ? 'bodyStrong' : 'heading'}
                role="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
              >
                {title}
              </Text>
            ) : null}
            {subtitle ? (
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 6,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  titleWithoutActions: { paddingRight: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '50%' },
});
