import { randomUUID } from 'node:crypto';

import type { FrameLocator, Page } from '@playwright/test';

import { STORAGE_KEYS } from '../../../dev/app/state/storageKeys.ts';
import { getButtonContaining } from './buttons.ts';
import { expect } from './index.ts';
import type { TestAccount } from './testAccount.ts';
import type { TestApi } from './testApi.ts';

export function getTodayTimes(start, end) {
  return { start: `2027-05-11T${start}:00+01:00`, end: `2027-05-11T${end}:00+01:00` };
}

export async function listEventTitles(account: TestAccount) {
  return (await account.listRecords('event')).map(({ title }) => title).sort();
}

export async function createProviderAccount(api: TestApi, name: 'Google' | 'Outlook', events = []) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const path = `/dev/providers/${name.toLowerCase()}/accounts/${email}`;
  await api.fetchJson('PUT', path, {});
  const addEvent = (event) => api.fetchJson('POST', `${path}/events`, event);
  for (const event of events) await addEvent(event);
  return {
    name,
    email,
    addEvent,
    listEvents: () => api.fetchJson<{ id: string; title: string }[]>('GET', `${path}/events`),
    updateEvent: (id, fields) =>
      api.fetchJson('PATCH', `${path}/events/${encodeURIComponent(id)}`, fields),
    addFault: (fault) => api.fetchJson('POST', `${path}/faults`, fault),
    revokeGrant: () => api.fetchJson('POST', `${path}/revocations`, {}),
  };
}

export async function answerConsent(page: Page | FrameLocator, email, decision = 'Allow') {
  const consentPage = page.frameLocator('iframe[title="Consent page"]');
  await consentPage.getByRole('textbox', { name: 'Email' }).fill(email);
  await consentPage.getByRole('button', { name: decision }).click();
}

export async function connectProvider(page: Page | FrameLocator, { name, email }) {
  await getButtonContaining(page, `Connect ${name}`).click();
  await answerConsent(page, email);
  await expect(page.getByText(`${name} is connected`)).toBeVisible();
}

export async function connectPhone(
  page: Page | FrameLocator,
  defaultChoice = 'Keep them in Daylark',
) {
  await getButtonContaining(page, 'Connect This phone').click();
  await getButtonContaining(page, 'Allow and continue').click();
  await getButtonContaining(page, defaultChoice).click();
}

export async function returnToForeground(page: Page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Changes the phone's calendars outside the app. `events` are on its Home calendar. */
export async function writePhoneState(
  page: Page,
  { platform, permission, events }: { platform?; permission?; events? },
) {
  const entries = [
    [STORAGE_KEYS.calendarPlatform, platform],
    [STORAGE_KEYS.calendarPermission, permission],
    [
      STORAGE_KEYS.calendarEvents,
      events?.map((event, index) => ({ id: String(index), calendarId: '1', ...event })),
    ],
  ].filter(([, value]) => value);
  await page.evaluate((values) => {
    for (const [key, value] of values) localStorage.setItem(key, JSON.stringify(value));
  }, entries);
}

export async function updatePhone(page: Page, state: Parameters<typeof writePhoneState>[1]) {
  await writePhoneState(page, state);
  await returnToForeground(page);
}

export function listPhoneEvents(page: Page) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key)), STORAGE_KEYS.calendarEvents);
}
