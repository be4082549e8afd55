import {
  getCenter,
  getColumn,
  getHourLineY,
  getPeriodButton,
  seedEvents,
  selectView,
  swipePage,
} from './support/calendar.ts';
import { expect, getButton, reloadApp, syncApp, test } from './support/index.ts';
import { buildSlot, createOffer } from './support/offers.ts';

const VIEWS = ['Day', '3-day', 'Week', 'Month', 'Agenda'];

const seedWeek = seedEvents(
  ['Lab', '2027-05-11T10:00+01:00', '2027-05-11T11:00+01:00'],
  ['Dentist', '2027-05-13T13:00+01:00', '2027-05-13T14:00+01:00'],
  ['Offsite', '2027-05-14', '2027-05-19'],
);

for (const { view, unit, current, next } of [
  { view: 'Day', unit: 'day', current: 'Today', next: 'Tomorrow' },
  { view: '3-day', unit: '3 days', current: '11–13 May', next: '14–16 May' },
  { view: 'Week', unit: 'week', current: 'This week', next: '17–23 May' },
  { view: 'Month', unit: 'month', current: 'This month', next: '1–30 Jun' },
  { view: 'Agenda', unit: 'week', current: '11–17 May', next: '18–24 May' },
]) {
  test(`the ${view} view pages by swipe and by tap, and is remembered`, async ({
    page,
    openApp,
  }) => {
    await openApp({ path: '/calendar', seed: seedWeek });
    const period = getPeriodButton(page);
    await selectView(page, view);
    await expect(period).toHaveAccessibleName(new RegExp(current));
    await swipePage(page, 'next');
    await expect(period).toHaveAccessibleName(new RegExp(next));
    await getButton(page, `Previous ${unit}`).click();
    await expect(period).toHaveAccessibleName(new RegExp(current));
    await expect(page.getByText('Lab', { exact: true }).filter({ visible: true })).toBeInViewport({
      ratio: 0.9,
    });

    await getButton(page, `Next ${unit}`).click();
    await expect(period).toHaveAccessibleName(new RegExp(next));
    await swipePage(page, 'previous');
    await expect(period).toHaveAccessibleName(new RegExp(current));

    await reloadApp(page);
    await expect(page.getByRole('radio', { name: view, exact: true })).toBeChecked();
  });
}

test('a swipe that starts on an event keeps the hours in view and opens nothing', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/calendar',
    now: '2027-05-11T12:00+01:00',
    seed: seedEvents(['Lunch', '2027-05-11T13:00+01:00', '2027-05-11T14:00+01:00']),
  });
  await expect(getButton(page, /^Lunch/)).toBeInViewport();
  const hourY = await getHourLineY(page, '13:00');
  await page.mouse.move(340, hourY + 20);
  await page.mouse.down();
  await page.mouse.move(100, hourY + 20, { steps: 6 });
  await page.mouse.up();
  await expect(getPeriodButton(page)).toHaveAccessibleName(/Tomorrow/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await getHourLineY(page, '13:00')).toBe(hourY);

  await swipePage(page, 'next', (await getCenter(page.getByRole('radio', { name: 'Monday' }))).y);
  await expect(page.getByRole('radio', { name: 'Wednesday 19 May' })).toBeChecked();
});

test('the week has a column for each day and one bar for a multi-day event', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/calendar', seed: seedWeek });
  await selectView(page, 'Week');
  await expect(getColumn(page, 'Tuesday 11 May')).toHaveText('Lab');
  await expect(getColumn(page, 'Thursday 13 May')).toHaveText('Dentist');
  const bar = await getButton(page, 'Offsite, Fri 14 May – Tue 18 May').boundingBox();
  const friday = await getColumn(page, 'Friday 14 May').boundingBox();
  expect(bar.x).toBeCloseTo(friday.x, 0);
  expect(bar.width).toBeCloseTo(friday.width * 3, 0);

  await getButton(page, 'Thursday 13 May, 7h free').click();
  await expect(page.getByRole('radio', { name: 'Thursday 13 May' })).toBeChecked();
});

test('the month counts the events that do not fit, and a tap opens the day', async ({
  page,
  openApp,
}) => {
  const calls = [10, 11, 12, 13, 14, 15].map((hour) => [
    `Call${hour}`,
    `2027-05-20T${hour}:00Z`,
    `2027-05-20T${hour}:30Z`,
  ]);
  await openApp({ path: '/calendar', seed: seedEvents(...calls) });
  await selectView(page, 'Month');
  const day = getButton(page, 'Thursday 20 May, 6 events');
  await expect(day).toContainText('+3');
  await expect(page.getByText(/^Call/)).toHaveText(['Call10', 'Call11', 'Call12']);
  await day.click();
  await expect(getButton(getColumn(page, 'Thursday 20 May'), /^Call/)).toHaveCount(6);
});

test('the agenda omits empty days, reaches months ahead and has an empty state', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/calendar' });
  await selectView(page, 'Agenda');
  await expect(page.getByText('Nothing coming up')).toBeVisible();

  await account.createEvent({ title: 'Wedding', start: '2028-02-05', end: '2028-02-06' });
  await syncApp(page);
  await expect(page.getByRole('heading')).toHaveText(['May 2027', 'Today', 'Sat 5 Feb 2028']);
  await getButton(page, 'Wedding, All day').click();
  await expect(page.getByRole('dialog')).toContainText('Saturday 5 February');
});

test('every view shows a due date, which opens its task', async ({ page, openApp }) => {
  await openApp({
    path: '/calendar',
    seed: async (account) => {
      await account.createTask({ title: 'Essay', due: '2027-05-11' });
      await account.createTask({ title: 'Finished', due: '2027-05-11', status: 'done' });
    },
  });
  for (const view of VIEWS) {
    await selectView(page, view);
    const name = view === 'Month' ? 'Tuesday 11 May, No events, 1 due' : 'Due: Essay';
    await expect(getButton(page, name), view).toBeVisible();
  }
  await getButton(page, 'Due: Essay').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Essay');
});

