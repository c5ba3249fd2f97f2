import type { ListFilterName } from '../activeFilters';
import { type SearchParams, updateParams } from '../searchParams';

const getMake = (makeModel: string) => makeModel.split(':')[0] ?? '';

export function toggleValue(
  params: SearchParams,
  name: ListFilterName,
  value: string,
): SearchParams {
  const values: string[] = params[name] ?? [];
  const nextValues = values.includes(value)
    ? values.filter((item) => item !== value)
    : [...values, value];
  return updateParams(params, { [name]: nextValues });
}

/** The makes that are chosen whole or through one of their models. */
export function listSelectedMakes({ make = [], make_model = [] }: SearchParams): string[] {
  return [...new Set([...make, ...make_model.map(getMake)])];
}

/** Deselecting a make deselects its models too. */
export function toggleMake(params: SearchParams, make: string): SearchParams {
  if (!listSelectedMakes(params).includes(make)) return toggleValue(params, 'make', make);
  return updateParams(params, {
    make: params.make?.filter((item) => item !== make),
    make_model: params.make_model?.filter((item) => getMake(item) !== make),
  });
}

/**
 * The API ORs `make` with `make_model`. A make therefore leaves `make` while any of its models is
 * chosen, and returns when the last one is deselected.
 */
export function toggleModel(params: SearchParams, makeModel: string): SearchParams {
  const make = getMake(makeModel);
  const nextParams = toggleValue(params, 'make_model', makeModel);
  const otherMakes = params.make?.filter((item) => item !== make) ?? [];
  const hasModel = nextParams.make_model?.some((item) => getMake(item) === make);
  return updateParams(nextParams, { make: hasModel ? otherMakes : [...otherMakes, make] });
}
