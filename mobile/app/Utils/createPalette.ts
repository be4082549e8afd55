import type { ColorToken, ThemeColor, ThemeColors } from '@Constants/Theme';
import { DARK_COLORS, LIGHT_COLORS } from '@Constants/Theme';

import { blendColors, getContrastRatio } from './color';

export type Palette = {
  colors: ThemeColors;
  isDark: boolean;
  /** A variant of `color` with 4.5:1 contrast on every background and on its own default tint. */
  getAccent: (color: ThemeColor) => string;
  /** An opaque card background in `color`. `opacity` defaults to 13% (dark) or 9% (light). */
  getTint: (color: ThemeColor, opacity?: number) => string;
};

const MIN_CONTRAST_RATIO = 4.5;
const BLEND_STEP_COUNT = 25;

/** Records store these tokens' dark values, and each has a designed light counterpart. */
const ACCENT_TOKENS: ColorToken[] = [
  'accentBlue',
  'accentViolet',
  'accentPink',
  'success',
  'warning',
  'error',
  'primaryText',
];

export function createPalette(isDark: boolean): Palette {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const tintOpacity = isDark ? 0.13 : 0.09;
  const accentCache = new Map(ACCENT_TOKENS.map((token) => [DARK_COLORS[token], colors[token]]));
  const tintCache = new Map<string, string>();

  function getColor(color: ThemeColor): string {
    return color in colors ? colors[color as ColorToken] : color;
  }

  function isLegible(hex: string): boolean {
    return [colors.surface, blendColors(colors.background, hex, tintOpacity)].every(
      (background) => getContrastRatio(hex, background) >= MIN_CONTRAST_RATIO,
    );
  }

  function findLegibleVariant(hex: string): string {
    for (let step = 0; step < BLEND_STEP_COUNT; step += 1) {
      const candidate = blendColors(hex, isDark ? '#FFFFFF' : '#000000', step / BLEND_STEP_COUNT);
      if (isLegible(candidate)) return candidate;
    }
    return colors.text;
  }

  function getAccent(color: ThemeColor): string {
    const hex = getColor(color).toUpperCase();
    const accent = accentCache.get(hex) ?? findLegibleVariant(hex);
    accentCache.set(hex, accent);
    return accent;
  }

  function getTint(color: ThemeColor, opacity = tintOpacity): string {
    const key = `${color} ${opacity}`;
    const tint = tintCache.get(key) ?? blendColors(colors.background, getAccent(color), opacity);
    tintCache.set(key, tint);
    return tint;
  }

  return { colors, isDark, getAccent, getTint };
}

export const DARK_PALETTE = createPalette(true);
export const LIGHT_PALETTE = createPalette(false);
