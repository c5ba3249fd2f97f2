const LIST_NAMES = [
  'category',
  'subcategory',
  'make',
  'model',
  'make_model',
  'fits_make',
  'condition',
  'country',
  'region',
  'axle_configuration',
  'transmission',
  'seller_type',
];
const NUMBER_NAMES = [
  'year_min',
  'year_max',
  'odometer_km_min',
  'odometer_km_max',
  'gvm_kg_min',
  'gvm_kg_max',
  'power_hp_min',
  'power_hp_max',
  'lat',
  'lng',
  'radius_km',
  'south',
  'west',
  'north',
  'east',
];

/** Restores the types of a search's parameters from a link: `search?make=Hino,Isuzu&year_min=2018`. */
export const searchParamParsers = Object.fromEntries([
  ...LIST_NAMES.map((name) => [name, (text: string) => text.split(',')]),
  ...NUMBER_NAMES.map((name) => [name, Number]),
]);
