import { array, string, type TestContext, type ValidationError } from 'yup';

import { isLocalDate } from '../time/index.ts';
import { INPUT_LIMITS } from './limits.ts';
import {
  booleanSchema,
  createEnumSchema,
  createObjectSchema,
  createOptionalTextSchema,
  createStringSchema,
  idSchema,
  titleSchema,
} from './primitives.ts';
import { recurrenceSchema, scopeSchema, seriesSchema } from './seriesSchemas.ts';
import { dateOrInstantSchema, localDateSchema } from './timeSchemas.ts';

export const END_BEFORE_START_MESSAGE = 'The end must be after the start.';

export const calendarSchema = createObjectSchema({
  visible: booleanSchema,
  affectsAvailability: booleanSchema,
  isDefaultWrite: booleanSchema,
});

const eventTimesShape = {
  start: dateOrInstantSchema.required('Choose a start.'),
  end: dateOrInstantSchema.required('Choose an end.'),
  allDay: booleanSchema,
};

const eventShape = {
  title: titleSchema,
  ...eventTimesShape,
  calendarId: idSchema,
  location: createOptionalTextSchema(INPUT_LIMITS.locationLength),
  busy: booleanSchema,
  recurrence: recurrenceSchema,
};

/** An omitted `allDay` follows the form of `start`. */
function validateEventTimes(
  { start, end, allDay }: { start?: unknown; end?: unknown; allDay?: unknown },
  { createError }: TestContext,
): true | ValidationError {
  // yup runs an object's tests beside its fields' tests, which report malformed values themselves.
  if (
    !eventTimesShape.start.isValidSync(start) ||
    !eventTimesShape.end.isValidSync(end) ||
    !eventTimesShape.allDay.isValidSync(allDay)
  ) {
    return true;
  }
  const isAllDay = allDay ?? isLocalDate(start);
  const message = isAllDay ? 'Choose a date without a time.' : 'Choose a date and a time.';
  if (isLocalDate(start) !== isAllDay) return createError({ path: 'start', message });
  if (isLocalDate(end) !== isAllDay) return createError({ path: 'end', message });
  const isOrdered = isAllDay ? end >= start : end > start;
  return isOrdered || createError({ path: 'end', message: END_BEFORE_START_MESSAGE });
}

export const eventTimesSchema = createObjectSchema(eventTimesShape).test(validateEventTimes);

export const eventSchema = createObjectSchema(eventShape).test(validateEventTimes);

/** Only compared, never stored, so it accepts whatever an external calendar supplied. */
const baseTextSchema = string().strict().typeError('This must be text.').defined();

const eventBaseSchema = createObjectSchema({
  title: baseTextSchema,
  start: baseTextSchema,
  end: baseTextSchema,
  allDay: booleanSchema.required(),
  location: baseTextSchema.nullable(),
  busy: booleanSchema.required(),
});

/**
 * `base` is the event as the user saw it; without it the edit overwrites. The update rule checks
 * the times with `eventTimesSchema`, after merging them into `base`.
 */
export const eventUpdateSchema = createObjectSchema({
  ...eventShape,
  base: eventBaseSchema.default(undefined),
  scope: scopeSchema,
}).partial();

/** A checksum replaces `base`, since a DELETE's fields are in its URL, which proxies log. */
export const eventDeletionSchema = createObjectSchema({
  baseChecksum: createStringSchema(),
  scope: scopeSchema,
});

/** `occurrences` holds the events whose fields `series` does not give. */
export const seriesRestorationSchema = createObjectSchema({
  series: seriesSchema.required(),
  occurrences: array(
    createObjectSchema({
      seriesDate: localDateSchema.required(),
      fields: eventSchema.required(),
    }).required(),
  )
    .required()
    .max(INPUT_LIMITS.occurrencesPerEdit),
  baseChecksum: createStringSchema().required(),
});

export const eventWriteResolutionSchema = createObjectSchema({
  action: createEnumSchema(['retry', 'discard', 'acknowledge', 'reapply']).required(
    'Choose an action.',
  ),
});
