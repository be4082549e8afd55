function isInLockedScrollView(element: Element | null): boolean {
  if (!element) return false;
  const { touchAction, overflowY } = getComputedStyle(element);
  if (overflowY === 'auto') return false;
  const isLocked = touchAction === 'none' && overflowY === 'hidden';
  return isLocked || isInLockedScrollView(element.parentElement);
}

/**
 * On a phone, `scrollEnabled={false}` also applies to a touch in progress. A browser reads
 * `touch-action` only when the touch starts, so it would cancel a drag that follows a long press.
 */
export function installTouchScrollLock(): void {
  document.addEventListener(
    'touchmove',
    (event) => {
      const { target, cancelable } = event;
      if (cancelable && target instanceof Element && isInLockedScrollView(target)) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}
