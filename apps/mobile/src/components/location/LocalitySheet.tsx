import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { type Locality, MIN_LOCALITY_QUERY_LENGTH, useLocalitySearch } from './localityQueries';
import { joinDetails } from '../../formatting/text';
import { spacing } from '../../theme/theme';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryView';
import { SearchInput } from '../ui/SearchInput';
import { Sheet } from '../ui/Sheet';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';
import { useDebouncedInput } from '../ui/useDebouncedInput';

const COUNTRY_NAMES: Record<string, string> = { AU: 'Australia', NZ: 'New Zealand' };

type LocalitySearchProps = {
  onSelect: (locality: Locality) => void;
  /** False where a whole state or region is too vague, such as a listing's location. */
  includeRegions?: boolean;
  /** Shown under the input until the user types, such as "Use my current location". */
  children?: ReactNode;
};

type LocalitySheetProps = LocalitySearchProps & {
  visible: boolean;
  title: string;
  onClose: () => void;
};

/** Finds a town or region by postcode or name. */
export function LocalitySheet({ visible, title, onClose, ...searchProps }: LocalitySheetProps) {
  return (
    <Sheet tall visible={visible} title={title} onClose={onClose}>
      <LocalitySearch {...searchProps} />
    </Sheet>
  );
}

function LocalitySearch({ onSelect, includeRegions = true, children }: LocalitySearchProps) {
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedInput(searchText.trim());
  const query = useLocalitySearch(debouncedText);
  const localities = query.data?.filter(
    (locality) => includeRegions || locality.place_kind === 'locality',
  );

  const renderResults = () => {
    if (searchText.trim().length < MIN_LOCALITY_QUERY_LENGTH) return children;
    if (!localities || query.isPaused)
      return <QueryFallback query={query} skeleton={<LocalitySkeleton />} />;
    if (localities.length === 0) {
      return (
        <StatusMessage
          icon="location-outline"
          title="No places found"
          message="Check the spelling, or try a postcode or a nearby town."
        />
      );
    }
    return (
      <Stack gap="none">
        {localities.map((locality) => (
          <ListRow
            flush
            key={[locality.place_kind, locality.country, locality.postcode, locality.label].join()}
            icon={locality.place_kind === 'region' ? 'map-outline' : 'location-outline'}
            title={locality.label}
            subtitle={joinDetails([locality.postcode, COUNTRY_NAMES[locality.country]])}
            trailing={null}
            onPress={() => onSelect(locality)}
          />
        ))}
      </Stack>
    );
  };

  return (
    <Stack fill style={styles.container}>
      <SearchInput
        autoFocus
        label={includeRegions ? 'Postcode, town or region' : 'Postcode or town'}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        {renderResults()}
      </ScrollView>
      <Text variant="caption" color="secondary" align="center">
        Places from geonames.org, CC BY 4.0
      </Text>
    </Stack>
  );
}

function LocalitySkeleton() {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={44} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  results: { gap: spacing.md },
});
