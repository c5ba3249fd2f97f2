import { NotFoundScreen } from './NotFoundScreen';
import type { StackScreenDefinitions } from './screenDefinitions';
import { DealerProfileScreen } from '../features/account/DealerProfileScreen';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { EditProfileScreen } from '../features/account/EditProfileScreen';
import { NotificationSettingsScreen } from '../features/account/NotificationSettingsScreen';
import { PrivacyScreen } from '../features/account/PrivacyScreen';
import { SavedSearchScreen } from '../features/alerts/SavedSearchScreen';
import { BrowseLevelScreen } from '../features/browse/BrowseLevelScreen';
import { DealerScreen } from '../features/dealer/DealerScreen';
import { EnquiryScreen } from '../features/enquiries/EnquiryScreen';
import { ListingEnquiriesScreen } from '../features/enquiries/ListingEnquiriesScreen';
import { FinanceScreen } from '../features/finance/FinanceScreen';
import { MediaViewerScreen } from '../features/listingDetail/gallery/MediaViewerScreen';
import { ListingDetailScreen } from '../features/listingDetail/ListingDetailScreen';
import { ListingEditorScreen } from '../features/listingEditor/ListingEditorScreen';
import { BlockedSellersScreen } from '../features/moderation/BlockedSellersScreen';
import { ReportListingScreen } from '../features/moderation/ReportListingScreen';
import { NotificationsScreen } from '../features/notifications/NotificationsScreen';
import { CheckoutScreen } from '../features/orders/CheckoutScreen';
import { OrderScreen } from '../features/orders/OrderScreen';
import { PartsScreen } from '../features/parts/PartsScreen';
import { FiltersScreen } from '../features/search/filters/FiltersScreen';
import { ResultsScreen } from '../features/search/ResultsScreen';
import { searchParamParsers } from '../features/search/searchLink';
import { SearchScreen } from '../features/search/SearchScreen';
import { StockImportKeysScreen } from '../features/stockImport/apiKeys/StockImportKeysScreen';
import { StockImportColumnsScreen } from '../features/stockImport/StockImportColumnsScreen';
import { StockImportRowsScreen } from '../features/stockImport/StockImportRowsScreen';
import { StockImportScreen } from '../features/stockImport/StockImportScreen';
import { StockImportsScreen } from '../features/stockImport/StockImportsScreen';
import { BuyerRequestScreen } from '../features/wantToBuy/BuyerRequestScreen';
import { WantToBuyDetailScreen } from '../features/wantToBuy/WantToBuyDetailScreen';
import { WantToBuyFormScreen } from '../features/wantToBuy/WantToBuyFormScreen';

/** iOS 26 goes back on a swipe from anywhere, which would compete with a screen's own drags. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export const stackScreens: StackScreenDefinitions = {
  NotFound: { component: NotFoundScreen, link: '*' },
  BrowseLevel: { component: BrowseLevelScreen, link: 'browse/:category/:subcategory?/:make?' },
  Search: { component: SearchScreen, link: 'search/new', options: { animation: 'fade' } },
  Results: {
    component: ResultsScreen,
    link: { path: 'search', parse: searchParamParsers },
    options: EDGE_SWIPE_ONLY,
  },
  Filters: {
    component: FiltersScreen,
    link: { path: 'search/filters', parse: searchParamParsers },
    options: { animation: 'slide_from_bottom' },
  },
  PartsSearch: { component: PartsScreen, link: 'parts/search' },
  ListingDetail: {
    component: ListingDetailScreen,
    // The alias is the website's address of the listing.
    link: { path: 'listings/:listingId', alias: ['listings/:slug/:listingId'] },
  },
  MediaViewer: { component: MediaViewerScreen, options: { animation: 'fade', ...EDGE_SWIPE_ONLY } },
  Enquiry: {
    component: EnquiryScreen,
    link: 'enquire/:listingId',
    options: { animation: 'slide_from_bottom' },
  },
  ListingEnquiries: { component: ListingEnquiriesScreen, link: 'enquiries/:listingId' },
  Dealer: {
    component: DealerScreen,
    link: { path: 'dealers/:dealerId', alias: ['dealers/:slug/:dealerId'] },
  },
  ReportListing: {
    component: ReportListingScreen,
    link: 'report/:listingId',
    options: { animation: 'slide_from_bottom' },
  },
  BlockedSellers: { component: BlockedSellersScreen, link: 'profile/blocked-sellers' },
  Finance: { component: FinanceScreen, link: 'finance/:listingId' },
  Checkout: { component: CheckoutScreen, link: 'checkout/:listingId/:kind' },
  Order: { component: OrderScreen, link: 'orders/:orderId' },
  Notifications: { component: NotificationsScreen, link: 'notifications' },
  SavedSearch: { component: SavedSearchScreen, link: 'alerts/:savedSearchId' },
  WantToBuyForm: {
    component: WantToBuyFormScreen,
    link: 'want-to-buy/new',
    options: { animation: 'slide_from_bottom' },
  },
  WantToBuyDetail: { component: WantToBuyDetailScreen, link: 'want-to-buy/:requestId' },
  BuyerRequest: { component: BuyerRequestScreen, link: 'buyer-requests/:requestId' },
  ListingEditor: {
    component: ListingEditorScreen,
    link: 'my-listings/:listingId',
    options: { animation: 'slide_from_bottom', ...EDGE_SWIPE_ONLY },
  },
  StockImports: { component: StockImportsScreen, link: 'stock-imports' },
  StockImport: { component: StockImportScreen, link: 'stock-imports/:stockImportId' },
  StockImportRows: {
    component: StockImportRowsScreen,
    link: 'stock-imports/:stockImportId/rows/:action',
  },
  StockImportColumns: {
    component: StockImportColumnsScreen,
    link: 'stock-imports/:stockImportId/columns',
  },
  StockImportKeys: { component: StockImportKeysScreen, link: 'stock-import-keys' },
  EditProfile: { component: EditProfileScreen, link: 'profile/details' },
  DealerProfile: { component: DealerProfileScreen, link: 'profile/dealer' },
  NotificationSettings: { component: NotificationSettingsScreen, link: 'profile/notifications' },
  Privacy: { component: PrivacyScreen, link: 'profile/privacy' },
  DeleteAccount: { component: DeleteAccountScreen, link: 'profile/delete' },
};
