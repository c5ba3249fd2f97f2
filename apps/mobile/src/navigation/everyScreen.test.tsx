import { screen, waitFor } from '@testing-library/react-native';
import type { ReactTestRendererNode } from 'react-test-renderer';

import { drawerScreens } from './drawerScreens';
import { stackScreens } from './stackScreens';
import { createDealerProfile } from '../testing/accounts';
import { type ParamList, renderWithProviders, type Route } from '../testing/renderWithProviders';
import { serveEveryScreen } from '../testing/serveEveryScreen';

type ScreenCases = {
  [Name in Exclude<keyof ParamList, 'Main'>]: [
    expectedText: string | RegExp,
    params?: ParamList[Name],
  ];
};

const TITLE = '2019 Kenworth T909';
const listingId = 'listing-1';
const requestId = 'request-1';
const stockImportId = 'import-1';

/** Each text appears only once its screen has loaded. */
const SCREEN_CASES: ScreenCases = {
  Alerts: ['Kenworth prime movers'],
  BlockedSellers: ['Casey Doyle'],
  Browse: ['1 for sale'],
  BrowseLevel: ['Tipper', { category: 'trucks' }],
  BuyerRequest: [TITLE, { requestId }],
  BuyerRequests: ['Kenworth T909'],
  Checkout: ['Confirm and pay $5,000', { listingId, kind: 'deposit' }],
  Dealer: [TITLE, { dealerId: 'dealer-1' }],
  DealerProfile: ['Light Commercial'],
  DeleteAccount: ['Delete my account'],
  EditProfile: ['You sign in with this email'],
  Enquiries: [/Still available/],
  Enquiry: ['Send message', { listingId }],
  Filters: ['Show 1 listing'],
  Finance: ['Send application', { listingId }],
  Home: [TITLE],
  ListingDetail: ['Directions', { listingId }],
  ListingEditor: ['What are you selling?', { listingId }],
  ListingEnquiries: ['Pat Quinn', { listingId }],
  MediaViewer: ['1 / 2', { listingId, index: 0 }],
  MyListings: [TITLE],
  NotFound: ['We couldn’t find that page'],
  Notifications: ['New match: Kenworth prime movers'],
  NotificationSettings: ['Price drops'],
  Order: ['Deposit paid', { orderId: 'order-1' }],
  Orders: [TITLE],
  Parts: [TITLE],
  PartsSearch: [TITLE, { q: 'turbo' }],
  Privacy: ['Your watch list is private'],
  Profile: ['Blocked sellers'],
  ReportListing: ['Send report', { listingId }],
  Results: [TITLE],
  SavedSearch: [TITLE, { savedSearchId: 'search-1' }],
  Search: ['Tipper near Dubbo'],
  StockImport: ['Import 3 changes', { stockImportId }],
  StockImportColumns: ['Stock #', { stockImportId }],
  StockImportKeys: ['Office PC'],
  StockImportRows: [TITLE, { stockImportId, action: 'created' }],
  StockImports: ['stock-january.xlsx'],
  WantToBuy: ['Kenworth T909'],
  WantToBuyDetail: ['Ready to work.', { requestId }],
  WantToBuyForm: ['What are you after?'],
  WatchList: [TITLE],
};

/** React Native throws on such a string. The browser and the test renderer accept it. */
function findStringsOutsideText(node: ReactTestRendererNode): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findStringsOutsideText);
}

it('has a case for every registered screen', () => {
  const registeredNames = Object.keys({ ...drawerScreens, ...stackScreens });

  expect(Object.keys(SCREEN_CASES).sort()).toEqual(registeredNames.sort());
});

it.each(Object.entries(SCREEN_CASES))('renders %s', async (name, [expectedText, params]) => {
  serveEveryScreen();

  const { queryClient } = await renderWithProviders({ name, params } as Route, {
    signedInAs: createDealerProfile(),
  });

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect([screen.toJSON() ?? []].flat().flatMap(findStringsOutsideText)).toEqual([]);
});
