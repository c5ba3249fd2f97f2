import { describeRow, ROW_ACTIONS } from './importText';
import { useImportRows } from './queries';
import { Card } from '../../components/ui/Card';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../formatting/numbers';
import type { StackScreenProps } from '../../navigation/routes';
import type { Schema } from '../../services/api/types';

export function StockImportRowsScreen({ route, navigation }: StackScreenProps<'StockImportRows'>) {
  const { stockImportId, action } = route.params;
  const query = useImportRows(stockImportId, action);
  const count = query.data?.pages[0]?.count;
  const { label, icon, tone } = ROW_ACTIONS[action];
  const noun = action === 'missing' || action === 'removed' ? 'listing' : 'row';

  return (
    <Screen scroll={false} title={label} subtitle={count ? formatCount(count, noun) : undefined}>
      <PagedList
        query={query}
        subject="these rows"
        renderItem={(row) => <RowCard row={row} />}
        empty={
          <StatusMessage
            icon={icon}
            tone={tone}
            title="None in this file"
            action={{ label: 'Back to the import', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

function RowCard({ row }: { row: Schema<'StockImportRow'> }) {
  const position = describeRow(row);
  return (
    <Card accessible>
      <Stack gap="xs">
        {position !== '' && (
          <Text variant="caption" color="secondary">
            {position}
          </Text>
        )}
        {row.title !== '' && <Text variant="bodyStrong">{row.title}</Text>}
        {row.note !== '' && <Text variant="caption">{row.note}</Text>}
        {row.changes.map(({ label, before, after }) => (
          <Text key={label} variant="caption" color="secondary">
            {label}: {before !== '' && `${before} → `}
            <Text variant="captionStrong">{after || 'blank'}</Text>
          </Text>
        ))}
        {row.cell_errors.map(({ message }) => (
          <Text key={message} variant="caption" color="error">
            {message}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}
