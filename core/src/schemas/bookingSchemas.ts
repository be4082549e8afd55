import { array } from 'yup';

import { CLOCK_FORMATS } from '../time/types.ts';
import { INPUT_LIMITS } from './limits.ts';
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  titleSchema,
} from './primitives.ts';
import { slotShape } from './slotSchemas.ts';
import { instantSchema, timeRangeSchema } from './timeSchemas.ts';

const dayHoursSchema = array(timeRangeSchema)
  .typeError('This must be a list.')
  .nonNullable('This must be a list.')
  .max(INPUT_LIMITS.hourRangesPerDay, `Use at most ${INPUT_LIMITS.hourRangesPerDay} ranges a day.`);

const weeklyHoursSchema = createObjectSchema({
  mon: dayHoursSchema,
  tue: dayHoursSchema,
  wed: dayHoursSchema,
  thu: dayHoursSchema,
  fri: dayHoursSchema,
  sat: dayHoursSchema,
  sun: dayHoursSchema,
})
  .nonNullable('This must be a JSON object.')
  .default(undefined)
  .optional()
  .test(
    'hours',
    'Add hours to at least one day.',
    (hours) => !hours || Object.values(hours).some((ranges?: unknown[]) => ranges?.length),
  );

const linkShape = {
  title: titleSchema,
  durationMin: createIntegerSchema(INPUT_LIMITS.slotDurationMin, 'minutes'),
  windowDays: createIntegerSchema(INPUT_LIMITS.windowDays, 'days'),
  bufferMin: createIntegerSchema(INPUT_LIMITS.bufferMin, 'minutes'),
  minNoticeMin: createIntegerSchema(INPUT_LIMITS.minNoticeMin, 'minutes'),
  maxBookingsPerDay: createIntegerSchema(INPUT_LIMITS.maxBookingsPerDay, 'bookings').nullable(),
  hours: weeklyHoursSchema,
  calendarId: idSchema,
  active: booleanSchema,
};

export const bookingLinkSchema = createObjectSchema({ ...linkShape, offerId: idSchema.nullable() });

export const bookingLinkUpdateSchema = createObjectSchema(linkShape).partial();

/** What a guest submits. `timeZone` and `clockFormat` only format the guest's e-mails. */
export const bookingRequestSchema = createObjectSchema({
  start: slotShape.start,
  /** The end that the guest saw. A slot whose length has changed since is refused. */
  end: instantSchema,
  guestName: createTextSchema(INPUT_LIMITS.personNameLength)
    .transform((value: unknown) => (typeof value === 'string' ? value.replace(/\s+/g, ' ') : value))
    .required('Enter your name.'),
  guestEmail: emailSchema,
  // A browser may report a zone that the server's database lacks, which must not refuse a booking.
  timeZone: createStringSchema(),
  clockFormat: createEnumSchema(CLOCK_FORMATS),
});
