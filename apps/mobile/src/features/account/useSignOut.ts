import { useConfirmation } from '../../components/ui/Confirmation';
import { formatCount } from '../../formatting/numbers';
import { useSessionController } from '../../services/session/SessionProvider';

/** Returns a function that signs out after a confirmation, which warns of unsynced changes. */
export function useSignOut(): () => Promise<void> {
  const { signOut, countUnsyncedChanges } = useSessionController();
  const requestConfirmation = useConfirmation();

  return async () => {
    const unsyncedCount = countUnsyncedChanges();
    const isConfirmed = await requestConfirmation(
      unsyncedCount > 0
        ? {
            title: `Lose ${formatCount(unsyncedCount, 'unsynced change')}?`,
            message: 'Signing out deletes anything on this phone that hasn’t reached Haulyard yet.',
            confirmLabel: 'Discard and sign out',
            cancelLabel: 'Stay signed in',
            destructive: true,
          }
        : {
            title: 'Sign out on this phone?',
            message: 'Your watch list, alerts and listings stay in your account.',
            confirmLabel: 'Yes, sign out',
          },
    );
    if (isConfirmed) await signOut();
  };
}
