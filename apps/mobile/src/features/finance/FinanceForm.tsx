import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import {
  BUSINESS_TYPE_OPTIONS,
  buildRequestBody,
  financeSchema,
  type FinanceValues,
  TERM_OPTIONS,
} from './formValues';
import { RepaymentEstimate } from './RepaymentEstimate';
import { submitApplication } from './submissions';
import { ListingRow, type ListingRowData } from '../../components/listing/ListingRow';
import { FieldCard } from '../../components/ui/form/FieldCard';
import {
  CheckboxField,
  ChoiceField,
  EmailField,
  NumberField,
  PhoneField,
  SelectField,
  TextField,
} from '../../components/ui/form/fields';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { useForm } from '../../components/ui/form/useForm';
import { Row } from '../../components/ui/Stack';
import { getCurrencySymbol } from '../../formatting/prices';
import { useDeviceServices } from '../../services/device/DeviceServices';

export const FINANCE_TITLE = 'Apply for finance';

type FinanceFormProps = {
  listing: ListingRowData;
  initialValues: FinanceValues;
  /** The server's messages by field name, when the user is correcting a refused application. */
  initialErrors?: Record<string, string>;
};

export function FinanceForm({ listing, initialValues, initialErrors = {} }: FinanceFormProps) {
  const { secureStorage } = useDeviceServices();
  const [applicationId] = useState(randomUUID);
  const { title: listingTitle, currency } = listing;
  const currencySymbol = getCurrencySymbol(currency);

  const form = useForm<FinanceValues>({
    initialValues,
    initialErrors,
    initialTouched: Object.fromEntries(Object.keys(initialErrors).map((name) => [name, true])),
    validationSchema: financeSchema,
    onSubmit(values) {
      const request = buildRequestBody(values, { id: applicationId, listing_id: listing.id });
      return submitApplication(secureStorage, { request, listingTitle, currency });
    },
  });

  return (
    <FormScreen form={form} title={FINANCE_TITLE} submitLabel="Send application">
      <ListingRow listing={listing} onPress={null} />
      <FieldCard title="Your loan">
        <NumberField
          name="amount"
          label="Loan amount"
          prefix={currencySymbol}
          hint="The total to finance, before your deposit"
        />
        <Row gap="md">
          <NumberField
            fill
            name="deposit"
            label="Deposit"
            prefix={currencySymbol}
            placeholder="0"
          />
          <SelectField fill name="term_months" label="Term in months" options={TERM_OPTIONS} />
        </Row>
      </FieldCard>
      <RepaymentEstimate values={form.values} currency={currency} />
      <FieldCard title="About you">
        <TextField
          name="name"
          label="Full name"
          autoComplete="name"
          autoCapitalize="words"
          maxLength={100}
        />
        <PhoneField name="phone" label="Phone" />
        <EmailField name="email" label="Email" />
        <ChoiceField name="business_type" label="Business type" options={BUSINESS_TYPE_OPTIONS} />
        <TextField
          optional
          name="business_number"
          label="ABN or NZBN"
          inputMode="numeric"
          maxLength={20}
        />
      </FieldCard>
      <CheckboxField
        name="consent"
        label="I agree that Haulyard can send these details to its finance partner, who may contact me about this application."
      />
    </FormScreen>
  );
}
