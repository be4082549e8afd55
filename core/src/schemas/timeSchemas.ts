import moment from 'moment';
import type { StringSchema } from 'yup';

import { isLocalDate, isTimeZone } from '../time/index.ts';
import { INPUT_LIMITS } from './limits.ts';
import { createObjectSchema, createStringSchema } from './primitives.ts';

/** The offset is mandatory: without one the instant would depend on the host's zone. */
const INSTANT_PATTERN =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]([01]\d|2[0-3])(:?[0-5]\d)?)$/;

/** Whether `text` is an instant as records hold it, which needs none of moment's slow parsing. */
function isNormalizedInstant(text: string): boolean {
  return new Date(text).toJSON() === text;
}

function isInstant(text: string): boolean {
  if (!INSTANT_PATTERN.test(text)) return false;
  return isNormalizedInstant(text) || moment.utc(text, moment.ISO_8601, true).isValid();
}

/** Returns the UTC form of an instant, and any other text unchanged. */
function normalizeInstant(text: string): string {
  if (!isInstant(text) || isNormalizedInstant(text)) return text;
  return moment.utc(text, moment.ISO_8601).toISOString();
}

function createDatedSchema(isValid: (text: string) => boolean, message: string): StringSchema {
  const { min, max } = INPUT_LIMITS.year;
  return createStringSchema(normalizeInstant).test('date', message, (text, { createError }) => {
    if (text == null) return true;
    if (!isValid(text)) return false;
    const year = Number(text.slice(0, 4));
    return (
      (year >= min && year <= max) ||
      createError({ message: `Choose a year between ${min} and ${max}.` })
    );
  });
}

export const localDateSchema = createDatedSchema(isLocalDate, 'Choose a valid date.');

export const instantSchema = createDatedSchema(isInstant, 'Choose a valid date and time.');

export const dateOrInstantSchema = createDatedSchema(
  (text) => isLocalDate(text) || isInstant(text),
  'Choose a valid date and time.',
);

export const wallTimeSchema = createStringSchema((text) =>
  /^\d:/.test(text) ? `0${text}` : text,
).matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time, like 09:00.');

export const timeZoneSchema = createStringSchema().test(
  'timeZone',
  'Choose a time zone from the list.',
  (name) => name == null || isTimeZone(name),
);

const HOURS_MESSAGE = 'Choose a start and an end.';

export const timeRangeSchema = createObjectSchema({
  start: wallTimeSchema.required(HOURS_MESSAGE),
  end: wallTimeSchema.required(HOURS_MESSAGE),
}).nonNullable(HOURS_MESSAGE);
