import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';

type MovePhotoSheetProps = {
  index: number;
  photoCount: number;
  onMove: (toIndex: number) => void;
  onClose: () => void;
};

/** Reordering without a drag, for a screen reader, a switch or a gloved hand. */
export function MovePhotoSheet({ index, photoCount, onMove, onClose }: MovePhotoSheetProps) {
  const lastIndex = photoCount - 1;
  const moves = [
    { title: 'Make it the cover', icon: 'star-outline', toIndex: 0 },
    { title: 'Move up', icon: 'arrow-up-outline', toIndex: Math.max(index - 1, 0) },
    { title: 'Move down', icon: 'arrow-down-outline', toIndex: Math.min(index + 1, lastIndex) },
    { title: 'Move to the end', icon: 'download-outline', toIndex: lastIndex },
  ] as const;

  return (
    <Sheet visible title={`Photo ${index + 1} of ${photoCount}`} onClose={onClose}>
      <RowGroup>
        {moves
          .filter(({ toIndex }) => toIndex !== index)
          .map(({ title, icon, toIndex }) => (
            <ListRow
              key={title}
              title={title}
              icon={icon}
              trailing={null}
              onPress={() => {
                onClose();
                onMove(toIndex);
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
