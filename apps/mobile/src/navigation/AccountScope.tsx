import { Fragment, type ReactNode } from 'react';

import { useSessionStore } from '../store/session';

/**
 * Remounts a screen when an account's data is cleared. A screen stays mounted while others are open,
 * and its state and its queries' placeholder data would otherwise pass to the next account.
 */
export function AccountScope({ children }: { children: ReactNode }) {
  const clearCount = useSessionStore((state) => state.clearCount);
  return <Fragment key={clearCount}>{children}</Fragment>;
}
