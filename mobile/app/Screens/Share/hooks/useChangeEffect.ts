import { useEffect, useEffectEvent, useRef } from 'react';

/** Runs `effect` when `value` changes, but not on mount, where a scroll would force a layout. */
export function useChangeEffect(value: string, effect: () => void): void {
  const previousValueRef = useRef(value);
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    if (previousValueRef.current !== value) runEffect();
    previousValueRef.current = value;
  }, [value]);
}
