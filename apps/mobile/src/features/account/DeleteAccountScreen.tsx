import { useMutation } from '@tanstack/react-query';

import { ProfileBoundary } from './ProfileBoundary';
import type { Profile } from './queries';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useConfirmation } from '../../components/ui/Confirmation';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useToast } from '../../components/ui/Toast';
import { openDrawerScreen } from '../../navigation/navigationRef';
import { api } from '../../services/api/client';
import { describeError } from '../../services/api/errors';
import { useSessionController } from '../../services/session/SessionProvider';

const TITLE = 'Delete account';

export function DeleteAccountScreen() {
  return (
    <ProfileBoundary title={TITLE}>
      {(profile) => <AccountDeletion profile={profile} />}
    </ProfileBoundary>
  );
}

function AccountDeletion({ profile }: { profile: Profile }) {
  const { clearSession } = useSessionController();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const deletion = useMutation({
    mutationFn: () => api.delete('/me'),
    async onSuccess() {
      openDrawerScreen('Home');
      await clearSession();
      showToast({ message: 'Your account has been deleted.' });
    },
  });

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account for good?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  };

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {deletion.error && <Banner tone="error" message={describeError(deletion.error)} />}
          <Button
            variant="destructive"
            label="Delete my account"
            busy={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Text color="secondary">
        Deleting <Text variant="bodyStrong">{profile.email}</Text> signs you out on every device
        straight away.
      </Text>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          title="Your data is deleted"
          subtitle="Your details, dealer profile, watch list, saved searches, want-to-buy requests and drafts."
        />
        <ListRow
          icon="pricetags-outline"
          title="Your listings are removed"
          subtitle="Anyone watching one sees it marked as removed."
        />
        <ListRow
          icon="receipt-outline"
          title="Paid orders are kept"
          subtitle="We need them for refunds and payouts. Unpaid orders are cancelled."
        />
      </RowGroup>
    </Screen>
  );
}
