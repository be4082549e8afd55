import type { Unsubscribe } from './subscription';

/** `path` is the deep link path that the action opens, and also identifies it. */
export type QuickAction = { path: 'share' | 'task' | 'plan'; title: string };

/** The menu that a long press on the app's icon opens. */
export type QuickActions = {
  setActions: (actions: readonly QuickAction[]) => Promise<void>;
  /** Calls `listener` with the path of each chosen action, including one that launched the app. */
  receive: (listener: (path: string) => void) => Unsubscribe;
};
