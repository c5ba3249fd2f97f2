import { callApi, type Schemas } from './api';
import { API_ORIGIN } from './environment';

/** The address of each kind of page on the website, by name. */
export async function listWebsitePages(): Promise<Record<string, string>> {
  const search = '/listings?make=Kenworth&model=T909&seller_type=dealer';
  const { results } = await callApi<Schemas['SearchPage']>(null, 'GET', search);
  const listingId = (results.find((result) => result.video_count > 0) ?? results[0])?.id;
  const { seller } = await callApi<Schemas['ListingDetail']>(null, 'GET', `/listings/${listingId}`);
  const paths = {
    home: '/',
    results: '/listings?q=kenworth+prime+mover+near+dubbo',
    'results-empty': '/listings?q=kenworth+under+5k',
    'results-error': '/trucks/tipper?near=Atlantis',
    parts: '/parts',
    listing: `/listings/${listingId}`,
    dealer: `/dealers/${seller.dealer?.id}`,
    'safe-buying': '/safe-buying',
    privacy: '/privacy',
    terms: '/terms',
    contact: '/contact',
    'delete-account': '/delete-account',
    'sign-in': '/delete-account/confirm',
    'not-found': '/nowhere',
  };
  return Object.fromEntries(
    Object.entries(paths).map(([name, path]) => [name, `${API_ORIGIN}${path}`]),
  );
}
