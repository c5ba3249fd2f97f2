import { expoMediaPicker } from '../../src/services/device/expo/mediaPicker';
import type { MediaPicker } from '../../src/services/device/mediaPicker';

/** Expo's picker and image manipulator work in a browser; this covers what differs. */
export const browserMediaPicker: MediaPicker = {
  ...expoMediaPicker,

  async pick(request) {
    if (request.source === 'camera') {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      if (state === 'denied') return { status: 'denied' };
    }
    const result = await expoMediaPicker.pick(request);
    if (result.status === 'denied') return result;
    // In a browser the picker reports seconds, which the adapter took for milliseconds.
    const files = result.files.map(({ uri, durationSeconds }) => ({
      uri,
      durationSeconds: durationSeconds && durationSeconds * 1000,
    }));
    return { status: 'picked', files };
  },
};
