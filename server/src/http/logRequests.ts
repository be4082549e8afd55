import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern and never the URL, whose path or query string can hold a secret. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info(
        {
          method: request.method,
          route: (request.route as { path: string } | undefined)?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request completed',
      );
    });
    next();
  };
}
