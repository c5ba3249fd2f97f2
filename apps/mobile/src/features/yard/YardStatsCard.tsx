import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { STAT_DEFINITIONS } from './statDefinitions';
import { HeroCard } from '../../components/ui/Card';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useScaledWindowWidth } from '../../components/ui/textScale';
import { formatNumber } from '../../formatting/numbers';
import { api } from '../../services/api/client';

/** Narrower, totals in the heading size run into each other. */
const MIN_HEADING_WINDOW_WIDTH = 360;

/** The seller's totals for the last 30 days. A total is a dash until it has loaded. */
export function YardStatsCard() {
  const { data: stats } = useQuery({
    queryKey: ['listingStats', 'recent'],
    queryFn: ({ signal }) => api.get('/me/listing-stats', { signal }),
    subscribed: useIsFocused(),
    meta: { persist: 'recent' },
  });
  const variant = useScaledWindowWidth() < MIN_HEADING_WINDOW_WIDTH ? 'subheading' : 'heading';

  return (
    <HeroCard>
      <Text variant="label" color="secondary" role="heading">
        Last 30 days
      </Text>
      <Row wrap gap="sm" justify="space-between" align="flex-start">
        {STAT_DEFINITIONS.map(({ name, label }) => {
          const value = stats ? formatNumber(stats[name]) : '–';
          return (
            <Stack key={name} accessible aria-label={`${label}: ${value}`} gap="none">
              <Text variant={variant} color="accentText">
                {value}
              </Text>
              <Text variant="caption" color="secondary">
                {label}
              </Text>
            </Stack>
          );
        })}
      </Row>
    </HeroCard>
  );
}
