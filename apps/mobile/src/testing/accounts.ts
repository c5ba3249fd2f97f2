import { randomUUID } from 'expo-crypto';

import { mockApi } from './mockApi';
import type { Schema } from '../services/api/types';
import type { SecureStorage } from '../services/device/secureStorage';
import type { SignInBrowser } from '../services/device/signInBrowser';
import { storedSession } from '../services/session/tokenManager';

type Profile = Schema<'Profile'>;

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-1',
    email: 'alex@example.com',
    name: 'Alex Nguyen',
    phone: '+61491570006',
    time_zone: 'Australia/Sydney',
    notify_price_drops: true,
    notify_enquiries: true,
    notify_dealer_responses: true,
    role: 'buyer',
    dealer: null,
    created_at: '2026-03-02T00:00:00Z',
    ...overrides,
  };
}

export function createDealerProfile(overrides: Partial<Schema<'DealerProfile'>> = {}): Profile {
  return createProfile({
    role: 'dealer',
    dealer: {
      id: 'dealer-1',
      business_name: 'Central West Trucks',
      phone: '+61255501042',
      categories: ['trucks', 'trailers'],
      country: 'AU',
      region: 'NSW',
      locality: 'Dubbo',
      postcode: '2830',
      street_address: '14 Saleyard Road',
      lat: -32.2168,
      lng: 148.6246,
      logo_url: null,
      is_verified: false,
      ...overrides,
    },
  });
}

/** The body of a successful exchange or refresh. */
export function createTokenPair(userId = 'user-1'): Schema<'TokenPair'> {
  const claims = { iat: 0, exp: ACCESS_TOKEN_LIFETIME_SECONDS, jti: randomUUID() };
  return {
    user_id: userId,
    access_token: `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`,
    refresh_token: `refresh-${randomUUID()}`,
  };
}

/** Stores a session as an earlier launch would have left it. */
export function storeSession(
  secureStorage: SecureStorage,
  { accountId = 'user-1', refreshAt = Number.MAX_SAFE_INTEGER } = {},
): Promise<void> {
  const tokens = { accessToken: 'stored-access', refreshToken: 'stored-refresh', refreshAt };
  return storedSession.write(secureStorage, { accountId, tokens });
}

/** The link with which the hosted pages answer `authorizeUrl`. */
export function createRedirectUrl(authorizeUrl: string): string {
  const state = new URL(authorizeUrl).searchParams.get('state');
  return `app.haulyard://sign-in?code=test-code&state=${state}`;
}

/** Makes the next sign-in succeed as `profile`. Without this, the fake browser is cancelled. */
export function acceptSignIn(
  signInBrowser: jest.Mocked<SignInBrowser>,
  profile = createProfile(),
): void {
  signInBrowser.open.mockImplementation(async (url) => createRedirectUrl(url));
  mockApi.onPost('/auth/exchange').reply(200, createTokenPair(profile.id));
  mockApi.onGet('/me').reply(200, profile);
}
