import { useEffect, useEffectEvent } from 'react';

import { useSessionController } from './SessionProvider';
import { getIsSignedIn, useSessionStore } from '../../store/session';

/** Calls `handler` when a sign-in that began with the action `name` succeeds. One hook gets it. */
export function usePendingAction<Payload>(
  name: string,
  handler: (payload: Payload) => unknown,
): void {
  const isPending = useSessionStore((state) => state.pendingAction?.name === name);

  const takePendingAction = useEffectEvent(() => {
    const { pendingAction } = useSessionStore.getState();
    if (pendingAction?.name !== name) return;
    useSessionStore.setState({ pendingAction: null });
    handler(pendingAction.payload as Payload);
  });

  useEffect(() => {
    if (isPending) takePendingAction();
  }, [isPending]);
}

/**
 * Returns a function that calls `handler` at once when signed in, and otherwise after sign-in.
 * The app may restart in between and reopen the same screen, so `payload` must be JSON that holds
 * everything `handler` needs.
 */
export function useSignInAction<Payload = void>(
  name: string,
  handler: (payload: Payload) => unknown,
): (payload: Payload) => void {
  const { signIn } = useSessionController();
  usePendingAction(name, handler);

  return (payload) => {
    if (getIsSignedIn()) handler(payload);
    else void signIn({ name, payload });
  };
}
