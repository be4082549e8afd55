import { DomainError } from '@daylark/core';
import type { Request } from 'express';

export function isUuid(value: unknown): value is string {
  return typeof value === 'string' && /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(value);
}

/** Returns a path parameter as a lower-case UUID. Any other text names no record, hence 404. */
export function getIdParam(request: Request, name = 'id'): string {
  const value = request.params[name];
  if (!isUuid(value)) throw new DomainError('not_found', `${name}: must be a UUID.`, name);
  return value.toLowerCase();
}
