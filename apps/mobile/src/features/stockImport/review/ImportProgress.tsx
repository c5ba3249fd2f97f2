import type { StepProps } from './stepProps';
import { SummaryTiles, SummaryTilesSkeleton } from './SummaryTiles';
import { Banner } from '../../../components/ui/Banner';
import { HeroCard } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';

export function ImportProgress({ stockImport, subtitle, banner }: StepProps) {
  if (stockImport.commit_requested_at === null) {
    return (
      <Screen title="Check your import" subtitle={subtitle}>
        {banner}
        <Banner icon="search-outline" message="Checking each row. Nothing has changed yet." />
        <SummaryTilesSkeleton />
      </Screen>
    );
  }

  const { applied_count, total_count } = stockImport.summary;
  const progress = applied_count / Math.max(total_count, 1);
  return (
    <Screen title="Importing" subtitle={subtitle}>
      {banner}
      <HeroCard>
        <Text variant="label" color="secondary">
          Saving your stock
        </Text>
        <Text variant="display" color="accentText">
          {Math.floor(progress * 100)}%
        </Text>
        <ProgressBar label="Import progress" progress={progress} />
        <Text color="secondary">You can leave this screen. The import carries on without you.</Text>
      </HeroCard>
      <SummaryTiles stockImport={stockImport} />
    </Screen>
  );
}
