import type { Request, RequestHandler, Response } from 'express';

import type { FakeAccount } from './fakeAccount.ts';
import type { FakeProvider } from './fakeProvider.ts';
import { getPageNumber } from './paging.ts';
import type { Fault, FaultType, Operation } from './types.ts';

/** A string `body` is sent as HTML. */
export type FakeResult = { status: number; body?: object | string };

/** Thrown by a handler; the dialect renders it in the provider's error format. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: object = {},
  ) {
    super(`Status ${status}: ${code}.`);
  }
}

export type ErrorDialect = {
  renderError: (error: FakeApiError) => object;
  /** The status and error code of each fault that differs between providers. */
  faultErrors: Partial<Record<FaultType, [number, string]>>;
};

export type ApiDialect = ErrorDialect & {
  invalidTokenCode: string;
  /** Throws a FakeApiError to refuse a request that has a valid token. */
  assertAllowed: (account: FakeAccount, operation: Operation, scopes: string[]) => void;
};

export type ApiHandler = (account: FakeAccount, request: Request, scopes: string[]) => FakeResult;

type Exchange = {
  provider: FakeProvider;
  dialect: ErrorDialect;
  account: FakeAccount | undefined;
  operation: Operation;
  response: Response;
};

const SHARED_FAULT_RESULTS: Partial<Record<FaultType, FakeResult>> = {
  serverError: { status: 503, body: '<html><h1>Service Unavailable</h1></html>' },
  invalidBody: { status: 200, body: '<html><h1>Scheduled maintenance</h1></html>' },
  invalidClient: { status: 401, body: { error: 'invalid_client' } },
  interactionRequired: { status: 400, body: { error: 'interaction_required' } },
};

/** Returns '' for a parameter that is absent or repeated. */
export function readText(parameters: unknown, name: string): string {
  const value = (parameters as Record<string, unknown> | undefined)?.[name];
  return typeof value === 'string' ? value : '';
}

function recordTraffic(account: FakeAccount | undefined, response: Response): void {
  if (!account) return;
  account.traffic.requestCount += 1;
  account.traffic.byteCount += Number(response.get('Content-Length') ?? 0);
}

/** Applies a comma-separated field list, as Google's `fields` and Graph's `$select` do. */
export function selectFields(resource: object, fieldList: string | undefined): object {
  if (!fieldList) return resource;
  const names = new Set(fieldList.split(','));
  return Object.fromEntries(Object.entries(resource).filter(([name]) => names.has(name)));
}

function computeResult(
  dialect: ErrorDialect,
  fault: Fault | undefined,
  handleRequest: () => FakeResult | Promise<FakeResult>,
): FakeResult | Promise<FakeResult> {
  const faultError = fault && dialect.faultErrors[fault.type];
  if (faultError) throw new FakeApiError(...faultError);
  return (fault && SHARED_FAULT_RESULTS[fault.type]) ?? handleRequest();
}

/** Sends the result of `handleRequest`, unless one of the account's faults intervenes. */
export async function respondWithFaults(
  { provider, dialect, account, operation, response }: Exchange,
  handleRequest: () => FakeResult | Promise<FakeResult>,
): Promise<void> {
  const { req: request } = response;
  const fault = account?.receiveRequest({
    operation,
    pageNumber: getPageNumber(request),
    query: { ...request.query },
    body: request.body,
  });
  if (fault?.type === 'noResponse') {
    provider.stalledResponses.add(response);
    response.once('close', () => provider.stalledResponses.delete(response));
    return;
  }
  let result: FakeResult;
  try {
    result = await computeResult(dialect, fault, handleRequest);
  } catch (error) {
    if (!(error instanceof FakeApiError)) throw error;
    result = { status: error.status, body: dialect.renderError(error) };
  }
  if (fault?.retryAfterSec !== undefined) response.set('Retry-After', String(fault.retryAfterSec));
  if (fault?.type === 'dropResponse') response.destroy();
  else response.status(result.status).send(result.body);
  recordTraffic(account, response);
}

/** Returns a factory of Express handlers that authenticate the bearer token. */
export function createHandlerFactory(
  provider: FakeProvider,
  dialect: ApiDialect,
): (operation: Operation, handleRequest: ApiHandler) => RequestHandler {
  return (operation, handleRequest) => (request, response) => {
    const tokenValue = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
    const owner = provider.findTokenOwner(tokenValue);
    const token = owner?.findValidToken(tokenValue);
    if (!owner || token?.type !== 'access') {
      const error = new FakeApiError(401, dialect.invalidTokenCode);
      response.status(error.status).json(dialect.renderError(error));
      return recordTraffic(owner, response);
    }
    owner.openRequestCount += 1;
    response.once('close', () => (owner.openRequestCount -= 1));
    return respondWithFaults({ provider, dialect, account: owner, operation, response }, () => {
      dialect.assertAllowed(owner, operation, token.scopes);
      return handleRequest(owner, request, token.scopes);
    });
  };
}

export function isEtagStale(request: Request, currentEtag: string): boolean {
  return ![undefined, '*', currentEtag].includes(request.get('If-Match'));
}
