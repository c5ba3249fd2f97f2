import { useEffect } from 'react';

import type { OutboxEntry } from './entries';
import { useOutboxStore } from './outbox';
import { useToast } from '../../components/ui/Toast';
import { navigationRef, openDrawerScreen } from '../../navigation/navigationRef';

/** Profile and the screen that fixes a refusal show it themselves, and a toast could cover it. */
function isShownOnCurrentScreen({ fixRoute }: OutboxEntry): boolean {
  const route = navigationRef.getCurrentRoute();
  const params: Record<string, unknown> = { ...route?.params };
  const isFixScreen =
    route?.name === fixRoute?.name &&
    Object.entries(fixRoute?.params ?? {}).every(([name, value]) => params[name] === value);
  return route !== undefined && (route.name === 'Profile' || isFixScreen);
}

/** Announces each new refusal that is not on screen. Profile lists them until they are resolved. */
export function useRefusalToasts(): void {
  const showToast = useToast();

  useEffect(
    () =>
      useOutboxStore.subscribe(({ entries }, previousState) => {
        const refusedEntry = entries.find(
          ({ refusal }) =>
            refusal && !previousState.entries.some((previous) => previous.refusal === refusal),
        );
        if (!refusedEntry || isShownOnCurrentScreen(refusedEntry)) return;
        showToast({
          tone: 'error',
          message: `Not saved: ${refusedEntry.description}`,
          action: { label: 'Review', onPress: () => openDrawerScreen('Profile') },
        });
      }),
    [showToast],
  );
}
