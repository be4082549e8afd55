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
import { timeZoneSchema, wallTimeSchema } from './timeSchemas.ts';

/** The settings that a user may change. The server owns `email` and `tier`. */
export const userSchema = createObjectSchema({
  name: createOptionalTextSchema(INPUT_LIMITS.personNameLength),
  timeZone: timeZoneSchema,
  workStart: wallTimeSchema,
  workEnd: wallTimeSchema,
  planTime: wallTimeSchema,
  onboarded: booleanSchema,
  clockFormat: createEnumSchema(CLOCK_FORMATS),
  dateOrder: createEnumSchema(DATE_ORDERS).nullable(),
  dailyTaskCapMin: createIntegerSchema(INPUT_LIMITS.dailyTaskCapMin, 'minutes').nullable(),
  planNotificationDays: createEnumListSchema(WEEKDAYS),
});
