import { useOpenRows } from './useOpenRows';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Divider, Section } from '../../../components/ui/Section';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { formatCount } from '../../../formatting/numbers';
import type { ImportChanges, StockImport } from '../queries';

type ImportOptionsProps = {
  stockImport: StockImport;
  disabled: boolean;
  onChange: (changes: ImportChanges) => void;
};

export function ImportOptions({ stockImport, disabled, onChange }: ImportOptionsProps) {
  const openRows = useOpenRows(stockImport);
  const { draft_count: draftCount, missing_count: missingCount } = stockImport.summary;
  if (draftCount === 0 && missingCount === 0) return null;

  const missingListings = formatCount(missingCount, 'listing');
  return (
    <Section title="Options">
      <Card>
        {draftCount > 0 && (
          <SwitchRow
            label="Publish when ready"
            description="Rows with a price and photo links go live once those photos arrive."
            value={stockImport.publish}
            disabled={disabled}
            onChange={(publish) => onChange({ publish })}
          />
        )}
        {draftCount > 0 && missingCount > 0 && <Divider />}
        {missingCount > 0 && (
          <>
            <SwitchRow
              label="Remove stock that is missing from this file"
              value={stockImport.remove_missing}
              disabled={disabled}
              onChange={(remove_missing) => onChange({ remove_missing })}
            />
            <ListRow
              flush
              destructive={stockImport.remove_missing}
              icon={stockImport.remove_missing ? 'trash-outline' : 'list-outline'}
              title={`${missingListings} ${stockImport.remove_missing ? 'will be removed' : 'not in this file'}`}
              onPress={() => openRows('missing')}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
