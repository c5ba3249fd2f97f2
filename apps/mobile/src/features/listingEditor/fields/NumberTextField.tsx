import { FormField } from '../../../components/ui/form/FormField';
import { Input, type InputProps } from '../../../components/ui/Input';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { formatInputText, parseAmount } from '../form/amounts';
import type { FieldName } from '../form/values';

type NumberTextFieldProps = Omit<InputProps, 'value' | 'suffix'> & {
  name: FieldName;
  unit?: string;
  /** Offers a "000" key, because a number pad has no k. */
  offersThousands?: boolean;
};

/** Holds a number as it was typed, such as "450k", and formats it on blur. */
export function NumberTextField({
  name,
  unit,
  offersThousands,
  ...inputProps
}: NumberTextFieldProps) {
  return (
    <FormField<string> name={name}>
      {({ value, error, setValue, markTouched, inputRef }) => (
        <Input
          ref={inputRef}
          inputMode="numeric"
          autoCorrect={false}
          maxLength={16}
          value={value}
          error={error}
          onChangeText={setValue}
          onBlur={() => {
            const amount = parseAmount(value);
            if (amount) setValue(formatInputText(amount));
            markTouched();
          }}
          suffix={
            <Row>
              {offersThousands && /^[1-9]\d{0,2}$/.test(value) && (
                <TextButton
                  label=",000"
                  aria-label={`Add three zeros to ${inputProps.label}`}
                  onPress={() => setValue(`${value},000`)}
                />
              )}
              {unit && <Text color="secondary">{unit}</Text>}
            </Row>
          }
          {...inputProps}
        />
      )}
    </FormField>
  );
}
