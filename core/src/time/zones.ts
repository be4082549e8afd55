import moment from 'moment-timezone/moment-timezone.js';

import { fromEpochDay, toEpochDay } from './dates.ts';
import type { Interval, LocalDate, WallTime } from './types.ts';
import { DAY_MS, MINUTE_MS } from './units.ts';
import { fromMinuteOfDay, toMinuteOfDay } from './wallTimes.ts';
import { ZONE_DATA } from './zoneData.ts';

// The package's main entry loads 700 kB of rules, most of them for years that are not valid input.
moment.tz.load(ZONE_DATA);

/**
 * `offsetsMs[index]` is the offset east of UTC that applies before the instant `untils[index]`,
 * and to wall-clock times before `localUntils[index]`.
 */
type ZoneRules = { untils: Float64Array; localUntils: Float64Array; offsetsMs: number[] };

const zoneRulesCache = new Map<string, ZoneRules>();
let timeZoneNames: ReadonlySet<string> | undefined;

function getZoneRules(timeZone: string): ZoneRules {
  let rules = zoneRulesCache.get(timeZone);
  if (!rules) {
    const zone = moment.tz.zone(timeZone);
    if (!zone) throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone name.`);
    // moment-timezone stores minutes west of UTC. Subtracting from 0 avoids negative zero.
    const offsetsMs = zone.offsets.map((offset) => 0 - Math.round(offset * MINUTE_MS));
    const untils = new Float64Array(zone.untils);
    // Both a skipped and a repeated time take the offset that precedes their transition, so an
    // offset applies until the later of the transition's two wall-clock readings.
    const localUntils = untils.map(
      (until, index) => until + Math.max(...offsetsMs.slice(index, index + 2)),
    );
    rules = { untils, localUntils, offsetsMs };
    zoneRulesCache.set(timeZone, rules);
  }
  return rules;
}

export function isTimeZone(name: string): boolean {
  timeZoneNames ??= new Set(moment.tz.names());
  return timeZoneNames.has(name);
}

/** The abbreviations of the zone's last two periods: standard and summer time, if it has both. */
export function listLatestAbbreviations(timeZone: string): string[] {
  return moment.tz.zone(timeZone)?.abbrs.slice(-2) ?? [];
}

/** Binary search for the first of the ascending `untils` after `time`; the last is `Infinity`. */
function findPeriodIndex(untils: Float64Array, time: number): number {
  let low = 0;
  let high = untils.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((untils[middle] as number) <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

function getUtcOffsetMs(time: number, timeZone: string): number {
  const { untils, offsetsMs } = getZoneRules(timeZone);
  return offsetsMs[findPeriodIndex(untils, time)] as number;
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
  const { localUntils, offsetsMs } = getZoneRules(timeZone);
  const localTime = epochDay * DAY_MS + minuteOfDay * MINUTE_MS;
  return localTime - (offsetsMs[findPeriodIndex(localUntils, localTime)] as number);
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

/** The dates that `interval` covers, if it starts and ends with a day in `timeZone`. */
export function findWholeDates(
  { start, end }: Interval,
  timeZone: string,
): { firstDate: LocalDate; lastDate: LocalDate } | undefined {
  const [firstDate, lastDate] = [toLocalDate(start, timeZone), toLocalDate(end - 1, timeZone)];
  const isWhole =
    end > start &&
    getDayInterval(firstDate, timeZone).start === start &&
    getDayInterval(lastDate, timeZone).end === end;
  return isWhole ? { firstDate, lastDate } : undefined;
}
