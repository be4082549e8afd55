import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { SwipePager } from './useSwipePager';

type PagerTrackProps = {
  pager: SwipePager;
  /** `step` is 0 for the current page, and -1 or 1 for the page that a swipe reveals. */
  renderPage: (step: number) => ReactNode;
  /** When true the pages fill the parent; otherwise the current page sets the height. */
  fillsParent?: boolean;
  style?: StyleProp<ViewStyle>;
};

type PageProps = Pick<PagerTrackProps, 'pager' | 'style'> & { step: number; children: ReactNode };

function Page({ pager, step, style, children }: PageProps): ReactElement {
  const { pageWidth } = pager;
  const { position } = pager.controls;
  const index = pager.pageIndex + step;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageWidth }],
  }));
  return (
    <Animated.View aria-hidden={step !== 0} style={[style, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

/** Mounts an adjacent page only during a swipe, so that a tap renders one page. */
export function PagerTrack({
  pager,
  renderPage,
  fillsParent,
  style,
}: PagerTrackProps): ReactElement {
  const fillStyle = fillsParent && styles.fill;
  const steps = [-1, 0, 1].filter((step) => step === 0 || step === pager.adjacentStep);

  return (
    <View style={[styles.viewport, fillStyle, { width: pager.pageWidth }, style]}>
      {steps.map((step) => (
        <Page
          key={pager.pageIndex + step}
          pager={pager}
          step={step}
          style={step === 0 ? fillStyle : StyleSheet.absoluteFill}
        >
          {renderPage(step)}
        </Page>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  fill: { flex: 1 },
});
