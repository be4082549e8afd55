import { array, type InferType } from 'yup';

import { INPUT_LIMITS } from '../schemas/limits.ts';
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  idSchema,
  titleSchema,
} from '../schemas/primitives.ts';
import { localDateSchema, wallTimeSchema } from '../schemas/timeSchemas.ts';
import { type ExtractedItem, IMPORT_ITEM_TYPES, type ImportItemType } from './importJob.ts';

const MAX_ITEM_COUNT = 2000;
const NO_ITEM_MESSAGE = 'Choose at least one item.';

/** The fields of an item that the user can edit. */
export type ImportItemFields = Pick<ExtractedItem, 'title' | 'date' | 'time' | 'type'> & {
  /** The length of the event that the item adds to the calendar; null adds none. */
  eventMin: number | null;
};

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
  eventMin: createIntegerSchema(INPUT_LIMITS.slotDurationMin, 'minutes').nullable().default(null),
};

const estimateSchema = createIntegerSchema(INPUT_LIMITS.estimateMin, 'minutes').nullable();
const estimatesShape = Object.fromEntries(
  IMPORT_ITEM_TYPES.map((type) => [type, estimateSchema]),
) as Record<ImportItemType, typeof estimateSchema>;

export const importItemSchema = createObjectSchema(itemShape);

export const importConfirmationSchema = createObjectSchema({
  boardId: idSchema,
  calendarId: idSchema,
  estimates: createObjectSchema(estimatesShape),
  items: array(
    createObjectSchema({
      ...itemShape,
      /** The item's index in the job's `items` and then `otherItems`; null for one that the user added. */
      sourceIndex: createIntegerSchema(INPUT_LIMITS.order).nullable().default(null),
      /** Adds the task even if one already exists for the item at `sourceIndex`. */
      allowsDuplicate: booleanSchema.default(false),
      /** Moves the source item's `movedTaskId`, if it has one, instead of adding a task. */
      movesTask: booleanSchema.default(false),
    }),
  )
    .typeError('This must be a list.')
    .required(NO_ITEM_MESSAGE)
    .min(1, NO_ITEM_MESSAGE)
    .max(MAX_ITEM_COUNT, `Add at most ${MAX_ITEM_COUNT.toLocaleString('en-US')} tasks at a time.`),
});

export type ImportConfirmation = InferType<typeof importConfirmationSchema>;
