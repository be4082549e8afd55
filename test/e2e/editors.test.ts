import {
  clickButton,
  expect,
  pickDate,
  pickDuration,
  pickOption,
  pickTime,
  setOffline,
  test,
} from './support/index.ts';
import { openBoard, selectMenuAction } from './support/life.ts';

const REVIEW = {
  title: 'Design review',
  start: '2027-05-11T10:00:00+01:00',
  end: '2027-05-11T11:00:00+01:00',
};

function getTitleField(page) {
  return page.getByRole('textbox', { name: 'Title' });
}

async function listBlockStarts(account) {
  const blocks = await account.listRecords('block');
  return blocks
    .filter(({ status }) => status === 'approved')
    .map(({ start }) => start)
    .sort();
}

test.describe('goal editor', () => {
  test('acceptance 3: Find time proposes two 60-minute slots inside the windows', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({ path: '/life' });
    await clickButton(page, 'Add goal');
    await getTitleField(page).fill('Run');
    await pickDuration(page, 'Weekly target', 120);
    await pickDuration(page, 'Session length', 60);
    await page.getByRole('checkbox', { name: 'Evening' }).click();
    await clickButton(page, 'Find time');

    await expect(page.getByRole('switch')).toHaveCount(2);
    await expect(page.getByRole('switch', { name: 'Today, 17:00–18:00' })).toBeChecked();
    await expect(page.getByRole('switch', { name: 'Thu 13 May, 17:00–18:00' })).toBeChecked();
    expect(await account.listRecords('goal')).toEqual([]);

    await clickButton(page, 'Add 2 sessions');
    await expect(page.getByRole('button', { name: 'Run This week is covered' })).toBeVisible();
    await expect
      .poll(() => listBlockStarts(account))
      .toEqual(['2027-05-11T16:00:00.000Z', '2027-05-13T16:00:00.000Z']);
  });

  test('a full week offers next week and shorter sessions that fit', async ({ page, openApp }) => {
    const account = await openApp({
      path: '/life',
      seed: async (account) => {
        await account.createGoal({ title: 'Read', weeklyTargetMin: 60, sessionMin: 60 });
        await account.createEvent({ ...REVIEW, end: '2027-05-16T20:00:00+01:00' });
      },
    });
    await clickButton(page, 'Find time for Read');
    await expect(page.getByText('No free time that fits')).toBeVisible();
    const nextWeek = page.getByRole('group', { name: 'Next week' });
    await expect(nextWeek.getByRole('switch')).toHaveAccessibleName('Mon 17 May, 09:00–10:00');

    await clickButton(page, '45 min sessions');
    await expect(page.getByRole('switch', { name: 'Today, 09:00–09:45' })).toBeChecked();
    await nextWeek.getByRole('switch').click();
    await clickButton(page, 'Add 1 session');
    await expect.poll(() => listBlockStarts(account)).toEqual(['2027-05-11T08:00:00.000Z']);
    expect(await account.listRecords('goal')).toMatchObject([{ sessionMin: 60 }]);
  });

  test('deleting a goal asks first and removes its future sessions', async ({ page, openApp }) => {
    const account = await openApp({
      path: '/life',
      seed: (account) => account.createGoal({ title: 'Run', windows: ['evening'] }),
    });
    await clickButton(page, 'Find time for Run');
    await clickButton(page, 'Add 2 sessions');
    await expect.poll(() => account.listRecords('event')).toHaveLength(2);

    await clickButton(page, /^Run/);
    await clickButton(page, 'Edit goal');
    await clickButton(page, 'Delete goal');
    await expect(page.getByRole('dialog', { name: 'Delete this goal?' })).toBeVisible();
    await clickButton(page, 'Delete');
    await expect(page.getByText('No goals yet')).toBeVisible();
    await expect.poll(() => account.listRecords('event')).toEqual([]);
  });
});

