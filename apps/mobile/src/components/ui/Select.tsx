import { useMemo, useRef, useState } from 'react';
import { Platform, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { FieldFrame, type FieldFrameProps, getControlStyle } from './FieldFrame';
import { Icon } from './Icon';
import { Picker } from './Picker';
import { Row } from './Stack';
import { MAX_FONT_SCALE, Text } from './Text';
import type { Option } from './types';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';
import { colors, radii, shadows, sizes, typography } from '../../theme/theme';

/** Six and a half rows: the half row shows that the menu scrolls. */
const MAX_MENU_HEIGHT = 312;

export type SelectProps<Value extends string | number> = FieldFrameProps & {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  placeholder?: string;
  /** Adds a first option with this label, which sets the value to null. */
  clearLabel?: string;
  disabled?: boolean;
};

/** A dropdown for a short list. For a long list use Picker. */
export function Select<Value extends string | number>(props: SelectProps<Value>) {
  // The dropdown's menu is inside one accessible view, so VoiceOver cannot reach its options.
  const usesVoiceOver = useIsScreenReaderEnabled() && Platform.OS === 'ios';
  return usesVoiceOver ? <SheetSelect {...props} /> : <DropdownSelect {...props} />;
}

function SheetSelect<Value extends string | number>({
  options,
  value,
  onChange,
  ...pickerProps
}: SelectProps<Value>) {
  const findValue = (key: string) => options.find((option) => String(option.value) === key)?.value;
  return (
    <Picker
      options={options.map((option) => ({ ...option, value: String(option.value) }))}
      value={String(value ?? '')}
      onChange={(key) => onChange(findValue(key) ?? null)}
      {...pickerProps}
    />
  );
}

function DropdownSelect<Value extends string | number>({
  options,
  value,
  onChange,
  clearLabel,
  placeholder = clearLabel ?? 'Choose',
  disabled,
  ...frameProps
}: SelectProps<Value>) {
  // Dropdown mutates its items, and treats 0 as no selection, so it gets copies with string keys.
  const items = useMemo(
    () =>
      [...(clearLabel ? [{ value: null, label: clearLabel }] : []), ...options].map((option) => ({
        ...option,
        key: String(option.value),
      })),
    [clearLabel, options],
  );
  const selectedLabel = options.find((option) => option.value === value)?.label;

  // The library opens upwards only within 100 points of the bottom, which leaves room for two rows.
  const controlRef = useRef<View>(null);
  const windowHeight = useWindowDimensions().height;
  const [isInLowerHalf, setIsInLowerHalf] = useState(false);
  const measureControl = () =>
    controlRef.current?.measureInWindow((_x, y) => setIsInLowerHalf(y > windowHeight / 2));

  return (
    <FieldFrame {...frameProps}>
      <View ref={controlRef} collapsable={false}>
        <Dropdown
          data={items}
          labelField="label"
          valueField="key"
          value={value === null ? null : String(value)}
          onChange={(item) => onChange(item.value)}
          placeholder={placeholder}
          disable={disabled}
          accessibilityLabel={
            selectedLabel ? `${frameProps.label}, ${selectedLabel}` : frameProps.label
          }
          onFocus={measureControl}
          dropdownPosition={isInLowerHalf ? 'top' : 'auto'}
          inverted={false}
          autoScroll={false}
          maxHeight={MAX_MENU_HEIGHT}
          activeColor={colors.cardPressed}
          style={[getControlStyle({ error: frameProps.error, disabled }), styles.control]}
          containerStyle={styles.menu}
          placeholderStyle={styles.placeholder}
          selectedTextStyle={styles.selectedText}
          selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }}
          renderRightIcon={() => <Icon name="chevron-down" size={18} color="secondary" />}
          renderItem={(item, isSelected) => (
            <Row style={styles.item}>
              <Text color={isSelected ? 'accentText' : 'text'} style={styles.itemLabel}>
                {item.label}
              </Text>
              {isSelected && <Icon name="checkmark" color="accentText" />}
            </Row>
          )}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'column', alignItems: 'stretch' },
  // The padding stretches the dropdown's touch area over the whole control.
  placeholder: { ...typography.body, color: colors.placeholder, paddingVertical: 14 },
  selectedText: { ...typography.body, color: colors.text, paddingVertical: 14 },
  menu: {
    // The library adds Android's status bar height, which an edge-to-edge position already has.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  item: { minHeight: sizes.compactControl + 4, paddingHorizontal: 14 },
  itemLabel: { flex: 1 },
});
