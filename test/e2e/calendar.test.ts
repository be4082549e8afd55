import { randomUUID } from 'node:crypto';

import {
  getCenter,
  getColumn,
  getHourLineY,
  getPeriodButton,
  seedEvents,
  selectView,
} from './support/calendar.ts';
import { expect, getButton, test } from './support/index.ts';

test('the first visit, hours after the launch, shows the current hour', async ({
  page,
  openApp,
  api,
}) => {
  await openApp({
    seed: seedEvents(['Concert', '2027-05-11T21:00+01:00', '2027-05-11T22:00+01:00']),
  });
  const column = page.getByRole('group', { name: 'Tuesday 11 May', includeHidden: true }).first();
  await expect(column).toBeAttached();
  await api.setClock('2027-05-11T20:00:00+01:00');
  await expect(page.getByLabel(/^Now.*20:00/)).toBeAttached();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(column.getByRole('button', { name: /^Concert/ })).toBeInViewport();
});

test('overlapping events sit side by side under the all-day row and the now line', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/calendar',
    seed: seedEvents(
      ['Lab', '2027-05-11T10:00+01:00', '2027-05-11T11:30+01:00'],
      ['Call', '2027-05-11T11:00+01:00', '2027-05-11T12:00+01:00'],
      ['Birthday', '2027-05-11', '2027-05-12'],
    ),
  });
  await expect(page.getByRole('group', { name: 'All-day events' })).toContainText('Birthday');
  await expect(getButton(page, 'Call, 11:00–12:00')).toBeInViewport();
  const lab = await getButton(page, 'Lab, 10:00–11:30').boundingBox();
  const call = await getButton(page, 'Call, 11:00–12:00').boundingBox();
  expect(call.x).toBeCloseTo(lab.x + lab.width, 0);
  expect(call.y).toBeCloseTo(await getHourLineY(page, '11:00'), 0);
  const { y: nowY } = await getCenter(page.getByRole('img', { name: 'Now, 09:00' }));
  expect(nowY).toBeCloseTo(await getHourLineY(page, '09:00'), 0);
});

test('the arrows, the week strip, the date picker and Today change the day', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/calendar',
    seed: seedEvents(['Night train', '2027-05-11T22:00+01:00', '2027-05-12T07:00+01:00']),
  });
  const train = getButton(page, 'Night train, Tue 11 May 22:00 – Wed 12 May 07:00');
  await getButton(page, 'Next day').click();
  await expect(page.getByRole('radio', { name: 'Wednesday 12 May' })).toBeChecked();
  await expect(train).toBeInViewport();

  await page.getByRole('radio', { name: 'Thursday 13 May' }).click();
  await expect(page.getByText('Nothing on this day')).toBeVisible();

  await getPeriodButton(page).click();
  await getButton(page, 'Next month').click();
  await page.getByRole('radio', { name: 'Tuesday 1 June' }).click();
  await expect(page.getByRole('heading', { name: 'June 2027' })).toBeVisible();
  await getButton(page, 'Previous day').click();
  await expect(getPeriodButton(page)).toHaveAccessibleName(/Mon 31 May/);

  await getButton(page, 'Go to today').click();
  await expect(page.getByRole('radio', { name: 'Tuesday 11 May' })).toBeChecked();
  await expect(train).toBeVisible();
});

for (const { date, offset, notice } of [
  { date: '2027-03-28', offset: '+01:00', notice: 'Clocks go forward' },
  { date: '2027-10-31', offset: '+00:00', notice: 'Clocks go back' },
]) {
  test(`an event on the DST day ${date} lines up with its hour`, async ({ page, openApp }) => {
    await openApp({
      path: `/calendar?date=${date}`,
      seed: seedEvents(['Brunch', `${date}T11:00${offset}`, `${date}T12:00${offset}`]),
    });
    const brunch = getButton(page, 'Brunch, 11:00–12:00');
    for (const view of ['Day', '3-day', 'Week']) {
      await selectView(page, view);
      await expect(brunch).toBeInViewport();
      expect((await brunch.boundingBox()).y).toBeCloseTo(await getHourLineY(page, '11:00'), 0);
      await expect(page.getByText(notice)).toBeVisible();
    }
  });
}

test('an event over midnight is split between its two columns', async ({ page, openApp }) => {
  await openApp({
    path: '/calendar',
    seed: seedEvents(['Night train', '2027-05-11T22:00+01:00', '2027-05-12T07:00+01:00']),
  });
  await selectView(page, 'Week');
  const evening = await getButton(getColumn(page, 'Tuesday 11 May'), /^Night train/).boundingBox();
  const morning = await getButton(
    getColumn(page, 'Wednesday 12 May'),
    /^Night train/,
  ).boundingBox();
  expect(evening.y).toBeCloseTo(await getHourLineY(page, '22:00'), 0);
  expect(morning.y + morning.height).toBeCloseTo(await getHourLineY(page, '07:00'), 0);
  expect(morning.height / evening.height).toBeCloseTo(3.5);

  await selectView(page, 'Agenda');
  await expect(getButton(page, /^Night train/)).toContainText(['22:00', 'Until07:00']);
});

test('deleting an event asks first', async ({ page, openApp }) => {
  const account = await openApp({
    path: '/calendar',
    seed: seedEvents(['Lab', '2027-05-11T10:00+01:00', '2027-05-11T11:00+01:00']),
  });
  await getButton(page, 'Lab, 10:00–11:00').click();
  const details = page.getByRole('dialog', { name: 'Event', exact: true });
  await getButton(details, 'Delete').click();
  await getButton(page, 'Cancel').click();
  expect(await account.listRecords('event')).toHaveLength(1);

  await getButton(details, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: 'Delete this event?' }), 'Delete').click();
  await expect(page.getByText('Nothing on this day')).toBeVisible();
  await expect.poll(() => account.listRecords('event')).toEqual([]);
});

test('Mark done completes a goal block, and Undo reopens it', async ({ page, openApp }) => {
  const block = {
    id: randomUUID(),
    start: '2027-05-11T09:00+01:00',
    end: '2027-05-11T10:00+01:00',
  };
  const account = await openApp({
    path: '/calendar',
    seed: async (account) => {
      const goal = await account.createGoal({ title: 'Run' });
      await account.submitEdit('scheduleBlocks', { goalId: goal.id, blocks: [block] }, block.id);
    },
  });
  await getButton(page, 'Run, 09:00–10:00, Planned').click();
  await getButton(page, 'Mark done').click();
  await expect(getButton(page, /^Run, 09:00–.*, Done$/)).toBeVisible();
  await expect.poll(() => account.listRecords('block')).toMatchObject([{ status: 'completed' }]);

  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Run, 09:00–10:00, Planned')).toBeVisible();
  await expect.poll(() => account.listRecords('block')).toMatchObject([{ status: 'approved' }]);
});
