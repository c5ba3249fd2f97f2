import type { ReactNode } from 'react';

import { describeCriteria, type RequestSummary } from './requestText';
import { DrawingTile } from '../../components/art/DrawingTile';
import { Card } from '../../components/ui/Card';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';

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
        <DrawingTile
          category={request.category}
          subcategory={request.subcategory}
          dimmed={request.status !== 'open'}
        />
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
