import type { Instant, LocalDate } from '../../time/types.ts';

export const BLOCK_STATUSES = ['proposed', 'approved', 'dismissed', 'completed', 'missed'] as const;
export type BlockStatus = (typeof BLOCK_STATUSES)[number];

export const PLAN_STATUSES = ['draft', 'approved', 'expired'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export type Block = {
  id: string;
  userId: string;
  goalId: string | null;
  taskId: string | null;
  /** The event that approval wrote; null until then. */
  eventId: string | null;
  start: Instant;
  end: Instant;
  status: BlockStatus;
  planId: string | null;
};

/** A user has at most one plan for each date. */
export type DailyPlan = {
  id: string;
  userId: string;
  /** The date on which the planned working period starts. */
  date: LocalDate;
  status: PlanStatus;
  /** Increases whenever drafting changes the proposed blocks. */
  revision: number;
  generatedAt: Instant;
  /** When the scheduled job released a non-empty draft for announcement; otherwise null. */
  announcedAt: Instant | null;
};
