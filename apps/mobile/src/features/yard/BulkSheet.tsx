import { BulkFailures } from './BulkFailures';
import { RepriceForm } from './RepriceForm';
import type { BulkActions } from './useBulkActions';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { formatCount } from '../../formatting/numbers';

/**
 * The repricing form, or the listings that a bulk action left unchanged. They share one Sheet,
 * because iOS can refuse to present a modal while it dismisses another.
 */
export function BulkSheet({ actions }: { actions: BulkActions }) {
  const { sheet, targets, closeSheet, repriceListings } = actions;
  if (!sheet) return null;
  if (sheet.type === 'reprice') {
    return (
      <Sheet
        visible
        title={`Reprice ${formatCount(targets.reprice.length, 'listing')}`}
        onClose={closeSheet}
      >
        <RepriceForm onSubmit={repriceListings} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible
      title={sheet.summary}
      onClose={closeSheet}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <Banner
        tone="warning"
        message={`We couldn’t change ${formatCount(sheet.failures.length, 'listing')}.`}
      />
      <BulkFailures failures={sheet.failures} onLeave={closeSheet} />
    </Sheet>
  );
}
