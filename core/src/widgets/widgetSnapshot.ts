// The JSON that native code decodes. Times are epoch milliseconds, and an absent value is null.

/** A reader shows its own "open the app" state for any other version. */
export const WIDGET_SNAPSHOT_VERSION = 1;

/** `#RRGGBB`, legible as text on a light and on a dark background. */
export type WidgetColor = {
  light: string;
  dark: string;
};

export type WidgetItem = {
  id: string;
  title: string;
  start: number;
  end: number;
  /** `10:00–11:00`. */
  timeText: string;
  color: WidgetColor;
  /** The deep link that a tap opens. */
  url: string;
  /** The block that Mark done completes; null for an event. */
  blockId: string | null;
};

export type WidgetState = 'busy' | 'free' | 'done' | 'signedOut' | 'outdated';

/** What every surface shows from `start` until the next entry starts. */
export type WidgetEntry = {
  start: number;
  state: WidgetState;
  /** The small heading: `Now`, `Tue 11 May`. */
  label: string;
  /** `Design review`, `Free until 14:00`, `Done for today`. */
  title: string;
  /** `Until 11:00`, `Tomorrow starts at 09:00`. */
  detail: string;
  /** The whole entry on one line, for the inline lock-screen widget. */
  inlineText: string;
  /** One word, for the circular widget when there is no `currentItem` to count down. */
  shortText: string;
  /** The heading of `nextItem` (`Next`, `Tomorrow`), or the text shown in its absence. */
  nextLabel: string;
  /** `nextItem` on one line: `14:00 Lunch with Sam`. Empty when there is none. */
  nextText: string;
  color: WidgetColor;
  url: string;
  /** Present exactly when `state` is `busy`. Surfaces count down to its `end`. */
  currentItem: WidgetItem | null;
  nextItem: WidgetItem | null;
};

export type WidgetSnapshot = {
  version: number;
  /** Null when signed out. */
  userId: string | null;
  /** Whether a current item with a `blockId` gets a live activity or an ongoing notification. */
  isLiveActivityEnabled: boolean;
  /** Never empty, by ascending `start`. The first also covers earlier times; the last never ends. */
  entries: WidgetEntry[];
};

/** The content of iOS's live activity and of Android's ongoing notification; well under 4 KB. */
export type LiveActivityContent = {
  item: WidgetItem;
  label: string;
  /** `Next: 14:00 Lunch with Sam`. */
  nextText: string;
  /** Replaces the countdown once `item.end` has passed. */
  endedText: string;
};

/** The watch's Mark done. It may arrive late and more than once. */
export type WatchAction = {
  /** A UUID that the watch creates for each tap. */
  id: string;
  /** The `userId` of the snapshot that the watch showed. */
  userId: string;
  blockId: string;
};
