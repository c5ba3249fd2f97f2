import type { LinkOpener } from '../../src/services/device/linkOpener';

/** Opens a new tab. An end-to-end test replaces `window.open` to read the URL. */
export const browserLinkOpener: LinkOpener = {
  async open(url) {
    window.open(url, '_blank', 'noopener');
    return true;
  },
};
