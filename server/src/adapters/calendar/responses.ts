import { ProviderError, type ProviderErrorKind } from './providerError.ts';

/** `body` is parsed JSON when the response has any, and is not validated. */
export type ProviderResponse = { status: number; headers: Headers; body: unknown };

const ERROR_CODE_PATTERN = /^[\w.-]{1,80}$/;

const ERROR_KINDS_BY_STATUS: Record<number, ProviderErrorKind> = {
  401: 'needsReauth',
  404: 'notFound',
  408: 'unavailable',
  // An expired page token. The retry lists the window again from its first page.
  410: 'unavailable',
  412: 'conflict',
  429: 'rateLimited',
};

export function isJsonObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isSuccessful({ status }: ProviderResponse): boolean {
  return status >= 200 && status < 300;
}

/** `Retry-After` holds seconds, or a date on the clock of the `Date` header. */
function parseRetryAfterMs(headers: Headers): number | null {
  const value = headers.get('Retry-After') ?? '';
  const delayMs = /^\d{1,9}$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.parse(headers.get('Date') ?? '');
  return delayMs >= 0 ? delayMs : null;
}

/** `kind` overrides the kind that the status implies. `code` is the provider's error code. */
export function createResponseError(
  { status, headers }: Pick<ProviderResponse, 'status' | 'headers'>,
  code = '',
  kind?: ProviderErrorKind,
): ProviderError {
  const isClientError = status >= 400 && status < 500;
  return new ProviderError(
    kind ?? ERROR_KINDS_BY_STATUS[status] ?? (isClientError ? 'rejected' : 'unavailable'),
    `The provider responded with status ${status}${ERROR_CODE_PATTERN.test(code) ? ` (${code})` : ''}.`,
    parseRetryAfterMs(headers),
    status,
  );
}

export function createInvalidBodyError(expectedContent: string): ProviderError {
  return new ProviderError('unavailable', `The response body is not ${expectedContent}.`);
}
