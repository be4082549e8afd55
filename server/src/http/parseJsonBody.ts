import { DomainError, INPUT_LIMITS } from '@daylark/core';
import express, { type RequestHandler } from 'express';

const MAX_DEPTH = 16;

/** PostgreSQL stores neither a NUL character nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

function createInputError(path: string[], problem: string): DomainError {
  const field = path.join('').replace(/^\./, '') || 'body';
  return new DomainError('invalid_input', `${field}: ${problem}.`, field);
}

function validateValue(value: unknown, path: string[]): void {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    throw createInputError(path, 'contains a NUL character or an unpaired surrogate');
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= MAX_DEPTH) throw createInputError(path, `exceeds ${MAX_DEPTH} nested levels`);
  for (const [key, child] of Object.entries(value)) {
    validateValue(child, [...path, Array.isArray(value) ? `[${key}]` : `.${key}`]);
  }
}

export const validateBody: RequestHandler = (request, _response, next) => {
  request.body ??= {};
  if (Array.isArray(request.body)) throw createInputError([], 'must be a JSON object');
  validateValue(request.body, []);
  next();
};

/** Afterwards `request.body` is an object, empty if none was sent, whose strings are storable. */
export const parseJsonBody: RequestHandler[] = [
  express.json({ limit: INPUT_LIMITS.jsonBodyBytes }),
  validateBody,
];

/** Treating an unparsed body as empty would report success for an update that changed nothing. */
export const rejectUnknownContentType: RequestHandler = (request, _response, next) => {
  // `is` returns null for a request that has no body.
  if (request.is(['json', 'multipart']) === false && request.get('Content-Length') !== '0') {
    throw createInputError([], 'must be sent as application/json');
  }
  next();
};
