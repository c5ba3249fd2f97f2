import { useState } from 'react';

import { MIN_SUGGESTION_QUERY_LENGTH, useSuggestions } from './queries';
import {
  addRecentSearch,
  clearRecentSearches,
  type RecentSearch,
  useRecentSearches,
} from './recentSearches';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SearchInput } from '../../components/ui/SearchInput';
import { Section } from '../../components/ui/Section';
import { useDebouncedInput } from '../../components/ui/useDebouncedInput';
import { formatNumber } from '../../formatting/numbers';
import type { StackScreenProps } from '../../navigation/routes';

const EXAMPLE_QUERIES = [
  'Kenworth T909 under 400k',
  'Tipper near Dubbo',
  'Tautliner trailer',
  'HiLux under 100,000 km',
];

type SearchListProps = { onSelect: (search: RecentSearch) => void };

const createTextSearch = (text: string): RecentSearch => ({ label: text, params: { q: text } });

/** Text entry with suggestions and recent searches. Each choice starts a new search. */
export function SearchScreen({ navigation, route }: StackScreenProps<'Search'>) {
  const [typedText, setTypedText] = useState(route.params?.text ?? '');
  const text = typedText.trim();

  const showResults = (search: RecentSearch) => {
    addRecentSearch(search);
    // Returns to the Results screen that opened this one, or else takes this one's position.
    navigation.popTo('Results', search.params);
  };

  return (
    <Screen
      titleContent={
        <SearchInput
          autoFocus
          label="Make, model, type or town"
          value={typedText}
          onChangeText={setTypedText}
          onSubmitEditing={() =>
            text ? showResults(createTextSearch(text)) : navigation.popTo('Results', {})
          }
        />
      }
    >
      {text ? (
        <>
          <Suggestions text={text} onSelect={showResults} />
          <RowGroup>
            <ListRow
              icon="construct-outline"
              title={`Search parts for “${text}”`}
              onPress={() => navigation.replace('PartsSearch', { q: text })}
            />
          </RowGroup>
        </>
      ) : (
        <>
          <RecentSearches onSelect={showResults} />
          <Section variant="label" title="Type it the way you’d say it">
            <RowGroup>
              {EXAMPLE_QUERIES.map((example) => (
                <ListRow
                  key={example}
                  icon="bulb-outline"
                  title={example}
                  onPress={() => showResults(createTextSearch(example))}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
    </Screen>
  );
}

function Suggestions({ text, onSelect }: SearchListProps & { text: string }) {
  const debouncedText = useDebouncedInput(text);
  const { data, isPaused } = useSuggestions(debouncedText);
  const suggestions = text.length >= MIN_SUGGESTION_QUERY_LENGTH && !isPaused ? data?.results : [];

  return (
    <RowGroup>
      <ListRow
        icon="search-outline"
        title={`Search for “${text}”`}
        onPress={() => onSelect(createTextSearch(text))}
      />
      {suggestions?.map(({ label, count, filters }) => (
        <ListRow
          key={JSON.stringify(filters)}
          icon="return-down-forward-outline"
          title={label}
          value={formatNumber(count)}
          onPress={() => onSelect({ label, params: filters })}
        />
      ))}
    </RowGroup>
  );
}

function RecentSearches({ onSelect }: SearchListProps) {
  const searches = useRecentSearches();
  if (searches.length === 0) return null;
  return (
    <Section
      variant="label"
      title="Recent searches"
      action={{ label: 'Clear', onPress: clearRecentSearches }}
    >
      <RowGroup>
        {searches.map((search) => (
          <ListRow
            key={search.label}
            icon="time-outline"
            title={search.label}
            onPress={() => onSelect(search)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
