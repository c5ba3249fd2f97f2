import { useFormikContext } from 'formik';

import { Card } from '../../../components/ui/Card';
import { FieldCard } from '../../../components/ui/form/FieldCard';
import { ChoiceField } from '../../../components/ui/form/fields';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import type { Catalog } from '../../../services/catalog';
import type { Profile } from '../../account/queries';
import { LocationFields } from '../fields/LocationFields';
import { DepositField, PriceFields } from '../fields/PriceFields';
import type { ListingFormValues } from '../form/values';

export function PriceStep({ catalog, profile }: { catalog: Catalog; profile: Profile }) {
  const { values, setFieldValue } = useFormikContext<ListingFormValues>();
  const takesPayment = values.ecommerce_enabled && !values.poa;
  const currencyOptions = catalog.currencies.map(({ value }) => ({ value, label: value }));

  return (
    <>
      <FieldCard title="Price">
        <PriceFields />
        <ChoiceField name="currency" label="Currency" options={currencyOptions} />
      </FieldCard>
      <FieldCard title="Where is it?">
        <LocationFields dealer={profile.dealer} />
      </FieldCard>
      {catalog.payment_currencies.includes(values.currency) && (
        <Card>
          <SwitchRow
            label="Take payment online"
            description={
              values.poa
                ? 'A POA listing can’t take online payment'
                : 'Buyers can pay in full, or hold it with a deposit'
            }
            disabled={values.poa}
            value={takesPayment}
            onChange={(isEnabled) => void setFieldValue('ecommerce_enabled', isEnabled)}
          />
          {takesPayment && <DepositField catalog={catalog} />}
        </Card>
      )}
    </>
  );
}
