import { StyleSheet, Switch } from 'react-native';

import { Row, Stack } from './Stack';
import { Text } from './Text';
import { colors, sizes } from '../../theme/theme';

export type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ label, description, value, onChange, disabled }: SwitchRowProps) {
  return (
    <Row gap="md" style={styles.row}>
      <Stack fill gap="none">
        <Text color={disabled ? 'secondary' : 'text'}>{label}</Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </Stack>
      <Switch
        // Switch ignores `aria-label` on a phone.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.inputBorder, true: colors.accent }}
        ios_backgroundColor={colors.inputBorder}
        {...THUMB_COLORS}
      />
    </Row>
  );
}

// React Native for Web reads `activeThumbColor` while the switch is on.
const THUMB_COLORS = { thumbColor: colors.text, activeThumbColor: colors.text };

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
