import type { Schema } from '../../../services/api/types';
import type { SearchParams } from '../searchParams';

export type Facets = Schema<'Facets'>;

/** A control that edits part of the draft search. */
export type FilterProps = { params: SearchParams; onChange: (params: SearchParams) => void };
