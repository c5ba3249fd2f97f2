/** The server's listing rules that the form must state at once and offline. */
import { calculateDepositRange } from './amounts';
import { type FieldName, type ListingFormValues, toPriceValues, toRequestValues } from './values';
import { INVALID_NUMBER_MESSAGE } from '../../../components/ui/NumberInput';
import { formatNumber } from '../../../formatting/numbers';
import { formatPrice } from '../../../formatting/prices';
import type { Catalog } from '../../../services/catalog';

export type ListingErrors = Partial<Record<FieldName | 'media', string>>;

const MAX_WHOLE_NUMBERS = [
  ['odometer_km', 9_999_999],
  ['hours', 999_999],
  ['gvm_kg', 999_999],
  ['gcm_kg', 999_999],
  ['atm_kg', 999_999],
  ['power_hp', 5_000],
] as const;

// No length or check digit is required: older trucks have short chassis numbers.
const VIN_PATTERN = /^[A-Z0-9][A-Z0-9./-]{2,}$/;

function findInvalidPriceFields(values: ListingFormValues, catalog: Catalog): ListingErrors {
  const { price, deposit_amount, currency } = toPriceValues(values, catalog);
  const { max_price, min_deposit_fraction, max_deposit_fraction } = catalog.limits;
  const errors: ListingErrors = {};

  if (price !== null && !(Number(price) > 0)) errors.price = 'Enter an amount above $0';
  if (Number(price) > max_price) {
    errors.price = `Enter an amount up to ${formatPrice(max_price, currency)}`;
  }
  if (deposit_amount === null) return errors;

  const deposit = Number(deposit_amount);
  const { minDeposit, maxDeposit } = calculateDepositRange(
    Number(price ?? max_price),
    catalog.limits,
  );
  const isBelowRange = price !== null && deposit < minDeposit;
  if (!(deposit > 0)) errors.deposit_amount = 'Enter an amount above $0';
  else if (isBelowRange || deposit > maxDeposit) {
    errors.deposit_amount = `The deposit must be between ${min_deposit_fraction * 100}% and ${max_deposit_fraction * 100}% of the price`;
  }
  return errors;
}

function findMissingPrice({ price, poa }: ListingFormValues): ListingErrors {
  return poa || price.trim() ? {} : { price: 'Add a price, or choose POA' };
}

export function findPriceErrors(values: ListingFormValues, catalog: Catalog): ListingErrors {
  return { ...findMissingPrice(values), ...findInvalidPriceFields(values, catalog) };
}

/** What the server refuses even on a draft. Such values stay on the device. */
export function findInvalidFields(values: ListingFormValues, catalog: Catalog): ListingErrors {
  const requestValues = toRequestValues(values, catalog);
  const { year, gvm_kg, gcm_kg, vin, country, locality } = requestValues;
  const errors: ListingErrors = {};

  const minYear = catalog.limits.min_year;
  const maxYear = new Date().getFullYear() + 1;
  if (year !== null && !(Number.isInteger(year) && year >= minYear && year <= maxYear)) {
    errors.year = `Enter a year from ${minYear} to ${maxYear}`;
  }
  for (const [name, maxValue] of MAX_WHOLE_NUMBERS) {
    const value = requestValues[name] ?? 0;
    if (Number.isNaN(value)) errors[name] = INVALID_NUMBER_MESSAGE;
    else if (!Number.isInteger(value)) errors[name] = 'Enter a whole number';
    else if (value > maxValue) errors[name] = `Enter up to ${formatNumber(maxValue)}`;
  }
  if (gvm_kg && gcm_kg && gcm_kg < gvm_kg) errors.gcm_kg ??= 'GCM can’t be less than GVM';
  if (vin && !VIN_PATTERN.test(vin)) {
    errors.vin = 'Enter the VIN or chassis number as it is stamped';
  }
  if (country === 'other' && !locality.trim()) errors.locality = 'Enter the town or city';

  return { ...errors, ...findInvalidPriceFields(values, catalog) };
}

/** What a live listing needs and these values lack, in the form's order. */
export function findMissingFields(values: ListingFormValues): ListingErrors {
  const errors: ListingErrors = {};
  if (!values.make.trim()) errors.make = 'Add the make';
  if (!values.model.trim()) {
    errors.model = values.category === 'parts' ? 'Name the part' : 'Add the model';
  }
  const hasLocation = values.locality !== '' || values.lat !== null;
  return {
    ...errors,
    ...findMissingPrice(values),
    ...(!hasLocation && { locality: 'Add a location' }),
  };
}

/** `pendingCount` leaves out this device's uploads, for which the publication waits by itself. */
export function findMediaBlocker(media: {
  photoCount: number;
  pendingCount: number;
}): ListingErrors {
  if (media.photoCount === 0) return { media: 'Add at least one photo' };
  return media.pendingCount > 0 ? { media: 'Wait for your uploads to finish' } : {};
}
