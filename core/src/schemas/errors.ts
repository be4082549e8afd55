/** The HTTP status of each error code. The app words an error for users from its code. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  invalid_audio: 400,
  invalid_receipt: 400,
  authorization_failed: 400,
  missing_scope: 400,
  file_empty: 400,
  file_encrypted: 400,
  file_corrupt: 400,
  unauthorized: 401,
  invalid_code: 401,
  wrong_code: 401,
  invalid_identity_token: 401,
  invalid_verifier: 401,
  pro_required: 402,
  read_only: 403,
  link_inactive: 403,
  quota_exceeded: 403,
  not_found: 404,
  already_exists: 409,
  invalid_state: 409,
  last_board: 409,
  plan_stale: 409,
  slot_taken: 409,
  too_many_bookings: 409,
  receipt_in_use: 409,
  wrong_account: 409,
  cursor_expired: 410,
  payload_too_large: 413,
  audio_too_long: 413,
  too_many_pages: 413,
  image_too_large: 413,
  file_too_complex: 413,
  file_unsupported: 415,
  idempotency_key_reused: 422,
  app_outdated: 426,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  assistant_unavailable: 503,
  provider_unavailable: 503,
} as const;

/** The request header in which the app names its version. Other API callers omit it. */
export const APP_VERSION_HEADER = 'Daylark-App-Version';

/** The request header that holds the instant at which the user made an edit. */
export const EDITED_AT_HEADER = 'Edited-At';

export type ErrorCode = keyof typeof ERROR_STATUSES;

export type ErrorBody = { error: { code: ErrorCode; message: string; field?: string } };

/** A refusal that is safe to return to the caller. `field` is the path of the invalid input. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly field: string | undefined;

  constructor(code: ErrorCode, message: string, field?: string) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.field = field;
  }
}
