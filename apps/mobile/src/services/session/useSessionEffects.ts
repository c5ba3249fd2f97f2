import { useEffect } from 'react';

import { useSessionController } from './SessionProvider';
import { useConfirmation } from '../../components/ui/Confirmation';
import { useSessionStore } from '../../store/session';
import { useDeviceServices } from '../device/DeviceServices';

/** Completes a sign-in that returns as a link, and asks for sign-in when the session expires. */
export function useSessionEffects(): void {
  const { signInBrowser } = useDeviceServices();
  const { handleRedirect, signIn } = useSessionController();
  const requestConfirmation = useConfirmation();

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
