import { useState } from 'react';

import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { Section } from '../../../components/ui/Section';
import { Skeleton, SkeletonGroup } from '../../../components/ui/Skeleton';
import type { Option } from '../../../components/ui/types';
import { sizes } from '../../../theme/theme';

const DEFAULT_CHIP_COUNT = 5;

type FacetChipsProps = {
  title: string;
  /** Undefined while loading. */
  options: Option[] | undefined;
  selectedValues: string[] | undefined;
  onToggle: (value: string) => void;
  /** Names a selected value that is not among the options, because nothing matches it. */
  formatValue?: (value: string) => string;
  /** Later options are behind "See all", unless they are selected. */
  maxChipCount?: number;
};

/** A multiple choice as chips, with the full list in a searchable sheet. */
export function FacetChips({
  title,
  options,
  selectedValues = [],
  onToggle,
  formatValue = String,
  maxChipCount = DEFAULT_CHIP_COUNT,
}: FacetChipsProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasCounts = options?.some(({ count }) => count !== undefined);
  const unmatchedOptions = selectedValues
    .filter((value) => !options?.some((option) => option.value === value))
    .map((value): Option => ({
      value,
      label: formatValue(value),
      count: hasCounts ? 0 : undefined,
    }));
  const allOptions = [...(options ?? []), ...unmatchedOptions];
  const chipOptions = allOptions.filter(
    ({ value }, index) => index < maxChipCount || selectedValues.includes(value),
  );
  if (options && allOptions.length === 0) return null;

  const openSheet = { label: `See all ${allOptions.length}`, onPress: () => setIsSheetOpen(true) };
  return (
    <Section
      variant="label"
      title={title}
      action={chipOptions.length < allOptions.length ? openSheet : undefined}
    >
      {allOptions.length === 0 && (
        <SkeletonGroup>
          <Skeleton width="80%" height={sizes.chip} />
        </SkeletonGroup>
      )}
      <ChipGroup>
        {chipOptions.map(({ value, label, count }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            count={count}
            selected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
      </ChipGroup>
      <OptionSheet
        multiple
        visible={isSheetOpen}
        title={title}
        options={allOptions}
        selectedValues={selectedValues}
        onSelect={onToggle}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
