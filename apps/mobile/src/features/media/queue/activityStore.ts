import { create } from 'zustand';

/** The part of an upload's state that a restart resets. */
export type UploadActivity = {
  /** The stored file. Null until it has been saved or looked up. */
  fileUri: string | null;
  isTransferring: boolean;
  /** Failed attempts since the last manual retry, reconnection or return to the app. */
  errorCount: number;
  pollCount: number;
  /** The time in epoch milliseconds before which the next step must not start. */
  notBefore: number;
};

export const INITIAL_ACTIVITY: UploadActivity = {
  fileUri: null,
  isTransferring: false,
  errorCount: 0,
  pollCount: 0,
  notBefore: 0,
};

/** By upload id. */
export const useActivityStore = create<Record<string, UploadActivity>>()(() => ({}));

/** Whole percentages by upload id. It is separate, so that progress renders one row only. */
export const usePercentStore = create<Record<string, number>>()(() => ({}));

export function getActivity(id: string): UploadActivity {
  return useActivityStore.getState()[id] ?? INITIAL_ACTIVITY;
}

export function updateActivity(id: string, changes: Partial<UploadActivity>): void {
  useActivityStore.setState({ [id]: { ...getActivity(id), ...changes } });
}

export function setProgress(id: string, fraction: number): void {
  usePercentStore.setState({ [id]: Math.floor(fraction * 100) });
}
