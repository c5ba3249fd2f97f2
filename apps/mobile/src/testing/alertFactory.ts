import type { Schema } from '../services/api/types';

export function createSavedSearch(
  overrides: Partial<Schema<'SavedSearch'>> = {},
): Schema<'SavedSearch'> {
  return {
    id: 'search-1',
    name: 'Kenworth prime movers',
    query: '',
    filters: { make: ['Kenworth'], subcategory: ['prime_mover'] },
    filter_labels: ['Kenworth', 'Prime Mover'],
    locality_name: '',
    instant_push: true,
    weekly_digest: true,
    new_match_count: 0,
    last_notified_at: null,
    created_at: '2027-01-10T00:00:00Z',
    ...overrides,
  };
}

export function createNotification(): Schema<'Notification'> {
  return {
    id: 'notification-1',
    kind: 'search_match',
    title: 'New match: Kenworth prime movers',
    body: '2019 Kenworth T909',
    target_type: 'listing',
    target_id: 'listing-1',
    is_read: false,
    created_at: '2027-01-10T00:00:00Z',
  };
}
