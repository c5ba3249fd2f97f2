import type { StatusFilter } from './queries';
import { BodyTypeDrawing } from '../../components/art/BodyTypeDrawing';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { TextButton } from '../../components/ui/TextButton';

const EMPTY_TEXTS: Record<StatusFilter, { title: string; message: string }> = {
  all: {
    title: 'List your first truck',
    message: 'Or a trailer, ute or part. All you need is a photo, the make and model, and a price.',
  },
  active: { title: 'Nothing for sale yet', message: 'Publish a listing and buyers can find it.' },
  draft: { title: 'No drafts', message: 'A listing stays here until you publish it.' },
  sold: { title: 'Nothing sold yet', message: 'Listings that you mark sold are kept here.' },
  removed: { title: 'Nothing removed', message: 'Our staff haven’t taken down any listings.' },
};

type NoListingsProps = {
  status: StatusFilter;
  searchText: string;
  onClearSearch: () => void;
  onCreate: () => void;
  /** Set for a dealer who has no stock yet. */
  onImport?: () => void;
};

export function NoListings({
  status,
  searchText,
  onClearSearch,
  onCreate,
  onImport,
}: NoListingsProps) {
  if (searchText) {
    return (
      <StatusMessage
        icon="search-outline"
        title={`Nothing matches “${searchText}”`}
        message="Try a stock number, make, model or VIN."
        action={{ label: 'Show all', onPress: onClearSearch }}
      />
    );
  }
  return (
    <StatusMessage
      {...EMPTY_TEXTS[status]}
      art={<BodyTypeDrawing category="trucks" width={220} />}
      action={{ label: 'Create a listing', onPress: onCreate }}
    >
      {onImport && (
        <TextButton icon="cloud-upload-outline" label="Import a spreadsheet" onPress={onImport} />
      )}
    </StatusMessage>
  );
}
