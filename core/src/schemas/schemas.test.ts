import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { AnyObjectSchema, ValidationError } from 'yup';

import { EDIT_DEFINITIONS, EDIT_TYPES } from '../edits/index.ts';
import {
  DomainError,
  emailSchema,
  eventSchema,
  goalSchema,
  instantSchema,
  isWithinLimit,
  parseInput,
  taskSchema,
  userSchema,
} from './index.ts';

describe('text', () => {
  test('is trimmed, and blank optional text becomes null', () => {
    const input = { title: '  Essay\n', notes: '  ', due: undefined };
    expect(parseInput(taskSchema, input)).toStrictEqual({ title: 'Essay', notes: null });
  });

  test('counts an emoji as one character, and a refusal names the limit', () => {
    expect(taskSchema.isValidSync({ title: '🌅'.repeat(200) })).toBe(true);
    expect(() => parseInput(taskSchema, { title: '🌅'.repeat(201) })).toThrow(
      'title: Use at most 200 characters.',
    );
  });

  test.each([
    ['a\0b'],
    ['a\ud83d'],
    ['\ude00a'],
    [''],
    [null],
    [5],
    [true],
    [['a']],
    [{ toString: 1 }],
  ])('refuses the title %j, also in a partial update', (title) => {
    expect(() => parseInput(taskSchema, { title })).toThrow(/^title: /);
    expect(() => parseInput(taskSchema.partial(), { title })).toThrow(/^title: /);
  });
});

describe('instants', () => {
  test.each([
    '2027-05-11T10:00Z',
    '2027-05-11T15:45:00+05:45',
    '2027-05-10T23:00:00.000000-1100',
    ' 2027-05-11T12:00:00+02 ',
  ])('%j is normalized to UTC', (text) => {
    expect(parseInput(instantSchema, text)).toBe('2027-05-11T10:00:00.000Z');
  });

  test.each([
    '2027-02-30T10:00Z',
    '2027-05-11T25:00Z',
    '2027-05-11T10:00+99:00',
    '2027-05-11T10:00',
    '2027-05-11',
    '0001-01-01T00:00Z',
    '9999-12-31T23:59-12:00',
    'tomorrow',
    '',
  ])('%j is refused', (text) => {
    expect(instantSchema.isValidSync(text)).toBe(false);
  });

  test('a date-only due date stays a date', () => {
    expect(parseInput(taskSchema, { title: 'Essay', due: '2028-02-29' }).due).toBe('2028-02-29');
  });

  test("an event's times are compared as instants, not as written", () => {
    const event = {
      title: 'Flight',
      start: '2027-05-11T17:00+09:00',
      end: '2027-05-11T10:00-07:00',
    };
    expect(eventSchema.isValidSync(event)).toBe(true);
    expect(eventSchema.isValidSync({ ...event, start: event.end, end: event.start })).toBe(false);
  });
});

describe('e-mail addresses', () => {
  test('are trimmed and lower-cased', () => {
    expect(parseInput(emailSchema, ' Sam.Lee+Plan@Example.COM ')).toBe('sam.lee+plan@example.com');
  });

  test.each([
    '',
    'sam',
    'sam@example',
    'sam..lee@example.com',
    'a@example.com, b@example.com',
    'sam@example.com\nBcc: x',
  ])('%j is refused', (text) => {
    expect(emailSchema.isValidSync(text)).toBe(false);
  });
});

test("a form gets each field's error at once, in users' words", async () => {
  const values = { title: '', start: '2027-05-11T10:00Z', end: '2027-05-11T09:00Z' };
  const errors = await eventSchema
    .validate(values, { abortEarly: false })
    .catch(({ inner }: ValidationError) =>
      Object.fromEntries(inner.map(({ path, message }) => [path, message])),
    );
  expect(errors).toEqual({ title: 'Add a title.', end: 'The end must be after the start.' });
});

test('a single-digit hour is padded, and windows are deduplicated in day order', () => {
  expect(parseInput(userSchema, { workStart: '9:00' })).toEqual({ workStart: '09:00' });
  const goal = { title: 'Run', windows: ['evening', 'morning', 'evening'] };
  expect(parseInput(goalSchema, goal).windows).toEqual(['morning', 'evening']);
});

test('the free tier allows a third area but no fourth, and Pro has no limit', () => {
  expect(isWithinLimit('free', 'areas', 2)).toBe(true);
  expect(isWithinLimit('free', 'areas', 3)).toBe(false);
  expect(isWithinLimit('free', 'bookingLinks', 0)).toBe(false);
  expect(isWithinLimit('pro', 'areas', 1000)).toBe(true);
});

test.each(EDIT_TYPES)(
  '%s parses any JSON idempotently or refuses it with a DomainError',
  (type) => {
    const schema = EDIT_DEFINITIONS[type].schema as AnyObjectSchema;
    const keyArbitrary = fc.constantFrom(...Object.keys(schema.fields), 'constructor', '__proto__');
    const inputArbitrary = fc.oneof(fc.jsonValue(), fc.dictionary(keyArbitrary, fc.jsonValue()));
    const property = fc.property(inputArbitrary, (input) => {
      let parsed: unknown;
      try {
        parsed = parseInput(schema, input);
      } catch (error) {
        expect(error).toBeInstanceOf(DomainError);
        return;
      }
      expect(parseInput(schema, parsed)).toEqual(parsed);
    });
    fc.assert(property, { seed: 20270511, numRuns: 100 });
  },
);
