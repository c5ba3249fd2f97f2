import type { Option } from '../../../components/ui/types';
import { type Catalog, findCategory } from '../../../services/catalog';

/** A truck and a trailer body can share a label. The trailer's then becomes "Tipper trailer". */
export function distinguishTrailerOptions(options: Option[], catalog: Catalog): Option[] {
  const trailerSlugs = findCategory(catalog, 'trailers')?.subcategories.map(({ slug }) => slug);
  return options.map((option) => {
    const isShared = options.some((other) => other !== option && other.label === option.label);
    return isShared && trailerSlugs?.includes(option.value)
      ? { ...option, label: `${option.label} trailer` }
      : option;
  });
}
