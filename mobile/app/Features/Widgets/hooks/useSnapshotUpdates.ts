import type { RecordSet } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useServices } from '@Hooks/useServices';
import { useCallback, useMemo } from 'react';

import { buildWidgetSnapshot, SIGNED_OUT_SNAPSHOT } from '../buildWidgetSnapshot';
import { createSnapshotPublisher } from '../createSnapshotPublisher';
import { useDeferredUpdate } from './useDeferredUpdate';
import { useLiveActivitySetting } from './useLiveActivitySetting';

/** Publishes after each change, and each minute, so that a starting block gets its live activity. */
export function useSnapshotUpdates(): void {
  const { widgets, clock } = useServices();
  const tickTime = useNow();
  const [isLiveActivityEnabled] = useLiveActivitySetting();
  const publishSnapshot = useMemo(() => createSnapshotPublisher(widgets), [widgets]);

  const updateSnapshot = useCallback(
    async (records: RecordSet | null) => {
      // On return to the foreground this runs before the next tick has rendered.
      const now = Math.max(tickTime, clock.now());
      await publishSnapshot(
        records
          ? buildWidgetSnapshot(records, { now, isLiveActivityEnabled })
          : SIGNED_OUT_SNAPSHOT,
      );
    },
    [clock, tickTime, isLiveActivityEnabled, publishSnapshot],
  );
  useDeferredUpdate(updateSnapshot);
}
