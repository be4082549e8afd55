import { array } from 'yup';

import { getDurationMin, toInterval } from '../time/index.ts';
import { END_BEFORE_START_MESSAGE } from './calendarSchemas.ts';
import { BLOCK_STATUSES } from './entities/plan.ts';
import { INPUT_LIMITS } from './limits.ts';
import {
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  idSchema,
  requiredIdSchema,
} from './primitives.ts';
import { instantSchema } from './timeSchemas.ts';

const MAX_INT32 = 2 ** 31 - 1;
const NO_BLOCK_MESSAGE = 'Choose at least one time.';

const boundSchema = instantSchema.required('Choose a time.');

const newBlockSchema = createObjectSchema({
  id: requiredIdSchema,
  start: boundSchema,
  end: boundSchema,
}).test(({ start, end }, { path, createError }) => {
  if (!boundSchema.isValidSync(start) || !boundSchema.isValidSync(end)) return true;
  if (end <= start) return createError({ path: `${path}.end`, message: END_BEFORE_START_MESSAGE });
  return (
    getDurationMin(toInterval({ start, end })) <= INPUT_LIMITS.blockDurationMin ||
    createError({
      path: `${path}.end`,
      message: `A block lasts at most ${INPUT_LIMITS.blockDurationMin / 60} hours.`,
    })
  );
});

export const blockScheduleSchema = createObjectSchema({
  taskId: idSchema.nullable(),
  goalId: idSchema.nullable(),
  blocks: array(newBlockSchema)
    .typeError('This must be a list.')
    .required(NO_BLOCK_MESSAGE)
    .min(1, NO_BLOCK_MESSAGE)
    .max(INPUT_LIMITS.blocksPerRequest, `Choose at most ${INPUT_LIMITS.blocksPerRequest} times.`),
}).test(
  ({ taskId, goalId }, { createError }) =>
    (taskId == null) !== (goalId == null) ||
    createError({ path: 'taskId', message: 'Choose either a task or a goal.' }),
);

export const blockUpdateSchema = createObjectSchema({
  status: createEnumSchema(BLOCK_STATUSES).required('Choose a status.'),
});

export const planApprovalSchema = createObjectSchema({
  revision: createIntegerSchema({ min: 0, max: MAX_INT32 }),
});
