import { array, type InferType } from 'yup';

import type { Task } from '../schemas/entities/life.ts';
import { INPUT_LIMITS } from '../schemas/limits.ts';
import {
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  idSchema,
  titleSchema,
} from '../schemas/primitives.ts';
import { localDateSchema, wallTimeSchema } from '../schemas/timeSchemas.ts';
import { addDays, toEpoch, toInstant } from '../time/index.ts';
import { type ExtractedItem, IMPORT_ITEM_TYPES, type ImportItemType } from './importJob.ts';

const MAX_ITEM_COUNT = 2000;
const START_LEAD_DAYS = 7;
const NO_ITEM_MESSAGE = 'Choose at least one item.';

/** The fields of an item that the user can edit. */
export type ImportItemFields = Pick<ExtractedItem, 'title' | 'date' | 'time' | 'type'>;

/** Minutes for each type; null leaves those tasks without an estimate. */
export type ImportEstimates = Record<ImportItemType, number | null>;

export const DEFAULT_IMPORT_ESTIMATES: ImportEstimates = {
  assignment: 90,
  exam: 120,
  quiz: 30,
  project: 120,
  reading: 45,
  other: 30,
};

const itemShape = {
  title: titleSchema,
  date: localDateSchema.nullable().default(null),
  time: wallTimeSchema.nullable().default(null),
  type: createEnumSchema(IMPORT_ITEM_TYPES).default('other'),
};

const estimateSchema = createIntegerSchema(INPUT_LIMITS.estimateMin, 'minutes').nullable();
const estimatesShape = Object.fromEntries(
  IMPORT_ITEM_TYPES.map((type) => [type, estimateSchema]),
) as Record<ImportItemType, typeof estimateSchema>;

export const importItemSchema = createObjectSchema(itemShape);

export const importConfirmationSchema = createObjectSchema({
  boardId: idSchema,
  estimates: createObjectSchema(estimatesShape),
  items: array(
    createObjectSchema({
      ...itemShape,
      /** The item's index in the job; null for one that the user added. */
      sourceIndex: createIntegerSchema(INPUT_LIMITS.order).nullable().default(null),
    }),
  )
    .typeError('This must be a list.')
    .required(NO_ITEM_MESSAGE)
    .min(1, NO_ITEM_MESSAGE)
    .max(MAX_ITEM_COUNT, `Add at most ${MAX_ITEM_COUNT.toLocaleString('en-US')} tasks at a time.`),
});

export type ImportConfirmation = InferType<typeof importConfirmationSchema>;

/** `startDate` keeps a whole term's work out of today's plan. A time without a date is ignored. */
export function getImportedTaskDates(
  { date, time }: Pick<ImportItemFields, 'date' | 'time'>,
  timeZone: string,
): Pick<Task, 'due' | 'startDate'> {
  if (!date) return { due: null, startDate: null };
  return {
    due: time ? toInstant(toEpoch(date, time, timeZone)) : date,
    startDate: addDays(date, -START_LEAD_DAYS),
  };
}
