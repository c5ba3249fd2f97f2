import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, radii, sizes, spacing } from '../../theme/theme';

type SelectionMarkProps = { checked: boolean; shape?: 'checkbox' | 'radio' };

/** The mark alone, for a row or card that is itself the control. */
export function SelectionMark({ checked, shape = 'checkbox' }: SelectionMarkProps) {
  return (
    <View style={[styles.mark, shape === 'radio' && styles.round, checked && styles.checked]}>
      {checked && <Icon name="checkmark" size={sizes.iconSmall} color="onAccent" />}
    </View>
  );
}

type CheckboxProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Checkbox({ label, value, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <SelectionMark checked={value} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 11 },
  label: { flex: 1 },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  round: { borderRadius: radii.full },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
