import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '../../components/ui/IconButton';
import { ListingActionsSheet } from '../myListings/ListingActionsSheet';
import type { LocalListing } from '../myListings/ownListing';

export function EditorActionsButton({ listing }: { listing: LocalListing }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ListingActionsSheet
          listing={listing}
          onClose={() => setIsOpen(false)}
          onComplete={() => {
            setIsOpen(false);
            navigation.goBack();
          }}
        />
      )}
    </>
  );
}
