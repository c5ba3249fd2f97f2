import type { Catalog, Category } from '../services/catalog';

const createOptions = (labelsByValue: Record<string, string>) =>
  Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));

function createCategory(slug: Category, label: string, subcategoryLabels: Record<string, string>) {
  const subcategories = createOptions(subcategoryLabels).map((option) => ({
    slug: option.value,
    label: option.label,
    plural_label: `${option.label}s`,
    duty_class: '',
    aliases: [],
  }));
  return { slug, label, subcategories };
}

function createMake(name: string, category: Category, modelNames: string[]) {
  const models = modelNames.map((modelName) => ({
    name: modelName,
    family: '',
    categories: [category],
    variants: [],
  }));
  return { name, aliases: [], categories: [category], models };
}

export function createCatalog(): Catalog {
  return {
    categories: [
      createCategory('trucks', 'Trucks', { prime_mover: 'Prime Mover', tipper: 'Tipper' }),
      createCategory('trailers', 'Trailers', { tipper_trailer: 'Tipper' }),
      createCategory('light_commercial', 'Light Commercial', { ute: 'Ute' }),
      createCategory('parts', 'Parts', { engines: 'Engine' }),
    ],
    makes: [
      createMake('Cummins', 'parts', ['X15']),
      createMake('Isuzu', 'trucks', ['FRR', 'NPR']),
      createMake('Kenworth', 'trucks', ['K200', 'T909']),
      createMake('Volvo', 'trucks', ['FH16']),
    ],
    countries: [
      {
        value: 'AU',
        label: 'Australia',
        regions: createOptions({ NSW: 'New South Wales', QLD: 'Queensland' }),
      },
      { value: 'NZ', label: 'New Zealand', regions: createOptions({ Waikato: 'Waikato' }) },
      { value: 'other', label: 'Other countries', regions: [] },
    ],
    conditions: createOptions({ new: 'New', used: 'Used' }),
    currencies: createOptions({
      AUD: 'Australian dollar',
      NZD: 'New Zealand dollar',
      USD: 'US dollar',
    }),
    axle_configurations: createOptions({ '4x2': '4x2', '6x4': '6x4' }),
    transmissions: createOptions({ manual_constant_mesh: 'Roadranger', automatic: 'Automatic' }),
    seller_types: createOptions({ dealer: 'Dealer', private: 'Private seller' }),
    sorts: createOptions({ newest: 'Newest first', distance: 'Nearest first' }),
    radius_choices_km: [25, 50, 100, 250, 500],
    payment_currencies: ['AUD', 'NZD'],
    spec_suggestions: [],
    limits: {
      max_photo_count: 40,
      max_video_count: 3,
      max_video_bytes: 200_000_000,
      max_video_duration_seconds: 60,
      max_price: 99_999_999,
      min_deposit_fraction: 0.01,
      max_deposit_fraction: 0.5,
      min_year: 1900,
      max_spec_count: 40,
      max_query_length: 200,
    },
  };
}
