import { useState } from 'react';

import { NewKeySheet } from './NewKeySheet';
import { useApiKeys, useRevokeApiKey } from './queries';
import { Button } from '../../../components/ui/Button';
import { useConfirmation } from '../../../components/ui/Confirmation';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { CardListSkeleton } from '../../../components/ui/Skeleton';
import { StatusMessage } from '../../../components/ui/StatusMessage';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { formatMoment } from '../../../formatting/dates';
import { joinDetails } from '../../../formatting/text';
import type { Schema } from '../../../services/api/types';
import { DealerGate } from '../DealerGate';

type ApiKey = Schema<'StockImportKey'>;

const TITLE = 'Automatic updates';
const EXPLANATION =
  'With a key, your dealer system can send your stock file on a schedule. A key imports stock and can do nothing else.';

export function StockImportKeysScreen() {
  return (
    <DealerGate title={TITLE}>
      <DealerKeys />
    </DealerGate>
  );
}

function DealerKeys() {
  const query = useApiKeys();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen
      title={TITLE}
      onRefresh={query.refetch}
      footer={
        query.data && <Button icon="add" label="Create a key" onPress={() => setIsCreating(true)} />
      }
    >
      <QueryView query={query} subject="your keys" skeleton={<CardListSkeleton count={2} />}>
        {(keys) =>
          keys.length === 0 ? (
            <StatusMessage icon="key-outline" title="No keys yet" message={EXPLANATION} />
          ) : (
            <>
              <Text color="secondary">{EXPLANATION}</Text>
              <Section title="Your keys">
                <RowGroup>
                  {keys.map((apiKey) => (
                    <KeyRow key={apiKey.id} apiKey={apiKey} />
                  ))}
                </RowGroup>
              </Section>
            </>
          )
        }
      </QueryView>
      {isCreating && <NewKeySheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

function KeyRow({ apiKey: { id, name, prefix, last_used_at } }: { apiKey: ApiKey }) {
  const requestConfirmation = useConfirmation();
  const revocation = useRevokeApiKey();

  const confirmAndRevoke = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Revoke “${name}”?`,
      message: 'Files sent with this key will be refused. Your listings stay as they are.',
      confirmLabel: 'Revoke key',
      destructive: true,
    });
    if (isConfirmed) revocation.mutate(id);
  };

  return (
    <ListRow
      icon="key-outline"
      title={name}
      subtitle={joinDetails([
        `${prefix}…`,
        last_used_at ? `Used ${formatMoment(last_used_at)}` : 'Never used',
      ])}
      trailing={
        <TextButton
          color="error"
          label="Revoke"
          aria-label={`Revoke ${name}`}
          disabled={revocation.isPending}
          onPress={() => void confirmAndRevoke()}
        />
      }
    />
  );
}
