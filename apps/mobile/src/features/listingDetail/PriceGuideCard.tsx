import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { type ListingDetail, usePriceGuide } from './queries';
import { CONDITION_LABELS } from '../../components/listing/listingText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { Row } from '../../components/ui/Stack';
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

/** The whole range, its middle half, and this listing's price. */
function RangeBar({ guide, price }: { guide: PriceGuide; price: string | null }) {
  const min = Number(guide.price_min);
  const span = Number(guide.price_max) - min;
  const getPercentage = (amount: string) =>
    span === 0 ? 50 : Math.max(0, Math.min(100, ((Number(amount) - min) / span) * 100));

  return (
    <View aria-hidden>
      {price && (
        // The two spacers keep the label above its marker and inside the card.
        <Row gap="none">
          <View style={{ flexGrow: getPercentage(price) }} />
          <Text variant="badge" color="accentText">
            This one, {formatCompactPrice(price, guide.currency)}
          </Text>
          <View style={{ flexGrow: 100 - getPercentage(price) }} />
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
        {price && <View style={[styles.marker, { left: `${getPercentage(price)}%` }]} />}
      </View>
    </View>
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

  const labels = [
    formatCompactPrice(guide.price_min, guide.currency),
    `Median ${formatCompactPrice(guide.price_median, guide.currency)}`,
    formatCompactPrice(guide.price_max, guide.currency),
  ];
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
        <Row justify="space-between">
          {labels.map((label, index) => (
            <Text key={index} variant="captionStrong" color={index === 1 ? 'text' : 'secondary'}>
              {label}
            </Text>
          ))}
        </Row>
        <Row gap="lg">
          <Text variant="caption" color="secondary" style={styles.description}>
            {describeComparables(listing, guide)}
          </Text>
          <TextButton
            inline
            label="See them"
            onPress={() =>
              navigation.dispatch(
                StackActions.push('Results', { ...guide.filters, sort: 'price_asc' }),
              )
            }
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
  description: { flex: 1 },
});
