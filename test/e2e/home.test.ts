import { randomUUID } from 'node:crypto';

import { expect, getButtonContaining, reloadApp, test } from './support/index.ts';

const toInstant = (time, date = '2027-05-11') => `${date}T${time}:00+01:00`;
const toRange = (start, end, date) => ({
  start: toInstant(start, date),
  end: toInstant(end, date),
});
const getRing = (page) => page.getByRole('img', { name: /free minutes? left today/ });

async function scheduleBlock(account, subject, range) {
  const id = randomUUID();
  await account.submitEdit('scheduleBlocks', { ...subject, blocks: [{ id, ...range }] }, id);
}

async function listStatuses(account, entity) {
  return (await account.listRecords(entity)).map(({ status }) => status);
}

test('acceptance 1: a fresh account shows the remaining working minutes and a task prompt', async ({
  page,
  openApp,
}) => {
  await openApp({ now: toInstant('13:15') });

  await expect(getRing(page)).toHaveAccessibleName('225 free minutes left today, out of 480');
  await expect(page.getByText('13:15–17:00')).toBeVisible();
  await expect(getButtonContaining(page, 'Plan my day')).toBeVisible();
  await expect(page.getByText('Nothing due in the next 7 days')).toBeVisible();
  await getButtonContaining(page, 'Add a task').click();
  await expect(page.getByRole('dialog', { name: 'Quick add' })).toBeVisible();
});

test('acceptance 2: an event from 10:00 to 11:00 leaves 420 free minutes and is next', async ({
  page,
  openApp,
}) => {
  await openApp({
    seed: (account) =>
      account.createEvent({ title: 'Design review', ...toRange('10:00', '11:00') }),
  });

  await expect(getRing(page)).toHaveAccessibleName('420 free minutes left today, out of 480');
  await expect(page.getByText('11:00–17:00')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Up next' })).toContainText(
    /Design review.*10:00–11:00.*in 1h/,
  );
});

test('Due soon lists overdue tasks, then those due within 7 days, and finishing one can be undone', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    async seed(account) {
      await account.createTask({ title: 'Problem set', due: toInstant('18:00'), estimateMin: 90 });
      await account.createTask({ title: 'Budget', due: '2027-05-10' });
      await account.createTask({ title: 'Passport', due: '2027-05-18' });
      await account.createTask({ title: 'Visa', due: '2027-05-19' });
    },
  });
  const rows = getButtonContaining(page, /Budget|Problem set|Passport|Visa/);
  await expect(rows).toHaveText([
    'BudgetWas due yesterdayOverdue',
    /^Problem setDue 18:00 · 1h\s30mOn track/,
    'PassportDue Tue 18 MayNo estimate',
  ]);

  await page.getByRole('checkbox', { name: 'Mark Budget done' }).click();
  await expect(rows).toHaveCount(2);
  await expect.poll(() => listStatuses(account, 'task')).toContain('done');

  await getButtonContaining(page, 'Undo').click();
  await expect(rows).toHaveCount(3);
  await expect.poll(() => listStatuses(account, 'task')).not.toContain('done');

  await getButtonContaining(page, 'See all tasks').click();
  await expect(getButtonContaining(page, 'Visa')).toBeVisible();
});

test('Due soon mounts its rows as they are scrolled to, down to the last', async ({
  page,
  openApp,
}) => {
  await openApp({
    async seed(account) {
      for (let day = 1; day <= 30; day += 1) {
        await account.createTask({
          title: `Chore ${day}`,
          due: `2027-04-${String(day).padStart(2, '0')}`,
        });
      }
    },
  });
  const rows = page.getByRole('checkbox', { name: /Chore/ });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(28);
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    await expect(rows.last()).toHaveAccessibleName(/Chore 30/, { timeout: 500 });
  }).toPass();
});

test('quick add refuses a blank title, keeps an unsaved one, and saves one task', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  const sheet = page.getByRole('dialog', { name: 'Quick add' });
  const titleField = sheet.getByRole('textbox', { name: 'What needs doing?' });

  await getButtonContaining(page, 'Quick add').click();
  await titleField.fill('   ');
  await getButtonContaining(sheet, 'Add task').click();
  await expect(sheet.getByText('Add a title.')).toBeVisible();

  await titleField.fill(' Call the bank ');
  await getButtonContaining(sheet, 'Close').click();
  await getButtonContaining(page, 'Quick add').click();
  await expect(titleField).toHaveValue(' Call the bank ');

  await expect(sheet.getByRole('radio', { name: '30 min' })).toBeChecked();
  await getButtonContaining(sheet, 'Add task').dblclick();
  await expect
    .poll(() => account.listRecords('task'))
    .toMatchObject([{ title: 'Call the bank', due: '2027-05-11', estimateMin: 30 }]);
  await expect(page.getByText('Due today · 30 min')).toHaveCount(1);
});

