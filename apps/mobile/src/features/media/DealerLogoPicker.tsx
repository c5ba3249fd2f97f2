import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { isFailed, isUploaded, type MediaItem } from './mediaItems';
import { MediaStatusLabel } from './MediaStatusLabel';
import { addUploads, removeUploads } from './queue/uploadStore';
import { useLocalItems } from './useListingMedia';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { useConfirmation } from '../../components/ui/Confirmation';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useToast } from '../../components/ui/Toast';
import { useErrorToast } from '../../components/ui/useErrorToast';
import { api } from '../../services/api/client';
import { useDeviceServices } from '../../services/device/DeviceServices';
import { invalidateTopic } from '../../services/live/useLiveUpdates';
import { colors, radii } from '../../theme/theme';

const LOGO_SIZE = 72;

const discardLogoUploads = () => removeUploads(({ type }) => type === 'logo');

type DealerLogoPickerProps = { businessName: string; logoUrl: string | null };

/** Changes the logo at once, apart from any form around it. Needs an existing dealer profile. */
export function DealerLogoPicker({ businessName, logoUrl }: DealerLogoPickerProps) {
  const [upload] = useLocalItems(null);
  const { chooseLogo, removeLogo, isRemoving } = useLogoActions(upload);
  const localUri = upload && !isFailed(upload) ? upload.previewUri : null;
  const hasLogo = Boolean(upload ?? logoUrl);

  return (
    <Card>
      <Row gap="lg">
        {localUri ? (
          <Image source={localUri} alt="" contentFit="contain" style={styles.localLogo} />
        ) : (
          <Avatar name={businessName} imageUrl={logoUrl} size={LOGO_SIZE} />
        )}
        <Stack fill gap="xs">
          <Text variant="bodyStrong">Logo</Text>
          {upload && !isUploaded(upload) ? (
            <MediaStatusLabel item={upload} name="logo" />
          ) : (
            <Text variant="caption" color="secondary">
              Buyers see it on your listings and dealer page.
            </Text>
          )}
          <Row wrap gap="xl">
            <TextButton label={hasLogo ? 'Change logo' : 'Add a logo'} onPress={chooseLogo} />
            {hasLogo && (
              <TextButton
                label="Remove"
                aria-label="Remove logo"
                color="secondary"
                disabled={isRemoving}
                onPress={removeLogo}
              />
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

function useLogoActions(upload: MediaItem | undefined) {
  const { mediaPicker } = useDeviceServices();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showError = useErrorToast();

  const choice = useMutation({
    mutationFn: () => mediaPicker.pick({ type: 'photo', source: 'library', maxCount: 1 }),
    onSuccess: (result) => {
      if (result.status !== 'picked' || result.files.length === 0) return;
      discardLogoUploads();
      addUploads({ type: 'logo', listingId: null, order: 0 }, result.files.slice(0, 1));
    },
    onError: () => showToast({ tone: 'error', message: 'We couldn’t open that image.' }),
  });

  const removal = useMutation({
    mutationFn: () => api.delete('/me/dealer/logo'),
    onSuccess: () => invalidateTopic(queryClient, 'profile'),
    onError: showError,
  });

  async function removeLogo() {
    // Removing a replacement that failed keeps the current logo.
    if (upload && isFailed(upload)) return discardLogoUploads();
    const isConfirmed = await requestConfirmation({
      title: 'Remove your logo?',
      message: 'Buyers will see your initials instead.',
      confirmLabel: 'Remove it',
      destructive: true,
    });
    if (!isConfirmed) return;
    discardLogoUploads();
    removal.mutate();
  }

  return { chooseLogo: () => choice.mutate(), removeLogo, isRemoving: removal.isPending };
}

const styles = StyleSheet.create({
  // The server pads a logo to a square on a light background.
  localLogo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
});
