import type { Page } from '@playwright/test';

import { clickButton, getButtonContaining } from './buttons.ts';
import type { TestAccount } from './testAccount.ts';

export const MESSAGE = [
  'Would any of these work for you?',
  '',
  'Tue 11 May, 11:00–11:30 (GMT+1)',
  'Wed 12 May, 10:00–10:30 (GMT+1)',
  'Thu 13 May, 15:00–15:30 (GMT+1)',
].join('\n');

export const getHeading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
export const getOfferCard = (page: Page, label: string) =>
  getButtonContaining(page, new RegExp(`^${label} .* Sent `));
export const getHoldSwitch = (page: Page) => page.getByRole('switch', { name: 'Hold these times' });
export const pickSlot = (page: Page, slot: string) =>
  clickButton(page, `They picked this: ${slot}`);

export function buildSlot(day: number, start: string, end: string) {
  return { start: `2027-05-${day}T${start}:00+01:00`, end: `2027-05-${day}T${end}:00+01:00` };
}

export function createOffer(account: TestAccount, fields = {}) {
  return account.submitEdit('createSlotOffer', {
    label: 'Sam',
    slots: [
      buildSlot(11, '11:00', '11:30'),
      buildSlot(12, '10:00', '10:30'),
      buildSlot(13, '15:00', '15:30'),
    ],
    durationMin: 30,
    message: MESSAGE,
    holdUntil: '2027-05-13T09:00:00+01:00',
    ...fields,
  });
}

export function createConflict(account: TestAccount, slot = buildSlot(12, '10:00', '11:00')) {
  return account.createEvent({ title: 'Dentist', ...slot });
}

export async function listEventSummaries(account: TestAccount) {
  const events = await account.listRecords('event');
  return events.map(({ title, start, end }) => [title, start, end]).sort();
}
