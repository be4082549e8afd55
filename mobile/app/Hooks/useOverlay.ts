import { OverlayContext } from '@Contexts/OverlayContext';
import { useContext, useId, useLayoutEffect } from 'react';

import { useBackHandler } from './useBackHandler';

/**
 * Keeps the caller on the overlay stack while `isOpen`, and returns whether it is the topmost
 * overlay. Android's back button calls `onClose` of the topmost one.
 */
export function useOverlay(isOpen: boolean, onClose: () => void): boolean {
  const stack = useContext(OverlayContext);
  if (!stack) throw new Error('useOverlay requires an OverlayProvider ancestor.');
  const { overlayIds, setOverlayIds } = stack;
  const id = useId();
  const isTopmost = overlayIds[overlayIds.length - 1] === id;

  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, isOpen, setOverlayIds]);

  useBackHandler(isTopmost, onClose);

  return isTopmost;
}
