import fc from 'fast-check';

import type { RouteRequest } from './routeRequests.ts';

/** Replaces the value at `path` in a request. */
export type Mutation = { path: string[]; value: unknown };

const BAD_TEXTS = [
  '',
  ' ',
  '\0',
  '\ud83d',
  '\r\nX: y',
  '\'"\\%_',
  '🐦'.repeat(150),
  'a'.repeat(3000),
  '__proto__',
  'constructor',
  'null',
  '00000000-0000-0000-0000-000000000000',
];
const BAD_DATES = [
  '0000-01-01',
  '0001-01-01',
  '1900-01-01',
  '1970-01-01',
  '2027-02-29',
  '2027-13-01',
  '2199-12-31',
  '9999-12-31',
  '+275760-09-13',
];
const BAD_INSTANTS = [
  ...BAD_DATES.map((date) => `${date}T23:59:59-23:59`),
  '2027-05-12',
  '2027-05-12T24:00:00Z',
  '2027-05-12T10:00:60Z',
  '2027-05-12T10:00:00.0000001Z',
  '2027-05-12T10:00:00+99:99',
];
const BAD_NUMBERS = [-1, 0, 0.5, 1, 1440, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const BAD_STRUCTURES = [
  undefined,
  null,
  true,
  [],
  [null],
  [[]],
  ['a', 'a'],
  {},
  { toString: null },
  { length: 1e9 },
  JSON.parse('{"__proto__":{"id":1}}'),
];
const BAD_PATH_SEGMENTS = [
  '%',
  '%00',
  '%E0%A4',
  '%ED%A0%BD',
  '%2F',
  '%20',
  '%0D%0A',
  '-1',
  'constructor',
  'a'.repeat(3000),
  '00000000-0000-0000-0000-000000000000',
];

const anyValueArbitrary = fc.oneof(
  fc.constantFrom(...BAD_STRUCTURES),
  fc.constantFrom(...BAD_TEXTS, ...BAD_NUMBERS),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values of the same kind as `validValue` pass the type check, and so reach the later code. */
function listSimilarValues(validValue: unknown): unknown[] {
  if (typeof validValue === 'number') return BAD_NUMBERS;
  if (Array.isArray(validValue)) return [[], [...validValue, ...validValue], [...validValue, null]];
  if (typeof validValue !== 'string') return [...BAD_STRUCTURES, ...BAD_NUMBERS, ...BAD_TEXTS];
  if (/^\d{4}-/.test(validValue)) return validValue.includes('T') ? BAD_INSTANTS : BAD_DATES;
  return /^\d\d:/.test(validValue) ? ['00:00', '23:59', '24:00', '9:00', '12:60'] : BAD_TEXTS;
}

function listLocations(value: unknown, path: string[]): Mutation[] {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [
    { path: [...path, key], value: child },
    ...listLocations(child, [...path, key]),
  ]);
}

/** A query string or a form holds only well-formed text, or a list of it. */
function toFormValue(value: unknown): unknown {
  if (Array.isArray(value)) return value.map((item) => JSON.stringify(item));
  return Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString();
}

function createValueArbitrary({ path, value }: Mutation, { fileField }: RouteRequest) {
  if (path[0] === 'params') return fc.constantFrom(...BAD_PATH_SEGMENTS);
  const arbitrary = fc.oneof(fc.constantFrom(...listSimilarValues(value)), anyValueArbitrary);
  return path[0] === 'query' || fileField ? arbitrary.map(toFormValue) : arbitrary;
}

/** Generates `numRuns` values for each parameter and field of `template`, and two unknown fields. */
export function generateMutations(template: RouteRequest, { seed, numRuns }): Mutation[] {
  const locations = [
    ...listLocations(template.params, ['params']),
    ...listLocations(template.query, ['query']),
    ...listLocations(template.body, ['body']),
  ];
  const unknownLocations = ['query', 'body'].map((part) => ({
    path: [part, 'constructor'],
    value: '',
  }));
  return [...locations, ...unknownLocations].flatMap((location, index) =>
    fc
      .sample(createValueArbitrary(location, template), {
        seed: seed + index,
        numRuns: index < locations.length ? numRuns : 1,
        unbiased: true,
      })
      .map((value) => ({ path: location.path, value })),
  );
}

export function applyMutation(target, { path: [key, ...path], value }: Mutation) {
  if (key === undefined) return value;
  const copy = Array.isArray(target) ? [...target] : { ...target };
  return Object.assign(copy, { [key]: applyMutation(copy[key], { path, value }) });
}
