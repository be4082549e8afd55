import type { SlotOffer } from '../schemas/index.ts';
import type { DayWindow, Interval, LocalDate } from '../time/types.ts';

export const SLOT_RANGE_PRESETS = ['today', 'tomorrow', 'next7Days', 'nextWeek'] as const;
export type SlotRangePreset = (typeof SLOT_RANGE_PRESETS)[number];

/** Both dates are inclusive. */
export type DateBounds = { firstDate: LocalDate; lastDate: LocalDate };

export type SlotRange = { preset: SlotRangePreset } | ({ preset: 'custom' } & DateBounds);

export type SlotQuery = {
  range: SlotRange;
  durationMin: number;
  /** Empty for the user's working hours. */
  windows: DayWindow[];
  /** Whether the user's days off are searched. */
  includesWeekends: boolean;
  /** Searches days off from morning to evening, and `windows` only outside a work day's hours. */
  isLeisure?: boolean;
  recipientTimeZone: string | null;
  /** Becomes the label of a new offer. */
  recipientName?: string;
  /** Replaces the default number of preselected slots. */
  preselectionCount?: number;
};

export type SlotSearch = {
  query: SlotQuery;
  now: number;
  /** The offer that is being sent again. Its own slots do not count as offered. */
  offerId?: string | null;
};

export type ShareSlot = Interval & {
  /** An open offer, held or not, with a slot that overlaps this one. */
  offer: SlotOffer | null;
  isRecipientNight: boolean;
  /** Whether people rarely propose this start for the chosen hours, such as 17:00 for an evening. */
  isUnusualStart: boolean;
  /** Whether it starts at least `MIN_NOTICE_MIN` from now, outside every hold and its buffer. */
  isProposable: boolean;
  /** Ranks slots for preselection; lower is better. */
  cost: number;
};

export type SlotDay = {
  /** The date on which the hours start. Hours that cross midnight have slots on the next date. */
  date: LocalDate;
  /** From the start of the day's first searched hours to the end of its last. */
  range: Interval;
  /** The searched hours after now, less busy time. Buffers and holds do not reduce them. */
  freeIntervals: Interval[];
  freeMin: number;
  /** Every valid slot, in time order. */
  slots: ShareSlot[];
  /** The best few of `slots`, disjoint and in time order. */
  featuredSlots: ShareSlot[];
};
