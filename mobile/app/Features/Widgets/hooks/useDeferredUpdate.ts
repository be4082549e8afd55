import type { RecordSet } from '@daylark/core';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useRecords } from '@Hooks/useRecords';
import { selectAppPhase } from '@Store/selectors';
import { getPressCount } from '@Utils/tapShield';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** The work waits for this long without an edit or a press, so that it delays neither. */
const DEBOUNCE_MS = 1_500;

/**
 * Keeps something outside the app in step with the records. `update` runs shortly after the records
 * or `update` itself change, at once when the app is left or reopened, and with null on sign-out.
 */
export function useDeferredUpdate(update: (records: RecordSet | null) => Promise<void>): void {
  const phase = useAppSelector(selectAppPhase);
  const records = useRecords();

  useEffect(() => {
    function runUpdate(): void {
      // The system refuses without permission. Granting it changes AppState, which retries.
      update(phase === 'ready' ? records : null).catch((error) =>
        console.warn('Updating the notifications or widgets failed.', error),
      );
    }

    if (phase === 'signedOut') runUpdate();
    if (phase !== 'ready') return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function runAfterPause(): void {
      const pressCount = getPressCount();
      timer = setTimeout(
        () => (getPressCount() === pressCount ? runUpdate() : runAfterPause()),
        DEBOUNCE_MS,
      );
    }
    // In the background the app may be suspended before a timer fires.
    if (AppState.currentState === 'background') runUpdate();
    else runAfterPause();
    const subscription = AppState.addEventListener('change', runUpdate);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [update, phase, records]);
}
