import type { RowAction, StockImport } from './queries';
import type { IconName } from '../../components/ui/Icon';
import { formatCount } from '../../formatting/numbers';
import { joinDetails } from '../../formatting/text';
import type { Schema } from '../../services/api/types';
import type { Tone } from '../../theme/theme';

export const ROW_ACTIONS: Record<RowAction, { label: string; icon: IconName; tone: Tone }> = {
  created: { label: 'New', icon: 'add', tone: 'success' },
  updated: { label: 'Updated', icon: 'sync', tone: 'info' },
  unchanged: { label: 'Unchanged', icon: 'checkmark', tone: 'neutral' },
  invalid: { label: 'Need fixing', icon: 'alert', tone: 'error' },
  skipped: { label: 'Left out', icon: 'remove', tone: 'neutral' },
  missing: { label: 'Not in this file', icon: 'help', tone: 'warning' },
  removed: { label: 'Removed', icon: 'trash-outline', tone: 'error' },
};

/** "Row 14 · K1051", with the sheet where the file has one. */
export function describeRow(row: { sheet: string; row: number | null; identifier: string }) {
  return joinDetails([
    row.row !== null && `Row ${row.row}`,
    row.identifier,
    row.sheet !== '' && `Sheet “${row.sheet}”`,
  ]);
}

export function describeStatus({ status, commit_requested_at }: Schema<'StockImportHead'>): {
  label: string;
  tone: Tone;
} {
  if (status === 'committed') return { label: 'Imported', tone: 'success' };
  if (status === 'ready') return { label: 'To review', tone: 'warning' };
  if (status === 'failed') {
    return { label: commit_requested_at ? 'Failed' : 'Expired', tone: 'neutral' };
  }
  return { label: commit_requested_at ? 'Importing' : 'Checking', tone: 'info' };
}

export function isOpenRequiredQuestion({ is_required, answer }: Schema<'StockImportQuestion'>) {
  return is_required && answer === null;
}

export function countRemovals({ summary, remove_missing }: StockImport): number {
  return remove_missing ? summary.missing_count : 0;
}

/** The commit button's label, and whether there is anything to commit. */
export function describeCommit(stockImport: StockImport) {
  const { summary, questions, publish } = stockImport;
  const openCount = questions.filter(isOpenRequiredQuestion).length;
  if (openCount > 0) {
    return { label: `Answer ${formatCount(openCount, 'question')} first`, canCommit: false };
  }
  const changeCount = summary.created_count + summary.updated_count + countRemovals(stockImport);
  if (changeCount > 0) {
    return { label: `Import ${formatCount(changeCount, 'change')}`, canCommit: true };
  }
  if (publish && summary.draft_count > 0) return { label: 'Publish ready drafts', canCommit: true };
  return { label: 'Nothing to import', canCommit: false };
}

export function getFieldLabel(stockImport: StockImport, field: Schema<'ImportField'>): string {
  return stockImport.field_options.find(({ value }) => value === field)?.label ?? field;
}
