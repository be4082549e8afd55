import type { Page } from '@playwright/test';

import { BUSY_WEEK_MESSAGE, seedBusyWeek } from './support/busyWeek.ts';
import {
  completeShare,
  dismissShare,
  expect,
  getButton,
  getShareSheet,
  openPath,
  readClipboard,
  setSharePlatform,
  test,
} from './support/index.ts';
import { selectRadio } from './support/sharePicker.ts';

const SHARE_OPTIONS = { seed: seedBusyWeek, path: '/share' };

const getSwitch = (page: Page, name: string) => page.getByRole('switch', { name });
const expectPreview = (page: Page, text: string) =>
  expect.poll(() => page.getByTestId('message-text').textContent()).toBe(text);

test('two taps from Home share a message, whose times are then held', async ({ page, openApp }) => {
  const account = await openApp({ seed: seedBusyWeek });
  await getButton(page, 'Send open times').click();
  await expect(page.getByText('Sending holds these until Thu 13 May, 09:00')).toBeVisible();
  await getButton(page, 'Send these 3').click();
  expect(await completeShare(page)).toBe(BUSY_WEEK_MESSAGE);

  await expect(getSwitch(page, 'Hold these times')).toContainText('Held until Thu 13 May, 09:00');
  await page.getByRole('textbox', { name: 'Who did it go to?' }).fill(' Sam ');
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Send open times')).toBeVisible();
  await expect
    .poll(() => account.listRecords('slotOffer'))
    .toMatchObject([
      {
        label: 'Sam',
        status: 'open',
        message: BUSY_WEEK_MESSAGE,
        sentAt: '2027-05-11T08:00:00.000Z',
        holdUntil: '2027-05-13T08:00:00.000Z',
        slots: [
          { start: '2027-05-12T09:00:00.000Z', end: '2027-05-12T09:30:00.000Z' },
          { start: '2027-05-13T14:00:00.000Z', end: '2027-05-13T14:30:00.000Z' },
          { start: '2027-05-14T08:00:00.000Z', end: '2027-05-14T08:30:00.000Z' },
        ],
      },
    ]);
});

test('the wording and the style change the text and are remembered', async ({ page, openApp }) => {
  await openApp(SHARE_OPTIONS);
  await page.getByRole('checkbox', { name: /^Wed 12 May, 10:30–11:00/ }).click();
  await getButton(page, 'Preview').click();
  await expect(page.getByText('Free in all your calendars, checked just now')).toBeVisible();
  await getButton(page, 'Greeting and sign-off').click();
  await page.getByRole('textbox', { name: 'Greeting' }).clear();
  await expectPreview(
    page,
    `Wed 12 May, 10:00–10:30 (GMT+1)
Wed 12 May, 10:30–11:00 (GMT+1)
Thu 13 May, 15:00–15:30 (GMT+1)
Fri 14 May, 09:00–09:30 (GMT+1)`,
  );

  await page.getByRole('textbox', { name: 'Greeting' }).pressSequentially('Coffee <3?');
  await page.getByRole('textbox', { name: 'Sign-off' }).fill('Cheers, Zoë ');
  await selectRadio(page, 'Casual');
  const expectedText = `Coffee <3?

Wed 10:00, Wed 10:30, Thu 15:00 or Fri 09:00?

Cheers, Zoë`;
  await expectPreview(page, expectedText);
  await getButton(page, 'Send').click();
  expect(await completeShare(page)).toBe(expectedText);

  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Send these 4')).toBeVisible();
  await openPath(page, '/share');
  await getButton(page, 'Preview').click();
  await expectPreview(page, expectedText.replace(' Wed 10:30,', ''));
  await selectRadio(page, 'Standard');
  await getButton(page, 'Greeting and sign-off').click();
  await getButton(page, 'Reset wording').click();
  await expectPreview(page, BUSY_WEEK_MESSAGE);
});

test('the recipient’s time follows the sender’s, and their zone resets', async ({
  page,
  openApp,
}) => {
  await openApp(SHARE_OPTIONS);
  await getButton(page, 'Remove Wed 12 May, 10:00–10:30').click();
  await getButton(page, 'Preview').click();
  await getButton(page, 'Add their time zone').click();
  await page.getByRole('textbox').fill('Sydney');
  await page.getByRole('radio', { name: 'Sydney Australia' }).click();
  const expectedText = `Would any of these work for you?

Thu 13 May, 15:00–15:30 (GMT+1) · Fri 14 May, 00:00–00:30 your time (GMT+10)
Fri 14 May, 09:00–09:30 (GMT+1) · 18:00–18:30 your time (GMT+10)`;
  await expectPreview(page, expectedText);
  await expect(page.getByText('1 time at night for them')).toBeVisible();

  await getSwitch(page, 'Show their time too').click();
  await expectPreview(page, BUSY_WEEK_MESSAGE.replace('Wed 12 May, 10:00–10:30 (GMT+1)\n', ''));
  await getSwitch(page, 'Show their time too').click();
  await getButton(page, 'Send').click();
  expect(await completeShare(page)).toBe(expectedText);

  await getButton(page, 'Send times to someone else').click();
  await getButton(page, 'Remove Wed 12 May, 10:30–11:00').click();
  await getButton(page, 'Send this time').click();
  expect(await completeShare(page)).toBe(
    'Would this work for you?\n\nWed 12 May, 10:00–10:30 (GMT+1)',
  );
});

