import { KeyboardSafeView } from '@Components/KeyboardSafeView';
import { ANIMATION_DURATION_MS, SPACING } from '@Constants/Theme';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useOverlay } from '@Hooks/useOverlay';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetContext, type SheetProps } from './SheetContext';
import { SheetBackdrop, SheetBackground, SheetFooter, SheetHeader } from './SheetParts';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/** The vertical drag, in points, that starts a pan. Taps and horizontal scrolling stay below it. */
const PAN_THRESHOLD: [number, number] = [-8, 8];

export function SheetOverlay(props: SheetProps): ReactElement {
  const { visible, onClose, title, label = title, scroll = true, children } = props;
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);
  const isTopmost = useOverlay(visible, onClose);

  useEffect(() => {
    if (!visible) sheetRef.current?.forceClose();
    // The owner declined to close after a swipe, for example to ask about unsaved text.
    else if (swipeCount > 0) sheetRef.current?.expand();
  }, [swipeCount, visible]);

  function handleSwipeClose(): void {
    if (!visible) return;
    onClose();
    setSwipeCount((count) => count + 1);
  }

  return (
    <SheetContext value={props}>
      <KeyboardSafeView
        role="dialog"
        aria-label={label}
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
        onAccessibilityEscape={onClose}
        style={[styles.container, !visible && styles.closing]}
      >
        <View style={styles.container}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            activeOffsetY={PAN_THRESHOLD}
            animationConfigs={ANIMATION_CONFIG}
            enableDynamicSizing={scroll}
            enablePanDownToClose
            snapPoints={scroll ? undefined : FULL_HEIGHT_SNAP_POINTS}
            topInset={insets.top + SPACING.xl}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHeader}
            footerComponent={SheetFooter}
            onClose={handleSwipeClose}
          >
            {scroll ? (
              <BottomSheetScrollView
                enableFooterMarginAdjustment
                keyboardShouldPersistTaps="handled"
                showsVerticalScrollIndicator={false}
              >
                <View style={styles.content}>{children}</View>
              </BottomSheetScrollView>
            ) : (
              children
            )}
          </BottomSheet>
        </View>
      </KeyboardSafeView>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  closing: { pointerEvents: 'none' },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
