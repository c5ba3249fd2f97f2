import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { PhotoProgress } from './PhotoProgress';
import { RowErrors } from './RowErrors';
import type { StepProps } from './stepProps';
import { SummaryTiles } from './SummaryTiles';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { openDrawerScreen } from '../../../navigation/navigationRef';
import { invalidateOwnListings } from '../../myListings/queries';
import type { StockImport } from '../queries';

function describeNextStep({ summary, publish }: StockImport): string {
  if (summary.created_count === 0) return 'Your stock is up to date.';
  return publish
    ? 'Your stock is in. Rows with photo links go live as those photos arrive. Add photos to the rest, then publish them.'
    : 'Your stock is in. New listings are drafts: once they have a photo, select and publish them in My listings.';
}

export function ImportResult({ stockImport, subtitle, banner }: StepProps) {
  const queryClient = useQueryClient();
  useEffect(() => void invalidateOwnListings(queryClient), [queryClient]);

  return (
    <Screen
      title="Import complete"
      subtitle={subtitle}
      footer={<Button label="Go to my listings" onPress={() => openDrawerScreen('MyListings')} />}
    >
      {banner}
      <Banner tone="success" message={describeNextStep(stockImport)} />
      <SummaryTiles stockImport={stockImport} />
      <PhotoProgress stockImport={stockImport} />
      <RowErrors stockImport={stockImport} />
    </Screen>
  );
}
