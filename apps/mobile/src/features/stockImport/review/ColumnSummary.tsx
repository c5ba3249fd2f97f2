import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../formatting/numbers';
import type { Schema } from '../../../services/api/types';
import { getFieldLabel } from '../importText';
import type { StockImport } from '../queries';

const IDENTIFYING_FIELDS: Schema<'ImportField'>[] = [
  'stock_number',
  'vin',
  'part_number',
  'listing_id',
];

export function ColumnSummary({ stockImport }: { stockImport: StockImport }) {
  const navigation = useNavigation();
  const { id, columns, private_columns, omitted_row_count } = stockImport;
  const openEditor = () => navigation.navigate('StockImportColumns', { stockImportId: id });

  return (
    <Section title="Columns" action={{ label: 'Change', onPress: openEditor }}>
      {!columns.some(({ field }) => IDENTIFYING_FIELDS.includes(field)) && (
        <Banner
          tone="warning"
          message="No column holds a stock number, VIN or part number. A row whose details change will import as another draft."
        />
      )}
      <Card>
        {columns.map(({ header, field }) => (
          <ColumnLine
            key={header}
            header={header}
            label={getFieldLabel(stockImport, field)}
            isImported={field !== 'ignored'}
          />
        ))}
        {private_columns.map((header) => (
          <ColumnLine key={header} header={header} label="Never imported" isImported={false} />
        ))}
      </Card>
      {omitted_row_count > 0 && (
        <Text variant="caption" color="secondary">
          We passed over {formatCount(omitted_row_count, 'heading or total row')}.
        </Text>
      )}
    </Section>
  );
}

type ColumnLineProps = { header: string; label: string; isImported: boolean };

function ColumnLine({ header, label, isImported }: ColumnLineProps) {
  return (
    <Row accessible gap="lg" align="flex-start">
      <Text color="secondary" style={styles.cell}>
        {header}
      </Text>
      <Text
        variant="bodyStrong"
        color={isImported ? 'text' : 'secondary'}
        align="right"
        style={styles.cell}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexShrink: 1 } });
