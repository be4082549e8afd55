import type { RecordSet } from '@daylark/core';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useRecords } from '@Hooks/useRecords';
import { selectAppPhase } from '@Store/selectors';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Keeps the work out of the frame that paints an edit, and merges a burst of edits. */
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
    // In the background the app may be suspended before a timer fires.
    if (AppState.currentState === 'background') runUpdate();
    else timer = setTimeout(runUpdate, DEBOUNCE_MS);
    const subscription = AppState.addEventListener('change', runUpdate);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [update, phase, records]);
}
