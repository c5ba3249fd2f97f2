import type { StatusFilter } from './queries';
import type { StatusCounts } from './useMyListings';
import { Chip, ChipScroller } from '../../components/ui/Chip';

const TABS: { value: StatusFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'active', label: 'Active' },
  { value: 'draft', label: 'Draft' },
  { value: 'sold', label: 'Sold' },
  { value: 'removed', label: 'Removed' },
];

type StatusTabsProps = {
  status: StatusFilter;
  counts: StatusCounts | undefined;
  onChange: (status: StatusFilter) => void;
};

export function StatusTabs({ status, counts, onChange }: StatusTabsProps) {
  // Only staff removals are listed, and most sellers never have one.
  const showsRemoved = status === 'removed' || Boolean(counts?.removed);
  return (
    <ChipScroller>
      {TABS.filter(({ value }) => value !== 'removed' || showsRemoved).map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          count={counts?.[value]}
          selected={value === status}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipScroller>
  );
}
