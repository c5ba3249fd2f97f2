import { StyleSheet } from 'react-native';

import { FormField } from './FormField';
import { formatPhoneInput } from './phoneMask';
import { Checkbox, SelectionMark } from '../Checkbox';
import { Chip, ChipGroup } from '../Chip';
import { FieldFrame, type FieldFrameProps } from '../FieldFrame';
import { Input, type InputProps } from '../Input';
import { ListRow, RowGroup } from '../ListRow';
import { INVALID_NUMBER_MESSAGE, NumberInput, type NumberInputProps } from '../NumberInput';
import { Picker, type PickerProps } from '../Picker';
import { Select, type SelectProps } from '../Select';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import type { Option } from '../types';

/** A control's props, with the form supplying its value and error. */
type Bound<Props> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> & {
  name: string;
};

type TextFieldProps = Bound<InputProps> & { formatText?: (text: string) => string };

/** Holds a string. */
export function TextField({ name, fill, formatText, ...props }: TextFieldProps) {
  return (
    <FormField<string> name={name} fill={fill}>
      {({ value, error, setValue, markTouched, inputRef }) => (
        <Input
          ref={inputRef}
          value={value}
          error={error}
          onChangeText={(text) => setValue(formatText ? formatText(text) : text)}
          onBlur={markTouched}
          {...props}
        />
      )}
    </FormField>
  );
}

export function EmailField(props: TextFieldProps) {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={254}
      {...props}
    />
  );
}

/** Holds the number as shown, with spaces. The server parses it. */
export function PhoneField(props: TextFieldProps) {
  return <TextField inputMode="tel" autoComplete="tel" formatText={formatPhoneInput} {...props} />;
}

/** Holds a number, null when blank, or NaN, which `yup.number()` rejects. */
export function NumberField({ name, fill, ...props }: Bound<NumberInputProps>) {
  return (
    <FormField<number | null> name={name} fill={fill}>
      {({ value, error, setValue, markTouched, inputRef }) => (
        <NumberInput
          ref={inputRef}
          value={value}
          error={error && Number.isNaN(value) ? INVALID_NUMBER_MESSAGE : error}
          onChange={setValue}
          onBlur={markTouched}
          {...props}
        />
      )}
    </FormField>
  );
}

/** Holds an option's value, or null. */
export function SelectField<Value extends string | number>({
  name,
  fill,
  ...props
}: Bound<SelectProps<Value>>) {
  return (
    <FormField<Value | null> name={name} fill={fill}>
      {({ value, error, setValue }) => (
        <Select value={value} error={error} onChange={setValue} {...props} />
      )}
    </FormField>
  );
}

type PickerFieldProps = Bound<PickerProps> & {
  /** Called after the value changes, for example to clear a dependent field. */
  onValueChange?: (value: string) => void;
};

/** Holds an option's value, or an empty string. */
export function PickerField({ name, fill, onValueChange, ...props }: PickerFieldProps) {
  return (
    <FormField<string> name={name} fill={fill}>
      {({ value, error, setValue }) => (
        <Picker
          value={value}
          error={error}
          onChange={(nextValue) => {
            setValue(nextValue);
            if (nextValue !== value) onValueChange?.(nextValue);
          }}
          {...props}
        />
      )}
    </FormField>
  );
}

type ChoiceFieldProps<Value extends string | number> = Bound<FieldFrameProps> & {
  options: readonly Option<Value>[];
  /** Called after the value changes, for example to clear a dependent field. */
  onValueChange?: (value: Value) => void;
};

/** One of a few options, as chips that share the row's width. */
export function ChoiceField<Value extends string | number>({
  name,
  fill,
  options,
  onValueChange,
  ...frameProps
}: ChoiceFieldProps<Value>) {
  return (
    <FormField<Value | null> name={name} fill={fill}>
      {({ value, error, setValue }) => (
        <FieldFrame error={error} {...frameProps}>
          <ChipGroup>
            {options.map((option) => (
              <Chip
                key={option.value}
                role="radio"
                label={option.label}
                selected={option.value === value}
                style={styles.choice}
                onPress={() => {
                  setValue(option.value);
                  if (option.value !== value) onValueChange?.(option.value);
                }}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
      )}
    </FormField>
  );
}

/** One of several options whose labels are too long for chips. */
export function RadioListField({
  name,
  options,
  ...frameProps
}: Bound<FieldFrameProps> & { options: readonly Option[] }) {
  return (
    <FormField<string> name={name}>
      {({ value, error, setValue }) => (
        <FieldFrame error={error} {...frameProps}>
          <RowGroup>
            {options.map((option) => (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={option.value === value}
                title={option.label}
                trailing={<SelectionMark shape="radio" checked={option.value === value} />}
                onPress={() => setValue(option.value)}
              />
            ))}
          </RowGroup>
        </FieldFrame>
      )}
    </FormField>
  );
}

export function SwitchField({ name, ...props }: Bound<SwitchRowProps>) {
  return (
    <FormField<boolean> name={name}>
      {({ value, error, setValue }) => (
        <FieldFrame hideLabel label={props.label} error={error}>
          <SwitchRow value={value} onChange={setValue} {...props} />
        </FieldFrame>
      )}
    </FormField>
  );
}

export function CheckboxField({ name, label }: { name: string; label: string }) {
  return (
    <FormField<boolean> name={name}>
      {({ value, error, setValue }) => (
        <FieldFrame hideLabel label={label} error={error}>
          <Checkbox label={label} value={value} onChange={setValue} />
        </FieldFrame>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