test('quick add carries the typed title into an editor', async ({ page, openApp }) => {
  await openApp();
  await getButtonContaining(page, 'Quick add').click();
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill('Learn Spanish');
  await getButtonContaining(page, 'New goal').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Learn Spanish');
});

test('marking the current block done finishes its task and frees its remaining time', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp({
    async seed(account) {
      const task = await account.createTask({ title: 'Essay', estimateMin: 60 });
      await scheduleBlock(account, { taskId: task.id }, toRange('09:00', '10:00'));
    },
  });
  await api.setClock(toInstant('09:20'));

  const currentBlock = page.getByRole('region', { name: 'Now' });
  await expect(currentBlock).toContainText(/Essay.*40 min left/);
  await getButtonContaining(currentBlock, 'Mark done').click();

  await expect(currentBlock).toBeHidden();
  await expect(getRing(page)).toHaveAccessibleName(/^460 free minutes/);
  await expect.poll(() => listStatuses(account, 'task')).toEqual(['done']);
});

for (const [answer, expectedStatus] of [
  ['Mark done', 'completed'],
  ['Skipped it', 'dismissed'],
]) {
  test(`answering "${answer}" about an unmarked goal session makes it ${expectedStatus}`, async ({
    page,
    openApp,
    api,
  }) => {
    const account = await openApp({
      async seed(account) {
        const goal = await account.createGoal({
          title: 'Run',
          weeklyTargetMin: 120,
          sessionMin: 60,
        });
        await scheduleBlock(account, { goalId: goal.id }, toRange('09:00', '10:00'));
      },
    });
    await api.setClock(toInstant('10:30'));

    const prompt = page.getByRole('group', { name: 'Did this session happen?' });
    await expect(prompt).toContainText(/Run.*Today · 09:00–10:00/);
    await getButtonContaining(prompt, answer).click();

    await expect(prompt).toBeHidden();
    await expect.poll(() => listStatuses(account, 'block')).toContain(expectedStatus);
  });
}

test('after working hours the ring reads zero and Home offers to plan tomorrow', async ({
  page,
  openApp,
}) => {
  await openApp({
    now: toInstant('19:00'),
    async seed(account) {
      await account.createEvent({ title: 'Workshop', ...toRange('09:00', '10:30', '2027-05-12') });
      await account.createTask({ title: 'Essay', estimateMin: 60 });
    },
  });

  await expect(getRing(page)).toHaveAccessibleName('0 free minutes left today, out of 480');
  await expect(page.getByText('6h 30m free tomorrow')).toBeVisible();
  await getButtonContaining(page, 'Plan tomorrow').click();

  await expect(page.getByRole('heading', { name: 'Tomorrow’s plan' })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/Workshop/, /Essay10:45–11:45/]);
});

