import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { drawerScreens } from './drawerScreens';
import type { DrawerItem } from './screenDefinitions';
import { CountBadge } from '../components/ui/Badge';
import { Icon } from '../components/ui/Icon';
import { Divider } from '../components/ui/Section';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { Wordmark } from '../components/ui/Wordmark';
import { DrawerAccountHeader } from '../features/account/DrawerAccountHeader';
import { applyOpacity, colors, radii, sizes, spacing, tones } from '../theme/theme';

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const insets = useSafeAreaInsets();
  const activeName = state.routes[state.index]?.name;

  const openScreen = (name: string) => {
    navigation.navigate(name);
    navigation.closeDrawer();
  };

  const renderSection = (section: DrawerItem['section']) =>
    Object.entries(drawerScreens)
      .filter(([, item]) => item.section === section)
      .map(([name, item]) => (
        <DrawerScreenLink
          key={name}
          item={item}
          isActive={name === activeName}
          onPress={() => openScreen(name)}
        />
      ));

  return (
    <ScrollView
      role="navigation"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    >
      <LinearGradient
        colors={[tones.accent.background, applyOpacity(colors.accent, 0)]}
        style={[styles.header, { paddingTop: insets.top + spacing.lg }]}
      >
        <Wordmark />
        <DrawerAccountHeader onOpenProfile={() => openScreen('Profile')} />
      </LinearGradient>
      <View style={styles.items}>
        <View style={styles.divider}>
          <Divider />
        </View>
        {renderSection('buying')}
        <Text variant="label" color="secondary" role="heading" style={styles.sectionTitle}>
          Selling
        </Text>
        {renderSection('selling')}
        <View style={styles.divider}>
          <Divider />
        </View>
        {renderSection('account')}
      </View>
    </ScrollView>
  );
}

type DrawerScreenLinkProps = { item: DrawerItem; isActive: boolean; onPress: () => void };

function DrawerScreenLink({ item, isActive, onPress }: DrawerScreenLinkProps) {
  const { label, icon, useBadgeCount = () => 0, useIsVisible = () => true } = item;
  const badgeCount = useBadgeCount();
  if (!useIsVisible()) return null;

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      {isActive && <View style={styles.activeMarker} />}
      <Icon name={icon} size={22} color={isActive ? 'accentText' : 'secondary'} />
      <Text
        variant={isActive ? 'bodyStrong' : 'body'}
        color={isActive ? 'accentText' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  items: { paddingHorizontal: 10 },
  divider: { paddingVertical: spacing.sm },
  sectionTitle: { paddingHorizontal: 14, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  item: {
    minHeight: sizes.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  activeItem: { backgroundColor: tones.accent.background },
  activeMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
  label: { flex: 1 },
});
