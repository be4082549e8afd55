import { DomainError } from '@daylark/core';
import type { Request, RequestHandler } from 'express';

import type { Dependencies } from '../dependencies.ts';
import { createSessionFinder, type Session } from '../features/auth/sessions.ts';

const sessionsByRequest = new WeakMap<Request, Session>();

export function requireSession(dependencies: Dependencies): RequestHandler {
  const findSession = createSessionFinder(dependencies);
  return async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token ? await findSession(token) : undefined;
    if (!session) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new DomainError('unauthorized', 'The bearer token is missing, expired or revoked.');
    }
    sessionsByRequest.set(request, session);
    next();
  };
}

export function getSession(request: Request): Session {
  const session = sessionsByRequest.get(request);
  if (!session) throw new Error('request has no session; its route must be private and under /v1.');
  return session;
}

export function getUserId(request: Request): string {
  return getSession(request).userId;
}
