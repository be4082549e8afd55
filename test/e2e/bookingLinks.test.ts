import type { Page } from '@playwright/test';

import { bookSlot, createLink, getSlug, listBookableStarts } from './support/bookingLinks.ts';
import {
  completeShare,
  DEFAULT_NOW,
  expect,
  getButton,
  pickOption,
  pickTime,
  readClipboard,
  setOffline,
  test,
} from './support/index.ts';
import { getPaywall, purchasePro } from './support/purchases.ts';

const BOOKED_START = '2027-05-12T09:00:00.000Z';

const setOwnerName = (account) => account.updateUser({ name: 'Alex Morgan' });
const getGroup = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const getSwitch = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });
const fillTitle = (page: Page, title: string) =>
  page.getByRole('textbox', { name: 'Title' }).fill(title);

test('a link with two ranges a day is created, copied and shared', async ({
  page,
  openApp,
  api,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const account = await openApp({ tier: 'pro', path: '/share' });
  await getButton(page, 'Booking links').click();
  await getButton(page, 'Create a link').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Alex Morgan');
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Minimum notice, 2 hours')).toBeVisible();
  await expect(getGroup(page, 'Next bookable times')).toContainText('Today11:00');

  await fillTitle(page, 'Office hours');
  await getSwitch(page, 'Thursday').click();
  await getSwitch(page, 'Friday').click();
  await getButton(page, 'Monday hours, 09:00–17:00').click();
  await pickTime(page, 'Until', '11:00');
  await getButton(page, 'Add more hours').click();
  await getButton(page, 'Use on all available days').click();
  await expect(getGroup(page, 'Next bookable times')).toContainText('Today12:00');
  await pickOption(page, 'Bookable for', '7 days');
  await getButton(page, 'Save').click();

  await expect(getGroup(page, 'Office hours')).toContainText('30 min · Mon–Wed');
  await getButton(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const url = await readClipboard(page);
  await getButton(page, 'Share').click();
  expect(await completeShare(page)).toBe(url);
  expect((await listBookableStarts(api, getSlug(url)))[0]).toBe('2027-05-11T11:00:00.000Z');
  const ranges = [
    { start: '09:00', end: '11:00' },
    { start: '12:00', end: '14:00' },
  ];
  const [link] = await account.listRecords('bookingLink');
  expect(link).toMatchObject({ windowDays: 7, minNoticeMin: 120, bufferMin: 10, active: true });
  expect(link.hours).toEqual({ mon: ranges, tue: ranges, wed: ranges });
  expect(await account.listRecords('user')).toMatchObject([{ name: 'Alex Morgan' }]);
});

test('a link without a title or hours is not saved', async ({ page, openApp }) => {
  const account = await openApp({ tier: 'pro', path: '/booking-link', seed: setOwnerName });
  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await getSwitch(page, name).click();
  }
  await getButton(page, 'Save').click();

  await expect(page.getByText('Add hours to at least one day.')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(2);
  expect(await account.listRecords('bookingLink')).toEqual([]);
});

test('a link is deactivated and deleted, and its booking remains', async ({
  page,
  openApp,
  api,
}) => {
  const account = await api.createAccount({ tier: 'pro' });
  const slug = await createLink(account);
  await bookSlot(api, slug, BOOKED_START);
  await openApp({ account, path: '/booking-links' });
  await getSwitch(page, 'Accept bookings: Intro call').click();
  await expect(getGroup(page, 'Intro call')).toContainText('Not accepting bookings');
  await expect.poll(() => listBookableStarts(api, slug)).toEqual([]);

  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete link').click();
  await getButton(page, 'Delete').click();
  await expect.poll(() => account.listRecords('bookingLink')).toEqual([]);
  await expect(getGroup(page, 'Maya Okafor')).toContainText('Intro call');
});

test('a link gets a daily maximum, and all its bookings are cancelled offline', async ({
  page,
  openApp,
  api,
}) => {
  let slug = '';
  const listStarts = async () =>
    (await listBookableStarts(api, slug)).filter((start) => start.startsWith('2027-05-12'));
  const account = await openApp({
    tier: 'pro',
    path: '/booking-links',
    async seed(owner) {
      slug = await createLink(owner);
      await bookSlot(api, slug, BOOKED_START);
      await bookSlot(api, slug, (await listStarts()).at(-1));
    },
  });
  await getButton(page, 'Edit').click();
  await pickOption(page, 'Most bookings a day', /^2$/);
  await getButton(page, 'Save').click();
  await expect.poll(listStarts).toEqual([]);

  await setOffline(page, true);
  await getButton(page, 'Cancel all 2 bookings').click();
  await getButton(page, 'Cancel bookings').click();
  await expect(page.getByText('No bookings coming up')).toBeVisible();
  await setOffline(page, false);

  await expect.poll(listStarts).toContain(BOOKED_START);
  expect(await account.listRecords('event')).toEqual([]);
});

test('a new booking appears without a restart and can be cancelled', async ({
  page,
  openApp,
  api,
}) => {
  const account = await api.createAccount({ tier: 'pro' });
  const slug = await createLink(account);
  await openApp({ account, path: '/booking-links' });
  await expect(page.getByText('No bookings coming up')).toBeVisible();
  await bookSlot(api, slug, BOOKED_START);
  const card = getGroup(page, 'Maya Okafor');
  await expect(card).toContainText('Tomorrow, 10:00–10:30', { timeout: 15_000 });

  await getButton(page, 'Cancel booking: Maya Okafor').click();
  await getButton(page, 'Cancel booking').click();
  await expect(card).toContainText('Cancelled');
  await expect.poll(() => listBookableStarts(api, slug)).toContain(BOOKED_START);
  expect(await account.listRecords('event')).toEqual([]);
});

test('moving or deleting a booked event names the guest and asks first', async ({
  page,
  openApp,
  api,
}) => {
  const account = await api.createAccount({ tier: 'pro' });
  await bookSlot(api, await createLink(account), BOOKED_START);
  await openApp({ account, path: '/booking-links' });
  const details = page.getByRole('dialog', { name: 'Event', exact: true });
  await getButton(page, /^Maya Okafor/).click();
  await expect(details).toContainText('Booked by Maya Okafor');
  await details.getByRole('button', { name: 'Edit' }).click();
  await pickTime(page, 'Start time', '14:00');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Maya Okafor booked this time');
  await getButton(page, 'Move and tell them').click();
  await expect(getGroup(page, 'Maya Okafor')).toContainText('Tomorrow, 14:00–14:30');

  await getButton(page, /^Maya Okafor/).click();
  await getButton(page, 'Delete').click();
  const confirmation = page.getByRole('dialog', { name: 'Delete this event?' });
  await expect(confirmation).toContainText('cancels the booking, and Maya Okafor gets an e-mail');
  await confirmation.getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => account.listRecords('booking')).toMatchObject([{ status: 'cancelled' }]);
});

test('a past booking whose event was deleted is not a button', async ({ page, openApp, api }) => {
  await api.setClock(DEFAULT_NOW);
  const account = await api.createAccount({ tier: 'pro' });
  await bookSlot(api, await createLink(account), BOOKED_START);
  const [event] = await account.listRecords('event');
  await openApp({
    account,
    now: '2027-05-13T09:00:00Z',
    seed: () => account.submitEdit('deleteEvent', {}, event.id),
    path: '/booking-links',
  });

  await expect(getGroup(page, 'Maya Okafor')).toContainText('Yesterday, 10:00–10:30');
  await expect(getGroup(page, 'Maya Okafor').getByRole('button')).toHaveCount(0);
});

test('a link created offline can be copied only after it syncs', async ({ page, openApp }) => {
  await openApp({ tier: 'pro', path: '/booking-links', seed: setOwnerName });
  await setOffline(page, true);
  await expect(page.getByText('You’re offline. Your links still work')).toBeVisible();
  await getButton(page, 'New link').click();
  await fillTitle(page, 'Coffee');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Copy link')).toBeDisabled();

  await setOffline(page, false);
  await expect(getButton(page, 'Copy link')).toBeEnabled();
});

test('a free user reaches the editor through the paywall', async ({ page, openApp }) => {
  await openApp({ path: '/booking-links', seed: setOwnerName });
  await getButton(page, 'Get links with Pro').click();
  await purchasePro(page);

  await expect(page.getByRole('heading', { name: 'New link' })).toBeVisible();
});

test('after Pro expires, links and bookings stay readable', async ({ page, openApp, api }) => {
  const account = await api.createAccount({ tier: 'pro' });
  await bookSlot(api, await createLink(account), BOOKED_START);
  await api.createAccount({ email: account.email, tier: 'free' });
  await openApp({ account, path: '/booking-links' });

  await expect(getGroup(page, 'Intro call')).toContainText('Not accepting bookings');
  await expect(getButton(page, 'Cancel booking: Maya Okafor')).toBeEnabled();
  await getButton(page, 'Renew').click();
  await expect(getPaywall(page)).toContainText('Booking links are part of Daylark Pro.');
});
