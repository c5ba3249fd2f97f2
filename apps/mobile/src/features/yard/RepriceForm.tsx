import { number, object } from 'yup';

import type { PriceAdjustment } from './useBulkActions';
import { ChoiceField, NumberField } from '../../components/ui/form/fields';
import { Form, FormError, SubmitButton } from '../../components/ui/form/Form';
import { useForm } from '../../components/ui/form/useForm';
import { INVALID_NUMBER_MESSAGE } from '../../components/ui/NumberInput';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';

type Values = { direction: 'reduce' | 'raise'; unit: 'percent' | 'amount'; size: number | null };

const MAX_PERCENT = 90;
const DIRECTION_OPTIONS = [
  { value: 'reduce', label: 'Reduce' },
  { value: 'raise', label: 'Raise' },
];
const UNIT_OPTIONS = [
  { value: 'percent', label: 'By percent' },
  { value: 'amount', label: 'By amount' },
];

const validationSchema = object({
  size: number()
    .typeError(INVALID_NUMBER_MESSAGE)
    .required('Enter how much to change the prices by')
    .min(0.01, 'Enter a number above 0')
    .when('unit', {
      is: 'percent',
      then: (size) => size.max(MAX_PERCENT, `Enter up to ${MAX_PERCENT}%`),
    }),
});

type RepriceFormProps = { onSubmit: (adjustment: PriceAdjustment) => Promise<void> };

export function RepriceForm({ onSubmit }: RepriceFormProps) {
  const form = useForm<Values>({
    initialValues: { direction: 'reduce', unit: 'percent', size: null },
    validationSchema,
    apiFieldNames: { amount: 'size', percent: 'size' },
    onSubmit: ({ direction, unit, size }) =>
      onSubmit({ [unit]: `${direction === 'reduce' ? '-' : ''}${size?.toFixed(2)}` }),
  });
  const { direction, unit } = form.values;

  return (
    <Form form={form}>
      <Stack gap="xs">
        <ChoiceField hideLabel name="direction" label="Change" options={DIRECTION_OPTIONS} />
        <ChoiceField hideLabel name="unit" label="By" options={UNIT_OPTIONS} />
      </Stack>
      <NumberField
        decimal
        autoFocus
        name="size"
        label={unit === 'percent' ? 'Percentage of each price' : 'Dollars on each price'}
        prefix={unit === 'amount' ? '$' : undefined}
        suffix={unit === 'percent' ? '%' : undefined}
      />
      <Text variant="caption" color="secondary">
        This applies to the total that a buyer pays. POA listings stay as they are.
      </Text>
      <FormError />
      <SubmitButton label={direction === 'reduce' ? 'Reduce prices' : 'Raise prices'} />
    </Form>
  );
}
