import { useNavigation } from '@react-navigation/native';

import { ColumnSummary } from './ColumnSummary';
import { ImportOptions } from './ImportOptions';
import { Questions } from './Questions';
import { RowErrors } from './RowErrors';
import type { StepProps } from './stepProps';
import { SummaryTiles } from './SummaryTiles';
import { Button } from '../../../components/ui/Button';
import { useConfirmation } from '../../../components/ui/Confirmation';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { formatCount } from '../../../formatting/numbers';
import { countRemovals, describeCommit } from '../importText';
import { useCommitImport, useDiscardImport, useUpdateImport } from '../queries';

export function ImportReview({ stockImport, subtitle, banner }: StepProps) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const update = useUpdateImport(stockImport.id);
  const commit = useCommitImport(stockImport.id);
  const discard = useDiscardImport(stockImport.id);
  const { label, canCommit } = describeCommit(stockImport);
  const isBusy = update.isPending || commit.isPending || discard.isPending;

  const confirmAndCommit = async () => {
    const removalCount = countRemovals(stockImport);
    const isConfirmed =
      removalCount === 0 ||
      (await requestConfirmation({
        title: `Remove ${formatCount(removalCount, 'listing')}?`,
        message: 'Stock that isn’t in this file comes off Haulyard. This can’t be undone.',
        confirmLabel: 'Import and remove',
        destructive: true,
      }));
    if (isConfirmed) commit.mutate();
  };
  const confirmAndDiscard = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this import?',
      message: 'Your listings stay as they are, and we delete what we read from the file.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (isConfirmed) discard.mutate(undefined, { onSuccess: () => navigation.goBack() });
  };

  return (
    <Screen
      title="Check your import"
      subtitle={subtitle}
      actions={
        <IconButton
          icon="trash-outline"
          label="Discard import"
          color="secondary"
          onPress={() => void confirmAndDiscard()}
        />
      }
      footer={
        <Button
          label={label}
          disabled={!canCommit}
          busy={isBusy}
          onPress={() => void confirmAndCommit()}
        />
      }
    >
      {banner}
      <SummaryTiles stockImport={stockImport} />
      <Questions
        questions={stockImport.questions}
        disabled={isBusy}
        onAnswer={(key, value) => update.mutate({ answers: { [key]: value } })}
      />
      <RowErrors stockImport={stockImport} />
      <ImportOptions stockImport={stockImport} disabled={isBusy} onChange={update.mutate} />
      <ColumnSummary stockImport={stockImport} />
    </Screen>
  );
}
