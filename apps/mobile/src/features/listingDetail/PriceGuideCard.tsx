import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ListingDetail, usePriceGuide } from './queries';
import { CONDITION_LABELS } from '../../components/listing/listingText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { formatCompactPrice } from '../../formatting/prices';
import type { Schema } from '../../services/api/types';
import { colors, radii } from '../../theme/theme';

type PriceGuide = Schema<'PriceGuide'>;

const MARKER_SIZE = 18;

function MedianBadge({ price, median }: { price: number; median: number }) {
  const percentage = Math.round((price / median - 1) * 100);
  if (percentage === 0) return <Badge label="At the median" />;
  return percentage < 0 ? (
    <Badge tone="success" label={`${-percentage}% below median`} />
  ) : (
    <Badge label={`${percentage}% above median`} />
  );
}

/** Keeps `children` near `percentage` of the row's width, and inside the row. */
function PositionedLabel({ percentage, children }: { percentage: number; children: ReactNode }) {
  return (
    <Row fill gap="none">
      <View style={{ flexGrow: percentage }} />
      {children}
      <View style={{ flexGrow: 100 - percentage }} />
    </Row>
  );
}

/** The range of prices with this listing's among them, its middle half and its median. */
function RangeBar({ guide, price }: { guide: PriceGuide; price: string | null }) {
  const amounts = [guide.price_min, guide.price_max, price ?? guide.price_median].map(Number);
  const min = Math.min(...amounts);
  const max = Math.max(...amounts);
  const getPercentage = (amount: string) =>
    min === max ? 50 : ((Number(amount) - min) / (max - min)) * 100;
  const formatAmount = (amount: string | number) => formatCompactPrice(amount, guide.currency);
  const medianPercentage = getPercentage(guide.price_median);

  return (
    <Stack gap="xs">
      {price && (
        <Row>
          <PositionedLabel percentage={getPercentage(price)}>
            <Text variant="badge" color="accentText">
              This one, {formatAmount(price)}
            </Text>
          </PositionedLabel>
        </Row>
      )}
      <View style={styles.bar}>
        <View style={styles.track} />
        <View
          style={[
            styles.middleHalf,
            {
              left: `${getPercentage(guide.price_lower_quartile)}%`,
              right: `${100 - getPercentage(guide.price_upper_quartile)}%`,
            },
          ]}
        />
        <View style={[styles.medianTick, { left: `${medianPercentage}%` }]} />
        {price && <View style={[styles.marker, { left: `${getPercentage(price)}%` }]} />}
      </View>
      <Row gap="md">
        <Text variant="caption" color="secondary">
          {formatAmount(min)}
        </Text>
        <PositionedLabel percentage={medianPercentage}>
          <Text variant="captionStrong" align="center" style={styles.medianLabel}>
            Median {formatAmount(guide.price_median)}
          </Text>
        </PositionedLabel>
        <Text variant="caption" color="secondary">
          {formatAmount(max)}
        </Text>
      </Row>
    </Stack>
  );
}

function describeComparables(listing: ListingDetail, guide: PriceGuide): string {
  const years = [...new Set([guide.year_min, guide.year_max])].join('–');
  const condition = CONDITION_LABELS[listing.condition].toLowerCase();
  return `Asking prices of ${guide.count} ${condition} ${listing.make} ${listing.model} listings, built ${years}.`;
}

/** Renders nothing while loading, or when there are too few comparable listings. */
export function PriceGuideCard({ listing }: { listing: ListingDetail }) {
  const navigation = useNavigation();
  const { data: guide } = usePriceGuide(listing.id);
  if (!guide) return null;

  return (
    <Card>
      <Section
        title="Price guide"
        trailing={
          listing.price && (
            <View>
              <MedianBadge price={Number(listing.price)} median={Number(guide.price_median)} />
            </View>
          )
        }
      >
        <RangeBar guide={guide} price={listing.price} />
        <Row wrap gap="lg">
          <Text variant="caption" color="secondary" style={styles.description}>
            {describeComparables(listing, guide)}
          </Text>
          <TextButton
            inline
            label="See them"
            onPress={() => navigation.navigate('Results', { ...guide.filters, sort: 'price_asc' })}
          />
        </Row>
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: MARKER_SIZE, marginHorizontal: MARKER_SIZE / 2, justifyContent: 'center' },
  track: {
    height: 6,
    marginHorizontal: -MARKER_SIZE / 2,
    borderRadius: radii.full,
    backgroundColor: colors.chipBorder,
  },
  middleHalf: {
    position: 'absolute',
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.info,
  },
  medianTick: {
    position: 'absolute',
    width: 2,
    height: 14,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
  medianLabel: { flexShrink: 1 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
});