test.describe('task editor', () => {
  test('saves every field', async ({ page, openApp }) => {
    const account = await openApp({
      path: '/task',
      seed: (account) => account.createGoal({ title: 'Pass statistics' }),
    });
    await getTitleField(page).fill('  Problem set ');
    await pickDuration(page, 'Estimate', 45);
    await pickDate(page, 'Due date', '2027-05-14');
    await pickTime(page, 'Due time', '18:30');
    await page.getByRole('button', { name: 'More options' }).click();
    await pickDate(page, 'Start date', '2027-05-13');
    await pickOption(page, 'Goal', 'Pass statistics');
    await page.getByRole('textbox', { name: 'Notes' }).fill('Chapter 4');
    await clickButton(page, 'Save');

    const [goal] = await account.listRecords('goal');
    await expect
      .poll(() => account.listRecords('task'))
      .toMatchObject([
        {
          title: 'Problem set',
          estimateMin: 45,
          due: '2027-05-14T17:30:00.000Z',
          startDate: '2027-05-13',
          goalId: goal.id,
          notes: 'Chapter 4',
        },
      ]);
  });

  test('shows the error of an invalid title and keeps what was typed', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({ path: '/task' });
    await page.getByRole('textbox', { name: 'Notes' }).fill('Bring the form');
    await clickButton(page, 'Save');
    await expect(page.getByText('Add a title.')).toBeInViewport();

    await getTitleField(page).fill('x'.repeat(201));
    await clickButton(page, 'Schedule it');
    await expect(page.getByText('Use at most 200 characters.')).toBeVisible();
    await expect(getTitleField(page)).toHaveValue('x'.repeat(201));
    await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Bring the form');
    expect(await account.listRecords('task')).toEqual([]);
  });

  test('leaving asks only when the form has changed', async ({ page, openApp }) => {
    await openApp({ path: '/life' });
    await selectMenuAction(page, 'Add to Life', 'Add task');
    await clickButton(page, 'Back');
    await selectMenuAction(page, 'Add to Life', 'Add task');
    await getTitleField(page).fill('Essay');
    await clickButton(page, 'Back');
    await clickButton(page, 'Keep editing');
    await expect(getTitleField(page)).toHaveValue('Essay');

    await clickButton(page, 'Back');
    await clickButton(page, 'Discard');
    await expect(page.getByRole('heading', { name: 'Life' })).toBeVisible();
  });

  test('Schedule it works offline on an unsaved task and warns of a late slot', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({
      path: '/task',
      seed: (account) => account.createEvent(REVIEW),
    });
    await getTitleField(page).fill('Budget');
    await setOffline(page, true);
    await pickDuration(page, 'Estimate', 60);
    await pickDate(page, 'Due date', '2027-05-11');
    await clickButton(page, 'Schedule it');

    const warning = page.getByText('This time is after the task is due.');
    await expect(page.getByRole('radio', { name: 'Today, 11:15–12:15' })).toBeChecked();
    await expect(warning).toBeHidden();
    await page.getByRole('radio', { name: 'Tomorrow, 09:00–10:00' }).click();
    await expect(warning).toBeVisible();
    await clickButton(page, 'Add to calendar');

    await setOffline(page, false);
    await expect.poll(() => listBlockStarts(account)).toEqual(['2027-05-12T08:00:00.000Z']);
    expect(await account.listRecords('task')).toMatchObject([
      { title: 'Budget', status: 'scheduled' },
    ]);
  });

  test('Unschedule frees the time of a scheduled task', async ({ page, openApp }) => {
    const account = await openApp({
      path: '/life',
      seed: (account) => account.createTask({ title: 'Budget' }),
    });
    await openBoard(page, 'Personal');
    await clickButton(page, /^Budget/);
    await clickButton(page, 'Schedule it');
    await clickButton(page, 'Add to calendar');
    await expect.poll(() => listBlockStarts(account)).toEqual(['2027-05-11T08:00:00.000Z']);

    await page.getByRole('radio', { name: 'Scheduled' }).click();
    await clickButton(page, /^Budget/);
    await clickButton(page, 'Unschedule');
    await expect.poll(() => account.listRecords('task')).toMatchObject([{ status: 'todo' }]);
    expect(await account.listRecords('event')).toEqual([]);
  });

  test('a link to a missing task offers the way back', async ({ page, openApp }) => {
    await openApp({ path: '/task?taskId=00000000-0000-4000-8000-000000000000' });
    await expect(page.getByText('This is no longer here')).toBeVisible();
    await clickButton(page, 'Go back');
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
});

test.describe('event editor', () => {
  test('names a conflict and refuses an end equal to the start', async ({ page, openApp }) => {
    const account = await openApp({
      path: '/event',
      seed: (account) => account.createEvent(REVIEW),
    });
    await getTitleField(page).fill('Dentist');
    await pickTime(page, 'Start time', '10:30');
    await expect(page.getByRole('button', { name: 'End time, 11:30' })).toBeVisible();
    await expect(page.getByText('Overlaps “Design review” (10:00–11:00)')).toBeVisible();

    await pickTime(page, 'End time', '10:30');
    await clickButton(page, 'Save');
    await expect(page.getByText('The end must be after the start.')).toBeVisible();

    await page.getByRole('radio', { name: '30 min' }).click();
    await clickButton(page, 'Save');
    await expect
      .poll(() => account.listRecords('event'))
      .toContainEqual(
        expect.objectContaining({
          title: 'Dentist',
          start: '2027-05-11T09:30:00.000Z',
          end: '2027-05-11T10:00:00.000Z',
        }),
      );
  });

  test('saves an all-day event of several days as dates', async ({ page, openApp }) => {
    const account = await openApp({ path: '/event' });
    await getTitleField(page).fill('Conference');
    await page.getByRole('switch', { name: 'All day' }).click();
    await pickDate(page, 'Start date', '2027-05-19');
    await pickDate(page, 'End date', '2027-05-21');
    await page.getByRole('textbox', { name: 'Location' }).fill('Lisbon');
    await page.getByRole('switch', { name: 'Busy' }).click();
    await clickButton(page, 'Save');
    await expect
      .poll(() => account.listRecords('event'))
      .toMatchObject([
        { allDay: true, start: '2027-05-19', end: '2027-05-22', location: 'Lisbon', busy: false },
      ]);
  });

  test('sends only the changed fields', async ({ page, openApp }) => {
    await openApp({ path: '/calendar', seed: (account) => account.createEvent(REVIEW) });
    await clickButton(page, 'Design review, 10:00–11:00');
    await clickButton(page, 'Edit');
    await getTitleField(page).fill('Design critique');
    await page.getByRole('switch', { name: 'All day' }).check();
    await page.getByRole('switch', { name: 'All day' }).uncheck();
    const request = page.waitForRequest((request) => request.method() === 'PATCH');
    await clickButton(page, 'Save');
    expect((await request).postDataJSON()).toEqual({
      title: 'Design critique',
      base: expect.objectContaining({ title: 'Design review' }),
    });
    await expect(page.getByRole('button', { name: 'Design critique, 10:00–11:00' })).toBeVisible();
  });
});
