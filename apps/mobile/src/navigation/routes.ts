import type { DrawerScreenProps as BaseDrawerScreenProps } from '@react-navigation/drawer';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SearchParams } from '../features/search/searchParams';
import type { Schema } from '../services/api/types';
import type { Category } from '../services/catalog';

/** The screens listed in the drawer. Register each in drawerScreens.ts. */
export type DrawerParamList = {
  Home: undefined;
  Browse: undefined;
  Parts: undefined;
  WatchList: undefined;
  Enquiries: undefined;
  Orders: undefined;
  Alerts: undefined;
  WantToBuy: undefined;
  BuyerRequests: undefined;
  MyListings: undefined;
  Profile: undefined;
};

/** The screens pushed above the drawer. Register each in stackScreens.ts. Params are JSON. */
export type StackParamList = {
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
  NotFound: undefined;
  BrowseLevel: { category: Category; subcategory?: string; make?: string };
  Search: { text: string } | undefined;
  Results: SearchParams | undefined;
  Filters: SearchParams | undefined;
  PartsSearch: { q: string } | undefined;
  ListingDetail: { listingId: string };
  Finance: { listingId: string };
  Order: { orderId: string };
  Checkout: { listingId: string; kind: Schema<'OrderKind'> };
  MediaViewer: { listingId: string; index: number };
  Enquiry: { listingId: string };
  ListingEnquiries: { listingId: string };
  Dealer: { dealerId: string };
  ReportListing: { listingId: string };
  BlockedSellers: undefined;
  Notifications: undefined;
  SavedSearch: { savedSearchId: string };
  WantToBuyForm: undefined;
  WantToBuyDetail: { requestId: string };
  BuyerRequest: { requestId: string };
  ListingEditor: { listingId: string; isNew?: boolean };
  EditProfile: undefined;
  DealerProfile: undefined;
  NotificationSettings: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  StockImports: undefined;
  StockImport: { stockImportId: string };
  StockImportRows: { stockImportId: string; action: Schema<'RowAction'> };
  StockImportColumns: { stockImportId: string };
  StockImportKeys: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type DrawerScreenProps<Name extends keyof DrawerParamList> = CompositeScreenProps<
  BaseDrawerScreenProps<DrawerParamList, Name>,
  StackScreenProps<'Main'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends StackParamList {}
  }
}
