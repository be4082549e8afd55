import { type AssistantActionType, type TimeSpec } from '@daylark/core';

export type QueryTopic =
  | 'agenda'
  | 'availability'
  | 'event'
  | 'current'
  | 'tasks'
  | 'overdue'
  | 'completion'
  | 'replan'
  | 'share'
  | 'goal'
  | 'help'
  | 'unsupported';

export type EventExclusion = { eventId: string } | { title: string; when: TimeSpec };

/** The meaning of a request, before it is compared with the user's records. */
export type Interpretation = {
  actionType: AssistantActionType;
  /** The new record's title, or the words that describe an existing event. */
  title: string;
  /** The new time, the due date, or the range of a query or plan. */
  when: TimeSpec;
  /** The present time of the event to move or delete. */
  target?: TimeSpec;
  /** The event to move or delete, once it is known. */
  eventId?: string;
  /** The events that the user ruled out, as in "not Friday, the other one". */
  exclusions?: EventExclusion[];
  /** The title of the new record that a move or deletion means when `title` names no event. */
  fallbackTitle?: string;
  /** The fallback is an event even without a time: "Tom needs to move the sofa on Saturday". */
  isReported?: boolean;
  /** `when.date` gives only a weekday, which is counted from the date of the moved event. */
  weekdayAnchor?: 'sameWeek' | 'before' | 'after';
  /** The number of times to share, or of a goal's sessions in a week. */
  count?: number;
  /** Negative for earlier. */
  shiftMin?: number;
  /** The words that ask for repetition. */
  recurrence?: string;
  calendarName?: string;
  /**
   * What a query asks for. On a move or deletion, `tasks` means that it names a task or deadline.
   * On a new task, `completion` means that it can also finish an existing one.
   */
  topic?: QueryTopic;
  position?: 'next' | 'first' | 'last';
  /** The request names several events at once. */
  isBulk?: boolean;
};

/** The possible meanings of text that follows a draft; the draft decides which of them applies. */
export type Reply = {
  isCancellation: boolean;
  isAffirmation: boolean;
  /** "The second one" is 1 and "the last one" is -1. */
  choiceIndex?: number;
  title: string;
  when: TimeSpec;
  shiftMin?: number;
  /** What follows "not". */
  exclusion?: EventExclusion;
  /** `reference` points at something known ("the other one"), and `name` gives a title ("call it X"). */
  form: 'request' | 'reference' | 'name' | 'phrase';
  /** The text read as a request of its own. */
  request: Interpretation;
};
