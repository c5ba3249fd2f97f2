import { StyleSheet } from 'react-native';

import { formatResultCount } from './resultCount';
import type { SearchFilters, SearchPage } from './searchParams';
import { BodyTypeDrawing } from '../../components/art/BodyTypeDrawing';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Stack } from '../../components/ui/Stack';
import { StatusMessage } from '../../components/ui/StatusMessage';

type NoResultsProps = {
  params: SearchFilters;
  relaxations: SearchPage['relaxations'];
  onRelax: (filters: SearchFilters) => void;
  onClear: () => void;
};

/** Offers the wider searches that do have results. */
export function NoResults({ params, relaxations, onRelax, onClear }: NoResultsProps) {
  const hasRelaxations = relaxations.length > 0;
  return (
    <StatusMessage
      art={
        <BodyTypeDrawing
          category={params.category?.[0] ?? 'trucks'}
          subcategory={params.subcategory?.[0]}
          width={180}
        />
      }
      title="Nothing matches right now"
      message={
        hasRelaxations
          ? 'These wider searches have stock.'
          : 'Check the spelling, or try fewer words and filters.'
      }
      action={hasRelaxations ? undefined : { label: 'Clear search', onPress: onClear }}
    >
      {hasRelaxations && (
        <Stack style={styles.relaxations}>
          <RowGroup>
            {relaxations.map((relaxation) => (
              <ListRow
                key={relaxation.label}
                title={`See ${formatResultCount(relaxation)} ${relaxation.label}`}
                onPress={() => onRelax(relaxation.filters)}
              />
            ))}
          </RowGroup>
        </Stack>
      )}
    </StatusMessage>
  );
}

const styles = StyleSheet.create({ relaxations: { alignSelf: 'stretch' } });
