import type { Profile } from './queries';

export const ROLE_NAMES: Record<Profile['role'], string> = {
  buyer: 'Buyer',
  seller: 'Private seller',
  dealer: 'Dealer',
};

export function getDisplayName(profile: Profile): string {
  return profile.dealer?.business_name ?? (profile.name || profile.email);
}
