import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SectionFallback } from './SectionFallback';
import { ListingCarousel, ListingCarouselSkeleton } from '../../components/listing/ListingCarousel';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Section } from '../../components/ui/Section';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { type SearchOrigin, useSearchOrigin } from '../../store/searchOrigin';
import { colors } from '../../theme/theme';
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
          <NearestListings origin={origin} />
        </Section>
      ) : (
        <Card
          aria-label="Near you"
          aria-busy={isLocating}
          onPress={locateDevice}
          style={styles.prompt}
        >
          <IconTile icon="navigate-outline" size={44} />
          <Stack fill gap="none">
            <Text variant="subheading">Near you</Text>
            <Text variant="caption" color="secondary">
              See what’s for sale close by
            </Text>
          </Stack>
          {isLocating ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name="chevron-forward" size={18} color="secondary" />
          )}
        </Card>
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

const styles = StyleSheet.create({ prompt: { flexDirection: 'row', alignItems: 'center' } });
