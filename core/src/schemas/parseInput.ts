import { type AnySchema, type InferType, ValidationError } from 'yup';

import { DomainError } from './errors.ts';

/** Returns `value` normalized by `schema`, or throws `invalid_input` naming the field. */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  value: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(value, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const field = error.path || 'body';
    throw new DomainError('invalid_input', `${field}: ${error.message}`, field);
  }
}
