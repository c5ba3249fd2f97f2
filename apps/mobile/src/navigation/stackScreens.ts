import { NotFoundScreen } from './NotFoundScreen';
import type { StackScreenDefinitions } from './screenDefinitions';
import { BrowseLevelScreen } from '../features/browse/BrowseLevelScreen';
import { PartsScreen } from '../features/parts/PartsScreen';
import { FiltersScreen } from '../features/search/filters/FiltersScreen';
import { ResultsScreen } from '../features/search/ResultsScreen';
import { searchParamParsers } from '../features/search/searchLink';
import { SearchScreen } from '../features/search/SearchScreen';
import { DealerProfileScreen } from '../features/account/DealerProfileScreen';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { EditProfileScreen } from '../features/account/EditProfileScreen';
import { NotificationSettingsScreen } from '../features/account/NotificationSettingsScreen';
import { PrivacyScreen } from '../features/account/PrivacyScreen';

export const stackScreens: StackScreenDefinitions = {
  NotFound: { component: NotFoundScreen, link: '*' },
  BrowseLevel: { component: BrowseLevelScreen, link: 'browse/:category/:subcategory?/:make?' },
  Search: { component: SearchScreen, link: 'search/new', options: { animation: 'fade' } },
  Results: { component: ResultsScreen, link: { path: 'search', parse: searchParamParsers } },
  Filters: {
    component: FiltersScreen,
    link: { path: 'search/filters', parse: searchParamParsers },
    options: { animation: 'slide_from_bottom' },
  },
  PartsSearch: { component: PartsScreen, link: 'parts/search' },
  EditProfile: { component: EditProfileScreen, link: 'profile/details' },
  DealerProfile: { component: DealerProfileScreen, link: 'profile/dealer' },
  NotificationSettings: { component: NotificationSettingsScreen, link: 'profile/notifications' },
  Privacy: { component: PrivacyScreen, link: 'profile/privacy' },
  DeleteAccount: { component: DeleteAccountScreen, link: 'profile/delete' },
};
