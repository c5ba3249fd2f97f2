import { useFormikContext } from 'formik';

import { NumberTextField } from './NumberTextField';
import { ChoiceField, SwitchField } from '../../../components/ui/form/fields';
import type { Option } from '../../../components/ui/types';
import { formatPrice, getCurrencySymbol } from '../../../formatting/prices';
import type { Catalog } from '../../../services/catalog';
import {
  calculateDepositRange,
  calculateTotalPrice,
  GST_PERCENTAGES,
  type GstTreatment,
  subtractGst,
} from '../form/amounts';
import type { ListingFormValues } from '../form/values';

const GST_OPTIONS: Option<GstTreatment>[] = [
  { value: 'included', label: 'Inc GST' },
  { value: 'excluded', label: 'Plus GST' },
  { value: 'none', label: 'No GST' },
];

function describeBuyerPrice(values: ListingFormValues): string | undefined {
  const { currency, gst } = values;
  const totalPrice = calculateTotalPrice(values);
  if (!totalPrice) return undefined;
  const totalText = `Buyers see ${formatPrice(totalPrice, currency)}`;
  if (gst === 'none' || !(currency in GST_PERCENTAGES)) return totalText;
  return `${totalText} inc GST (${formatPrice(subtractGst(totalPrice, currency), currency)} ex GST)`;
}

export function PriceFields({ autoFocus }: { autoFocus?: boolean }) {
  const { values } = useFormikContext<ListingFormValues>();
  return (
    <>
      {!values.poa && (
        <NumberTextField
          offersThousands
          name="price"
          label="Asking price"
          inputMode="decimal"
          prefix={getCurrencySymbol(values.currency)}
          hint={describeBuyerPrice(values)}
          autoFocus={autoFocus}
          selectTextOnFocus={autoFocus}
        />
      )}
      {!values.poa && values.currency in GST_PERCENTAGES && (
        <ChoiceField hideLabel name="gst" label="GST" options={GST_OPTIONS} />
      )}
      <SwitchField name="poa" label="Price on application" description="Buyers see “POA”" />
    </>
  );
}

export function DepositField({ catalog }: { catalog: Catalog }) {
  const { values } = useFormikContext<ListingFormValues>();
  const totalPrice = calculateTotalPrice(values);
  const range = totalPrice ? calculateDepositRange(totalPrice, catalog.limits) : null;
  const rangeText = range
    ? `From ${formatPrice(range.minDeposit, values.currency)} to ${formatPrice(range.maxDeposit, values.currency)}. `
    : '';

  return (
    <NumberTextField
      optional
      offersThousands
      name="deposit_amount"
      label="Deposit"
      inputMode="decimal"
      prefix={getCurrencySymbol(values.currency)}
      hint={`${rangeText}Leave it blank to take full payment only.`}
    />
  );
}
