import type { DrawerScreenDefinitions } from './screenDefinitions';
import { ProfileScreen } from '../features/account/ProfileScreen';
import { AlertsScreen } from '../features/alerts/AlertsScreen';
import { BrowseScreen } from '../features/browse/BrowseScreen';
import { EnquiriesScreen } from '../features/enquiries/EnquiriesScreen';
import { useUnreadEnquiryCount } from '../features/enquiries/queries';
import { HomeScreen } from '../features/home/HomeScreen';
import { MyListingsScreen } from '../features/myListings/MyListingsScreen';
import { OrdersScreen } from '../features/orders/OrdersScreen';
import { PartsScreen } from '../features/parts/PartsScreen';
import { BuyerRequestsScreen } from '../features/wantToBuy/BuyerRequestsScreen';
import { useIsDealer, useUnansweredRequestCount } from '../features/wantToBuy/dealerQueries';
import { WantToBuyScreen } from '../features/wantToBuy/WantToBuyScreen';
import { WatchListScreen } from '../features/watchlist/WatchListScreen';

/** The drawer lists each section's screens in this order. */
export const drawerScreens: DrawerScreenDefinitions = {
  Home: { component: HomeScreen, link: '', label: 'Home', icon: 'home-outline', section: 'buying' },
  Browse: {
    component: BrowseScreen,
    link: 'browse',
    label: 'Browse',
    icon: 'grid-outline',
    section: 'buying',
  },
  Parts: {
    component: PartsScreen,
    link: 'parts',
    label: 'Parts',
    icon: 'construct-outline',
    section: 'buying',
  },
  WatchList: {
    component: WatchListScreen,
    link: 'watch-list',
    label: 'Watch list',
    icon: 'heart-outline',
    section: 'buying',
  },
  Alerts: {
    component: AlertsScreen,
    link: 'alerts',
    label: 'Alerts',
    icon: 'notifications-outline',
    section: 'buying',
  },
  WantToBuy: {
    component: WantToBuyScreen,
    link: 'want-to-buy',
    label: 'Want to buy',
    icon: 'megaphone-outline',
    section: 'buying',
  },
  Orders: {
    component: OrdersScreen,
    link: 'orders',
    label: 'Orders',
    icon: 'receipt-outline',
    section: 'buying',
  },
  MyListings: {
    component: MyListingsScreen,
    link: 'my-listings',
    label: 'My listings',
    icon: 'pricetags-outline',
    section: 'selling',
  },
  Enquiries: {
    component: EnquiriesScreen,
    link: 'enquiries',
    label: 'Enquiries',
    icon: 'mail-outline',
    section: 'selling',
    useBadgeCount: useUnreadEnquiryCount,
  },
  BuyerRequests: {
    component: BuyerRequestsScreen,
    link: 'buyer-requests',
    label: 'Buyer requests',
    icon: 'people-outline',
    section: 'selling',
    useBadgeCount: useUnansweredRequestCount,
    useIsVisible: useIsDealer,
  },
  Profile: {
    component: ProfileScreen,
    link: 'profile',
    label: 'Profile',
    icon: 'person-outline',
    section: 'account',
  },
};
