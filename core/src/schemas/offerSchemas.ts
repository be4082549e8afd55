import { DAY_MS, DAY_WINDOWS, HOUR_MS } from '../time/index.ts';
import { INPUT_LIMITS } from './limits.ts';
import {
  booleanSchema,
  createEnumListSchema,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  requiredIdSchema,
} from './primitives.ts';
import { createSlotListSchema, slotShape, validateSlotTimes } from './slotSchemas.ts';
import { instantSchema, timeZoneSchema } from './timeSchemas.ts';

/** A range of dates that includes the end of DST is one hour longer. */
const MAX_START_SPAN_MS = INPUT_LIMITS.shareRangeDays * DAY_MS + HOUR_MS;

/** Whether the epoch milliseconds in `starts` span at most `INPUT_LIMITS.shareRangeDays`. */
export function fitsOneOffer(starts: readonly number[]): boolean {
  return Math.max(...starts) - Math.min(...starts) < MAX_START_SPAN_MS;
}

/** yup runs this before the items' tests, which report malformed slots themselves. */
function isWithinShareRange(slots: ({ start?: unknown } | null)[] = []): boolean {
  const starts = slots
    .slice(0, INPUT_LIMITS.slotsPerMessage)
    .map((slot) => (typeof slot?.start === 'string' ? Date.parse(slot.start) : NaN))
    .filter(Number.isFinite);
  return fitsOneOffer(starts);
}

const offerShape = {
  label: createOptionalTextSchema(INPUT_LIMITS.personNameLength),
  slots: createSlotListSchema(
    createObjectSchema(slotShape).test(validateSlotTimes),
    INPUT_LIMITS.slotsPerMessage,
  ).test(
    'range',
    `Choose times within ${INPUT_LIMITS.shareRangeDays} days of each other.`,
    isWithinShareRange,
  ),
  durationMin: createIntegerSchema(INPUT_LIMITS.slotDurationMin, 'minutes').required(
    'Choose a duration.',
  ),
  isJoined: booleanSchema,
  windows: createEnumListSchema(DAY_WINDOWS),
  includesWeekends: booleanSchema,
  recipientTimeZone: timeZoneSchema.nullable(),
  message: createTextSchema(INPUT_LIMITS.offerMessageLength).required('Add a message.'),
  holdUntil: instantSchema.nullable(),
  sentAt: instantSchema,
};

export const slotOfferSchema = createObjectSchema(offerShape);

export const slotOfferUpdateSchema = createObjectSchema({
  ...offerShape,
  status: createEnumSchema(['open', 'closed'] as const),
}).partial();

/** With `end`, the slot is one that the recipient suggested, and need not be in the offer. */
export const offerAcceptanceSchema = createObjectSchema({
  eventId: requiredIdSchema,
  start: slotShape.start,
  end: instantSchema,
  title: createOptionalTextSchema(INPUT_LIMITS.titleLength),
  calendarId: idSchema,
  location: createOptionalTextSchema(INPUT_LIMITS.locationLength),
  /** Books the slot although an event overlaps it. */
  allowsOverlap: booleanSchema,
  acceptedAt: instantSchema,
}).test(validateSlotTimes);
