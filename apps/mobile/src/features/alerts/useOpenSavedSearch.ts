import { StackActions, useNavigation } from '@react-navigation/native';

import { type SavedSearch, useMarkSavedSearchViewed } from './queries';
import type { StackParamList } from '../../navigation/routes';

/** Returns a function that shows a search's results, newest first, and resets its new count. */
export function useOpenSavedSearch(transition: 'push' | 'replace' = 'push') {
  const navigation = useNavigation();
  const markViewed = useMarkSavedSearchViewed();

  return (search: SavedSearch) => {
    if (search.new_match_count > 0) markViewed.mutate(search.id);
    const params: StackParamList['Results'] = {
      ...search.filters,
      place: search.locality_name || undefined,
      sort: 'newest',
    };
    navigation.dispatch(StackActions[transition]('Results', params));
  };
}
