import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, userEvent } from '@testing-library/react-native';
import { isValidElement, type ReactElement } from 'react';

import { storeSession } from './accounts';
import { createFakeServices, type FakeServices } from './fakeServices';
import { mockApi } from './mockApi';
import './mockSocket';
import { AppProviders } from '../AppProviders';
import { drawerScreens } from '../navigation/drawerScreens';
import { RootNavigator } from '../navigation/RootNavigator';
import type { DrawerParamList, StackParamList } from '../navigation/routes';
import type { Schema } from '../services/api/types';
import { createQueryClient } from '../services/query/queryClient';

export type ParamList = DrawerParamList & StackParamList;
export type Route = {
  [Name in keyof ParamList]: { name: Name; params?: ParamList[Name] };
}[keyof ParamList];

const HostStack = createNativeStackNavigator();

function createNavigationState(route: Route) {
  return route.name in drawerScreens
    ? { routes: [{ name: 'Main', state: { routes: [route] } }] }
    : { routes: [{ name: 'Main' }, route] };
}

function createTestQueryClient() {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  // Retries and garbage collection would leave timers running after the test.
  queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return queryClient;
}

/**
 * Renders the whole app at a route, or one element as the only screen, with fake device services
 * and `mockApi` as the server.
 *
 * @example const { user } = await renderWithProviders({ name: 'ListingDetail', params: { listingId } });
 */
export async function renderWithProviders(
  subject: Route | ReactElement,
  options: { services?: Partial<FakeServices>; signedInAs?: Schema<'Profile'> } = {},
) {
  const services = { ...createFakeServices(), ...options.services };
  if (options.signedInAs) {
    await storeSession(services.secureStorage, { accountId: options.signedInAs.id });
    mockApi.onGet('/me').reply(200, options.signedInAs);
  }
  const queryClient = createTestQueryClient();
  const isElement = isValidElement(subject);

  render(
    <AppProviders
      services={services}
      queryClient={queryClient}
      initialNavigationState={isElement ? undefined : createNavigationState(subject as Route)}
    >
      {isElement ? (
        <HostStack.Navigator screenOptions={{ headerShown: false }}>
          <HostStack.Screen name="Subject">{() => subject}</HostStack.Screen>
        </HostStack.Navigator>
      ) : (
        <RootNavigator />
      )}
    </AppProviders>,
  );
  // The session, the navigation container and the persisted cache all start asynchronously.
  await act(async () => {});

  return { user: userEvent.setup(), services, queryClient };
}
