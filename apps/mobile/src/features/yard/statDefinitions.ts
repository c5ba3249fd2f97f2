export const STAT_DEFINITIONS = [
  { name: 'view_count', label: 'Views', icon: 'eye-outline' },
  { name: 'call_count', label: 'Calls', icon: 'call-outline' },
  { name: 'enquiry_count', label: 'Enquiries', icon: 'mail-outline' },
  { name: 'watcher_count', label: 'Watching', icon: 'heart-outline' },
] as const;
