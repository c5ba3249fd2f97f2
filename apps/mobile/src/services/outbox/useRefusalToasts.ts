import { useEffect } from 'react';

import { useOutboxStore } from './outbox';
import { useToast } from '../../components/ui/Toast';
import { openDrawerScreen } from '../../navigation/navigationRef';

/** Announces each new refusal, wherever the user is. Profile lists them until they are resolved. */
export function useRefusalToasts(): void {
  const showToast = useToast();

  useEffect(
    () =>
      useOutboxStore.subscribe(({ entries }, previousState) => {
        const refusedEntry = entries.find(
          ({ refusal }) =>
            refusal && !previousState.entries.some((previous) => previous.refusal === refusal),
        );
        if (!refusedEntry) return;
        showToast({
          tone: 'error',
          message: `Not saved: ${refusedEntry.description}`,
          action: { label: 'Review', onPress: () => openDrawerScreen('Profile') },
        });
      }),
    [showToast],
  );
}
