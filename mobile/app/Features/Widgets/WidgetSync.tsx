import { useQuickActions } from './hooks/useQuickActions';
import { useSnapshotUpdates } from './hooks/useSnapshotUpdates';
import { useWatchActions } from './hooks/useWatchActions';

/** Connects the records to the widgets, the live activity, the watch and the app icon's menu. */
export function WidgetSync(): null {
  useSnapshotUpdates();
  useWatchActions();
  useQuickActions();
  return null;
}
