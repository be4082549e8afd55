import { rawTimeZones } from '@vvo/tzdb';

import { normalizeSearchText } from '../life/search.ts';
import { getWeekday } from '../time/dates.ts';
import {
  formatTime,
  formatUtcOffset,
  formatWeekday,
  type TimeFormatOptions,
} from '../time/format.ts';
import { isTimeZone, listLatestAbbreviations, toLocalDate } from '../time/zones.ts';

/** The most common meaning of each name. A standard or daylight name means the region's clock. */
const ZONE_ABBREVIATIONS: Record<string, string> = {
  'America/New_York': 'et est edt eastern',
  'America/Chicago': 'ct cst cdt central',
  'America/Denver': 'mt mst mdt mountain',
  'America/Los_Angeles': 'pt pst pdt pacific',
  'America/Anchorage': 'akst akdt',
  'America/Halifax': 'ast adt atlantic',
  'America/Sao_Paulo': 'brt',
  'Pacific/Honolulu': 'hst',
  'Pacific/Auckland': 'nzt nzst nzdt',
  'Europe/London': 'bst',
  'Europe/Paris': 'cet cest',
  'Europe/Athens': 'eet eest',
  'Europe/Moscow': 'msk',
  'Africa/Johannesburg': 'sast',
  'Asia/Dubai': 'gst',
  'Asia/Karachi': 'pkt',
  'Asia/Kolkata': 'ist',
  'Asia/Singapore': 'sgt',
  'Asia/Hong_Kong': 'hkt',
  'Asia/Tokyo': 'jst',
  'Asia/Seoul': 'kst',
  'Australia/Sydney': 'aet aest aedt',
  'Australia/Adelaide': 'acst acdt',
  'Australia/Perth': 'awst',
  UTC: 'utc gmt',
};
/** Several regions with different clocks use each of these. */
const SHARED_ABBREVIATIONS = new Set(['ist', 'cst', 'cdt', 'bst', 'mst', 'pst', 'ast', 'gst']);

/** Frequently named cities that are not among the four largest of their zone in tzdb. */
export const EXTRA_CITIES: Partial<Record<string, string[]>> = {
  'America/Los_Angeles': ['San Francisco', 'Seattle', 'Portland', 'Las Vegas'],
  'America/Chicago': ['Austin', 'Minneapolis', 'Nashville'],
  'America/New_York': ['Boston', 'Washington', 'Miami', 'Atlanta', 'Philadelphia'],
  'Asia/Kolkata': ['New Delhi', 'Bangalore', 'Chennai', 'Pune'],
  'Europe/London': ['Manchester', 'Edinburgh'],
};

/** Regions and short names that tzdb lacks, or divides between several zones. */
export const ZONE_REGIONS: Partial<Record<string, string[]>> = {
  'America/Los_Angeles': ['California', 'LA', 'SF', 'West Coast'],
  'America/Chicago': ['Texas'],
  'America/New_York': ['NY', 'NYC', 'East Coast'],
  'America/Phoenix': ['Arizona'],
  'Pacific/Honolulu': ['Hawaii'],
  'Pacific/Auckland': ['New Zealand', 'NZ'],
  'Asia/Dubai': ['UAE'],
  'Asia/Shanghai': ['China'],
  'Europe/Berlin': ['Germany'],
  'Europe/Lisbon': ['Portugal'],
  'Europe/Madrid': ['Spain'],
  'Europe/Paris': ['Central European'],
  'Europe/London': ['UK', 'Britain', 'British', 'England', 'Scotland', 'Wales'],
};

/** Zones without daylight saving time, for the offsets that have no `Etc/GMT` zone. */
const FRACTIONAL_OFFSET_ZONES: Partial<Record<string, string>> = {
  '+3:30': 'Asia/Tehran',
  '+4:30': 'Asia/Kabul',
  '+5:30': 'Asia/Kolkata',
  '+5:45': 'Asia/Kathmandu',
  '+6:30': 'Asia/Yangon',
  '+9:30': 'Australia/Darwin',
};

const abbreviationZones = new Map(
  Object.entries(ZONE_ABBREVIATIONS).flatMap(([timeZone, names]) =>
    names.split(' ').map((name) => [name, timeZone] as const),
  ),
);
let placeZones: Map<string, string> | undefined;

/** A regular expression fragment. */
export const ZONE_ABBREVIATION = [...abbreviationZones.keys()].join('|');

/** 'America/New_York' gives 'New York'. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** `15:00 in New York` or `Wed 09:00 (GMT+9)`; the weekday shows when it is not the user's. */
export function formatZoneTime(time: number, timeZone: string, user: TimeFormatOptions): string {
  const date = toLocalDate(time, timeZone);
  return [
    date !== toLocalDate(time, user.timeZone) && formatWeekday(getWeekday(date)),
    formatTime(time, { timeZone, clockFormat: user.clockFormat }),
    /^(?:Etc|UTC)/.test(timeZone)
      ? `(${formatUtcOffset(time, timeZone)})`
      : `in ${getTimeZoneCity(timeZone)}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** A later entry wins: "Birmingham" is a main city of one zone, but "London" names a zone. */
function indexPlaces(): Map<string, string> {
  const countryZones = new Map<string, string>();
  for (const { countryName, name } of rawTimeZones) {
    countryZones.set(countryName, countryZones.has(countryName) ? '' : name);
  }
  const entries: (readonly [string, string])[] = [
    ...rawTimeZones.flatMap(({ name, mainCities }) =>
      mainCities.map((city) => [city, name] as const),
    ),
    ...[...countryZones].filter(([, name]) => name !== ''),
    ...rawTimeZones.map(({ name }) => [getTimeZoneCity(name), name] as const),
    ...[...Object.entries(EXTRA_CITIES), ...Object.entries(ZONE_REGIONS)].flatMap(
      ([name, places = []]) => places.map((place) => [place, name] as const),
    ),
  ];
  return new Map(entries.map(([place, name]) => [normalizeSearchText(place), name]));
}

function usesAbbreviation(timeZone: string, abbreviation: string): boolean {
  // moment-timezone has only numeric abbreviations for some zones, such as Asia/Dhaka.
  const listed = rawTimeZones.find(({ group }) => group.includes(timeZone))?.abbreviation;
  return [listed, ...listLatestAbbreviations(timeZone)].includes(abbreviation.toUpperCase());
}

/** The IANA zone of an abbreviation, a region, a place or an offset: "ET", "Tokyo time", "GMT+2". */
export function findTimeZoneByName(name: string, userTimeZone?: string): string | undefined {
  const key = normalizeSearchText(name)
    .trim()
    .replace(/(?: standard| daylight| summer)? time$/, '');
  const [, sign, hours, minutes = '00'] =
    /^(?:gmt|utc) ?([+-]) ?0?(\d\d?)(?::?(\d\d))?$/.exec(key) ?? [];
  if (sign) {
    if (minutes !== '00') return FRACTIONAL_OFFSET_ZONES[`${sign}${hours}:${minutes}`];
    // The sign of an `Etc/GMT` zone is inverted.
    return [`Etc/GMT${sign === '+' ? '-' : '+'}${hours}`].find(isTimeZone);
  }
  if (userTimeZone && SHARED_ABBREVIATIONS.has(key) && usesAbbreviation(userTimeZone, key))
    return userTimeZone;
  if (/^(?:my|local)$/.test(key)) return userTimeZone;
  return abbreviationZones.get(key) ?? (placeZones ??= indexPlaces()).get(key);
}
