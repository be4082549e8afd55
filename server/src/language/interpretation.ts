import type { AssistantActionType, TimeSpec } from '@daylark/core';

export type QueryTopic =
  | 'agenda'
  | 'availability'
  | 'event'
  | 'current'
  | 'tasks'
  | 'overdue'
  | 'completion'
  | 'help'
  | 'unsupported';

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
  /** Set on a move that is a new event with this title, at `target`, unless `title` names an event. */
  fallbackTitle?: string;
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

/** The possible meanings of an answer; the question decides which of them applies. */
export type Reply = {
  isCancellation: boolean;
  isAffirmation: boolean;
  /** "The second one" is 1 and "the last one" is -1. */
  choiceIndex?: number;
  title: string;
  when: TimeSpec;
  shiftMin?: number;
};
