import { FIELDS_TEXT } from '@Constants/Text/controls';
import {
  EXTRA_CITIES,
  findTimeZoneByName,
  getTimeZoneCity,
  normalizeSearchText,
  ZONE_REGIONS,
} from '@daylark/core';
import { type RawTimeZone, rawTimeZones } from '@vvo/tzdb';

export type TimeZoneOption = { timeZone: string; city: string; region: string };

type Zone = Pick<
  RawTimeZone,
  | 'name'
  | 'group'
  | 'alternativeName'
  | 'countryName'
  | 'countryCode'
  | 'mainCities'
  | 'abbreviation'
  | 'dstAbbreviation'
>;

type SearchEntry = {
  zone: Zone;
  cities: { name: string; searchText: string }[];
  /** The country's names and the zone's abbreviations, as search text. */
  keywords: string[];
  searchText: string;
};

/** Listed first among equal matches, so that "Pacific" or "EST" leads with the usual city. */
const COMMON_TIME_ZONES = new Set([
  'America/Los_Angeles',
  'America/Denver',
  'America/Chicago',
  'America/New_York',
  'America/Sao_Paulo',
  'Europe/London',
  'Europe/Berlin',
  'Europe/Paris',
  'Africa/Lagos',
  'Asia/Dubai',
  'Asia/Kolkata',
  'Asia/Shanghai',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Australia/Sydney',
  'UTC',
]);

const COUNTRY_ALIASES: Partial<Record<string, string[]>> = { US: ['US', 'USA'] };

const ZONES: Zone[] = [
  ...rawTimeZones,
  {
    name: 'UTC',
    group: ['UTC', 'Etc/UTC', 'GMT', 'Etc/GMT'],
    alternativeName: FIELDS_TEXT.timeZone.universal,
    countryName: '',
    countryCode: '',
    mainCities: [],
    abbreviation: 'UTC',
  },
];

let searchEntries: SearchEntry[] | undefined;

/** Lower-case words without diacritics, each after a space, so `includes` matches word prefixes. */
function toSearchText(text: string): string {
  const letters = normalizeSearchText(text).replace(/\./g, '');
  return ` ${letters.replace(/[\s,/_-]+/g, ' ').trim()}`;
}

function createSearchEntry(zone: Zone): SearchEntry {
  // Aliases outside the zone's own area, such as 'US/Pacific', do not name a city.
  const areaPrefix = `${zone.name.split('/')[0]}/`;
  const cityNames = new Set([
    getTimeZoneCity(zone.name),
    ...zone.mainCities,
    ...(EXTRA_CITIES[zone.name] ?? []),
    ...zone.group.filter((alias) => alias.startsWith(areaPrefix)).map(getTimeZoneCity),
  ]);
  const keywords = [
    zone.countryName,
    zone.abbreviation,
    zone.dstAbbreviation ?? '',
    ...(ZONE_REGIONS[zone.name] ?? []),
    ...(COUNTRY_ALIASES[zone.countryCode] ?? []),
  ].filter(Boolean);
  return {
    zone,
    cities: [...cityNames]
      .filter(Boolean)
      .map((name) => ({ name, searchText: toSearchText(name) })),
    keywords: keywords.map(toSearchText),
    searchText: toSearchText(
      [...cityNames, ...keywords, zone.alternativeName, zone.name].join(' '),
    ),
  };
}

function createOption(
  zone: Zone,
  timeZone: string,
  city = getTimeZoneCity(timeZone),
): TimeZoneOption {
  const { countryName, alternativeName } = zone;
  const names = alternativeName.startsWith(countryName)
    ? [alternativeName]
    : [countryName, alternativeName];
  return { timeZone, city, region: names.join(' · ') };
}

/**
 * The zones in which every word of `query` begins a word of a city, country or zone name, best
 * match first, led by the zone that typed text would mean by `query`.
 * `selectedTimeZone` keeps its own IANA name, and leads the list for an empty query.
 */
export function searchTimeZones(query: string, selectedTimeZone: string | null): TimeZoneOption[] {
  searchEntries ??= ZONES.map(createSearchEntry);
  const queryText = toSearchText(query);
  const words = queryText.match(/ \S+/g) ?? [];

  const namedTimeZone = findTimeZoneByName(query, selectedTimeZone ?? undefined) ?? '';

  return searchEntries
    .filter(
      ({ zone, searchText }) =>
        zone.group.includes(namedTimeZone) || words.every((word) => searchText.includes(word)),
    )
    .map(({ zone, cities, keywords }) => {
      const isSelected = selectedTimeZone !== null && zone.group.includes(selectedTimeZone);
      const city =
        words.length > 0
          ? cities.find(
              ({ searchText }) => searchText.includes(queryText) || queryText.includes(searchText),
            )
          : undefined;
      const isKeywordMatch = keywords.includes(queryText);
      const isExactMatch =
        words.length > 0 ? isKeywordMatch || city?.searchText === queryText : isSelected;
      return {
        option: createOption(
          zone,
          isSelected ? selectedTimeZone : zone.name,
          isKeywordMatch ? undefined : city?.name,
        ),
        score:
          (zone.group.includes(namedTimeZone) ? 8 : 0) +
          (isExactMatch ? 4 : 0) +
          (COMMON_TIME_ZONES.has(zone.name) ? 2 : 0) +
          (city ? 1 : 0),
      };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ option }) => option);
}
