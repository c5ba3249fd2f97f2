import type { Connectivity } from '../../src/services/device/connectivity';

/** Starts online, because `navigator.onLine` is false on a machine that has only loopback. */
export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(true);
    return () => controller.abort();
  },
};
