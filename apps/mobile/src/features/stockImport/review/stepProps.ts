import type { ReactNode } from 'react';

import type { StockImport } from '../queries';

/** What each step of an import renders its screen from. */
export type StepProps = { stockImport: StockImport; subtitle: string; banner: ReactNode };
