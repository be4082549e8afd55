import { randomUUID } from 'node:crypto';

import { INPUT_LIMITS } from '@daylark/core';
import type { Locator } from '@playwright/test';

import {
  completeShare,
  expect,
  getButton,
  pickDate,
  pickTime,
  syncApp,
  test,
} from './support/index.ts';
import {
  expectSelectedSlots,
  getSlot,
  listSelectedSlots,
  selectDays,
  selectDuration,
  selectRecipientCity,
  toggleHours,
} from './support/sharePicker.ts';

const WEDNESDAY_PATH = '/share?date=2027-05-12';

function buildWednesdaySlot(start, end) {
  return { start: `2027-05-12T${start}:00+01:00`, end: `2027-05-12T${end}:00+01:00` };
}

function createDentistEvent(account) {
  return account.createEvent({ title: 'Dentist', ...buildWednesdaySlot('10:00', '16:00') });
}

function createOffer(account, fields = {}) {
  return account.submitEdit('createSlotOffer', {
    label: 'Sam',
    slots: [buildWednesdaySlot('09:00', '09:30')],
    durationMin: 30,
    message: 'Wed 12 May, 09:00–09:30 (GMT+1)',
    holdUntil: '2027-05-13T09:00:00+01:00',
    ...fields,
  });
}

async function pickOnly(page, slotName) {
  await getButton(page, 'Clear').click();
  await getSlot(page, slotName).click();
}

test('three slots on different days are preselected and visible in the list', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/share' });
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  const dates = (await listSelectedSlots(page)).map((label) => label.split(',')[0]);
  expect(dates).toEqual(['Wed 12 May', 'Thu 13 May', 'Fri 14 May']);
});

test('a toggle moves no cell, and More reaches every slot of a day', async ({ page, openApp }) => {
  await openApp({ path: '/share' });
  const cells = page.getByRole('group', { name: 'Friday 14 May' }).getByRole('checkbox');
  await expect(cells).toHaveCount(3);
  const listLabels = () => cells.evaluateAll((elements) => elements.map((cell) => cell.ariaLabel));
  const initialLabels = await listLabels();
  for (const cell of await cells.all()) {
    await cell.click();
    expect(await listLabels()).toEqual(initialLabels);
  }

  await getButton(page, 'More times, Fri 14 May').click();
  await expect(cells).toHaveCount(31);
  await getSlot(page, 'Fri 14 May, 12:45–').click();
  await getButton(page, 'Fewer times, Fri 14 May').click();
  await expect(cells).toHaveCount(4);
  await expect(getSlot(page, 'Fri 14 May, 12:45–')).toBeChecked();
});

test('a tap on a free stretch offers all of it, and the answer books one slot', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    path: WEDNESDAY_PATH,
    seed: (seeded) =>
      seeded.createEvent({ title: 'Workshop', ...buildWednesdaySlot('09:00', '13:50') }),
  });
  const stretch = page.getByRole('switch', { name: 'Any time Wed 12 May, 14:00–17:00' });
  await stretch.click();
  await expectSelectedSlots(page, ['Wed 12 May, 14:00–17:00']);
  await getSlot(page, 'Wed 12 May, 15:00–').click();
  await expectSelectedSlots(page, ['Wed 12 May, 15:00–15:30']);
  await stretch.click();
  await selectDuration(page, '1h');
  await getButton(page, 'Send this time').click();
  expect(await completeShare(page)).toBe(
    'Would 1h in this window work for you?\n\nWed 12 May, 14:00–17:00 (GMT+1)',
  );

  await expect.poll(() => account.listRecords('slotOffer')).toHaveLength(1);
  const [{ id, slots }] = await account.listRecords('slotOffer');
  await account.submitEdit('acceptSlotOffer', { eventId: randomUUID(), start: slots[0].start }, id);
  expect(await account.listRecords('event')).toContainEqual(
    expect.objectContaining({ start: '2027-05-12T13:00:00.000Z', end: '2027-05-12T14:00:00.000Z' }),
  );
});

test('time that a deadline needs is not preselected, and sending it asks first', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: WEDNESDAY_PATH,
    seed: (account) =>
      account.createTask({
        title: 'Grant report',
        estimateMin: 450,
        startDate: '2027-05-12',
        due: '2027-05-12',
      }),
  });
  await expect(page.getByText('Your deadlines need the free time on these days')).toBeVisible();
  await page.getByRole('switch', { name: /^Any time/ }).click();
  await getButton(page, 'Send this time').click();
  await expect(page.getByText('“Grant report” won’t fit: 7h 30m left')).toBeVisible();
  await getButton(page, 'Send anyway').click();
  expect(await completeShare(page)).toContain('Wed 12 May, 09:00–17:00');
});

