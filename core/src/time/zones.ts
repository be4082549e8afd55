import moment from 'moment-timezone';

import { fromEpochDay, toEpochDay } from './dates.ts';
import { findPartitionIndex } from './findPartitionIndex.ts';
import type { Interval, LocalDate, WallTime } from './types.ts';
import { DAY_MS, MINUTE_MS } from './units.ts';
import { fromMinuteOfDay, toMinuteOfDay } from './wallTimes.ts';

/** `offsetsMs[index]` is the offset east of UTC that applies before `untils[index]`. */
type ZoneRules = { untils: readonly number[]; offsetsMs: readonly number[] };

const zoneRulesCache = new Map<string, ZoneRules>();
let timeZoneNames: ReadonlySet<string> | undefined;

function getZoneRules(timeZone: string): ZoneRules {
  let rules = zoneRulesCache.get(timeZone);
  if (!rules) {
    const zone = moment.tz.zone(timeZone);
    if (!zone) throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone name.`);
    // moment-timezone stores minutes west of UTC. Subtracting from 0 avoids negative zero.
    const offsetsMs = zone.offsets.map((offset) => 0 - Math.round(offset * MINUTE_MS));
    rules = { untils: zone.untils, offsetsMs };
    zoneRulesCache.set(timeZone, rules);
  }
  return rules;
}

export function isTimeZone(name: string): boolean {
  timeZoneNames ??= new Set(moment.tz.names());
  return timeZoneNames.has(name);
}

function getUtcOffsetMs(time: number, timeZone: string): number {
  const { untils, offsetsMs } = getZoneRules(timeZone);
  return offsetsMs[findPartitionIndex(untils, (until) => until <= time)] ?? 0;
}

/** Minutes east of UTC at `time`. */
export function getUtcOffsetMin(time: number, timeZone: string): number {
  return getUtcOffsetMs(time, timeZone) / MINUTE_MS;
}

export function toLocalEpochDay(time: number, timeZone: string): number {
  return Math.floor((time + getUtcOffsetMs(time, timeZone)) / DAY_MS);
}

export function toLocalDate(time: number, timeZone: string): LocalDate {
  return fromEpochDay(toLocalEpochDay(time, timeZone));
}

export function toWallTime(time: number, timeZone: string): WallTime {
  const localTime = time + getUtcOffsetMs(time, timeZone);
  const timeOfDay = localTime - Math.floor(localTime / DAY_MS) * DAY_MS;
  return fromMinuteOfDay(Math.floor(timeOfDay / MINUTE_MS));
}

/** The numeric form of `toEpoch`. `minuteOfDay` may exceed one day. */
export function resolveLocalTime(epochDay: number, minuteOfDay: number, timeZone: string): number {
  const { untils, offsetsMs } = getZoneRules(timeZone);
  const localTime = epochDay * DAY_MS + minuteOfDay * MINUTE_MS;
  // Both a skipped and a repeated time take the offset that precedes their transition, so an
  // offset applies until the later of the transition's two wall-clock readings.
  const index = findPartitionIndex(untils, (until, untilIndex) => {
    const offsetMs = Math.max(offsetsMs[untilIndex] ?? 0, offsetsMs[untilIndex + 1] ?? 0);
    return until + offsetMs <= localTime;
  });
  return localTime - (offsetsMs[index] ?? 0);
}

/** A time that DST skips moves forward by the gap; a repeated one takes its first occurrence. */
export function toEpoch(date: LocalDate, wallTime: WallTime, timeZone: string): number {
  return resolveLocalTime(toEpochDay(date), toMinuteOfDay(wallTime), timeZone);
}

export function getDateRangeInterval(
  firstDate: LocalDate,
  dayCount: number,
  timeZone: string,
): Interval {
  const firstEpochDay = toEpochDay(firstDate);
  return {
    start: resolveLocalTime(firstEpochDay, 0, timeZone),
    end: resolveLocalTime(firstEpochDay + dayCount, 0, timeZone),
  };
}

export function getDayInterval(date: LocalDate, timeZone: string): Interval {
  return getDateRangeInterval(date, 1, timeZone);
}
