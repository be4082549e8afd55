import { useBackHandler } from '@Hooks/useBackHandler';
import { type Ref, useCallback, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** `height` is unknown until the first layout. */
export type PageSize = { width: number; height?: number };

export type Pager = {
  pageIndex: number;
  pageSize: PageSize;
  showPage: (index: number) => void;
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
};

/** `pageIndex` follows the scroll offset, so swiping and the buttons cannot disagree. */
export function usePager(): Pager {
  const scrollViewRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const [pageSize, setPageSize] = useState<PageSize>({ width: useSafeAreaFrame().width });
  const [pageIndex, setPageIndex] = useState(0);

  const showPage = useCallback(
    (index: number) => scrollViewRef.current?.scrollTo({ x: index * pageSize.width, animated }),
    [pageSize.width, animated],
  );

  useBackHandler(pageIndex > 0, () => showPage(pageIndex - 1));

  return {
    pageIndex,
    pageSize,
    showPage,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent: { layout } }) =>
        setPageSize({ width: layout.width, height: layout.height }),
      onScroll: ({ nativeEvent }) =>
        setPageIndex(Math.round(nativeEvent.contentOffset.x / pageSize.width)),
    },
  };
}
