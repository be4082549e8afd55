import type { LocalDate } from '../../time/types.ts';

export const SERIES_SCOPES = ['single', 'following', 'all'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

/** Consecutive occurrences with the same rule and fields. "This and following" starts a new one. */
export type SeriesSegment = {
  /** An RFC 5545 rule without COUNT or UNTIL. */
  pattern: string;
  /** The date of the first occurrence. */
  firstDate: LocalDate;
  /** Inclusive; null for no end. */
  lastDate: LocalDate | null;
  title: string;
  location: string | null;
  busy: boolean;
  allDay: boolean;
  /** The wall-clock minute of the day. */
  startMin: number;
  /** In wall-clock minutes, so that the end keeps its time across a DST change too. */
  durationMin: number;
};

/** The rule of a repeating event. Each occurrence is stored as an event with this `seriesId`. */
export type EventSeries = {
  id: string;
  /** The account's zone when the series was made. All its dates and times are in this zone. */
  timeZone: string;
  /** The date whose occurrence has the series' own id; the other ids derive from it. */
  originDate: LocalDate;
  /** In date order, disjoint and never empty. */
  segments: SeriesSegment[];
  /** The dates whose occurrence was deleted alone. */
  excludedDates: LocalDate[];
  /** The date up to which the events exist; null once all do. */
  materializedUntil: LocalDate | null;
};
