import { readFile } from 'node:fs/promises';

import {
  createOwnerWithLink,
  expectAccessiblePage,
  fillGuestForm,
  getConfirmButton,
  pickGuestSlot,
} from './support/guestPage.ts';
import { expect, test } from './support/index.ts';

const CONFIRMATION = { name: 'You’re booked' };

test('acceptance 7: a second guest who submits a booked slot gets "Slot taken", and the owner has one event', async ({
  page,
  browser,
  api,
}) => {
  const { owner, url } = await createOwnerWithLink(api);
  const secondPage = await browser.newPage({ timezoneId: 'America/New_York', locale: 'en-US' });
  await Promise.all([page.goto(url), secondPage.goto(url)]);
  await pickGuestSlot(page, 'Wednesday 12 May', '10:00');
  await fillGuestForm(page, 'Sam Lee', 'sam.lee@example.com');
  await pickGuestSlot(secondPage, 'Wednesday 12 May', '5:00 AM');
  await fillGuestForm(secondPage, 'Noor Khan', 'noor@example.com');

  await getConfirmButton(page).dblclick();
  await expect(page.getByRole('heading', CONFIRMATION)).toBeVisible();
  await expect(page.getByText('10:00–10:30 · London (GMT+1)')).toBeVisible();
  await getConfirmButton(secondPage).click();

  await expect(secondPage.getByRole('alert')).toContainText('Slot taken');
  await expect(secondPage.getByRole('button', { name: '5:45 AM' })).toBeVisible();
  await expect(secondPage.getByRole('button', { name: '5:00 AM' })).toBeHidden();
  expect(await owner.listRecords('event')).toMatchObject([
    { title: 'Sam Lee: Intro call', start: '2027-05-12T09:00:00.000Z' },
  ]);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Add to calendar' }).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20270512T090000Z');

  await secondPage.getByRole('button', { name: '9:00 AM' }).click();
  await expect(secondPage.getByLabel('Your name')).toHaveValue('Noor Khan');
  await getConfirmButton(secondPage).click();
  await expect(secondPage.getByText('9:00–9:30 AM · New York (GMT-4)')).toBeVisible();
  await secondPage.close();
});

