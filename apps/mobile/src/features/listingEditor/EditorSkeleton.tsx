import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Skeleton, SkeletonGroup } from '../../components/ui/Skeleton';
import { Row, Stack } from '../../components/ui/Stack';
import { radii, sizes } from '../../theme/theme';

const INDEXES = [0, 1, 2, 3];

/** The shape of the Details step: four category tiles above a card of fields. */
export function EditorSkeleton() {
  return (
    <SkeletonGroup>
      <Row>
        {INDEXES.map((index) => (
          <Skeleton key={index} height={76} radius={radii.photo} style={styles.tile} />
        ))}
      </Row>
      <Card>
        <Skeleton width="55%" height={18} />
        {INDEXES.map((index) => (
          <Stack key={index} gap="sm">
            <Skeleton width="25%" height={12} />
            <Skeleton height={sizes.control} radius={radii.control} />
          </Stack>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
