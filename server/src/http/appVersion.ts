import { APP_VERSION_HEADER, DomainError } from '@daylark/core';
import type { RequestHandler } from 'express';

/** Raise this when an earlier app would apply the server's records or rules incorrectly. */
const MIN_APP_VERSION = '0.2.0';
const VERSION_PATTERN = /^\d+\.\d+\.\d+$/;
/** An outdated app can still refresh or end its session. */
const EXEMPT_PATH = /^\/auth\//i;

const versionCollator = new Intl.Collator('en', { numeric: true });

/** A request without the header comes from an API caller that runs no rules, and passes. */
export const rejectOutdatedApp: RequestHandler = (request, _response, next) => {
  const version = request.get(APP_VERSION_HEADER);
  if (version === undefined || EXEMPT_PATH.test(request.path)) return next();
  if (!VERSION_PATTERN.test(version)) {
    const message = `${APP_VERSION_HEADER}: must have the form major.minor.patch.`;
    throw new DomainError('invalid_input', message, APP_VERSION_HEADER);
  }
  if (versionCollator.compare(version, MIN_APP_VERSION) < 0) {
    const message = `${APP_VERSION_HEADER}: must be ${MIN_APP_VERSION} or later.`;
    throw new DomainError('app_outdated', message, APP_VERSION_HEADER);
  }
  next();
};
