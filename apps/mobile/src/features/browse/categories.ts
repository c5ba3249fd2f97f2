import { useNavigation } from '@react-navigation/native';

import type { Category } from '../../services/catalog';

/** Fixed in the app, so that Home can draw its tiles before any response arrives. */
export const CATEGORIES: { slug: Category; label: string; description: string }[] = [
  { slug: 'trucks', label: 'Trucks', description: 'Prime movers, tippers, crane trucks' },
  { slug: 'trailers', label: 'Trailers', description: 'Semi, tipper, car and box trailers' },
  { slug: 'light_commercial', label: 'Light Commercial', description: 'Utes, vans and minibuses' },
  { slug: 'parts', label: 'Parts', description: 'Engines, gearboxes, cabs and more' },
];

export function useOpenCategory(): (category: Category) => void {
  const navigation = useNavigation();
  return (category) =>
    category === 'parts'
      ? navigation.navigate('PartsSearch')
      : navigation.navigate('BrowseLevel', { category });
}
