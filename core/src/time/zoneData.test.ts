import packageData from 'moment-timezone/data/packed/latest.json';
import moment from 'moment-timezone/moment-timezone.js';
import { describe, expect, test } from 'vitest';

import { INPUT_LIMITS } from '../schemas/limits.ts';
import { ZONE_DATA } from './zoneData.ts';
import { getUtcOffsetMin, isTimeZone, toEpoch } from './zones.ts';

const RANGE_START = Date.UTC(INPUT_LIMITS.year.min, 0, -1);
const RANGE_END = Date.UTC(INPUT_LIMITS.year.max + 1, 0, 3);

/** Every name of the unfiltered package data with its rules, without loading them into moment. */
function listPackageZones() {
  const zones = new Map(
    packageData.zones.map((packed) => moment.tz.unpack(packed)).map((zone) => [zone.name, zone]),
  );
  for (const [target, alias] of packageData.links.map((link) => link.split('|'))) {
    zones.set(alias, zones.get(target));
  }
  return [...zones];
}

describe('the output of `npm run generate:zones`', () => {
  test('has the tzdata version of the installed moment-timezone', () => {
    expect(ZONE_DATA.version).toBe(packageData.version);
  });

  test('has every zone name of the package', () => {
    expect(listPackageZones().filter(([name]) => !isTimeZone(name))).toEqual([]);
  });

  test('has the package’s offset at both ends of every period in the valid years', () => {
    const mismatches = listPackageZones().flatMap(([name, { untils, offsets }]) =>
      untils.flatMap((until, index) => {
        const start = Math.max(untils[index - 1] ?? -Infinity, RANGE_START);
        const end = Math.min(until, RANGE_END);
        return (start < end ? [start, end - 1] : [])
          .filter((time) => Math.abs(getUtcOffsetMin(time, name) + offsets[index]) > 1e-6)
          .map((time) => `${name} ${new Date(time).toISOString()}`);
      }),
    );
    expect(mismatches).toEqual([]);
  });

  test('applies summer time in the last valid year', () => {
    const { max } = INPUT_LIMITS.year;
    expect(toEpoch(`${max}-07-01`, '09:00', 'America/New_York')).toBe(Date.UTC(max, 6, 1, 13));
  });
});
