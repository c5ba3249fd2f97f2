import { useIsFocused, useNavigation } from '@react-navigation/native';

import { DealerGate } from './DealerGate';
import { useStockExport } from './fileTransfers';
import { describeStatus } from './importText';
import { useStockImports } from './queries';
import { UploadCard } from './UploadCard';
import { Badge } from '../../components/ui/Badge';
import { Banner } from '../../components/ui/Banner';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { getNextPageProps, QueryList } from '../../components/ui/PagedList';
import { createRetryAction, isQueryOffline } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { CardListSkeleton } from '../../components/ui/Skeleton';
import { Spinner } from '../../components/ui/Spinner';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { formatMoment } from '../../formatting/dates';
import { formatCount } from '../../formatting/numbers';
import { joinDetails } from '../../formatting/text';
import type { Schema } from '../../services/api/types';
import { flattenPages } from '../../services/query/pagination';

const TITLE = 'Import and export';
const LOAD_FAILURES = {
  offline: { tone: 'warning', icon: 'cloud-offline-outline', message: 'You’re offline.' },
  error: { tone: 'error', message: 'We couldn’t load your imports.' },
} as const;

export function StockImportsScreen() {
  return (
    <DealerGate title={TITLE}>
      <DealerImports />
    </DealerGate>
  );
}

function DealerImports() {
  const query = useStockImports({ subscribed: useIsFocused() });
  // The list is a small part of the screen, so a Banner stands in for the full-size failure state.
  const hasLoadFailed = !query.data && (query.isError || query.isPaused);
  const nextPageProps = getNextPageProps(query);

  return (
    <Screen scroll={false} title={TITLE}>
      <QueryList
        {...nextPageProps}
        query={hasLoadFailed ? { ...query, data: [], error: null } : nextPageProps.query}
        items={flattenPages(query.data)}
        getKey={({ id }) => id}
        subject="your imports"
        header={
          <Stack gap="lg">
            <UploadCard />
            <StockTools />
            <Section title="Last 7 days" />
          </Stack>
        }
        renderItem={(stockImport) => <ImportRow stockImport={stockImport} />}
        skeleton={<CardListSkeleton count={2} />}
        empty={
          hasLoadFailed ? (
            <Banner
              {...(isQueryOffline(query) ? LOAD_FAILURES.offline : LOAD_FAILURES.error)}
              action={createRetryAction(query)}
            />
          ) : (
            <Text color="secondary">No imports yet. Choose a file to see how it reads.</Text>
          )
        }
      />
    </Screen>
  );
}

function StockTools() {
  const navigation = useNavigation();
  const stockExport = useStockExport();
  return (
    <RowGroup>
      <ListRow
        icon="share-outline"
        title="Export your stock"
        subtitle="As a CSV file that imports back"
        disabled={stockExport.isPending}
        trailing={stockExport.isPending ? <Spinner /> : undefined}
        onPress={() => stockExport.mutate()}
      />
      <ListRow
        icon="key-outline"
        title="Automatic updates"
        subtitle="Let your dealer system send the file"
        onPress={() => navigation.navigate('StockImportKeys')}
      />
    </RowGroup>
  );
}

function ImportRow({ stockImport }: { stockImport: Schema<'StockImportHead'> }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={stockImport.file_name}
        subtitle={joinDetails([
          formatCount(stockImport.row_count, 'row'),
          formatMoment(stockImport.created_at),
          stockImport.api_key_name,
        ])}
        trailing={
          <Stack>
            <Badge {...describeStatus(stockImport)} />
          </Stack>
        }
        onPress={() => navigation.navigate('StockImport', { stockImportId: stockImport.id })}
      />
    </RowGroup>
  );
}
