import { type AnySchema, type InferType, ValidationError } from 'yup';

import { DomainError } from './errors.ts';

/** yup throws a TypeError for an input key such as `constructor` or `toString`, at any depth. */
function omitPrototypeKeys(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(omitPrototypeKeys);
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).filter(([key]) => !(key in Object.prototype));
  return Object.fromEntries(entries.map(([key, child]) => [key, omitPrototypeKeys(child)]));
}

/** Returns the JSON `value` normalized by `schema`, or throws `invalid_input` naming the field. */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  value: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(omitPrototypeKeys(value), { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const field = error.path || 'body';
    throw new DomainError('invalid_input', `${field}: ${error.message}`, field);
  }
}
