export type ProviderErrorKind =
  /** The grant or the authorization code is revoked, expired or invalid. */
  | 'needsReauth'
  /** The user withheld a calendar scope on the consent page. */
  | 'missingScope'
  | 'rateLimited'
  /** A timeout, a network failure, a 5xx status or an unreadable response. */
  | 'unavailable'
  /** Retrying soon cannot help: an exhausted quota, no mailbox, or an invalid client secret. */
  | 'accountError'
  /** The provider refused this request, for example a write to a read-only calendar. */
  | 'rejected'
  | 'notFound'
  /** The `If-Match` etag is stale. */
  | 'conflict';

/** The message holds only statuses and error codes, so it is safe to log. */
export class ProviderError extends Error {
  readonly kind: ProviderErrorKind;
  /** From the `Retry-After` header; null if the provider sent none. */
  readonly retryAfterMs: number | null;
  /** The response's HTTP status; null if there was no failed response. */
  readonly status: number | null;

  constructor(
    kind: ProviderErrorKind,
    message: string,
    retryAfterMs: number | null = null,
    status: number | null = null,
  ) {
    super(message);
    this.name = 'ProviderError';
    this.kind = kind;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }

  /** Whether the same request can succeed after a backoff. */
  get isRetryable(): boolean {
    return this.kind === 'rateLimited' || this.kind === 'unavailable';
  }
}

export function isProviderError(error: unknown, kind: ProviderErrorKind): boolean {
  return error instanceof ProviderError && error.kind === kind;
}
