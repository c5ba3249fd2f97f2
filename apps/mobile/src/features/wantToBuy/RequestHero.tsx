import { StyleSheet } from 'react-native';

import {
  describeBudget,
  describeRegion,
  describeStatus,
  describeYears,
  type RequestSummary,
} from './requestText';
import { BodyTypeDrawing } from '../../components/art/BodyTypeDrawing';
import { Badge } from '../../components/ui/Badge';
import { HeroCard } from '../../components/ui/Card';
import { KeyValueRow } from '../../components/ui/ListRow';
import { Divider } from '../../components/ui/Section';
import { Skeleton, SkeletonGroup } from '../../components/ui/Skeleton';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { radii } from '../../theme/theme';

/** A request in full, at the top of the buyer's detail screen and the dealer's response form. */
export function RequestHero({ request }: { request: RequestSummary }) {
  return (
    <HeroCard>
      <Row gap="md">
        <Stack fill gap="sm" align="flex-start">
          <Text variant="heading" role="heading" style={styles.title}>
            {request.title}
          </Text>
          <Badge
            label={describeStatus(request)}
            tone={request.status === 'open' ? 'success' : 'neutral'}
          />
        </Stack>
        <BodyTypeDrawing
          category={request.category}
          subcategory={request.subcategory}
          width="38%"
        />
      </Row>
      <Stack gap="sm">
        <KeyValueRow label="Year" value={describeYears(request) ?? 'Any'} />
        <KeyValueRow label="Budget" value={describeBudget(request) ?? 'Any'} />
        <KeyValueRow label="Region" value={describeRegion(request)} />
      </Stack>
      {request.notes ? (
        <>
          <Divider />
          <Text>{request.notes}</Text>
        </>
      ) : null}
    </HeroCard>
  );
}

/** The hero, and the heading and card that follow it on both screens. */
export function RequestSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={200} radius={radii.card} />
      <Skeleton width="40%" height={20} />
      <Skeleton height={180} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ title: { alignSelf: 'stretch' } });
