import {
  expect,
  getButton,
  getButtonContaining,
  pickTime,
  setOffline,
  test,
} from './support/index.ts';

const FRIDAY_MORNING = '2027-05-14T06:30:00Z';
const HOLIDAY = {
  title: 'Holiday in Crete',
  allDay: true,
  busy: false,
  start: '2027-05-17',
  end: '2027-05-20',
};

test('a short Friday and a lunch break are set in Settings, and an invalid break is not saved', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/settings', now: FRIDAY_MORNING });
  await getButtonContaining(page, 'Working hours').click();
  await pickTime(page, 'Day ends', '15:00');
  await page.getByRole('switch', { name: 'Daily break' }).click();
  await getButton(page, /^Friday hours/).click();
  await pickTime(page, 'Until', '12:00');
  await getButton(page, 'Done').last().click();
  await expect(page.getByRole('dialog', { name: 'Friday hours' })).toBeHidden();
  await pickTime(page, 'Break ends', '16:00');

  await expect(page.getByRole('alert')).toContainText('Choose a break inside your working hours.');
  await expect
    .poll(() => account.listRecords('user'))
    .toMatchObject([
      {
        workEnd: '15:00',
        dayHours: { fri: { start: '09:00', end: '12:00' } },
        breakHours: { start: '12:30', end: '13:30' },
      },
    ]);
});

test('a holiday is asked about once, and the answer given offline takes its days', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    now: '2027-05-14T18:00:00Z',
    seed: (owner) => owner.createEvent(HOLIDAY),
  });
  await expect(page.getByText('8h free Monday')).toBeVisible();
  await page.getByRole('tab', { name: 'Share' }).click();
  await expect(page.getByText(HOLIDAY.title).filter({ visible: true }).nth(1)).toBeVisible();
  await setOffline(page, true);
  await getButton(page, 'I’m away').last().click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByText('Away Monday')).toBeVisible();
  await expect(page.getByText('Are you away?')).toHaveCount(0);
  await setOffline(page, false);
  await expect
    .poll(async () => Object.values((await account.listRecords('user'))[0].awayAnswers))
    .toEqual([true]);
  expect(await account.listRecords('event')).toMatchObject([{ busy: false }]);
});

test('Home labels a day off, and an all-day event opens with its away switch', async ({
  page,
  openApp,
}) => {
  const event = { ...HOLIDAY, title: 'Design fair', start: '2027-05-15', end: '2027-05-16' };
  await openApp({ now: '2027-05-15T07:00:00Z', seed: (owner) => owner.createEvent(event) });
  await expect(page.getByText('Day off')).toBeVisible();
  await getButtonContaining(page, 'Design fair').click();
  await page.getByRole('switch', { name: 'I’m away' }).click();
  await expect(page.getByText('You’re away')).toBeAttached();
});
