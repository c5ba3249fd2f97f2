import type { LinkOpener } from '../../src/services/device/linkOpener';

type RecordingWindow = Window & { openedUrls?: string[] };

/** Records each URL in `window.openedUrls` for end-to-end tests, which must not leave the page. */
export const browserLinkOpener: LinkOpener = {
  async open(url) {
    const recordingWindow: RecordingWindow = window;
    recordingWindow.openedUrls = [...(recordingWindow.openedUrls ?? []), url];
    if (!navigator.webdriver) window.open(url, '_blank', 'noopener');
    return true;
  },

  openSettings: async () => window.alert('A phone opens the system settings here.'),
};
