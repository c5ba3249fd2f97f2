import { formatWithMask, type Mask } from 'react-native-mask-input';

/** The first matching prefix wins. Each layout has spare digits, so no number is cut short. */
const PHONE_LAYOUTS: [prefix: RegExp, layout: string][] = [
  [/^\+61[2378]/, '+## # #### #######'],
  [/^\+64[34679]/, '+## # ### #######'],
  [/^\+6[14]/, '+## ### ### ######'],
  [/^\+/, '+###############'],
  [/^(04|1[38]00|0800|0508)/, '#### ### ######'],
  [/^02[0-27]/, '### ### #######'],
  [/^0/, '## #### #######'],
];
const UNGROUPED_LAYOUT = '###############';

/** Groups the digits of an Australian, New Zealand or international number as it is typed. */
export function formatPhoneInput(text: string): string {
  const compactText = text.replace(/[^\d+]/g, '');
  const layout =
    PHONE_LAYOUTS.find(([prefix]) => prefix.test(compactText))?.[1] ?? UNGROUPED_LAYOUT;
  const mask: Mask = [...layout].map((character) => (character === '#' ? /\d/ : character));
  return formatWithMask({ text: compactText, mask }).masked;
}
