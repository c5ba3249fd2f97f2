import {
  calculateTotalPrice,
  formatInputText,
  GST_PERCENTAGES,
  type GstTreatment,
  parseAmount,
} from './amounts';
import { parseNumber } from '../../../formatting/numbers';
import type { Catalog, Category } from '../../../services/catalog';
import type { ListingChanges, OwnListing } from '../../myListings/ownListing';

/** Numbers are held as typed, so that text which does not parse is stored on the device too. */
export function toFormValues(listing: OwnListing) {
  return {
    category: listing.category,
    subcategory: listing.subcategory,
    make: listing.make,
    model: listing.model,
    variant: listing.variant,
    year: String(listing.year ?? ''),
    condition: listing.condition,
    description: listing.description,
    odometer_km: formatInputText(listing.odometer_km),
    hours: formatInputText(listing.hours),
    gvm_kg: formatInputText(listing.gvm_kg),
    gcm_kg: formatInputText(listing.gcm_kg),
    atm_kg: formatInputText(listing.atm_kg),
    power_hp: formatInputText(listing.power_hp),
    axle_configuration: listing.axle_configuration || null,
    transmission: listing.transmission || null,
    vin: listing.vin,
    stock_number: listing.stock_number,
    registration_expires_on: listing.registration_expires_on,
    part_number: listing.part_number,
    fits_makes: listing.fits_makes,
    specs: listing.specs,
    price: formatInputText(listing.price),
    gst: (listing.includes_gst ? 'included' : 'none') as GstTreatment,
    poa: listing.poa,
    currency: listing.currency,
    ecommerce_enabled: listing.ecommerce_enabled,
    deposit_amount: formatInputText(listing.deposit_amount),
    ...pickLocation(listing),
    // Saved to the profile on publishing, when the profile lacks them.
    seller_name: '',
    seller_phone: '',
  };
}

export type ListingFormValues = ReturnType<typeof toFormValues>;
export type FieldName = keyof ListingFormValues;

type Location = Required<Pick<ListingChanges, (typeof LOCATION_FIELDS)[number]>>;

export function pickLocation(source: Location): Location {
  const { country, region, locality, postcode, street_address, lat, lng } = source;
  return { country, region, locality, postcode, street_address, lat, lng };
}

export const LOCATION_FIELDS = [
  'country',
  'region',
  'locality',
  'postcode',
  'street_address',
  'lat',
  'lng',
] as const;

export const PRICE_FIELDS = [
  'price',
  'gst',
  'poa',
  'currency',
  'ecommerce_enabled',
  'deposit_amount',
] as const;

const VEHICLES: Category[] = ['trucks', 'light_commercial'];
const VEHICLES_AND_TRAILERS: Category[] = [...VEHICLES, 'trailers'];

/** The categories that each field applies to. A field that is absent applies to all. */
const FIELD_CATEGORIES: Partial<Record<FieldName, Category[]>> = {
  variant: VEHICLES_AND_TRAILERS,
  year: VEHICLES_AND_TRAILERS,
  odometer_km: VEHICLES_AND_TRAILERS,
  hours: ['trucks', 'trailers'],
  gvm_kg: VEHICLES,
  gcm_kg: VEHICLES,
  atm_kg: ['trailers'],
  power_hp: VEHICLES,
  axle_configuration: VEHICLES,
  transmission: VEHICLES,
  vin: VEHICLES_AND_TRAILERS,
  registration_expires_on: VEHICLES_AND_TRAILERS,
  part_number: ['parts'],
  fits_makes: ['parts'],
};

export function isFieldApplicable(name: FieldName, category: Category): boolean {
  return FIELD_CATEGORIES[name]?.includes(category) ?? true;
}

export function canTakePayment({ poa, currency }: ListingFormValues, catalog: Catalog): boolean {
  return !poa && catalog.payment_currencies.includes(currency);
}

export function toPriceValues(values: ListingFormValues, catalog: Catalog) {
  const totalPrice = values.poa ? null : calculateTotalPrice(values);
  const takesPayment = values.ecommerce_enabled && canTakePayment(values, catalog);
  const deposit = takesPayment ? parseAmount(values.deposit_amount) : null;
  return {
    price: totalPrice?.toFixed(2) ?? null,
    poa: values.poa,
    currency: values.currency,
    includes_gst: values.gst !== 'none' && values.currency in GST_PERCENTAGES,
    ecommerce_enabled: takesPayment,
    deposit_amount: deposit?.toFixed(2) ?? null,
  };
}

/** The API's form of `values`. A field of another category is blank here, and kept in the form. */
export function toRequestValues(values: ListingFormValues, catalog: Catalog) {
  const getApplicable = <Name extends FieldName>(name: Name) =>
    isFieldApplicable(name, values.category) ? values[name] : null;
  const specs = Object.entries(values.specs).filter(([, text]) => text.trim() !== '');

  return {
    category: values.category,
    subcategory: values.subcategory,
    make: values.make.trim(),
    model: values.model.trim(),
    variant: getApplicable('variant') ?? '',
    year: parseNumber(getApplicable('year') ?? ''),
    condition: values.condition,
    description: values.description,
    odometer_km: parseNumber(getApplicable('odometer_km') ?? ''),
    hours: parseNumber(getApplicable('hours') ?? ''),
    gvm_kg: parseNumber(getApplicable('gvm_kg') ?? ''),
    gcm_kg: parseNumber(getApplicable('gcm_kg') ?? ''),
    atm_kg: parseNumber(getApplicable('atm_kg') ?? ''),
    power_hp: parseNumber(getApplicable('power_hp') ?? ''),
    axle_configuration: getApplicable('axle_configuration') ?? '',
    transmission: getApplicable('transmission') ?? '',
    vin: (getApplicable('vin') ?? '').replace(/\s/g, '').toUpperCase(),
    stock_number: values.stock_number,
    registration_expires_on: getApplicable('registration_expires_on'),
    part_number: getApplicable('part_number') ?? '',
    fits_makes: getApplicable('fits_makes') ?? [],
    specs: Object.fromEntries(specs),
    ...toPriceValues(values, catalog),
    ...pickLocation(values),
  } satisfies ListingChanges;
}
