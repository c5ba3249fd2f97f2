import { useOpenRows } from './useOpenRows';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { describeRow } from '../importText';
import type { StockImport } from '../queries';

const SHOWN_ERROR_COUNT = 3;

export function RowErrors({ stockImport }: { stockImport: StockImport }) {
  const openRows = useOpenRows(stockImport);
  const errors = stockImport.row_errors;
  if (errors.length === 0) return null;

  const seeAll = { label: 'See all', onPress: () => openRows('invalid') };
  return (
    <Section title="Need fixing" action={errors.length > SHOWN_ERROR_COUNT ? seeAll : undefined}>
      <RowGroup>
        {errors.slice(0, SHOWN_ERROR_COUNT).map((error, index) => (
          <ListRow key={index} title={describeRow(error)} subtitle={error.message} />
        ))}
      </RowGroup>
      <Text variant="caption" color="secondary">
        These rows don’t hold up the others. Fix them in your file and import it again.
      </Text>
    </Section>
  );
}
