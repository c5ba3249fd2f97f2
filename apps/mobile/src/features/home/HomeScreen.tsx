import { useQueryClient } from '@tanstack/react-query';

import { CategoryTiles } from './CategoryTiles';
import { NearYouSection } from './NearYouSection';
import { PromptCard } from './PromptCard';
import { SectionFallback } from './SectionFallback';
import { ListingRowSkeleton } from '../../components/listing/ListingRow';
import { HeroCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { QueryBanner } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Wordmark } from '../../components/ui/Wordmark';
import { formatNumber } from '../../formatting/numbers';
import { openDrawerScreen } from '../../navigation/navigationRef';
import type { DrawerScreenProps } from '../../navigation/routes';
import { useCatalog } from '../../services/catalog';
import { useSignInAction } from '../../services/session/useSignInAction';
import { useBrowsePage } from '../browse/queries';
import { createNewListingParams } from '../myListings/useListingActions';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { useListingPreview } from '../search/queries';
import { ResultRow } from '../search/ResultRow';
import { SearchButton } from '../search/SearchButton';

const RECENT_LISTING_COUNT = 8;

export function HomeScreen({ navigation }: DrawerScreenProps<'Home'>) {
  const queryClient = useQueryClient();
  const totalCount = useBrowsePage({}).data?.count;
  const refreshScreen = () => queryClient.refetchQueries({ type: 'active' });
  // Its banners head the screen, so their "Try again" reloads the counts and Near you too.
  const recentQuery = { ...useListingPreview({ sort: 'newest' }), refetch: refreshScreen };
  const recentListings = recentQuery.data?.results.slice(0, RECENT_LISTING_COUNT) ?? [];
  const createListing = useSignInAction('createListing', () =>
    navigation.navigate('ListingEditor', createNewListingParams()),
  );
  const hasLoadFailed = !recentQuery.data && (recentQuery.isPaused || recentQuery.isError);
  const recentFallback = (
    <SectionFallback query={recentQuery} skeleton={<ListingRowSkeleton count={3} />} />
  );
  // Loaded here so that filters and the editor have it when they are first opened offline.
  useCatalog();

  return (
    <Screen
      titleContent={<Wordmark />}
      actions={
        <>
          <IconButton
            icon="heart-outline"
            label="Open watch list"
            onPress={() => openDrawerScreen('WatchList')}
          />
          <NotificationsButton />
        </>
      }
      onRefresh={refreshScreen}
    >
      <QueryBanner query={recentQuery} subject="listings" />
      {/* The list is below the fold, so its failure is reported at the top. */}
      {hasLoadFailed && recentFallback}
      <Stack>
        <HeroCard>
          <Stack gap="none">
            <Text variant="title" role="heading">
              Find your next{' '}
              <Text variant="title" color="accentText">
                truck
              </Text>
            </Text>
            <Text variant="caption" color="secondary">
              {totalCount ? `${formatNumber(totalCount)} trucks` : 'Trucks'}, trailers, utes and
              parts for sale
            </Text>
          </Stack>
          <SearchButton placeholder="Try “Kenworth under 300k”" />
        </HeroCard>
        <CategoryTiles />
      </Stack>
      <NearYouSection />
      <PromptCard
        icon="pricetags-outline"
        title="Sell yours"
        message="List a truck, trailer, ute or part"
        onPress={() => createListing()}
      />
      {!hasLoadFailed && (
        <Section
          title="Recently added"
          action={{ label: 'See all', onPress: () => navigation.navigate('Results') }}
        >
          {recentListings.length === 0 && recentFallback}
          {recentListings.map((listing) => (
            <ResultRow key={listing.id} listing={listing} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