test('the same instants are listed under the dates of the zone that the guest chooses', async ({
  page,
  api,
}) => {
  const { url } = await createOwnerWithLink(api, {
    now: '2027-06-10T10:00:00Z',
    timeZone: 'Europe/Prague',
    hours: { mon: [{ start: '08:30', end: '09:30' }] },
    bufferMin: 0,
    windowDays: 7,
  });
  const getTimes = (name: string) => page.getByRole('group', { name }).getByRole('button');
  await page.goto(url);

  await page.getByLabel('Time zone').selectOption({ label: 'Los Angeles (GMT-7)' });
  await expect(getTimes('Sunday 13 June')).toHaveText(['23:30', '23:45']);
  await expect(getTimes('Monday 14 June')).toHaveText(['00:00']);

  await page.getByLabel('Time zone').selectOption({ label: 'Seoul (GMT+9)' });
  await expect(getTimes('Monday 14 June')).toHaveText(['15:30', '15:45', '16:00']);
  await page.getByRole('radio', { name: '12h' }).check();
  await expect(page.getByRole('button')).toHaveText(['3:30 PM', '3:45 PM', '4:00 PM']);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a guest books by keyboard and cancels, at 320 points in the ${colorScheme} theme`, async ({
    page,
    api,
  }) => {
    const { owner, url } = await createOwnerWithLink(api, { title: 'W'.repeat(200) });
    await page.setViewportSize({ width: 320, height: 640 });
    await page.emulateMedia({ colorScheme });
    await page.goto(url);
    await expect(page.getByRole('radio', { name: 'Tuesday 11 May' })).toBeChecked();
    await expectAccessiblePage(page);

    for (const key of ['Tab', 'Tab', 'Tab', 'ArrowRight', 'Tab', 'Enter'])
      await page.keyboard.press(key);
    await page.keyboard.type('Sam Lee');
    await page.keyboard.press('Tab');
    await page.keyboard.type(`${colorScheme}@example\n`);
    await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(/Enter a valid e-mail/);
    await expect(page.getByLabel('E-mail')).toBeFocused();
    await expectAccessiblePage(page);

    await page.keyboard.type('.com\n');
    await expect(page.getByText('Wednesday 12 May 2027')).toBeVisible();
    await expectAccessiblePage(page);

    const { text } = await api.waitForMessage(`${colorScheme}@example.com`);
    await page.goto(/http\S+\/cancel/.exec(text)?.[0] ?? '');
    await expectAccessiblePage(page);
    await page.getByRole('button', { name: 'Cancel booking' }).press('Enter');
    await expect(page.getByRole('link', { name: 'Book another time' })).toHaveAttribute(
      'href',
      url,
    );
    expect(await owner.listRecords('event')).toEqual([]);
  });
}

test('a 60-day page transfers under 50 kB apart from the font, and pages to its last date', async ({
  page,
  api,
}) => {
  const { url } = await createOwnerWithLink(api, { windowDays: 60 });
  await page.goto(url);

  await page.getByRole('button', { name: 'Later dates' }).click({ clickCount: 2 });
  await pickGuestSlot(page, 'Friday 9 July', '16:30');
  await page.goBack();
  await expect(page.getByRole('button', { name: '16:30' })).toBeFocused();

  const transferBytes = await page.evaluate(() =>
    performance
      .getEntries()
      .filter((entry) => entry instanceof PerformanceResourceTiming)
      .filter(({ name }) => !name.endsWith('.ttf'))
      .reduce((total, { transferSize }) => total + transferSize, 0),
  );
  expect(transferBytes).toBeGreaterThan(10_000);
  expect(transferBytes).toBeLessThan(50_000);
});

test('a guest recovers from a failed listing and a lost response, and books once', async ({
  page,
  api,
}) => {
  const { owner, url } = await createOwnerWithLink(api);
  await page.route('**/slots', (route) => route.abort(), { times: 1 });
  await page.goto(url);
  await page.getByRole('button', { name: 'Try again' }).click();
  await pickGuestSlot(page, 'Wednesday 12 May', '10:00');
  await fillGuestForm(page, 'Sam Lee', 'retry@example.com');

  await page.route('**/bookings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getConfirmButton(page).click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');
  await getConfirmButton(page).click();

  await expect(page.getByRole('heading', CONFIRMATION)).toBeVisible();
  expect(await owner.listRecords('booking')).toHaveLength(1);
});

test('a link that is switched off while a guest types says "Not accepting bookings"', async ({
  page,
  api,
}) => {
  const { owner, link, url } = await createOwnerWithLink(api);
  await page.goto(url);
  await pickGuestSlot(page, 'Wednesday 12 May', '10:00');
  await fillGuestForm(page, 'Sam Lee', 'late@example.com');

  await owner.submitEdit('updateBookingLink', { active: false }, link.id);
  await getConfirmButton(page).click();

  await expect(page.getByRole('heading', { name: 'Not accepting bookings' })).toBeVisible();
  expect(await owner.listRecords('event')).toEqual([]);
});

test('a guest is asked again when the link was shortened while the form was open', async ({
  page,
  api,
}) => {
  const { owner, link, url } = await createOwnerWithLink(api);
  await page.goto(url);
  await expect(page.getByText('Pick a time with Alex Morgan')).toBeVisible();
  await pickGuestSlot(page, 'Wednesday 12 May', '10:00');
  await fillGuestForm(page, 'Jo Müller', 'info@müller.example');
  await owner.submitEdit('updateBookingLink', { durationMin: 15 }, link.id);
  await getConfirmButton(page).click();

  await expect(page.getByText('The length of this booking has changed.')).toBeVisible();
  await expect(page.getByText('10:00–10:15')).toBeVisible();
  await expect(page.getByText('30 min')).toBeHidden();
  expect(await owner.listRecords('booking')).toEqual([]);
  await getConfirmButton(page).click();
  await expect(page.getByRole('heading', CONFIRMATION)).toBeVisible();
});
