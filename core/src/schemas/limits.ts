import type { Tier } from './entities/user.ts';

export type LimitName =
  'calendarAccounts' | 'areas' | 'assistantRequestsPerDay' | 'imports' | 'bookingLinks';

export const TIER_LIMITS: Record<Tier, Record<LimitName, number>> = {
  free: { calendarAccounts: 1, areas: 3, assistantRequestsPerDay: 5, imports: 0, bookingLinks: 0 },
  pro: {
    calendarAccounts: Infinity,
    areas: Infinity,
    assistantRequestsPerDay: Infinity,
    imports: Infinity,
    bookingLinks: Infinity,
  },
};

/** Whether `tier` allows one more beyond `currentCount`. */
export function isWithinLimit(tier: Tier, limitName: LimitName, currentCount: number): boolean {
  return currentCount < TIER_LIMITS[tier][limitName];
}

/** Lengths count code points; `min` and `max` are inclusive. */
export const INPUT_LIMITS = {
  jsonBodyBytes: 1024 * 1024,
  emailLength: 254,
  personNameLength: 100,
  nameLength: 40,
  titleLength: 200,
  locationLength: 1000,
  notesLength: 20_000,
  year: { min: 1970, max: 2199 },
  order: { min: 0, max: 1_000_000 },
  estimateMin: { min: 1, max: 24 * 60 },
  sessionMin: { min: 15, max: 240 },
  weeklyTargetMin: { min: 15, max: 7 * 24 * 60 },
  dailyTaskCapMin: { min: 15, max: 24 * 60 },
  blockDurationMin: 24 * 60,
  /** The largest weekly target divided by the shortest session. */
  blocksPerRequest: 672,
  importBytes: 20 * 1024 * 1024,
  importPages: 30,
  importPixels: 50_000_000,
  voiceClipSeconds: 30,
  assistantTextLength: 1000,
  shareRangeDays: 60,
  slotsPerMessage: 30,
  slotDurationMin: { min: 1, max: 24 * 60 },
  offerMessageLength: 10_000,
  windowDays: { min: 1, max: 60 },
  bufferMin: { min: 0, max: 240 },
  minNoticeMin: { min: 0, max: 30 * 24 * 60 },
  maxBookingsPerDay: { min: 1, max: 24 * 60 },
  hourRangesPerDay: 8,
  ruleLength: 200,
  occurrenceDays: 366,
  occurrencesPerEdit: 5000,
  segmentsPerSeries: 200,
  syncMonthsBack: 3,
  syncMonthsAhead: 12,
} as const;
