import { StackActions, useNavigation } from '@react-navigation/native';

import { DealerGate } from './DealerGate';
import { useStockImport } from './queries';
import { ImportProgress } from './review/ImportProgress';
import { ImportResult } from './review/ImportResult';
import { ImportReview } from './review/ImportReview';
import { SummaryTilesSkeleton } from './review/SummaryTiles';
import { QueryBanner, QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { formatCount } from '../../formatting/numbers';
import { joinDetails } from '../../formatting/text';
import type { StackScreenProps } from '../../navigation/routes';

const TITLE = 'Stock import';

export function StockImportScreen({ route }: StackScreenProps<'StockImport'>) {
  return (
    <DealerGate title={TITLE}>
      <CurrentStep stockImportId={route.params.stockImportId} />
    </DealerGate>
  );
}

function CurrentStep({ stockImportId }: { stockImportId: string }) {
  const navigation = useNavigation();
  const query = useStockImport(stockImportId);
  const stockImport = query.data;
  if (!stockImport) {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={query} skeleton={<SummaryTilesSkeleton />} />
      </Screen>
    );
  }

  const stepProps = {
    stockImport,
    subtitle: joinDetails([stockImport.file_name, formatCount(stockImport.row_count, 'row')]),
    banner: <QueryBanner query={query} subject="this import" />,
  };
  switch (stockImport.status) {
    case 'processing':
      return <ImportProgress {...stepProps} />;
    case 'ready':
      return <ImportReview {...stepProps} />;
    case 'committed':
      return <ImportResult {...stepProps} />;
    case 'failed':
      return (
        <Screen title={TITLE} subtitle={stepProps.subtitle}>
          <StatusMessage
            tone="warning"
            icon="time-outline"
            title="This import didn’t finish"
            message={stockImport.failure_message}
            action={{
              label: 'Choose the file again',
              onPress: () => navigation.dispatch(StackActions.popTo('StockImports')),
            }}
          />
        </Screen>
      );
  }
}
