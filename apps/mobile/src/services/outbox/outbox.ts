import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { appendEntry, mergeEntries, type OutboxEntry, type OutboxRequest } from './entries';
import { createDurableStorage } from '../storage';
import { defineStoredValue } from '../storedValue';

const storedEntries = defineStoredValue<OutboxEntry[]>('haulyard.outbox', { version: 1 });
const storage = createDurableStorage();

type OutboxResponse = { entry: OutboxEntry; data: unknown };
type OutboxState = {
  entries: OutboxEntry[];
  /** The latest accepted request and its response body. Not stored. */
  lastResponse: OutboxResponse | null;
};

/** Change it only through this module's functions, which also store it. */
export const useOutboxStore = create<OutboxState>(() => ({ entries: [], lastResponse: null }));

export function getOutboxEntries(): OutboxEntry[] {
  return useOutboxStore.getState().entries;
}

/** The unsent and refused entries in order, of one resource or of all. */
export function useOutboxEntries(resourceKey?: string): OutboxEntry[] {
  return useOutboxStore(
    useShallow(({ entries }) =>
      entries.filter((entry) => resourceKey === undefined || entry.resourceKey === resourceKey),
    ),
  );
}

/** Calls `handler` with each accepted request's response, just before its entry is removed. */
export function useOutboxResponseHandler(handler: (entry: OutboxEntry, data: unknown) => void) {
  const handleResponse = useEffectEvent(handler);
  useEffect(
    () =>
      useOutboxStore.subscribe(({ lastResponse }, previousState) => {
        if (lastResponse && lastResponse !== previousState.lastResponse) {
          handleResponse(lastResponse.entry, lastResponse.data);
        }
      }),
    [],
  );
}

async function saveEntries(entries: OutboxEntry[]): Promise<void> {
  useOutboxStore.setState({ entries });
  // A subscriber may have changed the entries again during setState.
  await storedEntries.write(storage, getOutboxEntries());
}

export async function restoreOutbox(): Promise<void> {
  const entries = await storedEntries.read(storage);
  if (entries) useOutboxStore.setState({ entries });
}

/** Queues `request`. It shows in the entries at once, and is on disk when the promise resolves. */
export function enqueueRequest(request: OutboxRequest): Promise<void> {
  const entry = { ...request, id: randomUUID(), wasAttempted: false };
  return saveEntries(appendEntry(getOutboxEntries(), entry));
}

export function updateOutboxEntry(id: string, changes: Partial<OutboxEntry>): Promise<void> {
  const entries = getOutboxEntries().map((entry) =>
    entry.id === id ? { ...entry, ...changes } : entry,
  );
  return saveEntries(mergeEntries(entries));
}

export function discardOutboxEntry(id: string): Promise<void> {
  return saveEntries(getOutboxEntries().filter((entry) => entry.id !== id));
}

export function discardResourceEntries(resourceKey: string): Promise<void> {
  return saveEntries(getOutboxEntries().filter((entry) => entry.resourceKey !== resourceKey));
}

export function clearOutbox(): Promise<void> {
  useOutboxStore.setState({ lastResponse: null });
  return saveEntries([]);
}
