import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/**
 * True on a small phone, and on any phone whose system text is large enough to crowd a row.
 * `minWidth` is in points at the default font scale.
 */
export function useIsNarrowScreen(minWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
