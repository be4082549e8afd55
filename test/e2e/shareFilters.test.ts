import { completeShare, expect, getButton, reloadApp, test } from './support/index.ts';
import {
  expectSelectedSlots,
  getSlot,
  listSelectedSlots,
  selectDays,
  selectDuration,
  selectRadio,
  selectRecipientCity,
  toggleHours,
} from './support/sharePicker.ts';

function getDayHeadings(page) {
  return page.getByRole('group').getByRole('heading');
}

test('each range lists its weekdays, and weekends only when switched on', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/share' });
  const headings = getDayHeadings(page);
  await expect(headings).toHaveText([
    'Today',
    'Wed 12 May',
    'Thu 13 May',
    'Fri 14 May',
    'Mon 17 May',
  ]);
  await selectDays(page, 'Today');
  await expect(headings).toHaveText(['Today']);
  await selectDays(page, 'Tomorrow');
  await expect(headings).toHaveText(['Wed 12 May']);
  await selectDays(page, 'Next week');
  const weekdays = ['Mon 17 May', 'Tue 18 May', 'Wed 19 May', 'Thu 20 May', 'Fri 21 May'];
  await expect(headings).toHaveText(weekdays);
  await toggleHours(page, 'Include days off');
  await expect(headings).toHaveText([...weekdays, 'Sat 22 May', 'Sun 23 May']);
});

test('a custom range ends at most 60 days after it starts', async ({ page, openApp }) => {
  await openApp({ path: '/share' });
  await selectDays(page, 'Pick dates');
  await selectRadio(page, 'Wednesday 12 May');
  await getButton(page, 'Next month').click();
  await getButton(page, 'Next month').click();
  await expect(page.getByRole('radio', { name: 'Sunday 11 July' })).toBeDisabled();
  await expect(page.getByText('Add a last day, for up to 60 days.')).toBeVisible();
  await selectRadio(page, 'Saturday 10 July');
  await getButton(page, 'Show 12 May – 10 Jul').click();
  await expect(getButton(page, 'Days, 12 May – 10 Jul')).toBeVisible();
});

test('a Saturday evening with a custom duration needs no weekends switch', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/share' });
  await selectDays(page, 'Pick dates');
  await selectRadio(page, 'Saturday 15 May');
  await getButton(page, 'Show Sat 15 May').click();
  await toggleHours(page, 'Evening');
  await selectDuration(page, 'Another length');
  await selectRadio(page, '2h');
  await getButton(page, 'Done').click();
  await expectSelectedSlots(page, ['Sat 15 May, 18:00–20:00']);
});

test('the duration is remembered, while hours, weekends and zone reset', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/share' });
  await selectDuration(page, '45 min');
  await toggleHours(page, 'Evening', 'Include days off');
  await selectRecipientCity(page, 'Boston');
  await getButton(page, 'Send these 3').click();
  await completeShare(page);
  await getButton(page, 'Send times to someone else').click();

  await expect(getButton(page, 'Hours, Working hours')).toBeVisible();
  await expect(getButton(page, 'Their zone')).toBeVisible();
  await expect(getButton(page, 'Length, 45 min')).toBeVisible();
  await reloadApp(page);
  await expect(getButton(page, 'Length, 45 min')).toBeVisible();
});

test('a recipient zone adds their time and keeps the preselection out of their night', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/share?date=2027-05-12' });
  await selectRecipientCity(page, 'San Francisco');
  await expect(page.getByText('San Francisco is 8h behind you')).toBeVisible();
  await expect(getSlot(page, '09:00–09:30, 01:00 their time, Night for them')).toContainText(
    '01:00',
  );
  const daytimeSlot = expect.stringMatching(/, 0[78]:\d\d their time$/);
  expect(await listSelectedSlots(page)).toEqual([daytimeSlot, daytimeSlot, daytimeSlot]);

  await getButton(page, 'Try evening').click();
  await expect(getSlot(page, '18:00–18:30, 10:00 their time')).toBeVisible();

  await selectRecipientCity(page, 'Tokyo');
  await expect(getSlot(page, '18:00–18:30, Thu 02:00 their time')).toBeVisible();
  await expect(page.getByText('Your free times are all at night for them.')).toBeVisible();
  await expectSelectedSlots(page, []);

  await getButton(page, 'Their zone, Tokyo').click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, 'Send these 3')).toBeVisible();
  await expect(getSlot(page, 'their time')).toHaveCount(0);
});

for (const change of ['Try next week', 'Make it 15 min', 'Try evening', 'Include days off']) {
  test(`"${change}" gives slots in a fully booked week`, async ({ page, openApp }) => {
    await openApp({
      path: '/share',
      seed: (account) =>
        account
          .createEvent({
            title: 'Fair',
            start: '2027-05-11T09:00:00+01:00',
            end: '2027-05-14T16:30:00+01:00',
          })
          .then(() =>
            account.createEvent({
              title: 'Offsite',
              start: '2027-05-17T09:00:00+01:00',
              end: '2027-05-17T17:00:00+01:00',
            }),
          ),
    });
    const card = page.getByRole('group', { name: 'No free time that fits' });
    await expect(getButton(page, 'Send')).toBeDisabled();
    await card.getByRole('button', { name: change }).click();
    await expect(card).toBeHidden();
    await expect(getButton(page, /^Send (this time|these \d)$/)).toBeEnabled();
  });
}

test('times for a friend take three taps from Home, and read as a chat message', async ({
  page,
  openApp,
}) => {
  await openApp({ seed: (account) => account.updateUser({ clockFormat: '12h' }) });
  await getButton(page, 'Send open times').click();
  await selectRadio(page, 'Friends');
  await getButton(page, 'Send these 3').click();
  expect(await completeShare(page)).toBe('Wed 6pm, Thu 8pm or Sat 10am?');

  await getButton(page, 'Done').click();
  await getButton(page, 'Send open times').click();
  await expect(page.getByRole('radio', { name: 'Work' })).toBeChecked();
  await getButton(page, 'Send these 3').click();
  expect(await completeShare(page)).toContain('Would any of these work for you?');
});

test('a recent person brings back their zone, length and style', async ({ page, openApp }) => {
  const account = await openApp({ path: '/share' });
  await selectDuration(page, '45 min');
  await selectRecipientCity(page, 'New York');
  await getButton(page, 'Preview').click();
  await selectRadio(page, 'Their time');
  await getButton(page, 'Send').click();
  await completeShare(page);
  await page.getByRole('textbox', { name: 'Who did it go to?' }).fill('Dana');
  await getButton(page, 'Send times to someone else').click();
  await selectDuration(page, '15 min');
  await getButton(page, 'Preview').click();
  await selectRadio(page, 'Standard');
  await getButton(page, 'Close').click();

  await page.getByRole('checkbox', { name: 'Times for Dana' }).click();
  await expect(getButton(page, 'Length, 45 min')).toBeVisible();
  await getButton(page, 'Send these 3').click();
  expect(await completeShare(page)).toMatch(/\n\w+, May \d+, [\d:]+–[\d:]+ AM ET\n/);
  await expect
    .poll(() => account.listRecords('slotOffer'))
    .toMatchObject([{ label: 'Dana' }, { label: 'Dana' }]);
});
