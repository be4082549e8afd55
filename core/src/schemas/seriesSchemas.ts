import { array } from 'yup';

import { getRulePattern } from '../repeats/ruleDates.ts';
import { findRuleProblem } from '../repeats/ruleSyntax.ts';
import { DAY_MIN } from '../time/units.ts';
import { SERIES_SCOPES, type SeriesSegment } from './entities/series.ts';
import { INPUT_LIMITS } from './limits.ts';
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  createOptionalTextSchema,
  createStringSchema,
  titleSchema,
} from './primitives.ts';
import { localDateSchema, timeZoneSchema } from './timeSchemas.ts';

export const scopeSchema = createEnumSchema(SERIES_SCOPES);

/** An RFC 5545 rule, with or without its `RRULE:` name. */
export const recurrenceSchema = createStringSchema((text) =>
  text.toUpperCase().replace(/^RRULE:|;$/g, ''),
)
  .nullable()
  .test('rule', (rule, { createError }) => {
    if (rule == null) return true;
    const { ruleLength } = INPUT_LIMITS;
    const problem =
      rule.length > ruleLength ? `Use at most ${ruleLength} characters.` : findRuleProblem(rule);
    // A function, because yup would interpolate `${…}` in a message that quotes the input.
    return !problem || createError({ message: () => problem });
  });

const segmentSchema = createObjectSchema({
  pattern: recurrenceSchema
    .required()
    .test('pattern', 'This can’t have an end.', (rule) => !rule || rule === getRulePattern(rule)),
  firstDate: localDateSchema.required(),
  lastDate: localDateSchema.nullable().defined(),
  title: titleSchema,
  location: createOptionalTextSchema(INPUT_LIMITS.locationLength).defined(),
  busy: booleanSchema.required(),
  allDay: booleanSchema.required(),
  startMin: createIntegerSchema({ min: 0, max: DAY_MIN - 1 }).required(),
  durationMin: createIntegerSchema({
    min: 1,
    max: INPUT_LIMITS.occurrenceDays * DAY_MIN,
  }).required(),
});

function areSegmentsOrdered(segments: readonly (SeriesSegment | null)[] | null = []): boolean {
  return (segments ?? []).every((segment, index, list) => {
    const previous = list[index - 1];
    return (
      !previous || (previous.lastDate !== null && previous.lastDate < (segment?.firstDate ?? ''))
    );
  });
}

export const seriesSchema = createObjectSchema({
  timeZone: timeZoneSchema.required(),
  originDate: localDateSchema.required(),
  segments: array(segmentSchema.required())
    .required()
    .min(1)
    .max(INPUT_LIMITS.segmentsPerSeries)
    .test('order', 'These must be in date order and disjoint.', areSegmentsOrdered),
  excludedDates: array(localDateSchema.required()).required(),
});