test('a hand-edited draft is replaced after a day', async ({ page, openApp, api }) => {
  await openApp({ path: WEDNESDAY_PATH });
  await pickOnly(page, 'Wed 12 May, 11:00–');
  await selectRecipientCity(page, 'Berlin');
  await api.setClock('2027-05-18T09:00:00+01:00');

  await expect(getButton(page, 'Their zone')).toBeVisible();
  await expect(getButton(page, 'Remove Wed 19 May, 09:00–09:30')).toBeVisible();
});

test('an abandoned Send again resumes from the tab, but Home starts a new offer', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/offers', seed: createOffer });
  await getButton(page, /Sam/).click();
  await getButton(page, 'Send again').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('tab', { name: 'Share' }).click();
  await expect(page.getByText('Sending again to Sam')).toBeVisible();
  await expect(getSlot(page, 'Wed 12 May, 09:00–')).toBeChecked();

  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'Send open times').click();
  await getButton(page, 'Send these 3').click();
  await completeShare(page);
  await expect
    .poll(async () => (await account.listRecords('slotOffer')).map(({ label }) => label).sort())
    .toEqual(['Sam', null]);
});

test('manual slots survive every filter, and Start over can be undone', async ({
  page,
  openApp,
}) => {
  await openApp({ path: WEDNESDAY_PATH });
  await pickOnly(page, 'Wed 12 May, 11:00–');
  await toggleHours(page, 'Evening');
  await expect(getSlot(page, 'Wed 12 May, 11:00–')).toBeChecked();
  await selectDays(page, 'Next week');
  await expect(page.getByText('Keeping 1 pick from other days')).toBeVisible();
  await selectDuration(page, '1h');
  await expect(page.getByText('Your picks now last 1h')).toBeVisible();
  await expectSelectedSlots(page, ['Wed 12 May, 11:00–12:00']);

  await getButton(page, 'Start over').click();
  await expect(getButton(page, 'Send these 3')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expectSelectedSlots(page, ['Wed 12 May, 11:00–12:00']);
});

test('a sync marks a taken slot and keeps it, also across tabs', async ({ page, openApp }) => {
  const account = await openApp({ path: WEDNESDAY_PATH });
  await pickOnly(page, 'Wed 12 May, 11:00–');
  await createDentistEvent(account);
  await syncApp(page);
  await expect(getSlot(page, 'Wed 12 May, 11:00–')).toContainText('Taken');
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('tab', { name: 'Share' }).click();
  await expectSelectedSlots(page, ['Wed 12 May, 11:00–11:30, Taken']);
});

test('an unedited preselection is renewed on return from another tab', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: WEDNESDAY_PATH });
  await expect(getButton(page, 'Send these 3')).toBeVisible();
  await account.createEvent({ title: 'Workshop', ...buildWednesdaySlot('09:00', '16:15') });
  await syncApp(page);
  await expect(getSlot(page, 'Taken').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('tab', { name: 'Share' }).click();
  await expectSelectedSlots(page, ['Wed 12 May, 16:30–17:00']);
});

test('the first visit preselects around an event that arrived after the launch', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  await expect(
    page.getByRole('checkbox', { name: /^Wed 12 May/, includeHidden: true }).first(),
  ).toBeAttached();
  await account.createEvent({
    title: 'Fair',
    start: '2027-05-11T00:00:00Z',
    end: '2027-05-13T00:00:00Z',
  });
  await syncApp(page);
  await page.getByRole('tab', { name: 'Share' }).click();
  await expect(getButton(page, 'Send these 3')).toBeVisible();
  expect((await listSelectedSlots(page)).join()).not.toMatch(/1[12] May|Taken/);
});

test('a slot that is held for someone else says so and is not preselected', async ({
  page,
  openApp,
}) => {
  await openApp({ path: WEDNESDAY_PATH, seed: createOffer });
  const slot = getSlot(page, 'Wed 12 May, 09:00–09:30, Offered to Sam');
  await expect(slot).toContainText('Offered');
  await expect(slot).not.toBeChecked();
  await expect(page.getByText('09:00–09:30 · Offered to Sam')).toBeVisible();
  await slot.click();
  await expect(slot).toBeChecked();
});

