import { useFormikContext } from 'formik';

import { ListingCard } from '../../../components/listing/ListingCard';
import { Card } from '../../../components/ui/Card';
import { KeyValueRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { formatDate } from '../../../formatting/dates';
import { formatQuantity } from '../../../formatting/numbers';
import { formatPrice } from '../../../formatting/prices';
import { type Catalog, findSubcategory } from '../../../services/catalog';
import { parseCalendarDate } from '../../../services/device/datePicker';
import { buildTitle, type OwnListing } from '../../myListings/ownListing';
import { collectChanges } from '../form/changes';
import { type ListingFormValues, toFormValues } from '../form/values';

/** The attributes that the card leaves out. */
function listAttributes(listing: OwnListing, catalog: Catalog) {
  const { registration_expires_on: expiryDate, deposit_amount: deposit } = listing;
  const paymentText = deposit ? `${formatPrice(deposit, listing.currency)} deposit` : 'In full';
  const attributes: [label: string, value: string][] = [
    ['Type', findSubcategory(catalog, listing.subcategory)?.label ?? ''],
    ['Power', formatQuantity(listing.power_hp, 'hp')],
    ['GVM', formatQuantity(listing.gvm_kg, 'kg')],
    ['GCM', formatQuantity(listing.gcm_kg, 'kg')],
    ['ATM', formatQuantity(listing.atm_kg, 'kg')],
    ['Fits', listing.fits_makes.join(', ')],
    ['VIN', listing.vin],
    ['Registered to', expiryDate ? formatDate(parseCalendarDate(expiryDate)) : ''],
    ['Stock number', listing.stock_number],
    ...Object.entries(listing.specs),
    ['Online payment', listing.ecommerce_enabled ? paymentText : ''],
  ];
  return attributes.filter(([, value]) => value !== '');
}

type ListingPreviewProps = { listing: OwnListing; catalog: Catalog };

/** `listing` with the form's valid values, as a buyer will see it. */
export function ListingPreview({ listing, catalog }: ListingPreviewProps) {
  const { values } = useFormikContext<ListingFormValues>();
  const { changes } = collectChanges(values, toFormValues(listing), catalog);
  const preview: OwnListing = Object.assign({}, listing, changes);
  const attributes = listAttributes(preview, catalog);

  return (
    <Section variant="label" title="What buyers see">
      <ListingCard isStatic listing={{ ...preview, title: buildTitle(preview) }} />
      {attributes.length > 0 && (
        <Card>
          {attributes.map(([label, value], index) => (
            <KeyValueRow key={index} label={label} value={value} />
          ))}
        </Card>
      )}
      {preview.description.trim() !== '' && (
        <Card>
          <Text>{preview.description.trim()}</Text>
        </Card>
      )}
    </Section>
  );
}
