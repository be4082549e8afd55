import { SPACING, TAB_BAR } from '@Constants/Theme';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The bottom padding that keeps content clear of the home bar and, if `isTab`, the tab bar. */
export function useBottomInset(isTab = false): number {
  const { bottom } = useSafeAreaInsets();
  return isTab
    ? bottom + TAB_BAR.height + TAB_BAR.overhang + SPACING.lg
    : Math.max(bottom + SPACING.sm, SPACING.lg);
}