test('a later send shows a notice with Undo in place of the success screen', async ({
  page,
  openApp,
}) => {
  const account = await openApp(SHARE_OPTIONS);
  await getButton(page, 'Send these 3').click();
  await completeShare(page);
  await getButton(page, 'Send times to someone else').click();
  await getButton(page, /^Try next week/).click();
  await getButton(page, 'Send these 3').click();
  await completeShare(page);

  await expect(page.getByRole('status').filter({ hasText: 'On its way!' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'On its way!' })).toBeHidden();
  await expect.poll(() => account.listRecords('slotOffer')).toHaveLength(2);
  await getButton(page, 'Undo').click();
  await expect.poll(() => account.listRecords('slotOffer')).toHaveLength(1);
});

test('Copy fills the clipboard, and holding can be off or switched afterwards', async ({
  page,
  openApp,
}) => {
  const account = await openApp(SHARE_OPTIONS);
  await getButton(page, 'Preview').click();
  await getSwitch(page, 'Hold these times').click();
  await getButton(page, 'Close').click();
  await expect(page.getByText('Sending won’t hold these times')).toBeVisible();
  await getButton(page, 'Preview').click();
  await getButton(page, 'Copy').click();

  await expect(page.getByRole('heading', { name: 'Copied!' })).toBeVisible();
  await expect(getShareSheet(page)).toBeHidden();
  expect(await readClipboard(page)).toBe(BUSY_WEEK_MESSAGE);
  await expect.poll(() => account.listRecords('slotOffer')).toMatchObject([{ holdUntil: null }]);
  await getSwitch(page, 'Hold these times').click();
  await expect
    .poll(() => account.listRecords('slotOffer'))
    .toMatchObject([{ holdUntil: '2027-05-13T08:00:00.000Z' }]);
});

test('a share sheet dismissed on iOS records nothing and keeps the selected slots', async ({
  page,
  openApp,
}) => {
  const account = await openApp(SHARE_OPTIONS);
  await getButton(page, 'Send these 3').click();
  await dismissShare(page);

  // The second send syncs first, so an offer from the first would be on the server by now.
  await getButton(page, 'Send these 3').click();
  expect(await dismissShare(page)).toBe(BUSY_WEEK_MESSAGE);
  expect(await account.listRecords('slotOffer')).toEqual([]);
});

test('Undo after a dismissal on Android deletes the offer and keeps the selected slots', async ({
  page,
  openApp,
}) => {
  const account = await openApp(SHARE_OPTIONS);
  await setSharePlatform(page, 'android');
  await getButton(page, 'Remove Wed 12 May, 10:00–10:30').click();
  await getButton(page, 'Send these 2').click();
  const sharedText = await dismissShare(page);
  await expect.poll(() => account.listRecords('slotOffer')).toHaveLength(1);
  await expect(page.getByRole('heading', { name: 'Offer saved!' })).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(page.getByText('Undone. Nothing is held.')).toBeVisible();
  await expect.poll(() => account.listRecords('slotOffer')).toEqual([]);
  await getButton(page, 'Preview').click();
  await expectPreview(page, sharedText);
});

test('sending again updates the offer, and Undo restores it', async ({ page, openApp }) => {
  const account = await openApp({ seed: seedBusyWeek });
  const offer = await account.submitEdit('createSlotOffer', {
    label: 'Sam',
    slots: [{ start: '2027-05-10T09:00:00Z', end: '2027-05-10T09:30:00Z' }],
    durationMin: 30,
    message: 'Mon 10 May, 10:00–10:30 (GMT+1)',
    sentAt: '2027-05-06T09:00:00Z',
  });
  await openPath(page, `/offer?offerId=${offer.id}`);
  await getButton(page, 'Send again').click();
  await getButton(page, 'Send these 3').click();
  await completeShare(page);
  await expect(page.getByRole('textbox', { name: 'Who did it go to?' })).toHaveValue('Sam');
  await expect
    .poll(() => account.listRecords('slotOffer'))
    .toMatchObject([{ id: offer.id, message: BUSY_WEEK_MESSAGE }]);

  await getButton(page, 'Undo').click();
  await expect.poll(() => account.listRecords('slotOffer')).toEqual([offer]);
});

test('a deep link to the success screen without an offer leads to Share', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/offer-sent' });
  await getButton(page, 'Pick new times').click();
  await expect(getButton(page, 'Send these 3')).toBeVisible();
});

test('a message follows the account’s clock and date order', async ({ page, openApp }) => {
  await openApp({
    path: '/share',
    seed: (account) => account.updateUser({ clockFormat: '12h', dateOrder: 'monthFirst' }),
  });
  await getButton(page, 'Send these 3').click();
  expect(await completeShare(page)).toContain('Wed, May 12, 9:00–9:30 AM (GMT+1)');
});
