import { KeyboardSafeView } from '@Components/KeyboardSafeView';
import { ANIMATION_DURATION_MS, SIZES, SPACING } from '@Constants/Theme';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useOverlay } from '@Hooks/useOverlay';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetContext, type SheetProps } from './SheetContext';
import { SheetBackdrop, SheetBackground, SheetHeader } from './SheetParts';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/** The vertical drag, in points, that starts a pan. Taps and horizontal scrolling stay below it. */
const PAN_THRESHOLD: [number, number] = [-8, 8];
/** Out of reach. Disabling the gesture instead would remount the content. */
const LOCKED_PAN_THRESHOLD: [number, number] = [-10_000, 10_000];

export function SheetOverlay(props: SheetProps): ReactElement {
  const { visible, onClose, title, label = title, scroll = true, footer, children } = props;
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);
  // The initial value is one row of buttons, so most sheets open after a single layout pass.
  const [footerHeight, setFooterHeight] = useState(SPACING.sm + SIZES.button + bottomInset);
  const contentPaddingBottom = SPACING.sm + (footer ? footerHeight : bottomInset);
  const [containerHeight, setContainerHeight] = useState<number>();
  const topInset = insets.top + SPACING.xl;
  const isTopmost = useOverlay(visible, onClose);

  useEffect(() => {
    if (!visible) sheetRef.current?.forceClose();
    // The owner declined to close after a swipe, for example to ask about unsaved text.
    else if (swipeCount > 0) sheetRef.current?.expand();
  }, [swipeCount, visible]);

  // Read through a ref, so that closing does not render BottomSheet again.
  const onCloseRef = useRef<typeof onClose>(null);
  useLayoutEffect(() => {
    onCloseRef.current = visible ? onClose : null;
  });

  function handleSwipeClose(): void {
    if (!onCloseRef.current) return;
    onCloseRef.current();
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
        <View
          onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
          style={styles.container}
        >
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            activeOffsetY={props.isPanLocked ? LOCKED_PAN_THRESHOLD : PAN_THRESHOLD}
            animationConfigs={ANIMATION_CONFIG}
            enableDynamicSizing={scroll}
            enablePanDownToClose
            // Over-drag adds padding below the screen, which a browser scrolls to on focus.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            snapPoints={scroll ? undefined : FULL_HEIGHT_SNAP_POINTS}
            // When the keyboard shrinks the container, the library ignores a move to position 0.
            maxDynamicContentSize={containerHeight && containerHeight - topInset - 1}
            topInset={topInset}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHeader}
            onClose={handleSwipeClose}
          >
            {scroll ? (
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                showsVerticalScrollIndicator={false}
              >
                <View style={[styles.content, { paddingBottom: contentPaddingBottom }]}>
                  {children}
                </View>
              </BottomSheetScrollView>
            ) : (
              <View style={[styles.container, { paddingBottom: contentPaddingBottom }]}>
                {children}
              </View>
            )}
            {footer ? (
              <View
                onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                style={[styles.footer, { paddingBottom: bottomInset }]}
              >
                {footer}
              </View>
            ) : null}
          </BottomSheet>
        </View>
      </KeyboardSafeView>
    </SheetContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  closing: { pointerEvents: 'none' },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
  },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    backgroundColor: colors.sheet,
  },
}));
