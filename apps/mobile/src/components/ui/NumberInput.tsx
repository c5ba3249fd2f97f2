import { useState } from 'react';

import { Input, type InputProps } from './Input';
import { formatNumber, parseNumber } from '../../formatting/numbers';

export const INVALID_NUMBER_MESSAGE = 'Enter a number';

export type NumberInputProps = Omit<InputProps, 'value' | 'onChange' | 'onChangeText'> & {
  /** Null when blank, and NaN while the text is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  /** False for a number without thousands separators, such as a year. */
  grouped?: boolean;
  decimal?: boolean;
};

/** Accepts "$185,000", "185 000" and "450k", and tidies the text when it loses focus. */
export function NumberInput({
  value,
  onChange,
  onBlur,
  grouped = true,
  decimal = false,
  ...inputProps
}: NumberInputProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const formattedText = value === null ? '' : grouped ? formatNumber(value) : String(value);
  const isTypedTextCurrent = typedText !== null && Object.is(parseNumber(typedText), value);

  return (
    <Input
      inputMode={decimal ? 'decimal' : 'numeric'}
      autoCorrect={false}
      maxLength={16}
      value={isTypedTextCurrent ? typedText : formattedText}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseNumber(text));
      }}
      onBlur={(event) => {
        if (!Number.isNaN(value)) setTypedText(null);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}
