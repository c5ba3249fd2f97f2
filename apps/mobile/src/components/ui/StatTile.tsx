import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { useScaledWindowWidth } from './textScale';
import { spacing, type Tone } from '../../theme/theme';

/** In points at the default text size. Narrower, a label beside its icon breaks mid-word. */
const MIN_WIDE_LAYOUT_WIDTH = 360;

type StatTileProps = {
  value: string;
  label: string;
  icon: IconName;
  /** With a tone, the tile is wide: a tinted icon beside a large figure. */
  tone?: Tone;
  onPress?: () => void;
};

/** One figure and its label. Tiles share the width of their Row. */
export function StatTile({ value, label, icon, tone, onPress }: StatTileProps) {
  const isWide = useScaledWindowWidth() >= MIN_WIDE_LAYOUT_WIDTH && Boolean(tone);
  return (
    <Card
      accessible
      onPress={onPress}
      aria-label={`${label}: ${value}`}
      style={[styles.tile, isWide && styles.wide]}
    >
      {tone ? (
        <IconTile icon={icon} tone={tone} />
      ) : (
        <Icon name={icon} size={18} color="accentText" />
      )}
      <Stack gap="none" style={styles.text}>
        <Text variant={tone ? 'heading' : 'bodyStrong'}>{value}</Text>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', gap: spacing.xs, padding: spacing.md, borderRadius: 14 },
  wide: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
});
