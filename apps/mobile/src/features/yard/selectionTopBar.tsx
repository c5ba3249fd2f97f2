import type { ListingSelection } from './useListingSelection';
import { TextButton } from '../../components/ui/TextButton';
import type { TopBarProps } from '../../components/ui/TopBar';
import { formatNumber } from '../../formatting/numbers';

/** Replaces a screen's top bar while listings are being selected. */
export function getSelectionTopBar(selection: ListingSelection): TopBarProps {
  const count = selection.listings.length;
  return {
    title: count === 0 ? 'Select listings' : `${formatNumber(count)} selected`,
    subtitle: undefined,
    leading: 'close',
    onLeadingPress: selection.endSelection,
    actions: (
      <TextButton
        label={selection.isSelectingAll ? 'Selecting…' : 'Select all'}
        disabled={selection.isSelectingAll}
        onPress={selection.selectAll}
      />
    ),
  };
}
