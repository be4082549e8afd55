import type { ProviderErrorKind } from '../calendar/providerError.ts';
import type { ProviderRequest } from '../calendar/requestSender.ts';
import { createResponseError, isSuccessful, type ProviderResponse } from '../calendar/responses.ts';

type GraphError = { code?: string; '@event.existingEventId'?: string };

type GraphRequestOptions = { method?: string; body?: object; etag?: string; pageSize?: number };

const ERROR_KINDS_BY_CODE = new Map<string | undefined, ProviderErrorKind>([
  ['MailboxNotEnabledForRESTAPI', 'accountError'],
  ['ErrorIrresolvableConflict', 'conflict'],
]);

export function getGraphError({ body }: ProviderResponse): GraphError {
  return (body as { error?: GraphError } | null)?.error ?? {};
}

/** A missing mailbox and a gateway's error page also have status 404, and confirm no deletion. */
export function isItemMissing(response: ProviderResponse): boolean {
  const { code } = getGraphError(response);
  return response.status === 404 && code !== undefined && !ERROR_KINDS_BY_CODE.has(code);
}

/** Throws a ProviderError unless the status is 2xx. */
export function readGraphBody<Body>(response: ProviderResponse): Body | null {
  if (isSuccessful(response)) return response.body as Body | null;
  const { code } = getGraphError(response);
  throw createResponseError(response, code, ERROR_KINDS_BY_CODE.get(code));
}

export function createGraphRequest(
  url: string,
  { method, body, etag, pageSize }: GraphRequestOptions = {},
): ProviderRequest {
  return async ({ headers, signal }) => {
    const response = await fetch(url, {
      method,
      signal,
      headers: {
        ...headers,
        // Without it, an event's id changes when the event moves to another calendar.
        Prefer: `IdType="ImmutableId"${pageSize ? `, odata.maxpagesize=${pageSize}` : ''}`,
        ...(body && { 'Content-Type': 'application/json' }),
        ...(etag && { 'If-Match': etag }),
      },
      body: body && JSON.stringify(body),
    });
    // A 204 has no body, and a gateway's error page is HTML.
    const responseBody: unknown = await response.json().catch(() => null);
    return { status: response.status, headers: response.headers, body: responseBody };
  };
}
