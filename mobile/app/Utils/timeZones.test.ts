import { isTimeZone } from '@daylark/core';

import { searchTimeZones } from './timeZones';

test.each([
  [' LISBON ', 'Europe/Lisbon'],
  ['india', 'Asia/Kolkata'],
  ['são paulo', 'America/Sao_Paulo'],
  ['san fran', 'America/Los_Angeles'],
  ['London, UK', 'Europe/London'],
  ['ET', 'America/New_York'],
  ['PT', 'America/Los_Angeles'],
  ['Tokyo time', 'Asia/Tokyo'],
  ['est', 'America/New_York'],
  ['pacific', 'America/Los_Angeles'],
  ['America/New_York', 'America/New_York'],
  ['utc', 'UTC'],
])('the query "%s" lists %s first', (query, expected) => {
  expect(searchTimeZones(query, null)[0].timeZone).toBe(expected);
});

test('a result is titled with the city that matched', () => {
  expect(searchTimeZones('mumbai', null)).toMatchObject([
    { city: 'Mumbai', timeZone: 'Asia/Kolkata' },
  ]);
});

test('an empty query lists the selected zone first, under its stored name', () => {
  expect(searchTimeZones('', 'Asia/Calcutta')[0].timeZone).toBe('Asia/Calcutta');
});

test('an unknown place has no results', () => {
  expect(searchTimeZones('atlantis (', null)).toEqual([]);
});

test('every listed zone is one that core accepts', () => {
  expect(searchTimeZones('', null).filter(({ timeZone }) => !isTimeZone(timeZone))).toEqual([]);
});
