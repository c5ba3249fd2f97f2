import type { TextStyle } from 'react-native';

/** Appends an alpha channel (0 to 1) to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

export const colors = {
  page: '#0A0E14',
  sheet: '#0D1119',
  input: '#131923',
  card: '#161C26',
  cardPressed: '#1B2230',

  cardBorder: applyOpacity('#FFFFFF', 0.07),
  divider: '#222A36',
  chipBorder: '#3A4252',
  inputBorder: '#667085',

  text: '#F4F6F9',
  secondary: '#9AA4B2',
  placeholder: '#8B95A5',

  accent: '#FF6B00',
  accentText: '#FF8A33',
  accentPressed: '#CC5500',
  /** Text and icons on an accent or light fill. White on the accent is below 4.5:1. */
  onAccent: '#0A0D12',

  link: '#FBBF24',
  warning: '#FBBF24',
  success: '#4ADE80',
  info: '#60A5FA',
  error: '#F87171',
  destructive: '#DC2626',
  onDestructive: '#FFFFFF',

  /** Behind a sheet or dialog. */
  scrim: applyOpacity('#000000', 0.64),
  /** Behind a label or button that lies on a photo. */
  photoOverlay: applyOpacity('#0A0E14', 0.72),
  mapLand: '#1B212C',
  mapWater: '#0B1726',
} as const;

export type ColorName = keyof typeof colors;

export const heroGradient = ['#2A1808', '#16110C', '#121620'] as const;

function createTone(foreground: ColorName, baseColor: string = colors[foreground]) {
  return {
    foreground,
    background: applyOpacity(baseColor, 0.16),
    border: applyOpacity(baseColor, 0.45),
  };
}

/** Tinted surfaces: badges, banners, selected chips and icon tiles. */
export const tones = {
  accent: createTone('accentText', colors.accent),
  success: createTone('success'),
  info: createTone('info'),
  warning: createTone('warning'),
  error: createTone('error'),
  neutral: createTone('text', colors.secondary),
} as const;

export type Tone = keyof typeof tones;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
  gutter: 16,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = { small: 6, control: 10, photo: 12, card: 18, sheet: 24, full: 999 } as const;

export const sizes = {
  control: 52,
  compactControl: 44,
  touchTarget: 44,
  chip: 36,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  drawerMaxWidth: 300,
} as const;

export const DISABLED_OPACITY = 0.45;

export const shadows = { floating: '0 8px 24px rgba(0, 0, 0, 0.55)' } as const;

export const motion = { fastMs: 150, normalMs: 220, pressedScale: 0.98 } as const;

export const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  wordmark: 'Sora_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  wordmark: { fontFamily: fonts.wordmark, fontSize: 19, lineHeight: 24, letterSpacing: -0.4 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
