import { StyleSheet } from 'react-native';

import { FieldFrame, type FieldFrameProps, getControlStyle } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { spacing } from '../../theme/theme';

export type PickerButtonProps = FieldFrameProps & {
  valueText: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
};

/** Looks like an input, and opens a sheet or a system picker. */
export function PickerButton({
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  disabled,
  onPress,
  ...frameProps
}: PickerButtonProps) {
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={valueText ? `${frameProps.label}, ${valueText}` : frameProps.label}
        disabled={disabled}
        onPress={onPress}
        style={getControlStyle({ error: frameProps.error, disabled })}
      >
        <Text color={valueText ? 'text' : 'placeholder'} style={styles.value}>
          {valueText || placeholder}
        </Text>
        <Icon name={icon} size={18} color="secondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
