import { type ReactNode, useState } from 'react';

import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Divider } from '../../../components/ui/Section';
import { Stack } from '../../../components/ui/Stack';
import { spacing } from '../../../theme/theme';
import type { SearchParams } from '../searchParams';

type FilterGroupProps = {
  title: string;
  params: SearchParams;
  /** The parameters that the children edit. The group starts open when one is set. */
  names: (keyof SearchParams)[];
  children: ReactNode;
};

/** A row that expands to the less common filters. */
export function FilterGroup({ title, params, names, children }: FilterGroupProps) {
  const isApplied = names.some((name) => params[name] !== undefined);
  const [isExpanded, setIsExpanded] = useState(isApplied);

  return (
    <Stack gap="none">
      <Divider />
      <ListRow
        flush
        title={title}
        value={isApplied ? 'Applied' : 'Any'}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Stack gap="lg" style={{ paddingTop: spacing.xs, paddingBottom: spacing.lg }}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}
