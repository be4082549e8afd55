import {
  dragWithMouse,
  dragWithTouch,
  getCenter,
  getColumn,
  getHourLineY,
  getPeriodButton,
  seedEvents,
  selectView,
  startMouseDrag,
} from './support/calendar.ts';
import { expect, getButton, pickTime, test } from './support/index.ts';

const seedLab = seedEvents(['Lab', '2027-05-11T10:00+01:00', '2027-05-11T11:00+01:00']);

async function getGridPoint(page, time, offsetY = 0) {
  await expect(page.getByText('13:00', { exact: true })).toBeInViewport();
  return { x: 220, y: (await getHourLineY(page, time)) + offsetY };
}

test.describe('a long press on empty space', () => {
  test('creates an event at that half hour', async ({ page, openApp }) => {
    await openApp({ path: '/calendar?date=2027-05-13' });
    await dragWithMouse(page, await getGridPoint(page, '13:00', -10));
    await getButton(page, 'New event 12:30–13:30').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Lunch');
    await getButton(page, 'Save').click();
    await expect(
      getButton(getColumn(page, 'Thursday 13 May'), 'Lunch, 12:30–13:30'),
    ).toBeInViewport();
  });

  test('creates a block for a task, which Undo removes', async ({ page, openApp }) => {
    const account = await openApp({
      path: '/calendar',
      seed: (account) => account.createTask({ title: 'Essay', estimateMin: 45 }),
    });
    await dragWithMouse(page, await getGridPoint(page, '13:00', 5));
    await getButton(page, 'Essay 13:00–13:45 · Task').click();
    await expect(getButton(page, 'Essay, 13:00–13:45, Planned')).toBeVisible();
    await expect.poll(() => account.listRecords('task')).toMatchObject([{ status: 'scheduled' }]);

    await getButton(page, 'Undo').click();
    await expect.poll(() => account.listRecords('task')).toMatchObject([{ status: 'todo' }]);
    expect(await account.listRecords('event')).toEqual([]);
  });

  test('followed by a drag sets the length of a goal’s block', async ({ page, openApp }) => {
    await openApp({ path: '/calendar', seed: (account) => account.createGoal({ title: 'Run' }) });
    await dragWithTouch(
      page,
      await getGridPoint(page, '11:00', 5),
      await getGridPoint(page, '13:00'),
    );
    await getButton(page, 'Run 11:00–13:00 · Goal').click();
    await expect(getButton(page, 'Run, 11:00–13:00, Planned')).toBeVisible();
  });
});

test('the + button offers a block only the time that is free', async ({ page, openApp }) => {
  await openApp({
    path: '/calendar',
    seed: (account) =>
      Promise.all([seedLab(account), account.createTask({ title: 'Essay', estimateMin: 90 })]),
  });
  await getButton(page, 'Add an event or a block').click();
  await expect(getButton(page, 'Essay 09:00–10:00 · Task 1h of 1h 30m fits')).toBeVisible();
  await pickTime(page, 'Time', '10:30');
  await expect(getButton(page, 'Essay 11:00–12:30 · Task')).toBeVisible();
  await pickTime(page, 'Time', '07:00');
  await expect(page.getByText('This time has passed.')).toBeVisible();
  await expect(getButton(page, /^Essay/)).toHaveCount(0);
});

test.describe('dragging an event', () => {
  test('snaps to a quarter hour on another day, and Undo moves it back', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({ path: '/calendar', seed: seedLab });
    await selectView(page, '3-day');
    const { y } = await getGridPoint(page, '13:00', -11);
    const { x } = await getCenter(getColumn(page, 'Wednesday 12 May'));
    await dragWithMouse(page, await getCenter(getButton(page, /^Lab/)), { x, y });
    await expect(page.getByText('Moved: Tomorrow, 12:15–13:15.')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect
      .poll(() => account.listRecords('event'))
      .toMatchObject([{ start: '2027-05-12T11:15:00.000Z', end: '2027-05-12T12:15:00.000Z' }]);

    await getButton(page, 'Undo').click();
    await expect
      .poll(() => account.listRecords('event'))
      .toMatchObject([{ start: '2027-05-11T09:00:00.000Z', end: '2027-05-11T10:00:00.000Z' }]);
  });

  test('by touch onto another event warns about the overlap', async ({ page, openApp }) => {
    await openApp({
      path: '/calendar',
      seed: seedEvents(
        ['Lab', '2027-05-11T10:00+01:00', '2027-05-11T11:00+01:00'],
        ['Lunch', '2027-05-11T12:30+01:00', '2027-05-11T13:30+01:00'],
      ),
    });
    await dragWithTouch(
      page,
      await getGridPoint(page, '10:00', 20),
      await getGridPoint(page, '12:00', 20),
    );
    await expect(page.getByText('Moved: Today, 12:00–13:00. It overlaps “Lunch”.')).toBeVisible();
  });

  test('keeps its wall-clock time when it crosses a clock change', async ({ page, openApp }) => {
    const account = await openApp({
      path: '/calendar?date=2027-10-30',
      seed: seedEvents(['Swim', '2027-10-30T10:00+01:00', '2027-10-30T11:00+01:00']),
    });
    await selectView(page, '3-day');
    const { y } = await getGridPoint(page, '10:00', 20);
    await dragWithMouse(page, { x: 110, y }, { x: 215, y });
    await expect
      .poll(() => account.listRecords('event'))
      .toMatchObject([{ start: '2027-10-31T10:00:00.000Z' }]);
  });

  test('scrolls at the bottom edge and turns the page at the side', async ({ page, openApp }) => {
    const account = await openApp({ path: '/calendar', seed: seedLab });
    await startMouseDrag(page, await getGridPoint(page, '10:00', 2), { x: 300, y: 760 });
    await expect.poll(() => getHourLineY(page, '22:00').catch(() => Infinity)).toBeLessThan(640);
    await page.mouse.move(300, 500);
    const y = (await getHourLineY(page, '18:00')) + 2;
    await page.mouse.move(382, y);
    await getColumn(page, 'Wednesday 12 May').waitFor();
    await page.mouse.move(220, y);
    await page.mouse.up();
    await expect(getPeriodButton(page)).toHaveAccessibleName(/Tomorrow/);
    await expect
      .poll(() => account.listRecords('event'))
      .toMatchObject([{ start: '2027-05-12T17:00:00.000Z' }]);
  });
});
