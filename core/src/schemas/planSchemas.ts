import { array, type TestContext, type ValidationError } from 'yup';

import { BLOCK_STATUSES } from './entities/plan.ts';
import { INPUT_LIMITS } from './limits.ts';
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  idSchema,
  requiredIdSchema,
} from './primitives.ts';
import { createSlotListSchema, slotShape, validateSlotTimes } from './slotSchemas.ts';
import { instantSchema, localDateSchema } from './timeSchemas.ts';

const MAX_INT32 = 2 ** 31 - 1;

const subjectShape = { taskId: idSchema.nullable(), goalId: idSchema.nullable() };

function validateSubject(
  { taskId, goalId }: { taskId?: unknown; goalId?: unknown },
  { path, createError }: TestContext,
): true | ValidationError {
  const message = 'Choose either a task or a goal.';
  const isValid = (taskId == null) !== (goalId == null);
  return isValid || createError({ path: path ? `${path}.taskId` : 'taskId', message });
}

const newBlockSchema = createObjectSchema({ id: requiredIdSchema, ...slotShape }).test(
  validateSlotTimes,
);

export const blockScheduleSchema = createObjectSchema({
  ...subjectShape,
  blocks: createSlotListSchema(newBlockSchema, INPUT_LIMITS.blocksPerRequest),
  keepsExisting: booleanSchema,
}).test(validateSubject);

export const blockUpdateSchema = createObjectSchema({
  status: createEnumSchema(BLOCK_STATUSES).required('Choose a status.'),
});

export const shownBlockSchema = createObjectSchema({
  id: requiredIdSchema,
  ...subjectShape,
  ...slotShape,
  isDismissed: booleanSchema,
  previousStart: instantSchema,
})
  .test(validateSlotTimes)
  .test(validateSubject);

export const planApprovalSchema = createObjectSchema({
  revision: createIntegerSchema({ min: 0, max: MAX_INT32 }),
  date: localDateSchema,
  allowsPartial: booleanSchema,
  blocks: array(shownBlockSchema)
    .typeError('This must be a list.')
    .max(INPUT_LIMITS.blocksPerRequest, `Choose at most ${INPUT_LIMITS.blocksPerRequest} times.`)
    .test(
      'uniqueIds',
      'Each block needs its own id.',
      (blocks = []) => new Set(blocks.map((block) => block?.id)).size === blocks.length,
    ),
});
