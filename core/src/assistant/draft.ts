import type { CalendarEvent } from '../schemas/entities/calendar.ts';
import type { Goal, Task } from '../schemas/entities/life.ts';
import type { SlotQuery } from '../sharing/types.ts';
import type { Instant } from '../time/types.ts';

export type AssistantActionType =
  'createEvent' | 'moveEvent' | 'deleteEvent' | 'createTask' | 'planWeek' | 'query';

/** An answered query is `confirmed` at once. A `failed` draft has a `message` and nothing to save. */
export const ASSISTANT_DRAFT_STATUSES = ['pending', 'confirmed', 'cancelled', 'failed'] as const;
export type AssistantDraftStatus = (typeof ASSISTANT_DRAFT_STATUSES)[number];

export type DraftEventTimes = Pick<CalendarEvent, 'start' | 'end' | 'allDay'>;

export type DraftConflict = DraftEventTimes & { id: string; title: string };

export type EventPayload = DraftEventTimes &
  Pick<CalendarEvent, 'title' | 'calendarId' | 'location'> & {
    calendarName: string;
    conflicts: DraftConflict[];
    /** The RFC 5545 rule of a new repeating event. `conflicts` are the first occurrence's. */
    recurrence?: string;
  };

/** `start`, `end` and `allDay` are the times after the move. */
export type MovePayload = EventPayload & { eventId: string; before: DraftEventTimes };

export type DeletionPayload = Omit<EventPayload, 'conflicts'> & { eventId: string };

export type TaskPayload = Pick<Task, 'title' | 'due' | 'estimateMin' | 'boardId'> & {
  boardName: string;
  recurrence?: string;
};

export type WeekPlanBlock = {
  taskId: string | null;
  goalId: string | null;
  title: string;
  /** The area's `#RRGGBB`. */
  color: string;
  start: Instant;
  end: Instant;
};

/** `blocks` are in time order. */
export type WeekPlanPayload = { calendarId: string; calendarName: string; blocks: WeekPlanBlock[] };

/**
 * `id` is the event's, block's or task's id. A `session` is a goal's block of today or earlier,
 * which can be marked done. An `example` holds a request that can be sent as `title`.
 */
export type AnswerItem = {
  kind: 'event' | 'block' | 'session' | 'task' | 'freeTime' | 'example';
  id: string;
  title: string;
  detail: string;
  color: string | null;
};

/** A request that another screen serves, with the values that the screen starts with. */
export type Handover =
  | { screen: 'replan' }
  | { screen: 'share'; query: Partial<SlotQuery> }
  | { screen: 'goal'; fields: Pick<Goal, 'title' | 'weeklyTargetMin' | 'sessionMin' | 'windows'> };

export type QueryPayload = { answer: string; items: AnswerItem[]; handover?: Handover };

export type AssistantPayloads = {
  createEvent: EventPayload;
  moveEvent: MovePayload;
  deleteEvent: DeletionPayload;
  createTask: TaskPayload;
  planWeek: WeekPlanPayload;
  query: QueryPayload;
};

export type AssistantAction = {
  [Type in AssistantActionType]: { actionType: Type; payload: AssistantPayloads[Type] };
}[AssistantActionType];

/** The likeliest action of an unclear or failed request, with the fields already known. */
export type PartialAssistantAction = {
  [Type in AssistantActionType]: { actionType: Type; payload: Partial<AssistantPayloads[Type]> };
}[AssistantActionType];

/** A choice between events has the event's time as `detail`. */
export type AssistantChoice = { id: string; label: string; detail?: string };

/** `question`, `message`, `notices` and the choices' labels are worded for the user. */
export type AssistantDraft = PartialAssistantAction & {
  /** Confirming a `createEvent` or `createTask` draft gives the new record this id. */
  id: string;
  userId: string;
  /** The first request; empty for a clip without speech. */
  transcript: string;
  /** The answers and corrections, oldest first. */
  replies: string[];
  status: AssistantDraftStatus;
  /** Present while the draft needs an answer before it can be confirmed. */
  question?: string;
  choices: AssistantChoice[];
  /** Why the draft failed. An out-of-scope request also has examples in `payload.items`. */
  message?: string;
  /** What the user should know before confirming. */
  notices: string[];
  createdAt: Instant;
};

/** Whether `draft.payload` has all of its fields. */
export function isCompleteDraft(draft: AssistantDraft): draft is AssistantDraft & AssistantAction {
  return draft.question === undefined && draft.status !== 'failed';
}
