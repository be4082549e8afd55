import { ANIMATION_DURATION_MS } from '@Constants/Theme';
import { type ReactElement, useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { suppressPress } from './pressGuard';
import type { SwipePager } from './useSwipePager';

type SwipeAreaProps = { pager: SwipePager; children: ReactElement };

/** The movement, in points, that decides between a swipe and a vertical scroll. */
const PAN_THRESHOLD: [number, number] = [-14, 14];
/** A release turns the page if its velocity would carry it this far, in pages. */
const MIN_TURN_DISTANCE = 0.3;
const PROJECTION_SECONDS = 0.2;
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Moves `pager` with horizontal swipes over its child. */
export function SwipeArea({ pager, children }: SwipeAreaProps): ReactElement {
  const { pageWidth, controls } = pager;
  const direction = useSharedValue(0);

  const gesture = useMemo(() => {
    const { position, targetIndex, showAdjacentPage, commitStep } = controls;
    return Gesture.Pan()
      .activeOffsetX(PAN_THRESHOLD)
      .failOffsetY(PAN_THRESHOLD)
      .onChange(({ changeX }) => {
        position.set(position.get() - changeX / pageWidth);
        const nextDirection = Math.sign(position.get() - targetIndex.get());
        if (nextDirection === direction.get()) return;
        direction.set(nextDirection);
        scheduleOnRN(showAdjacentPage, nextDirection);
      })
      .onEnd(({ translationX, velocityX }, isCompleted) => {
        const distance = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
        const step = -Math.sign(translationX);
        scheduleOnRN(suppressPress);
        direction.set(0);
        if (isCompleted && distance * step > MIN_TURN_DISTANCE) {
          targetIndex.set(targetIndex.get() + step);
          scheduleOnRN(commitStep, step);
        }
        position.set(
          withTiming(targetIndex.get(), ANIMATION_CONFIG, (isFinished) => {
            if (isFinished) scheduleOnRN(showAdjacentPage, 0);
          }),
        );
      });
  }, [controls, direction, pageWidth]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
