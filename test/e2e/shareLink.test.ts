import type { Page } from '@playwright/test';

import { bookSlot, getSlug, listBookableStarts } from './support/bookingLinks.ts';
import { BUSY_WEEK_MESSAGE, seedBusyWeek } from './support/busyWeek.ts';
import { connectPhone, getTodayTimes, updatePhone } from './support/calendarAccounts.ts';
import {
  completeShare,
  dismissShare,
  expect,
  getButton,
  openPath,
  setOffline,
  test,
} from './support/index.ts';
import { getOfferCard } from './support/offers.ts';
import { purchasePro } from './support/purchases.ts';
import { selectDays } from './support/sharePicker.ts';

const SHARE_OPTIONS = {
  seed: (account) => Promise.all([seedBusyWeek(account), account.updateUser({ name: 'Alex' })]),
  path: '/share',
  tier: 'pro',
} as const;
const PICKED_STARTS = [
  '2027-05-12T09:00:00.000Z',
  '2027-05-13T14:00:00.000Z',
  '2027-05-14T08:00:00.000Z',
];

async function toggleLink(page: Page) {
  await getButton(page, 'Preview').click();
  await page.getByRole('switch', { name: 'Add a link to pick one' }).click();
}

async function shareWithLink(page: Page) {
  await toggleLink(page);
  await getButton(page, 'Send').click();
  return completeShare(page);
}

test('the link offers exactly the selected slots, and the offer shows who booked', async ({
  page,
  openApp,
  api,
}) => {
  await openApp(SHARE_OPTIONS);
  const text = await shareWithLink(page);
  const slug = getSlug(text);
  expect(text.replace(/http:.*\/book\//, '/book/')).toBe(
    `${BUSY_WEEK_MESSAGE}\n\nPick one here:\n/book/${slug}`,
  );
  expect(await listBookableStarts(api, slug)).toEqual(PICKED_STARTS);

  await getButton(page, 'Done').click();
  await getOfferCard(page, '3 times offered').click();
  await bookSlot(api, slug, PICKED_STARTS[1]);
  await expect(page.getByText('Booked by Maya Okafor')).toBeVisible({ timeout: 15_000 });
  expect(await listBookableStarts(api, slug)).toEqual([]);
});

test('the link works while the share sheet is open, and a dismissal deletes it', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp(SHARE_OPTIONS);
  await toggleLink(page);
  await getButton(page, 'Send').click();
  const slug = getSlug(await page.getByTestId('shared-text').innerText());
  expect(await listBookableStarts(api, slug)).toEqual(PICKED_STARTS);

  await dismissShare(page);
  await expect.poll(() => account.listRecords('bookingLink')).toEqual([]);
  await expect.poll(() => account.listRecords('slotOffer')).toEqual([]);
  await expect(page.getByTestId('message-text')).toContainText(BUSY_WEEK_MESSAGE);
});

test('Undo deletes the link, and the next message has a new one', async ({
  page,
  openApp,
  api,
}) => {
  await openApp(SHARE_OPTIONS);
  const undoneSlug = getSlug(await shareWithLink(page));
  await getButton(page, 'Undo').click();
  await getButton(page, 'Send these 3').click();
  const slug = getSlug(await completeShare(page));

  expect(await listBookableStarts(api, undoneSlug)).toEqual([]);
  expect(await listBookableStarts(api, slug)).toEqual(PICKED_STARTS);
});

test('Send again gives the same link fresh times, and Undo restores them', async ({
  page,
  openApp,
  api,
}) => {
  await openApp(SHARE_OPTIONS);
  const slug = getSlug(await shareWithLink(page));
  await page.getByRole('textbox', { name: 'Who did it go to?' }).fill('Sam');
  await getButton(page, 'Done').click();
  await getOfferCard(page, 'Sam').click();
  await getButton(page, 'Send again').click();
  await expect(page.getByText('Sending again to Sam')).toBeVisible();
  await selectDays(page, 'Next week');
  await getButton(page, 'Send these 3').click();

  expect(getSlug(await completeShare(page))).toBe(slug);
  expect(await listBookableStarts(api, slug)).toEqual(
    Array(3).fill(expect.stringMatching(/^2027-05-(17|18|19|20|21)/)),
  );
  await getButton(page, 'Undo').click();
  await expect.poll(() => listBookableStarts(api, slug)).toEqual(PICKED_STARTS);
});

