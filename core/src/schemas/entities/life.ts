import type { DayWindow, Instant, LocalDate } from '../../time/types.ts';
import type { InstantOrDate } from './calendar.ts';

/** In the order that new areas take them. The app maps each to a legible colour for its theme. */
export const AREA_COLORS = [
  '#6FC6FF',
  '#D5B0FF',
  '#5BE3A5',
  '#FFA3C7',
  '#FFC25C',
  '#AEBBFF',
] as const;

export const AREA_ICONS = [
  'personal',
  'work',
  'school',
  'health',
  'people',
  'home',
  'money',
  'travel',
  'creative',
  'reading',
] as const;
export type AreaIcon = (typeof AREA_ICONS)[number];

export const GOAL_STATUSES = ['active', 'paused', 'done'] as const;
export type GoalStatus = (typeof GOAL_STATUSES)[number];

export const TASK_STATUSES = ['todo', 'scheduled', 'done'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export type Area = {
  id: string;
  userId: string;
  name: string;
  /** `#RRGGBB`. */
  color: string;
  icon: AreaIcon;
  order: number;
};

export type Board = { id: string; areaId: string; name: string; order: number };

export type Goal = {
  id: string;
  boardId: string;
  title: string;
  weeklyTargetMin: number;
  /** By the Monday of each recent week in which the target changed: the target before that week. */
  previousTargets: Record<LocalDate, number>;
  sessionMin: number;
  /** An empty list means the user's working hours. */
  windows: DayWindow[];
  deadline: LocalDate | null;
  status: GoalStatus;
  createdAt: Instant;
};

export type Task = {
  id: string;
  boardId: string;
  goalId: string | null;
  title: string;
  notes: string | null;
  due: InstantOrDate | null;
  /** Time after `due` is of no use, as for an exam's preparation, so no plan offers it. */
  hasHardDeadline: boolean;
  /** "In one sitting": no plan splits the task into sessions. */
  isSingleSession: boolean;
  /** An RFC 5545 rule that counts from `due`. Finishing the task creates the next occurrence. */
  recurrence: string | null;
  /** The zone in which `recurrence` keeps the time of `due`. */
  recurrenceTimeZone: string | null;
  /** Daily plans before this date omit the task. */
  startDate: LocalDate | null;
  estimateMin: number | null;
  status: TaskStatus;
  sourceImportId: string | null;
  /** The event that the task prepares for, whose start `due` follows. It can have been deleted. */
  eventId: string | null;
  createdAt: Instant;
  completedAt: Instant | null;
};
