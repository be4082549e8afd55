import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';

/** The narrowest phone, for which the rows are laid out at the default text size. */
const MIN_LAYOUT_WIDTH = 320;

/** Whether system text is so large that a secondary button must drop its label to fit its row. */
export function useHasLargeText(): boolean {
  return useIsNarrowScreen(MIN_LAYOUT_WIDTH);
}
