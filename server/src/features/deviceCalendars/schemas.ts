import {
  booleanSchema,
  CALENDAR_ACCOUNT_STATUSES,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
  idSchema,
  INPUT_LIMITS,
  READ_ONLY_REASONS,
  requiredIdSchema,
} from '@daylark/core';
import { array, type ArraySchema, type ISchema } from 'yup';

const MAX_EXTERNAL_ID_LENGTH = 1000;
const MAX_CALENDAR_COUNT = 200;
const MAX_EVENTS_PER_PAGE = 1000;
const MAX_PAGE_COUNT = 100;

function createListSchema<Item>(
  itemSchema: ISchema<Item, object>,
  maxLength: number,
): ArraySchema<Item[], object> {
  return array<object, Item>(itemSchema)
    .typeError('This must be a list.')
    .required('This must be a list.')
    .max(maxLength, `Send at most ${maxLength} items.`);
}

const externalIdSchema = createTextSchema(MAX_EXTERNAL_ID_LENGTH).required();
const flagSchema = booleanSchema.required();
const epochSchema = createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER }).required();
/** Reconciliation repairs or skips a bad value, so that one event cannot stop an upload. */
const rawTextSchema = createStringSchema().defined();

const eventSchema = createObjectSchema({
  externalId: externalIdSchema,
  title: rawTextSchema,
  start: rawTextSchema,
  end: rawTextSchema,
  allDay: flagSchema,
  location: rawTextSchema.nullable(),
  busy: flagSchema,
  isRecurring: flagSchema,
  hasAttendees: flagSchema,
  readOnlyReason: createEnumSchema(READ_ONLY_REASONS).defined().nullable(),
  idempotencyKey: rawTextSchema.nullable(),
});

const calendarSchema = createObjectSchema({
  externalId: externalIdSchema,
  name: rawTextSchema,
  color: rawTextSchema.nullable(),
  writable: flagSchema,
  sourceName: rawTextSchema,
  isHidden: booleanSchema,
});

export const installationSchema = createObjectSchema({ installationId: requiredIdSchema });

export const registrationSchema = createObjectSchema({
  installationId: requiredIdSchema,
  name: createTextSchema(INPUT_LIMITS.personNameLength).required(),
  accountId: idSchema,
});

export const statusSchema = createObjectSchema({
  status: createEnumSchema(CALENDAR_ACCOUNT_STATUSES).required(),
});

export const calendarListSchema = createObjectSchema({
  calendars: createListSchema(calendarSchema, MAX_CALENDAR_COUNT),
});

export const uploadPageSchema = createObjectSchema({
  calendarId: requiredIdSchema,
  uploadId: requiredIdSchema,
  pageIndex: createIntegerSchema({ min: 0, max: MAX_PAGE_COUNT - 1 }).required(),
  isLastPage: flagSchema,
  window: createObjectSchema({ start: epochSchema, end: epochSchema }),
  events: createListSchema(eventSchema, MAX_EVENTS_PER_PAGE),
});

export const lookupSchema = createObjectSchema({
  calendarId: requiredIdSchema,
  events: createListSchema(eventSchema, MAX_EVENTS_PER_PAGE),
  deletedExternalIds: createListSchema(externalIdSchema, MAX_EVENTS_PER_PAGE),
  previousExternalId: externalIdSchema.optional(),
});

export const writeCheckSchema = createObjectSchema({ event: eventSchema.nullable() });

export const writeCompletionSchema = createObjectSchema({ externalId: externalIdSchema });
