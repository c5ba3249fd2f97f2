import { number, object } from 'yup';

import { getHomeCountry, getHomeCurrency } from '../../formatting/locale';
import type { Schema } from '../../services/api/types';

export type RequestFormValues = {
  category: Schema<'Category'>;
  subcategory: string;
  make: string;
  model: string;
  year_from: number | null;
  year_to: number | null;
  max_price: number | null;
  currency: Schema<'Currency'>;
  country: Schema<'Country'>;
  region: string;
  notes: string;
};

export function createInitialValues(): RequestFormValues {
  return {
    category: 'trucks',
    subcategory: '',
    make: '',
    model: '',
    year_from: null,
    year_to: null,
    max_price: null,
    currency: getHomeCurrency(),
    country: getHomeCountry(),
    region: '',
    notes: '',
  };
}

export function createValidationSchema({ min_year, max_price }: Schema<'CatalogLimits'>) {
  const nextYear = new Date().getFullYear() + 1;
  const yearMessage = `Enter ${min_year} to ${nextYear}`;
  const year = number()
    .nullable()
    .integer(yearMessage)
    .min(min_year, yearMessage)
    .max(nextYear, yearMessage);

  return object({
    year_from: year,
    year_to: year.when('year_from', ([yearFrom], schema) =>
      yearFrom ? schema.min(yearFrom, `Enter ${yearFrom} or later`) : schema,
    ),
    max_price: number()
      .nullable()
      .min(1, 'Enter an amount above 0, or leave it blank')
      .max(max_price, 'Enter a smaller amount'),
  });
}

export function buildRequestBody(
  id: string,
  values: RequestFormValues,
): Schema<'WantToBuyCreateRequest'> {
  return { ...values, id, max_price: values.max_price?.toFixed(2) ?? null };
}
