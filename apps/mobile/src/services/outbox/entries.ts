import type { QueryKey } from '@tanstack/react-query';

import type { StackParamList } from '../../navigation/routes';

export type FixRoute = {
  [Name in keyof StackParamList]: { name: Name; params?: StackParamList[Name] };
}[keyof StackParamList];

/** A write that may be sent more than once, so the server must treat a repeat as done. */
export type OutboxRequest = {
  /** Names what the request changes, such as `listing:<id>`. One resource's requests keep order. */
  resourceKey: string;
  method: 'post' | 'put' | 'patch' | 'delete';
  /** Relative to the API's base path. */
  url: string;
  body?: Record<string, unknown>;
  /** What the user did, in their words: "Changes to 2019 Kenworth T909". */
  description: string;
  /** Requests with the same key combine into the earlier one while it is unsent or refused. */
  mergeKey?: string;
  /** False when a refusal of this request need not hold back the resource's later requests. */
  isBlocking?: boolean;
  /** True until the feature that queued it lets it be sent. Later requests overtake it. */
  isDeferred?: boolean;
  /** Queries to invalidate once the server has answered. */
  invalidates?: readonly QueryKey[];
  /** The screen on which the user can correct a refusal. */
  fixRoute?: FixRoute;
  /** JSON that the feature needs to show the request before it is sent. Never sent. */
  context?: unknown;
};

export type OutboxRefusal = { message: string; fieldErrors: Record<string, string> };

export type OutboxEntry = OutboxRequest & {
  id: string;
  /** True from the first attempt: the server may hold this body, so it must not change. */
  wasAttempted: boolean;
  refusal?: OutboxRefusal;
};

function findMergeTarget(earlierEntries: OutboxEntry[], entry: OutboxEntry) {
  if (!entry.mergeKey) return undefined;
  const resourceEntries = earlierEntries.filter((other) => other.resourceKey === entry.resourceKey);
  const lastEntry = resourceEntries.at(-1);
  return resourceEntries.find(
    (other) =>
      other.mergeKey === entry.mergeKey &&
      (other.refusal || (other === lastEntry && !other.wasAttempted)),
  );
}

/** Folds each entry into its merge target, if it has one. A refused target is then sent again. */
export function mergeEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const mergedEntries: OutboxEntry[] = [];
  for (const entry of entries) {
    const target = findMergeTarget(mergedEntries, entry);
    if (!target) {
      mergedEntries.push(entry);
      continue;
    }
    mergedEntries[mergedEntries.indexOf(target)] = {
      ...target,
      body: { ...target.body, ...entry.body },
      description: entry.description,
      wasAttempted: false,
      refusal: undefined,
    };
  }
  return mergedEntries;
}

/** Adds `entry`. It replaces a refused attempt at the same request, such as an earlier publish. */
export function appendEntry(entries: OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  const isReplaced = (other: OutboxEntry) =>
    other.refusal &&
    !other.mergeKey &&
    other.method === entry.method &&
    other.url === entry.url &&
    other.resourceKey === entry.resourceKey;
  return mergeEntries([...entries.filter((other) => !isReplaced(other)), entry]);
}

/** Returns the oldest entry that is not deferred, refused, skipped, or behind a blocking refusal. */
export function findNextEntry(
  entries: OutboxEntry[],
  skippedResourceKeys: ReadonlySet<string>,
): OutboxEntry | undefined {
  const heldResourceKeys = new Set(skippedResourceKeys);
  for (const entry of entries) {
    if (entry.isDeferred) continue;
    if (!entry.refusal && !heldResourceKeys.has(entry.resourceKey)) return entry;
    if (entry.refusal && entry.isBlocking !== false) heldResourceKeys.add(entry.resourceKey);
  }
  return undefined;
}
