const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getChannel(hex: string, index: number): number {
  return parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16);
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0').toUpperCase();
}

function getLuminance(hex: string): number {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const value = getChannel(hex, index) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** The opaque `#RRGGBB` colour of `overlay` drawn over `base` at `opacity` (0 to 1). */
export function blendColors(base: string, overlay: string, opacity: number): string {
  const channels = [0, 1, 2].map((index) =>
    formatChannel(getChannel(base, index) * (1 - opacity) + getChannel(overlay, index) * opacity),
  );
  return `#${channels.join('')}`;
}

/** Appends an alpha channel (0 to 1) to a `#RRGGBB` colour. */
export function addAlpha(hex: string, alpha: number): string {
  return hex + formatChannel(alpha * 255);
}

/** The WCAG 2 contrast ratio of two `#RRGGBB` colours, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
