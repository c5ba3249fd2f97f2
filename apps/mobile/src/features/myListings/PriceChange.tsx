import { enqueueChanges } from './listingRequests';
import type { LocalListing } from './ownListing';
import { Form, FormError, SubmitButton } from '../../components/ui/form/Form';
import { useForm } from '../../components/ui/form/useForm';
import { QueryFallback } from '../../components/ui/QueryView';
import { Text } from '../../components/ui/Text';
import { useToast } from '../../components/ui/Toast';
import { formatListingPrice } from '../../formatting/prices';
import { type Catalog, useCatalog } from '../../services/catalog';
import { DepositField, PriceFields } from '../listingEditor/fields/PriceFields';
import { findPriceErrors } from '../listingEditor/form/rules';
import { discardUnsavedValues } from '../listingEditor/form/unsavedValues';
import {
  canTakePayment,
  PRICE_FIELDS,
  toFormValues,
  toPriceValues,
} from '../listingEditor/form/values';

type PriceChangeProps = { listing: LocalListing; onSaved: () => void };

/** Changes a listing's price without opening the editor. */
export function PriceChange({ listing, onSaved }: PriceChangeProps) {
  const catalogQuery = useCatalog();
  return (
    <>
      <Text color="secondary">
        {listing.title} · {formatListingPrice(listing)}
      </Text>
      {catalogQuery.data ? (
        <PriceForm listing={listing} catalog={catalogQuery.data} onSaved={onSaved} />
      ) : (
        <QueryFallback query={catalogQuery} />
      )}
    </>
  );
}

function PriceForm({ listing, catalog, onSaved }: PriceChangeProps & { catalog: Catalog }) {
  const showToast = useToast();
  const form = useForm({
    initialValues: toFormValues(listing),
    initialTouched: { deposit_amount: true },
    validate: (values) => findPriceErrors(values, catalog),
    async onSubmit(values) {
      await enqueueChanges(listing, toPriceValues(values, catalog));
      discardUnsavedValues(listing.id, PRICE_FIELDS);
      onSaved();
      showToast({ message: 'Price changed' });
    },
  });

  return (
    <Form form={form}>
      <PriceFields autoFocus />
      {form.values.ecommerce_enabled && canTakePayment(form.values, catalog) && (
        <DepositField catalog={catalog} />
      )}
      <FormError />
      <SubmitButton label="Save price" />
    </Form>
  );
}
