export type ColorScheme = 'light' | 'dark';

const SHARED_COLORS = {
  tabBar: '#1C2013',
  tabActive: '#71DFB1',
  tabInactive: '#A9B2A2',
  centerButton: '#2E8862',
  centerButtonRing: '#95D7BB',
  swap: '#1E7550',
  free: '#FFD66B',
  onFree: '#3D2C00',
  star: '#E9A100',
  count: '#D12E34',
  /** For the radius circle and illustrations. Its contrast is too low for text. */
  brand: '#44A27B',
  location: '#2F7AF0',
  onAvatar: '#14211A',
  white: '#FFFFFF',
  black: '#000000',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  backgroundTop: '#D9F2E2',
  background: '#FBFDF3',
  surface: '#FFFFFF',
  surfaceMuted: '#EFF6EC',
  foreground: '#14211A',
  muted: '#526258',
  primary: '#1E7550',
  onPrimary: '#FFFFFF',
  primaryMuted: '#E1F3E8',
  border: '#D3E6D9',
  borderStrong: '#A9D6BE',
  warning: '#6B4A00',
  warningMuted: '#FFF1CC',
  danger: '#B3261E',
  dangerMuted: '#FDE7E5',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  backgroundTop: '#143024',
  background: '#0E140F',
  surface: '#19231C',
  surfaceMuted: '#223026',
  foreground: '#EEF5EC',
  muted: '#A3B3A7',
  primary: '#71DFB1',
  onPrimary: '#0B2418',
  primaryMuted: '#1D3A2C',
  border: '#2C4034',
  borderStrong: '#33604A',
  warning: '#FFD66B',
  warningMuted: '#3A3012',
  danger: '#FF9C94',
  dangerMuted: '#3F1D1B',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const AVATAR_COLORS = ['#FFDDB8', '#CFE3FF', '#F3D4F2', '#D5EFC8', '#FFE9A8', '#C9EEEA'];

/** `brand` at 14% opacity. */
export const RADIUS_FILL_COLOR = 'rgba(68, 162, 123, 0.14)';

export const RADII = { card: 20, input: 16, sheet: 28 };

export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.2)';

/** Android selects no weight within a custom font, so each weight is its own family. */
export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extrabold: 'PlusJakartaSans-ExtraBold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

/** The largest system text scale that the layouts follow. */
export const MAX_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = {
  display: { fontSize: 34, lineHeight: 40, weight: 'extrabold' },
  title: { fontSize: 26, lineHeight: 32, weight: 'extrabold' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 22, weight: 'medium' },
  label: { fontSize: 15, lineHeight: 20, weight: 'bold' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'medium' },
  captionStrong: { fontSize: 13, lineHeight: 18, weight: 'bold' },
  micro: { fontSize: 12, lineHeight: 16, weight: 'bold' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Converts a color token to the name in its classes and CSS variable: onPrimary to on-primary. */
export function getColorName(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
