import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { getFieldLabel } from './importText';
import { type StockImport, useStockImport, useUpdateImport } from './queries';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useDiscardGuard } from '../../components/ui/form/FormScreen';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { StackScreenProps } from '../../navigation/routes';
import type { Schema } from '../../services/api/types';

type ImportField = Schema<'ImportField'>;

const TITLE = 'Match your columns';

export function StockImportColumnsScreen({ route }: StackScreenProps<'StockImportColumns'>) {
  const query = useStockImport(route.params.stockImportId);
  if (query.data) return <ColumnEditor stockImport={query.data} />;
  return (
    <Screen title={TITLE}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function ColumnEditor({ stockImport }: { stockImport: StockImport }) {
  const navigation = useNavigation();
  const update = useUpdateImport(stockImport.id);
  const [mapping, setMapping] = useState<Record<string, ImportField>>({});
  const [openHeader, setOpenHeader] = useState<string | null>(null);
  const isChanged = Object.keys(mapping).length > 0;
  useDiscardGuard(isChanged && !update.isSuccess);
  useEffect(() => {
    if (update.isSuccess) navigation.goBack();
  }, [navigation, update.isSuccess]);

  const columns = stockImport.columns.map((column) => ({
    ...column,
    field: mapping[column.header] ?? column.field,
  }));
  const openColumn = columns.find(({ header }) => header === openHeader);

  return (
    <Screen
      title={TITLE}
      subtitle={stockImport.file_name}
      footer={
        <Button
          label="Save and check again"
          disabled={!isChanged}
          busy={update.isPending}
          onPress={() => update.mutate({ mapping })}
        />
      }
    >
      <Text color="secondary">
        Tap a column to say what it holds. We’ll remember it for your next file.
      </Text>
      <RowGroup>
        {columns.map(({ header, example, field }) => (
          <ListRow
            key={header}
            title={header}
            subtitle={example}
            value={getFieldLabel(stockImport, field)}
            onPress={() => setOpenHeader(header)}
          />
        ))}
      </RowGroup>
      {stockImport.private_columns.length > 0 && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={`Private, so never stored: ${stockImport.private_columns.join(', ')}.`}
        />
      )}
      {openColumn && (
        <OptionSheet
          visible
          title={openColumn.header}
          options={stockImport.field_options}
          selectedValues={[openColumn.field]}
          onSelect={(field) => {
            setMapping({ ...mapping, [openColumn.header]: field });
            setOpenHeader(null);
          }}
          onClose={() => setOpenHeader(null)}
        />
      )}
    </Screen>
  );
}
