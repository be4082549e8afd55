import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

type PagerState = {
  /** The sum of all swiped steps. Pages are positioned by it, so a swipe resets no animation. */
  pageIndex: number;
  /** The side, -1 or 1, on which a second page shows during a swipe; otherwise 0. */
  adjacentStep: number;
};

type PagerControls = {
  /** The scroll position, in pages. */
  position: SharedValue<number>;
  /** The UI thread's copy of `pageIndex`. */
  targetIndex: SharedValue<number>;
  showAdjacentPage: (step: number) => void;
  commitStep: (step: number) => void;
};

export type SwipePager = PagerState & { pageWidth: number; controls: PagerControls };

/** The state of an unbounded pager, which any number of SwipeAreas and PagerTracks can share. */
export function useSwipePager(pageWidth: number, onStep: (step: number) => void): SwipePager {
  const [state, setState] = useState<PagerState>({ pageIndex: 0, adjacentStep: 0 });
  const position = useSharedValue(0);
  const targetIndex = useSharedValue(0);
  const onStepRef = useRef(onStep);

  useLayoutEffect(() => {
    onStepRef.current = onStep;
  });

  const showAdjacentPage = useCallback((adjacentStep: number) => {
    setState(({ pageIndex }) => ({ pageIndex, adjacentStep }));
  }, []);

  const commitStep = useCallback((step: number) => {
    setState(({ pageIndex }) => ({ pageIndex: pageIndex + step, adjacentStep: -step }));
    onStepRef.current(step);
  }, []);

  const controls = useMemo(
    () => ({ position, targetIndex, showAdjacentPage, commitStep }),
    [position, targetIndex, showAdjacentPage, commitStep],
  );

  return { ...state, pageWidth, controls };
}
