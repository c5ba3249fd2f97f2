import { useNavigation } from '@react-navigation/native';

import { PromptCard } from './PromptCard';
import { SectionFallback } from './SectionFallback';
import { ListingCarousel, ListingCarouselSkeleton } from '../../components/listing/ListingCarousel';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Section';
import { TextButton } from '../../components/ui/TextButton';
import { type SearchOrigin, useSearchOrigin } from '../../store/searchOrigin';
import { useOriginPrompt } from '../location/useOriginPrompt';
import { useListingPreview } from '../search/queries';
import { WatchButton } from '../watchlist/WatchButton';

const CAROUSEL_LISTING_COUNT = 10;

/** Asks for the location only when tapped, and from then on shows the nearest stock. */
export function NearYouSection() {
  const origin = useSearchOrigin();
  const { locateDevice, isLocating, openSheet, sheet } = useOriginPrompt();

  return (
    <>
      {origin ? (
        <Section
          title="Near you"
          trailing={
            <TextButton
              inline
              icon="location-outline"
              label={origin.label}
              aria-label={`Change location, ${origin.label}`}
              onPress={openSheet}
            />
          }
        >
          {/* The key stops one town’s stock from showing while another’s loads. */}
          <NearestListings key={origin.label} origin={origin} />
        </Section>
      ) : (
        <PromptCard
          icon="navigate-outline"
          title="Near you"
          message="See what’s for sale close by"
          busy={isLocating}
          onPress={locateDevice}
        />
      )}
      {sheet}
    </>
  );
}

function NearestListings({ origin: { lat, lng } }: { origin: SearchOrigin }) {
  const navigation = useNavigation();
  const query = useListingPreview({ lat, lng, sort: 'distance' });

  if (!query.data?.count)
    return <SectionFallback query={query} skeleton={<ListingCarouselSkeleton />} />;
  return (
    <>
      <ListingCarousel
        listings={query.data.results.slice(0, CAROUSEL_LISTING_COUNT)}
        renderAction={(listing) => <WatchButton listing={listing} />}
      />
      <Button
        compact
        variant="secondary"
        label="See everything nearby"
        onPress={() => navigation.navigate('Results', { sort: 'distance' })}
      />
    </>
  );
}
