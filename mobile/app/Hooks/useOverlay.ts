import { OverlayContext } from '@Contexts/OverlayContext';
import { useContext, useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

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
  const closeOverlay = useEffectEvent(onClose);

  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, isOpen, setOverlayIds]);

  useEffect(() => {
    if (!isTopmost || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost]);

  return isTopmost;
}
