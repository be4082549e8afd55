import type { TextStyle } from 'react-native';

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: 16,
} as const;

export const RADIUS = { sm: 8, md: 12, card: 15, sheet: 24, pill: 999 } as const;

export const SIZES = { touchTarget: 44, button: 50, chip: 36, iconTile: 48, field: 52 } as const;

/** `height` excludes the bottom safe area; `overhang` is how far the Lark button rises above it. */
export const TAB_BAR = { height: 64, overhang: 14, buttonSize: 56 } as const;

export const ANIMATION_DURATION_MS = 200;

/** The largest system font scale for text in a fixed-size container, such as a grid cell. */
export const COMPACT_FONT_SCALE = 1.3;

export const FONTS = {
  regular: 'FamiljenGrotesk_400Regular',
  medium: 'FamiljenGrotesk_500Medium',
  semiBold: 'FamiljenGrotesk_600SemiBold',
  icons: 'DaylarkIcons',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.semiBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.medium, fontSize: 25, lineHeight: 31 },
  heading: { fontFamily: FONTS.medium, fontSize: 21, lineHeight: 27 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: 0.1 },
  label: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20, letterSpacing: 0.1 },
  caption: { fontFamily: FONTS.medium, fontSize: 13.5, lineHeight: 18, letterSpacing: 0.15 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const DARK_COLORS = {
  background: '#303334',
  surface: '#3F4145',
  sheet: '#26282A',
  tabBar: '#26282A',
  onTabBar: '#FFFFFF',
  onTabBarMuted: '#B4B7B9',
  text: '#FFFFFF',
  textMuted: '#C2C5C7',
  primary: '#405DF0',
  onPrimary: '#FFFFFF',
  primaryText: '#AEBBFF',
  success: '#5BE3A5',
  warning: '#FFC25C',
  error: '#FF9E96',
  accentBlue: '#6FC6FF',
  accentViolet: '#D5B0FF',
  accentPink: '#FFA3C7',
  /** Text and icons on a `getAccent` fill. */
  onAccent: '#26282A',
  border: '#505357',
  /** The unfilled part of a ring or a bar. */
  track: '#585B5E',
  /** The outline or track of a control that is off; 3:1 against `background`. */
  outline: '#85898C',
  backdrop: '#000000',
};
export type ThemeColors = typeof DARK_COLORS;
export type ColorToken = keyof ThemeColors;

/** A token name or a literal colour. The intersection keeps token names in editor completions. */
export type ThemeColor = ColorToken | (string & Record<never, never>);

export const LIGHT_COLORS: ThemeColors = {
  ...DARK_COLORS,
  background: '#FFFFFF',
  surface: '#F1F1F0',
  sheet: '#FFFFFF',
  text: '#26282A',
  textMuted: '#5F6365',
  primaryText: '#3350E0',
  success: '#0B7549',
  warning: '#8A5600',
  error: '#C22F2B',
  accentBlue: '#046BB4',
  accentViolet: '#7A3FC4',
  accentPink: '#B41E55',
  onAccent: '#FFFFFF',
  border: '#DEDFDE',
  track: '#D6D7D6',
};

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];
