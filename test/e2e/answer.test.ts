import type { Page } from '@playwright/test';

import {
  clickButton,
  completeShare,
  dismissShare,
  expect,
  getButtonContaining,
  getShareSheet,
  pickDate,
  pickTime,
  setOffline,
  test,
} from './support/index.ts';
import {
  buildSlot,
  createConflict,
  createOffer,
  getOfferCard,
  listEventSummaries,
} from './support/offers.ts';

const MESSAGE = 'Could you do Wed 9am ET, or Thursday morning? Not Friday.';
const seedDentist = (account) => createConflict(account, buildSlot(12, '14:00', '15:00'));

const getMessageField = (page: Page) => page.getByRole('textbox', { name: 'Their message' });
const getReply = (page: Page) => page.getByTestId('message-text').last();

async function pasteMessage(page: Page, text: string) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await clickButton(page, 'Paste their message');
}

test('three taps from Home book and answer a copied message, which is never uploaded', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ seed: seedDentist });
  await clickButton(page, 'Answer a message');
  const requestBodies: string[] = [];
  page.on('request', (request) => requestBodies.push(request.url() + (request.postData() ?? '')));
  await pasteMessage(page, MESSAGE);
  await expect(page.getByRole('radio')).toHaveText([
    /Wed 12 May, 14:009 AM for them · Taken by Dentist/,
    /Thu 13 May, 16:30–\u206017:0011:30 AM for them · Free/,
  ]);
  await clickButton(page, 'Book and reply');
  expect(await completeShare(page)).toBe('Thursday, May 13 at 11:30 AM ET works for me.');
  await expect
    .poll(() => listEventSummaries(account))
    .toContainEqual(['Meeting', '2027-05-13T15:30:00.000Z', '2027-05-13T16:00:00.000Z']);
  expect(requestBodies.join()).not.toContain('Friday');

  await clickButton(page, 'Undo');
  await expect.poll(() => account.listRecords('event')).toMatchObject([{ title: 'Dentist' }]);
  await expect(getMessageField(page)).toHaveValue(MESSAGE);
});

test('offline, the event takes the name and place, and an unsent reply stays at hand', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/answer' });
  await setOffline(page, true);
  await getMessageField(page).fill('thurs 2ish?');
  await getButtonContaining(page, 'Who?').click();
  await page.getByRole('textbox', { name: 'With' }).fill('Dana');
  await page.getByRole('textbox', { name: 'Location' }).fill('Studio');
  await clickButton(page, 'Done');
  await clickButton(page, 'Book and reply');
  await dismissShare(page);
  await expect(page.getByText('Your reply hasn’t been sent yet.')).toBeVisible();
  await setOffline(page, false);
  await expect
    .poll(() => account.listRecords('event'))
    .toMatchObject([
      { title: 'Meeting with Dana', location: 'Studio', start: '2027-05-13T13:00:00.000Z' },
    ]);
});

test('when nothing fits, the reply offers the nearest times and becomes an offer', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ seed: seedDentist, path: '/answer' });
  await getMessageField(page).fill('Tomorrow at 2?');
  await clickButton(page, 'Send these instead');
  const message = await completeShare(page);
  expect(message).toContain('Sorry, I can’t make that. Would any of these work instead?');
  expect(message).toContain('Thu 13 May, 14:00–14:30');
  await expect
    .poll(() => account.listRecords('slotOffer'))
    .toMatchObject([{ status: 'open', message }]);
});

test('a time that is taken during the check is not sent', async ({ page, openApp }) => {
  const account = await openApp({ path: '/answer' });
  await getMessageField(page).fill('Tomorrow at 2 or 4?');
  await expect(page.getByText('Free in all your calendars')).toBeVisible();
  await seedDentist(account);
  await clickButton(page, 'Book and reply');
  await expect(page.getByText('nothing was sent')).toBeVisible();
  await expect(getShareSheet(page)).toBeHidden();
  await expect(getReply(page)).toContainText('16:00');
});

test('a reply to an offer accepts its slot', async ({ page, openApp }) => {
  const account = await openApp({ seed: createOffer, path: '/offers' });
  await getOfferCard(page, 'Sam').click();
  await clickButton(page, 'Paste their answer');
  await pasteMessage(page, 'The second one, please!');
  await clickButton(page, 'Book and reply');
  await completeShare(page);
  await expect
    .poll(() => listEventSummaries(account))
    .toEqual([['Meeting with Sam', '2027-05-12T09:00:00.000Z', '2027-05-12T09:30:00.000Z']]);
  expect(await account.listRecords('slotOffer')).toMatchObject([{ status: 'accepted' }]);
});

test('text with no time says so, and a time can be added and corrected by hand', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/answer' });
  await getMessageField(page).fill('Same as usual?');
  await expect(page.getByText('No times in this message')).toBeVisible();
  await clickButton(page, 'Add a time');
  await pickDate(page, 'Day', '2027-05-14');
  await clickButton(page, 'Use this time');
  await clickButton(page, 'Change Fri 14 May, 09:00–09:30');
  await pickTime(page, 'Starts', '11:30');
  await clickButton(page, 'Use this time');
  await expect(getReply(page)).toContainText('Friday 14 May at 11:30');
});
