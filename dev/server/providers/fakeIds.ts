import { createHash } from 'node:crypto';

import type { OAuthProviderName } from '@daylark/server/src/adapters/calendarProviders.ts';

import type { FakeCalendar } from './types.ts';

/** Derived from the address, so that an account keeps its id when the fakes lose their state. */
export function createAccountId(provider: OAuthProviderName, email: string): string {
  return createHash('sha256').update(`${provider}:${email}`).digest('hex').slice(0, 16);
}

export function createCalendarId(
  provider: OAuthProviderName,
  uniqueText: string,
  role: FakeCalendar['role'],
): string {
  if (provider === 'outlook') return `AAMkAG${uniqueText}=`;
  return role === 'reader'
    ? `${uniqueText}#holiday@group.v.calendar.google.com`
    : `${uniqueText}@group.calendar.google.com`;
}

/** Outlook ids come in pairs that differ only in case. */
export function createEventId(
  provider: OAuthProviderName,
  accountId: string,
  index: number,
): string {
  return provider === 'google'
    ? `${accountId}v${index.toString(32)}`
    : `AAkALg${accountId}-${Math.floor(index / 2)}${index % 2 ? 'a' : 'A'}=`;
}
