import { WIDGETS_TEXT } from '@Constants/Text/widgets';
import type { LiveActivityContent, WidgetSnapshot } from '@daylark/core';
import type { Widgets } from '@Types/services';

type PublishSnapshot = (snapshot: WidgetSnapshot) => Promise<void>;

function getLiveActivityContent(snapshot: WidgetSnapshot): LiveActivityContent | null {
  const [entry] = snapshot.entries;
  if (!snapshot.isLiveActivityEnabled || !entry?.currentItem?.blockId) return null;
  return {
    item: entry.currentItem,
    label: entry.label,
    nextText: entry.nextItem ? `${entry.nextLabel}: ${entry.nextText}` : entry.nextLabel,
    endedText: WIDGETS_TEXT.liveActivity.ended,
  };
}

/** Leaves out the first entry's start, which is only the time at which the snapshot was built. */
function getSnapshotKey({ entries: [firstEntry, ...entries], ...fields }: WidgetSnapshot): string {
  return JSON.stringify([fields, { ...firstEntry, start: null }, entries]);
}

/**
 * Sends freshly built snapshots to the device. It skips what has not changed, because iOS budgets
 * widget reloads, and retries what failed with the next snapshot.
 */
export function createSnapshotPublisher(
  widgets: Pick<Widgets, 'writeSnapshot' | 'setLiveActivity'>,
): PublishSnapshot {
  let writtenSnapshotKey: string | undefined;
  let writtenActivityKey: string | undefined;
  let lastWrite = Promise.resolve();

  async function writeChanges(snapshot: WidgetSnapshot): Promise<void> {
    const snapshotKey = getSnapshotKey(snapshot);
    if (snapshotKey !== writtenSnapshotKey) await widgets.writeSnapshot(snapshot);
    writtenSnapshotKey = snapshotKey;

    const content = getLiveActivityContent(snapshot);
    const activityKey = JSON.stringify(content);
    if (activityKey !== writtenActivityKey) await widgets.setLiveActivity(content);
    writtenActivityKey = activityKey;
  }

  return (snapshot) => {
    // Writes run in series, or an older one could restore a live activity after sign-out.
    const writeNext = (): Promise<void> => writeChanges(snapshot);
    lastWrite = lastWrite.then(writeNext, writeNext);
    return lastWrite;
  };
}
