import { BLOCK_STATUSES } from './entities/plan.ts';
import { INPUT_LIMITS } from './limits.ts';
import {
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  idSchema,
  requiredIdSchema,
} from './primitives.ts';
import { createSlotListSchema, slotShape, validateSlotTimes } from './slotSchemas.ts';

const MAX_INT32 = 2 ** 31 - 1;

const newBlockSchema = createObjectSchema({ id: requiredIdSchema, ...slotShape }).test(
  validateSlotTimes,
);

export const blockScheduleSchema = createObjectSchema({
  taskId: idSchema.nullable(),
  goalId: idSchema.nullable(),
  blocks: createSlotListSchema(newBlockSchema, INPUT_LIMITS.blocksPerRequest),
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
