import type { ErrorCode } from '@daylark/core';

export const ERROR_TEXT = {
  network: 'Can’t reach Daylark. Check your connection and try again.',
  unknown: 'Something went wrong. Please try again.',
  crashTitle: 'Something went wrong',
  crashText: 'Everything you saved is safe.',
  tryAgain: 'Try again',
};

export const ERROR_CODE_TEXT: Partial<Record<ErrorCode, string>> = {
  invalid_input: 'Some of the details aren’t valid.',
  unauthorized: 'Please sign in again.',
  invalid_code: 'This link has expired or was already used. Ask for a new one.',
  invalid_identity_token: 'We couldn’t confirm that account. Sign in by e-mail instead.',
  pro_required: 'This needs Daylark Pro.',
  read_only: 'This calendar can’t be changed from Daylark.',
  not_found: 'It, or the place it belongs to, has been deleted.',
  already_exists: 'This is already saved.',
  invalid_state: 'This has changed in the meantime.',
  last_board: 'Keep at least one board for your tasks.',
  plan_stale: 'Your day has changed since this plan was drafted.',
  slot_taken: 'That time is no longer free.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  invalid_audio: 'That recording couldn’t be read. Please try again.',
  audio_too_long: 'Keep a request under 30 seconds.',
  assistant_unavailable: 'Assistant unavailable',
  invalid_receipt: 'The store couldn’t confirm this purchase.',
  receipt_in_use: 'This subscription belongs to another Daylark account.',
  authorization_failed: 'The calendar wasn’t connected. Please try again.',
  missing_scope: 'Daylark needs to see and change your calendars. Try again and allow both.',
  wrong_account: 'That’s a different account. Try again and choose the one you’re reconnecting.',
  provider_unavailable: 'The calendar service isn’t answering. Try again in a moment.',
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'Daylark is unavailable right now. Try again in a moment.',
};
