import { CLOCK_FORMATS, DATE_ORDERS, WEEKDAYS } from '../time/types.ts';
import { INPUT_LIMITS } from './limits.ts';
import {
  booleanSchema,
  createEnumListSchema,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  createOptionalTextSchema,
} from './primitives.ts';
import { timeRangeSchema, timeZoneSchema, wallTimeSchema } from './timeSchemas.ts';

const optionalHoursSchema = timeRangeSchema.default(undefined).optional();

/** The settings that a user may change. The server owns `email` and `tier`. */
export const userSchema = createObjectSchema({
  name: createOptionalTextSchema(INPUT_LIMITS.personNameLength),
  timeZone: timeZoneSchema,
  workStart: wallTimeSchema,
  workEnd: wallTimeSchema,
  workDays: createEnumListSchema(WEEKDAYS).min(1, 'Choose at least one work day.'),
  dayHours: createObjectSchema({
    mon: optionalHoursSchema,
    tue: optionalHoursSchema,
    wed: optionalHoursSchema,
    thu: optionalHoursSchema,
    fri: optionalHoursSchema,
    sat: optionalHoursSchema,
    sun: optionalHoursSchema,
  })
    .nonNullable('This must be a JSON object.')
    .default(undefined)
    .optional(),
  breakHours: optionalHoursSchema.nullable(),
  planTime: wallTimeSchema,
  onboarded: booleanSchema,
  clockFormat: createEnumSchema(CLOCK_FORMATS),
  dateOrder: createEnumSchema(DATE_ORDERS).nullable(),
  dailyTaskCapMin: createIntegerSchema(INPUT_LIMITS.dailyTaskCapMin, 'minutes').nullable(),
  planNotificationDays: createEnumListSchema(WEEKDAYS),
});

export const awayAnswerSchema = createObjectSchema({
  isAway: booleanSchema.required('This must be true or false.'),
});