test('Rest of today lists events, sessions and usable gaps in order', async ({ page, openApp }) => {
  await openApp({
    async seed(account) {
      const task = await account.createTask({ title: 'Essay', estimateMin: 360 });
      await account.createEvent({ title: 'Standup', ...toRange('09:15', '10:00') });
      await scheduleBlock(account, { taskId: task.id }, toRange('10:15', '11:45'));
      await account.createEvent({ title: 'Workshop', ...toRange('14:00', '17:00') });
    },
  });

  await expect(page.getByRole('heading', { name: 'Tuesday 11 May' })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([
    /^10:15Essay1h\s30m · session\s1/,
    '11:452h 15m free',
    '14:00Workshop3h',
  ]);
  await page.getByRole('checkbox', { name: 'Mark this session of Essay done' }).click();
  await expect(page.getByText('Session done · 4h 30m left')).toBeVisible();
});

test('the ring’s card says when the free minutes hold no 30-minute slot', async ({
  page,
  openApp,
}) => {
  await openApp({
    seed: (account) => account.createEvent({ title: 'Workshop', ...toRange('09:20', '16:45') }),
  });
  await expect(page.getByText('No free half hour left')).toBeVisible();
});

for (const [answers, expectedTask, expectedBlockStatus] of [
  [['Finished'], { status: 'done', estimateMin: 60 }, 'completed'],
  [['Needs more time', '30 min'], { status: 'todo', estimateMin: 90 }, 'completed'],
  [['Didn’t get to it'], { status: 'todo', estimateMin: 60 }, 'missed'],
]) {
  test(`answering "${answers[0]}" about a task’s last session makes it ${expectedBlockStatus}`, async ({
    page,
    openApp,
    api,
  }) => {
    const account = await openApp({
      async seed(account) {
        const task = await account.createTask({ title: 'Essay', estimateMin: 60 });
        await scheduleBlock(account, { taskId: task.id }, toRange('09:00', '10:00'));
      },
    });
    await api.setClock(toInstant('10:30'));

    const prompt = page.getByRole('group', { name: 'Did you finish?' });
    await getButtonContaining(prompt, answers[0]).click();
    if (answers[1]) await getButtonContaining(page.getByRole('dialog'), answers[1]).click();

    await expect(prompt).toBeHidden();
    await expect.poll(() => account.listRecords('task')).toMatchObject([expectedTask]);
    await expect.poll(() => listStatuses(account, 'block')).toContain(expectedBlockStatus);
  });
}

test('a missed undated task is still on Home two days later', async ({ page, openApp, api }) => {
  await openApp({
    async seed(account) {
      const task = await account.createTask({ title: 'Essay', estimateMin: 60 });
      await scheduleBlock(account, { taskId: task.id }, toRange('09:00', '10:00'));
    },
  });
  await api.setClock(toInstant('08:00', '2027-05-13'));
  await expect(getButtonContaining(page, 'Essay Missed Tue 11 May')).toBeVisible();
});

test('a task that cannot be on time is flagged, and Make room books a day off', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    now: toInstant('13:30', '2027-05-14'),
    seed: (account) =>
      account.createTask({
        title: 'Grant report',
        estimateMin: 300,
        due: toInstant('09:00', '2027-05-17'),
      }),
  });

  const card = page.getByRole('group', { name: 'Grant report won’t fit' });
  await expect(card).toContainText('5h left, 3h 30m free before Mon 17 May at 09:00');
  await getButtonContaining(card, 'Make room').click();
  await getButtonContaining(page, 'Use 1h 30m of a day off').click();

  await expect(card).toBeHidden();
  await expect(getButtonContaining(page, 'Grant report Due')).toContainText('On track');
  await expect
    .poll(() => account.listRecords('block'))
    .toMatchObject([{ start: '2027-05-15T08:00:00.000Z', status: 'approved' }]);
});

test('Home offers the device’s zone when it changes while the app is open', async ({
  page,
  openApp,
  api,
}) => {
  await openApp();
  await expect(getRing(page)).toBeVisible();
  await page.evaluate(() => {
    const options = { ...new Intl.DateTimeFormat().resolvedOptions(), timeZone: 'Asia/Tokyo' };
    Intl.DateTimeFormat.prototype.resolvedOptions = () => options;
  });
  await api.setClock(toInstant('09:01'));
  await expect(page.getByText('Your phone is on Tokyo time')).toBeVisible();
});

test.describe('on a device in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('Home follows the account’s zone until the user switches', async ({ page, openApp }) => {
    const account = await openApp({ now: toInstant('15:00'), timeZone: 'Europe/London' });
    await expect(getRing(page)).toHaveAccessibleName(/^120 free minutes/);

    await getButtonContaining(page, 'Switch to New York time').click();
    await expect(getRing(page)).toHaveAccessibleName(/^420 free minutes/);
    await expect
      .poll(() => account.listRecords('user'))
      .toMatchObject([{ timeZone: 'America/New_York' }]);
  });

  test('a declined zone offer stays hidden after a restart', async ({ page, openApp }) => {
    await openApp({ timeZone: 'Europe/London' });
    await getButtonContaining(page, 'Not now').click();
    await reloadApp(page);
    await expect(getRing(page)).toBeVisible();
    await expect(page.getByText('Your phone is on New York time')).toBeHidden();
  });

  test('an alias of the device’s zone gets no offer', async ({ page, openApp }) => {
    await openApp({ timeZone: 'US/Eastern' });
    await expect(getRing(page)).toBeVisible();
    await expect(page.getByText('Your phone is on New York time')).toBeHidden();
  });
});

test('a free stretch across noon fits one line at 320 points with a 12-hour clock', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 320, height: 680 });
  await openApp({
    now: toInstant('10:00'),
    async seed(account) {
      await account.updateUser({ clockFormat: '12h' });
      await account.createEvent({ title: 'Workshop', ...toRange('12:40', '17:00') });
    },
  });

  await expect(page.getByText('10:00 AM–12:40 PM')).toHaveCSS('height', '22px');
});
