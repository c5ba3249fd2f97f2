import type { Schema } from '../services/api/types';

type StockImport = Schema<'StockImport'>;
type Overrides = Partial<Omit<StockImport, 'summary'>> & {
  summary?: Partial<StockImport['summary']>;
};

/** A preview that is ready, with two new rows and one updated row. */
export function createStockImport({ summary, ...overrides }: Overrides = {}): StockImport {
  return {
    id: 'import-1',
    file_name: 'stock-january.xlsx',
    status: 'ready',
    failure_message: '',
    row_count: 3,
    omitted_row_count: 0,
    api_key_name: null,
    created_at: '2027-01-08T00:00:00Z',
    commit_requested_at: null,
    remove_missing: false,
    publish: false,
    summary: {
      created_count: 2,
      updated_count: 1,
      unchanged_count: 0,
      invalid_count: 0,
      skipped_count: 0,
      missing_count: 0,
      removed_count: 0,
      draft_count: 2,
      applied_count: 0,
      total_count: 3,
      ...summary,
    },
    row_errors: [],
    photos: { pending_count: 0, attached_count: 0, failed_count: 0, failures: [] },
    columns: [
      { header: 'Stock #', field: 'stock_number', example: '1042' },
      { header: 'Ticket', field: 'ignored', example: '345000' },
    ],
    private_columns: ['Cost'],
    field_options: [
      { value: 'ignored', label: 'Not imported' },
      { value: 'stock_number', label: 'Stock number' },
      { value: 'price_ex_gst', label: 'Price, ex GST' },
    ],
    questions: [],
    ...overrides,
  };
}
