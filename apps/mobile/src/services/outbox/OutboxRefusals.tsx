import { CommonActions, useNavigation } from '@react-navigation/native';

import type { OutboxEntry } from './entries';
import {
  discardOutboxEntry,
  discardResourceEntries,
  updateOutboxEntry,
  useOutboxEntries,
} from './outbox';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useConfirmation } from '../../components/ui/Confirmation';
import { IconTile } from '../../components/ui/IconTile';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';

type OutboxRefusalsProps = {
  /** Shows one resource's refusals, on the screen that fixes them. */
  resourceKey?: string;
  /** Shows the refusals of one kind of resource, such as `listing:`. */
  resourceKeyPrefix?: string;
};

/** A card for each queued change that the server refused. Renders nothing when there are none. */
export function OutboxRefusals({ resourceKey, resourceKeyPrefix = '' }: OutboxRefusalsProps) {
  return useOutboxEntries(resourceKey)
    .filter((entry) => entry.refusal && entry.resourceKey.startsWith(resourceKeyPrefix))
    .map((entry) => (
      <RefusalCard key={entry.id} entry={entry} isOnFixScreen={resourceKey !== undefined} />
    ));
}

function RefusalCard({ entry, isOnFixScreen }: { entry: OutboxEntry; isOnFixScreen: boolean }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { fixRoute } = entry;

  const discardEntry = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: `“${entry.description}” will be lost.`,
      confirmLabel: 'Discard change',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!isConfirmed) return;
    // The requests behind a refused create have nothing to act on.
    const isCreate = entry.method === 'post' && entry.isBlocking !== false;
    await (isCreate ? discardResourceEntries(entry.resourceKey) : discardOutboxEntry(entry.id));
  };

  const action =
    fixRoute && !isOnFixScreen
      ? {
          label: 'Fix',
          onPress: () =>
            navigation.dispatch(CommonActions.navigate(fixRoute.name, fixRoute.params)),
        }
      : {
          label: 'Try again',
          onPress: () => void updateOutboxEntry(entry.id, { refusal: undefined }),
        };

  return (
    <Card role="alert">
      <Row gap="md" align="flex-start">
        <IconTile icon="alert-circle-outline" tone="error" />
        <Stack fill gap="none">
          <Text variant="bodyStrong">Not saved: {entry.description}</Text>
          <Text variant="caption" color="error">
            {entry.refusal?.message}
          </Text>
        </Stack>
      </Row>
      <Row wrap>
        <Button fill compact variant="secondary" label="Discard" onPress={discardEntry} />
        <Button fill compact variant="accentOutline" {...action} />
      </Row>
    </Card>
  );
}
