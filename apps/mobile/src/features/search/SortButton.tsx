import { useState } from 'react';

import type { Sort } from './searchParams';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { TextButton } from '../../components/ui/TextButton';

const SORT_LABELS: Record<Sort, string> = {
  newest: 'Newest first',
  distance: 'Nearest first',
  price_asc: 'Lowest price',
  price_desc: 'Highest price',
  year: 'Latest year',
};
const SORT_OPTIONS = Object.entries(SORT_LABELS).map(([value, label]) => ({
  value: value as Sort,
  label,
}));

type SortButtonProps = {
  sort: Sort | undefined;
  /** False hides the distance sort. */
  hasPosition: boolean;
  onChange: (sort: Sort) => void;
};

export function SortButton({ sort = 'newest', hasPosition, onChange }: SortButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton
        inline
        icon="swap-vertical"
        label={SORT_LABELS[sort]}
        aria-label={`Sort, ${SORT_LABELS[sort]}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title="Sort by"
        options={SORT_OPTIONS.filter((option) => hasPosition || option.value !== 'distance')}
        selectedValues={[sort]}
        onSelect={(selectedSort) => {
          setIsOpen(false);
          onChange(selectedSort);
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
