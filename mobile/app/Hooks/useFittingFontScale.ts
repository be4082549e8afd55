import { COMPACT_FONT_SCALE } from '@Constants/Theme';
import { clampValue } from '@Utils/clampValue';
import { useWindowDimensions } from 'react-native';

const MIN_SCREEN_WIDTH = 320;

/** The `maxFontSizeMultiplier` for a row of labels that just fills the narrowest screen. */
export function useFittingFontScale(): number {
  return clampValue(useWindowDimensions().width / MIN_SCREEN_WIDTH, 1, COMPACT_FONT_SCALE);
}
