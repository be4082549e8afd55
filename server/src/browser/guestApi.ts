import type { BookingRequest, ErrorBody } from '@daylark/core';

import type { Slot } from './guestTime.ts';

const REQUEST_TIMEOUT_MS = 20_000;

/** `code` is absent when no answer arrived. */
export type ApiFailure = Partial<ErrorBody['error']>;

type ApiResult<Body> = Body | { error: ApiFailure };

export type GuestApi = {
  fetchSlots: () => Promise<ApiResult<{ slots: Slot[] }>>;
  createBooking: (request: BookingRequest) => Promise<ApiResult<{ confirmationPath: string }>>;
};

async function fetchJson<Body>(url: string, options?: RequestInit): Promise<ApiResult<Body>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    return (await response.json()) as ApiResult<Body>;
  } catch {
    return { error: {} };
  } finally {
    clearTimeout(timer);
  }
}

export function getFailureText({ code }: ApiFailure): string {
  if (code === 'rate_limited') return 'That’s a lot of tries. Please wait a while and try again.';
  if (code === 'too_many_bookings') {
    return 'You already have several bookings here. Cancel one from its e-mail to book another.';
  }
  if (code === 'quota_exceeded') return 'This calendar can’t take new bookings right now.';
  return code
    ? 'Something went wrong on our side. Please try again.'
    : 'We couldn’t reach Daylark. Check your connection and try again.';
}

export function createGuestApi(slug: string): GuestApi {
  const linkPath = `/v1/public/links/${slug}`;
  // `randomUUID` is unavailable on a plain http origin.
  const requestKey = crypto.getRandomValues(new Uint32Array(4)).join('-');
  return {
    fetchSlots: () => fetchJson(`${linkPath}/slots`),
    createBooking: (request) =>
      fetchJson(`${linkPath}/bookings`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'Idempotency-Key': requestKey },
        body: JSON.stringify(request),
      }),
  };
}
