import { StyleSheet } from 'react-native';

import { STAT_DEFINITIONS } from './statDefinitions';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { formatNumber } from '../../formatting/numbers';
import type { Schema } from '../../services/api/types';

/** A listing's views, calls, enquiries and watchers. A count of zero is left out. */
export function ListingStats({ stats }: { stats: Schema<'ListingStats'> }) {
  const nonZeroStats = STAT_DEFINITIONS.filter(({ name }) => stats[name] > 0);
  if (nonZeroStats.length === 0) return null;
  return (
    <Row wrap style={styles.stats}>
      {nonZeroStats.map(({ name, label, icon }) => (
        <Row key={name} accessible aria-label={`${label}: ${formatNumber(stats[name])}`} gap="xs">
          <Icon name={icon} size={14} color="secondary" />
          <Text variant="caption" color="secondary">
            {formatNumber(stats[name])}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stats: { rowGap: 0, flexShrink: 1 } });
