import { StyleSheet } from 'react-native';

import { useOpenRows } from './useOpenRows';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { Skeleton, SkeletonGroup } from '../../../components/ui/Skeleton';
import { Row, Stack } from '../../../components/ui/Stack';
import { StatTile } from '../../../components/ui/StatTile';
import { formatNumber } from '../../../formatting/numbers';
import { radii } from '../../../theme/theme';
import { ROW_ACTIONS } from '../importText';
import type { StockImport } from '../queries';

const TILE_ROWS = [
  ['created', 'updated'],
  ['unchanged', 'invalid'],
] as const;
const OCCASIONAL_ACTIONS = [
  { action: 'skipped', subtitle: 'Sold or not for sale' },
  { action: 'removed', subtitle: 'Missing from this file' },
] as const;

/** The row counts of an import. Each opens its rows. */
export function SummaryTiles({ stockImport }: { stockImport: StockImport }) {
  const openRows = useOpenRows(stockImport);
  const { summary } = stockImport;
  const extraRows = OCCASIONAL_ACTIONS.filter(({ action }) => summary[`${action}_count`] > 0);
  return (
    <Stack gap="md">
      {TILE_ROWS.map((actions) => (
        <Row key={actions[0]} gap="md" align="stretch">
          {actions.map((action) => (
            <StatTile
              key={action}
              {...ROW_ACTIONS[action]}
              value={formatNumber(summary[`${action}_count`])}
              onPress={() => openRows(action)}
            />
          ))}
        </Row>
      ))}
      {extraRows.length > 0 && (
        <RowGroup>
          {extraRows.map(({ action, subtitle }) => (
            <ListRow
              key={action}
              title={ROW_ACTIONS[action].label}
              subtitle={subtitle}
              value={formatNumber(summary[`${action}_count`])}
              onPress={() => openRows(action)}
            />
          ))}
        </RowGroup>
      )}
    </Stack>
  );
}

export function SummaryTilesSkeleton() {
  return (
    <SkeletonGroup>
      {TILE_ROWS.map((actions) => (
        <Row key={actions[0]} gap="md">
          {actions.map((action) => (
            <Skeleton key={action} height={76} radius={radii.card} style={styles.tile} />
          ))}
        </Row>
      ))}
      <Skeleton width="35%" height={18} />
      <Skeleton height={180} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
