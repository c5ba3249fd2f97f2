import { useState } from 'react';

import { OptionSheet } from './OptionSheet';
import { PickerButton, type PickerButtonProps } from './PickerButton';
import type { Option } from './types';

export type PickerProps = Omit<PickerButtonProps, 'valueText' | 'onPress'> & {
  options: readonly Option[];
  /** An empty string when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** Accepts typed text that is not among the options, such as an unlisted make. */
  allowCustom?: boolean;
  /** Adds a first option with this label, which sets the value to an empty string. */
  clearLabel?: string;
};

/** Chooses one option from a searchable sheet. */
export function Picker({
  options,
  value,
  onChange,
  allowCustom,
  clearLabel,
  ...buttonProps
}: PickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const select = (selectedValue: string) => {
    setIsOpen(false);
    onChange(selectedValue);
  };

  return (
    <>
      <PickerButton
        valueText={options.find((option) => option.value === value)?.label ?? value}
        placeholder={clearLabel}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <OptionSheet
        visible={isOpen}
        title={buttonProps.label}
        options={clearLabel ? [{ value: '', label: clearLabel }, ...options] : options}
        selectedValues={[value]}
        onSelect={select}
        onSelectCustom={allowCustom ? select : undefined}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
