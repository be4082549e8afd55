import { suppressPress } from '@Components/Pager/pressGuard';
import { getDurationMin } from '@daylark/core';
import { GUTTER_WIDTH } from '@Features/Events/timeGridMetrics';
import { useMoveItem } from '@Features/Events/useMoveItem';
import { useBottomInset } from '@Hooks/useBottomInset';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  Gesture,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import type { DaySchedule } from '../daySchedule';
import { getDragInterval, isSameInterval, startDrag } from '../gridDrag';
import type { GridDrag, NewItemSlot } from '../types';
import type { GridScroll } from './useGridScroll';

type GridDragOptions = {
  days: readonly DaySchedule[];
  columnWidth: number;
  scroll: GridScroll;
  onStep: (step: number) => void;
  onCreate: (slot: NewItemSlot) => void;
};

type DragSession = {
  initialDrag: GridDrag;
  drag: GridDrag;
  /** Converts a pointer's `absoluteY` to its distance from the top of the viewport. */
  viewportTop: number;
  pointer: PanGestureHandlerEventPayload;
  /** How long the pointer has stayed at the left or right edge. */
  edgeDurationMs: number;
};

const LONG_PRESS_MS = 350;
/** Movement, in points, that makes a press a scroll or a swipe. */
const PRESS_TOLERANCE: [number, number] = [-10, 10];
const TICK_MS = 16;
const SCROLL_EDGE_HEIGHT = 24;
const SCROLL_STEP = 6;
const PAGE_EDGE_WIDTH = 8;
const PAGE_DELAY_MS = 700;

function getEdgeDirection(value: number, min: number, max: number): number {
  return Number(value > max) - Number(value < min);
}

/** A long press moves the item under it, or selects empty time. Edges scroll and turn the page. */
export function useGridDrag({ days, columnWidth, scroll, onStep, onCreate }: GridDragOptions): {
  gesture: PanGesture;
  drag: GridDrag | null;
} {
  const { checkMovable, moveItem } = useMoveItem();
  const bottomInset = useBottomInset(true);
  const [drag, setDrag] = useState<GridDrag | null>(null);
  const sessionRef = useRef<DragSession | null>(null);
  const toColumn = (x: number): number => (x - GUTTER_WIDTH) / columnWidth;

  function handleStart(pointer: PanGestureHandlerEventPayload): void {
    const initialDrag = startDrag(days, { column: toColumn(pointer.x), y: pointer.y }, columnWidth);
    if (!initialDrag || (initialDrag.item && !checkMovable(initialDrag.item))) return;
    const viewportTop = pointer.absoluteY - pointer.y + scroll.getMetrics().offset;
    sessionRef.current = {
      initialDrag,
      drag: initialDrag,
      viewportTop,
      pointer,
      edgeDurationMs: 0,
    };
    setDrag(initialDrag);
    void impactAsync();
  }

  function handleMove(pointer: PanGestureHandlerEventPayload): void {
    const session = sessionRef.current;
    if (!session) return;
    session.pointer = pointer;
    const y = pointer.absoluteY - session.viewportTop + scroll.getMetrics().offset;
    const interval = getDragInterval(session.initialDrag, days, { column: toColumn(pointer.x), y });
    if (isSameInterval(interval, session.drag.interval)) return;
    session.drag = { ...session.drag, interval };
    setDrag(session.drag);
    void selectionAsync();
  }

  function handleTick(): void {
    const session = sessionRef.current;
    // A press that begins near an edge must not scroll until it has moved.
    if (!session || session.drag === session.initialDrag) return;
    const { pointer, viewportTop } = session;
    const maxY = scroll.getMetrics().viewportHeight - bottomInset - SCROLL_EDGE_HEIGHT;
    const direction = getEdgeDirection(pointer.absoluteY - viewportTop, SCROLL_EDGE_HEIGHT, maxY);
    if (direction !== 0) scroll.scrollBy(direction * SCROLL_STEP);

    const maxX = GUTTER_WIDTH + columnWidth * days.length - PAGE_EDGE_WIDTH;
    const step = session.drag.item ? getEdgeDirection(pointer.x, GUTTER_WIDTH / 2, maxX) : 0;
    session.edgeDurationMs = step === 0 ? 0 : session.edgeDurationMs + TICK_MS;
    if (session.edgeDurationMs >= PAGE_DELAY_MS) {
      session.edgeDurationMs = 0;
      onStep(step);
    }
    handleMove(pointer);
  }

  function handleEnd(isCompleted: boolean): void {
    const session = sessionRef.current;
    sessionRef.current = null;
    setDrag(null);
    suppressPress();
    if (!session || !isCompleted) return;
    const { item, interval } = session.drag;
    const isChanged = !isSameInterval(interval, session.initialDrag.interval);
    const durationMin = isChanged ? getDurationMin(interval) : undefined;
    if (!item) onCreate({ start: interval.start, durationMin });
    else if (isChanged) void moveItem(item, interval);
  }

  // The gesture outlives renders, so it calls the latest handlers through a ref.
  const handlers = { handleStart, handleMove, handleTick, handleEnd };
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return undefined;
    const timer = setInterval(() => handlersRef.current.handleTick(), TICK_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(LONG_PRESS_MS)
        .failOffsetX(PRESS_TOLERANCE)
        .failOffsetY(PRESS_TOLERANCE)
        .onStart((pointer) => handlersRef.current.handleStart(pointer))
        .onUpdate((pointer) => handlersRef.current.handleMove(pointer))
        .onEnd((_pointer, isCompleted) => handlersRef.current.handleEnd(isCompleted)),
    [],
  );

  return { gesture, drag };
}
