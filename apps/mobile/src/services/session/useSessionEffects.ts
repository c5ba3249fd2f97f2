import { useEffect } from 'react';

import { sendQueuedRevocation } from './revocation';
import { useSessionController } from './SessionProvider';
import { useConfirmation } from '../../components/ui/Confirmation';
import { useIsSignedIn, useSessionStore } from '../../store/session';
import { reportError } from '../crashReports';
import { useDeviceServices } from '../device/DeviceServices';
import { useIsOnline } from '../query/useIsOnline';

/** Completes a sign-in link and a sign-out, and asks for sign-in when the session expires. */
export function useSessionEffects(): void {
  const { secureStorage, signInBrowser } = useDeviceServices();
  const { handleRedirect, signIn } = useSessionController();
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (isOnline && !isSignedIn) sendQueuedRevocation(secureStorage).catch(reportError);
  }, [isOnline, isSignedIn, secureStorage]);

  useEffect(
    () => signInBrowser.subscribe((redirectUrl) => void handleRedirect(redirectUrl)),
    [handleRedirect, signInBrowser],
  );

  useEffect(
    () =>
      useSessionStore.subscribe(async (session, previousSession) => {
        const hasJustExpired = previousSession.tokens && !session.tokens && session.accountId;
        if (!hasJustExpired) return;
        const isConfirmed = await requestConfirmation({
          title: 'Sign in again',
          message: 'Your session has ended. Unsynced changes are kept until you’re back.',
          confirmLabel: 'Sign in',
          cancelLabel: 'Not now',
        });
        if (isConfirmed) await signIn();
      }),
    [requestConfirmation, signIn],
  );
}
