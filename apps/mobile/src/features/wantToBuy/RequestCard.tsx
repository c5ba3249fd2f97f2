import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeCriteria, type RequestSummary } from './requestText';
import { BodyTypeDrawing } from '../../components/art/BodyTypeDrawing';
import { Card } from '../../components/ui/Card';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { colors, radii, spacing } from '../../theme/theme';

type RequestCardProps = {
  request: RequestSummary;
  onPress: () => void;
  /** The bottom line: badges and a date. */
  children: ReactNode;
};

export function RequestCard({ request, onPress, children }: RequestCardProps) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <View style={[styles.drawing, request.status !== 'open' && styles.dimmed]}>
          <BodyTypeDrawing category={request.category} subcategory={request.subcategory} />
        </View>
        <Stack fill gap="xs">
          <Text variant="subheading" numberOfLines={2}>
            {request.title}
          </Text>
          <Text variant="caption" color="secondary">
            {describeCriteria(request)}
          </Text>
        </Stack>
      </Row>
      {request.notes ? (
        <Text variant="caption" numberOfLines={2}>
          {request.notes}
        </Text>
      ) : null}
      <Row wrap justify="space-between">
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: {
    width: 88,
    height: 60,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.photo,
    backgroundColor: colors.divider,
  },
  dimmed: { opacity: 0.5 },
});
