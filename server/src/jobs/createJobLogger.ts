import { type Job, Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

// graphile-worker reports every completed job at its info level.
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message, metadata) => {
    const job = metadata?.job as Job | undefined;
    logger[LOG_LEVELS[level]](
      { err: metadata?.error, job: job?.task_identifier, attempts: job?.attempts },
      // The library's failure message quotes the error, query parameters included.
      metadata?.failure ? 'Job failed' : message,
    );
  });
}
