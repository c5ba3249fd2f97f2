import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes a listing's detail screen, also from another listing's. */
export function useOpenListing(): (listingId: string) => void {
  const navigation = useNavigation();
  return (listingId) => {
    // The second tap of a double tap arrives after this screen has lost the focus.
    if (navigation.isFocused())
      navigation.dispatch(StackActions.push('ListingDetail', { listingId }));
  };
}
