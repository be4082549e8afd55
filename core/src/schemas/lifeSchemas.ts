import { DAY_WINDOWS } from '../time/types.ts';
import { AREA_ICONS, GOAL_STATUSES, TASK_STATUSES } from './entities/life.ts';
import { INPUT_LIMITS } from './limits.ts';
import {
  booleanSchema,
  colorSchema,
  createEnumListSchema,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  titleSchema,
} from './primitives.ts';
import { recurrenceSchema } from './seriesSchemas.ts';
import { dateOrInstantSchema, localDateSchema } from './timeSchemas.ts';

const nameSchema = createTextSchema(INPUT_LIMITS.nameLength).required('Add a name.');
const orderSchema = createIntegerSchema(INPUT_LIMITS.order);

export const areaSchema = createObjectSchema({
  name: nameSchema,
  color: colorSchema,
  icon: createEnumSchema(AREA_ICONS),
  order: orderSchema,
});

export const areaDeletionSchema = createObjectSchema({ moveToAreaId: idSchema });

export const boardSchema = createObjectSchema({
  name: nameSchema,
  areaId: idSchema,
  order: orderSchema,
});

export const goalSchema = createObjectSchema({
  title: titleSchema,
  boardId: idSchema,
  weeklyTargetMin: createIntegerSchema(INPUT_LIMITS.weeklyTargetMin, 'minutes'),
  sessionMin: createIntegerSchema(INPUT_LIMITS.sessionMin, 'minutes'),
  windows: createEnumListSchema(DAY_WINDOWS),
  deadline: localDateSchema.nullable(),
  status: createEnumSchema(GOAL_STATUSES),
});

export const taskSchema = createObjectSchema({
  title: titleSchema,
  boardId: idSchema,
  goalId: idSchema.nullable(),
  notes: createOptionalTextSchema(INPUT_LIMITS.notesLength),
  due: dateOrInstantSchema.nullable(),
  hasHardDeadline: booleanSchema,
  isSingleSession: booleanSchema,
  recurrence: recurrenceSchema,
  startDate: localDateSchema.nullable(),
  estimateMin: createIntegerSchema(INPUT_LIMITS.estimateMin, 'minutes').nullable(),
  status: createEnumSchema(TASK_STATUSES),
});
