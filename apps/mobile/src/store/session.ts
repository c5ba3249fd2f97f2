import { create } from 'zustand';

export type Tokens = {
  accessToken: string;
  refreshToken: string;
  /** When to replace the access token, in epoch milliseconds on the device's clock. */
  refreshAt: number;
};

/** A guest has neither field. An expired session keeps its `accountId`, and so its local data. */
export type Session = { accountId: string | null; tokens: Tokens | null };

/** An action that needs an account. `payload` is JSON, because it must survive a restart. */
export type PendingAction = { name: string; payload: unknown };

type SessionState = Session & {
  /** How many times an account's data has been cleared since launch. */
  clearCount: number;
  isExchangingCode: boolean;
  /** The action that began the last sign-in, until its handler takes it. */
  pendingAction: PendingAction | null;
};

/** Written only by services/session. */
export const useSessionStore = create<SessionState>(() => ({
  accountId: null,
  tokens: null,
  clearCount: 0,
  isExchangingCode: false,
  pendingAction: null,
}));

export function getIsSignedIn(): boolean {
  return useSessionStore.getState().tokens !== null;
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.tokens !== null);
}

export function useIsSessionExpired(): boolean {
  return useSessionStore((state) => state.accountId !== null && state.tokens === null);
}

/** The account that owns the data on this device, even after its session expired. */
export function useAccountId(): string | null {
  return useSessionStore((state) => state.accountId);
}