test('a time added by hand may be any free time, and a taken one names its conflict', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/share', seed: createDentistEvent });
  await getButton(page, 'Clear').click();
  await getButton(page, 'Add your own time').click();
  await pickTime(page, 'Starts', '08:00');
  await expect(page.getByRole('alert')).toContainText('That time has passed.');
  await pickDate(page, 'Day', '2027-05-12');
  await pickTime(page, 'Starts', '15:30');
  await expect(page.getByRole('alert')).toContainText('Taken by Dentist (10:00–16:00).');
  await expect(getButton(page, 'Add this time')).toBeDisabled();
  await getButton(page, 'Use Wed 16:15 instead').click();
  await getButton(page, 'Add this time').click();

  await getButton(page, 'Add your own time').click();
  await pickDate(page, 'Day', '2027-05-30');
  await pickTime(page, 'Starts', '22:10');
  await getButton(page, 'Add this time').click();
  await expectSelectedSlots(page, ['Wed 12 May, 16:15–16:45', 'Sun 30 May, 22:10–22:40']);
});

test('the 31st selected slot is refused with the limit', async ({ page, openApp }) => {
  await openApp({ path: WEDNESDAY_PATH });
  await getButton(page, 'Clear').click();
  for (const cell of await page.getByRole('checkbox').all()) await cell.click();
  await expect(page.getByText('A message holds up to 30 times. Remove one first.')).toBeVisible();
  await expect(getSlot(page, 'Wed 12 May, 16:30–')).not.toBeChecked();
  await expect(getButton(page, 'Send these 30')).toBeEnabled();
});

test('Send again keeps the offer’s free times, then restores the unsent slots', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    path: WEDNESDAY_PATH,
    seed: (seededAccount) =>
      createOffer(seededAccount, {
        slots: [buildWednesdaySlot('17:00', '18:00')],
        durationMin: 60,
        windows: ['evening'],
      }),
  });
  await pickOnly(page, 'Wed 12 May, 11:00–');
  await getButton(page, 'Sent offers').click();
  await getButton(page, /Sam/).click();
  await getButton(page, 'Send again').click();

  await expect(page.getByText('Sending again to Sam')).toBeVisible();
  await expect(getButton(page, 'Length, 1h')).toBeVisible();
  await expect(getButton(page, 'Hours, Evening')).toBeVisible();
  await expect(getSlot(page, 'Offered to')).toHaveCount(0);
  expect(await listSelectedSlots(page)).toContain('Wed 12 May, 17:00–18:00');
  await getButton(page, 'Send these 3').click();
  const message = await completeShare(page);
  await expect
    .poll(() => account.listRecords('slotOffer'))
    .toMatchObject([{ label: 'Sam', message }]);

  await getButton(page, 'Send times to someone else').click();
  await expectSelectedSlots(page, ['Wed 12 May, 11:00–11:30']);
});

test('a selected slot more than 60 days from another is refused, so the message is recorded', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: WEDNESDAY_PATH });
  await getButton(page, 'Add your own time').click();
  await pickDate(page, 'Day', '2027-07-20');
  await getButton(page, 'Add this time').click();
  await expect(page.getByText('within 60 days of each other')).toBeVisible();
  await getButton(page, 'Send these 3').click();
  const message = await completeShare(page);

  await expect.poll(() => account.listRecords('slotOffer')).toMatchObject([{ message }]);
  expect(message).not.toContain('20 Jul');
});

test('"Pick for me" refills cleared slots while the Undo notice shows', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/share' });
  await page.getByRole('checkbox', { checked: false }).first().click();
  await page.getByRole('button', { name: 'Clear', exact: true }).click();

  // A forced click lands on whatever covers the button, instead of waiting for it to go.
  await page.getByText('Cleared 4 times').waitFor();
  await page.getByRole('button', { name: 'Pick for me' }).click({ force: true });

  await expect(page.getByRole('button', { name: 'Send these 3' })).toBeVisible();
});

test('at 320 points, the selected slot limit’s notice is above the selected slots and Send is beside Preview', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 320, height: 680 });
  await openApp({ path: WEDNESDAY_PATH });
  await expect(getButton(page, 'Send these 3')).toBeVisible();

  for (let selectedCount = 3; selectedCount <= INPUT_LIMITS.slotsPerMessage; selectedCount += 1) {
    await page.getByRole('checkbox', { checked: false }).first().click();
  }

  const getBounds = (locator: Locator) =>
    locator.evaluate((element) => element.getBoundingClientRect());
  const notice = page.getByRole('status').filter({ hasText: 'Remove one first' });
  const clearBounds = await getBounds(getButton(page, 'Clear'));
  const previewBounds = await getBounds(getButton(page, 'Preview'));
  await expect
    .poll(async () => (await getBounds(notice)).bottom)
    .toBeLessThanOrEqual(clearBounds.top);
  expect((await getBounds(getButton(page, 'Send these 30'))).left).toBeGreaterThan(
    previewBounds.right,
  );
});
