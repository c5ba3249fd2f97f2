import { ProgressBar } from '../../components/ui/ProgressBar';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useUploadProgress } from '../media/useListingMedia';

export function UploadProgress({ listingId }: { listingId: string }) {
  const uploads = useUploadProgress(listingId);
  if (!uploads) return null;
  const { uploadedCount, totalCount } = uploads;
  return (
    <Stack gap="sm">
      <Text variant="bodyStrong">
        {uploadedCount} of {totalCount} uploaded
      </Text>
      <ProgressBar label="Uploads" progress={uploadedCount / totalCount} />
    </Stack>
  );
}
