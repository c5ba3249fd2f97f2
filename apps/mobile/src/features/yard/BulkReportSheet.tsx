import type { BulkReport } from './useBulkActions';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { formatCount } from '../../formatting/numbers';

/** Names the listings that a bulk action left as they were, and why. */
export function BulkReportSheet({ report, onClose }: { report: BulkReport; onClose: () => void }) {
  const { summary, failures } = report;
  return (
    <Sheet
      visible
      title={summary}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Banner
        tone="warning"
        message={`We couldn’t change ${formatCount(failures.length, 'listing')}.`}
      />
      <RowGroup>
        {failures.map(({ listing_id, title, message }) => (
          <ListRow key={listing_id} title={title || 'Untitled listing'} subtitle={message} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
