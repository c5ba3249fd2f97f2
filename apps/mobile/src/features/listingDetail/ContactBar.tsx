import { useNavigation } from '@react-navigation/native';

import type { ListingDetail } from './queries';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { useHandOffs } from '../../services/device/handOffs';
import { recordListingActivity } from '../yard/listingActivity';

/** The listing screen's main actions, which depend on its status and on who is looking. */
export function ContactBar({ listing }: { listing: ListingDetail }) {
  const navigation = useNavigation();
  const { callPhone } = useHandOffs();
  const { id: listingId, seller } = listing;
  const callSeller = () => {
    recordListingActivity(listingId, 'call');
    void callPhone(seller.phone);
  };

  if (listing.status !== 'active') {
    const filters = { category: [listing.category], make: [listing.make] };
    return (
      <Button
        icon="search"
        label="Find similar"
        onPress={() => navigation.navigate('Results', filters)}
      />
    );
  }
  if (seller.is_viewer) {
    return (
      <Button
        icon="create-outline"
        label="Edit listing"
        onPress={() => navigation.navigate('ListingEditor', { listingId })}
      />
    );
  }
  return (
    <Row wrap>
      <Button
        fill
        variant={seller.phone ? 'secondary' : 'primary'}
        icon="chatbubble-outline"
        label="Message"
        onPress={() => navigation.navigate('Enquiry', { listingId })}
      />
      {seller.phone ? <Button fill icon="call" label="Call" onPress={callSeller} /> : null}
    </Row>
  );
}