test('offline, the message is sent without a link and says so', async ({ page, openApp }) => {
  await openApp(SHARE_OPTIONS);
  await toggleLink(page);
  await setOffline(page, true);
  await expect(page.getByText('Left out while you’re offline', { exact: true })).toBeVisible();
  await getButton(page, 'Send').click();

  expect(await completeShare(page)).toBe(BUSY_WEEK_MESSAGE);
});

test('when the link gets no response, the user can send without it', async ({ page, openApp }) => {
  const account = await openApp(SHARE_OPTIONS);
  await page.route('**/v1/booking-links', (route) => route.abort('connectionreset'));
  await toggleLink(page);
  await getButton(page, 'Send').click();
  await getButton(page, 'Leave the link out').click();
  await page.unroute('**/v1/booking-links');

  expect(await completeShare(page)).toBe(BUSY_WEEK_MESSAGE);
  await expect.poll(() => account.listRecords('slotOffer')).toHaveLength(1);
  expect(await account.listRecords('bookingLink')).toEqual([]);
});

test('a free user gets the link after buying Pro', async ({ page, openApp }) => {
  await openApp({ ...SHARE_OPTIONS, tier: 'free' });
  await toggleLink(page);
  await purchasePro(page);

  await expect(page.getByTestId('message-text')).toContainText('Pick one here:');
});

test('Undo after a guest has booked shows the booking and deletes nothing', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp(SHARE_OPTIONS);
  await bookSlot(api, getSlug(await shareWithLink(page)), PICKED_STARTS[1]);
  await getButton(page, 'Undo').click();

  await expect(page.getByText('Maya Okafor has already picked a time.')).toBeVisible();
  expect(await account.listRecords('slotOffer')).toMatchObject([{ status: 'accepted' }]);
});

test('Send again without the link says that the earlier one still books', async ({
  page,
  openApp,
  api,
}) => {
  await openApp(SHARE_OPTIONS);
  const slug = getSlug(await shareWithLink(page));
  await getButton(page, 'Done').click();
  await getOfferCard(page, '3 times offered').click();
  await getButton(page, 'Send again').click();
  await toggleLink(page);
  await getButton(page, 'Close').click();
  await expect(page.getByText('The link you sent before will show these times')).toBeVisible();
  await getButton(page, 'Send these 3').click();
  await completeShare(page);

  await getButton(page, 'Turn it off').click();
  await expect(page.getByText('The link you sent is off, so it takes no bookings.')).toBeVisible();
  await expect.poll(() => listBookableStarts(api, slug)).toEqual([]);
});

test('after Pro ends, the offer says that its link takes no bookings', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp(SHARE_OPTIONS);
  await shareWithLink(page);
  await getButton(page, 'Done').click();
  await getOfferCard(page, '3 times offered').click();
  await api.createAccount({ email: account.email, tier: 'free' });

  await expect(
    page.getByText('Pro has ended, so the link you sent takes no bookings.'),
  ).toBeVisible();
});

test('Share says that its link takes no bookings while a busy calendar cannot be read', async ({
  page,
  openApp,
}) => {
  await openApp({ ...SHARE_OPTIONS, path: '/calendars' });
  await updatePhone(page, {
    platform: 'android',
    events: [{ title: 'Dentist', ...getTodayTimes('10:00', '11:00'), hasMalformedRule: true }],
  });
  await connectPhone(page);
  await expect(page.getByText('Couldn’t sync this calendar.')).toBeVisible();

  await openPath(page, '/share');
  await toggleLink(page);
  // Once under the switch, and once above Send.
  await expect(page.getByText('The link takes no bookings until your calendars sync')).toHaveCount(
    2,
  );
});
