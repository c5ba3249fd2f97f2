import type { ListingDetail } from './queries';
import { formatAxleConfiguration, TRANSMISSION_LABELS } from '../../components/listing/listingText';
import type { IconName } from '../../components/ui/Icon';
import { formatDate } from '../../formatting/dates';
import { formatKilometres, formatQuantity } from '../../formatting/numbers';
import { parseCalendarDate } from '../../services/device/datePicker';

const MAX_TILE_COUNT = 6;

type Specification = { label: string; value: string };
type Figure = Specification & { icon: IconName };

function listFigures(listing: ListingDetail): Figure[] {
  if (listing.kind === 'part') return [];
  const { odometer_km, transmission } = listing;
  const figures: Figure[] = [
    {
      label: 'Odometer',
      icon: 'speedometer-outline',
      value: odometer_km === null ? '' : formatKilometres(odometer_km),
    },
    {
      label: 'Axles',
      icon: 'git-network-outline',
      value: formatAxleConfiguration(listing.axle_configuration),
    },
    {
      label: 'Gearbox',
      icon: 'cog-outline',
      value: transmission && TRANSMISSION_LABELS[transmission],
    },
    { label: 'Power', icon: 'flash-outline', value: formatQuantity(listing.power_hp, 'hp') },
    { label: 'GVM', icon: 'barbell-outline', value: formatQuantity(listing.gvm_kg, 'kg') },
    { label: 'GCM', icon: 'link-outline', value: formatQuantity(listing.gcm_kg, 'kg') },
    { label: 'ATM', icon: 'barbell-outline', value: formatQuantity(listing.atm_kg, 'kg') },
    { label: 'Hours', icon: 'time-outline', value: formatQuantity(listing.hours, 'h') },
  ];
  return figures.filter(({ value }) => value);
}

/** Splits what is known into the headline tiles and the rows of the table. */
export function listSpecifications(listing: ListingDetail) {
  const figures = listFigures(listing);
  // A lone tile looks unfinished, so it joins the table.
  const tiles = figures.length > 1 ? figures.slice(0, MAX_TILE_COUNT) : [];
  const expiry = listing.registration_expires_on;
  const rows: Specification[] = [
    { label: 'Part number', value: listing.part_number },
    { label: 'Fits', value: listing.fits_makes.join(', ') },
    ...figures.slice(tiles.length),
    ...Object.entries(listing.specs).map(([label, value]) => ({ label, value })),
    { label: 'Registered until', value: expiry ? formatDate(parseCalendarDate(expiry)) : '' },
    { label: 'VIN or chassis', value: listing.vin },
    { label: 'Stock number', value: listing.stock_number },
    { label: 'Listed', value: listing.published_at ? formatDate(listing.published_at) : '' },
  ];
  return { tiles, rows: rows.filter(({ value }) => value) };
}
