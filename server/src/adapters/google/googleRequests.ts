import type { calendar_v3 } from '@googleapis/calendar';

import type { ProviderErrorKind } from '../calendar/providerError.ts';
import type { RequestOptions, RequestSender } from '../calendar/requestSender.ts';
import { createResponseError, isSuccessful, type ProviderResponse } from '../calendar/responses.ts';

type GoogleRequest = (
  api: calendar_v3.Calendar,
  options: RequestOptions,
) => Promise<{ status: number; headers: object; data: unknown }>;

export type GoogleSender = (request: GoogleRequest) => Promise<ProviderResponse>;

type ErrorBody = { error?: { errors?: { reason?: string }[] } } | null | undefined;

/** All of these share status 403 with a refused edit. */
const ERROR_KINDS_BY_REASON = new Map<string | undefined, ProviderErrorKind>([
  ['rateLimitExceeded', 'rateLimited'],
  ['userRateLimitExceeded', 'rateLimited'],
  ['quotaExceeded', 'accountError'],
  ['dailyLimitExceeded', 'accountError'],
  ['accessNotConfigured', 'accountError'],
  ['insufficientPermissions', 'needsReauth'],
]);

export function getErrorReason({ body }: ProviderResponse): string | undefined {
  return (body as ErrorBody)?.error?.errors?.[0]?.reason;
}

/** Throws a ProviderError unless the status is 2xx. */
export function readGoogleBody<Body>(response: ProviderResponse): Body | null | undefined {
  if (isSuccessful(response)) return response.body as Body;
  const reason = getErrorReason(response);
  throw createResponseError(response, reason, ERROR_KINDS_BY_REASON.get(reason));
}

export function createGoogleSender(apiUrl: string, sendRequest: RequestSender): GoogleSender {
  return async (request) => {
    // Loaded on first use, to keep it out of the server's start-up.
    const { calendar } = await import('@googleapis/calendar');
    const api = calendar({
      version: 'v3',
      rootUrl: apiUrl,
      fetchImplementation: fetch,
      // The job queue retries, so that a worker does not sleep through a backoff.
      retry: false,
      validateStatus: () => true,
    });
    return sendRequest(async (options) => {
      const { status, headers, data } = await request(api, options);
      return { status, headers: new Headers(headers as Record<string, string>), body: data };
    });
  };
}