test('a day whose events are hidden is not called empty', async ({ page, openApp }) => {
  await openApp({
    path: '/calendar',
    seed: async (account) => {
      await seedWeek(account);
      const [calendar] = await account.listRecords('calendar');
      await account.submitEdit('updateCalendar', { visible: false }, calendar.id);
    },
  });
  await expect(page.getByText('Events are hidden')).toBeVisible();
  await expect(page.getByText('Nothing on this day')).toBeHidden();
});

test('every view shows held times', async ({ page, openApp }) => {
  await openApp({ path: '/calendar', seed: createOffer });
  for (const view of VIEWS) {
    await selectView(page, view);
    const hold =
      view === 'Month'
        ? page.getByText(/Held\sfor\sSam/).first()
        : getButton(page, 'Held for Sam, 11:00–11:30');
    await expect(hold, view).toBeVisible();
  }
});

test('a held time and an event at the same time can both be opened', async ({ page, openApp }) => {
  await openApp({
    path: '/calendar',
    seed: async (account) => {
      await createOffer(account);
      await account.createEvent({
        title: 'Webinar',
        busy: false,
        ...buildSlot(11, '10:30', '12:00'),
      });
    },
  });

  await getButton(page, /^Webinar/).click();
  await expect(page.getByRole('dialog', { name: 'Event' })).toContainText('Webinar');
  await getButton(page, 'Close').click();
  await getButton(page, 'Held for Sam, 11:00–11:30').click();
  await expect(page.getByText('Which time did they pick?')).toBeVisible();
});

/** Checks in each view that the only event is on `date`. The selected date is the day before. */
async function expectEventOnlyOn(page, { title, date, shortDate }) {
  const event = getButton(page, new RegExp(`^${title}`));
  await selectView(page, 'Day');
  await expect(event).toHaveCount(0);
  for (const view of ['3-day', 'Week', 'Month']) {
    await selectView(page, view);
    const bar = await (view === 'Month' ? page.getByText(title) : event).boundingBox();
    const day = await getButton(page, new RegExp(`^${date}`)).boundingBox();
    expect(Math.abs(bar.x - day.x), view).toBeLessThan(2);
    expect(Math.abs(bar.width - day.width), view).toBeLessThan(3);
  }
  await selectView(page, 'Agenda');
  await expect(event).toHaveCount(1);
  await expect(page.getByRole('heading').last()).toHaveText(shortDate);
}

test('an all-day event stays on its date in every view and zone', async ({ page, openApp }) => {
  const account = await openApp({
    path: '/calendar?date=2027-06-14',
    timeZone: 'America/Los_Angeles',
    seed: seedEvents(['Holiday', '2027-06-15', '2027-06-16']),
  });
  const expected = { title: 'Holiday', date: 'Tuesday, June 15', shortDate: 'Tue, Jun 15' };
  await expectEventOnlyOn(page, expected);

  // The marker shows when the change of zone has reached the app.
  const marker = await account.createEvent({
    title: 'Marker',
    start: '2027-06-14T08:00Z',
    end: '2027-06-14T09:00Z',
  });
  await account.updateUser({ timeZone: 'Asia/Tokyo' });
  await syncApp(page);
  await expect(getButton(page, `${marker.title}, 17:00–18:00`)).toBeVisible();
  await expectEventOnlyOn(page, expected);
});

for (const [form, start, end] of [
  ['an all-day', '2027-08-20', '2027-08-21'],
  ['a midnight-to-midnight', '2027-08-19T14:00Z', '2027-08-20T14:00Z'],
]) {
  test(`${form} event shows on, and takes, only its own day`, async ({ page, openApp }) => {
    await openApp({
      path: '/calendar?date=2027-08-19',
      timeZone: 'Australia/Brisbane',
      seed: seedEvents(['Away', start, end]),
    });
    await expectEventOnlyOn(page, {
      title: 'Away',
      date: 'Friday 20 August',
      shortDate: 'Fri 20 Aug',
    });
    await selectView(page, '3-day');
    await expect(getButton(page, /day \d+ August/)).toContainText(['8h free', 'Full', '8h free']);
  });
}

test('the header opens Calendars', async ({ page, openApp }) => {
  await openApp({ path: '/calendar' });
  await getButton(page, 'Calendars').click();
  await expect(page).toHaveURL(/\/calendars/);
});

test('a column counts the overlapping events that it has no room for, and lists them', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/calendar',
    seed: seedEvents(
      ['Workshop', '2027-05-11T10:00+01:00', '2027-05-11T13:00+01:00'],
      ['Standup', '2027-05-11T10:00+01:00', '2027-05-11T11:00+01:00'],
      ['Interview', '2027-05-11T10:30+01:00', '2027-05-11T11:30+01:00'],
    ),
  });
  const tiles = getColumn(page, 'Tuesday 11 May').getByRole('button');
  await expect(tiles).toHaveText(['Workshop', 'Standup', 'Interview']);

  await selectView(page, 'Week');
  await expect(tiles).toHaveText(['Workshop', '+2']);
  await getButton(page, '2 more, 10:00–11:30').click();
  const list = page.getByRole('dialog', { name: 'Tuesday 11 May' });
  await expect(getButton(list, /\d\d:\d\d$/)).toContainText(['Standup', 'Interview']);

  await getButton(list, /^Interview/).click();
  await expect(page.getByRole('dialog', { name: 'Event' })).toContainText('Interview');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
