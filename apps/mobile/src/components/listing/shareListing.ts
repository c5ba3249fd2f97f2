import { Platform, Share } from 'react-native';

import { reportError } from '../../services/crashReports';

export function shareListing({ title, web_url }: { title: string; web_url: string }): void {
  // Android shares the message alone, so the address must be part of it there.
  const content =
    Platform.OS === 'ios' ? { url: web_url } : { title, message: `${title} ${web_url}` };
  Share.share(content).catch(reportError);
}
