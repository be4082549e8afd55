/** Epoch milliseconds; `end` is exclusive. */
export type Interval = { start: number; end: number };

/** ISO 8601. Records hold the UTC form of `Date.toISOString`, so instants sort as strings. */
export type Instant = string;

/** `YYYY-MM-DD`, with no time zone. */
export type LocalDate = string;

/** `HH:mm`, with no time zone. */
export type WallTime = string;

/** An `end` at or before `start` falls on the next day. */
export type TimeRange = { start: WallTime; end: WallTime };

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const DEFAULT_WORK_DAYS: readonly Weekday[] = ['mon', 'tue', 'wed', 'thu', 'fri'];

export type WeeklyHours = Partial<Record<Weekday, TimeRange[]>>;

export const DAY_WINDOWS = ['morning', 'afternoon', 'evening'] as const;
export type DayWindow = (typeof DAY_WINDOWS)[number];

export const CLOCK_FORMATS = ['12h', '24h'] as const;
export type ClockFormat = (typeof CLOCK_FORMATS)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
