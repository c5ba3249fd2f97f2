import { useState } from 'react';

import { type ErrorName, getFieldStep, type Step } from './steps/steps';
import { Banner } from '../../components/ui/Banner';
import type { OutboxEntry } from '../../services/outbox/entries';
import { useOutboxEntries } from '../../services/outbox/outbox';
import { OutboxRefusals } from '../../services/outbox/OutboxRefusals';
import { useIsOnline } from '../../services/query/useIsOnline';
import { getResourceKey } from '../myListings/ownListing';

function hasErrorOnStep({ body = {}, refusal }: OutboxEntry, step: Step): boolean {
  const fieldNames = Object.keys(refusal?.fieldErrors ?? {}).filter((name) => name in body);
  return fieldNames.some((name) => getFieldStep(name as ErrorName) === step);
}

/** The offline banner and the refused writes, above a step. It mounts again with each step. */
export function EditorNotices({ listingId, step }: { listingId: string; step: Step }) {
  const resourceKey = getResourceKey(listingId);
  const refusedEntries = useOutboxEntries(resourceKey).filter((entry) => entry.refusal);
  const [hadRefusalsOnMount] = useState(refusedEntries.length > 0);
  // A new card would push the focused field, which shows the same error, under the keyboard.
  const showsRefusals =
    hadRefusalsOnMount || refusedEntries.some((entry) => !hasErrorOnStep(entry, step));

  return (
    <>
      {!useIsOnline() && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="You’re offline. Keep going: your work is kept on this phone."
        />
      )}
      {showsRefusals && <OutboxRefusals resourceKey={resourceKey} />}
    </>
  );
}
