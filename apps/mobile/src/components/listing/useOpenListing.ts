import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes a listing's detail screen, also from another listing's. */
export function useOpenListing(): (listingId: string) => void {
  const navigation = useNavigation();
  return (listingId) => navigation.dispatch(StackActions.push('ListingDetail', { listingId }));
}
