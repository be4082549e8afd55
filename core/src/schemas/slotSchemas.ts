import { array, type ArraySchema, type ISchema, type TestContext, type ValidationError } from 'yup';

import { getDurationMin, toInterval } from '../time/index.ts';
import { END_BEFORE_START_MESSAGE } from './calendarSchemas.ts';
import { INPUT_LIMITS } from './limits.ts';
import { instantSchema } from './timeSchemas.ts';

const NO_SLOT_MESSAGE = 'Choose at least one time.';

const boundSchema = instantSchema.required('Choose a time.');

export const slotShape = { start: boundSchema, end: boundSchema };

export function validateSlotTimes(
  { start, end }: { start?: unknown; end?: unknown },
  { path, createError }: TestContext,
): true | ValidationError {
  if (!boundSchema.isValidSync(start) || !boundSchema.isValidSync(end)) return true;
  const endPath = path ? `${path}.end` : 'end';
  if (end <= start) return createError({ path: endPath, message: END_BEFORE_START_MESSAGE });
  return (
    getDurationMin(toInterval({ start, end })) <= INPUT_LIMITS.blockDurationMin ||
    createError({
      path: endPath,
      message: `Choose at most ${INPUT_LIMITS.blockDurationMin / 60} hours.`,
    })
  );
}

export function createSlotListSchema<Slot>(
  slotSchema: ISchema<Slot, object>,
  maxCount: number,
): ArraySchema<Slot[], object> {
  return array<object, Slot>(slotSchema)
    .typeError('This must be a list.')
    .required(NO_SLOT_MESSAGE)
    .min(1, NO_SLOT_MESSAGE)
    .max(maxCount, `Choose at most ${maxCount} times.`);
}
