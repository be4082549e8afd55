import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

import type { Config } from './config.ts';

/** Keeps only fields without user data: a query error's message lists the bound parameters. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query.slice(0, 500) };
  }
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Log an error as `logger.error({ err }, message)`; the `err` key selects the serializer. */
export function createLogger(level: Config['logLevel'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
