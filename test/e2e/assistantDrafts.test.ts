import { randomUUID } from 'node:crypto';

import {
  createEvent,
  DRAFTS_PATH,
  getDraftStatus,
  getSheet,
  listEventSummaries,
  submitText,
  typeRequest,
} from './support/assistant.ts';
import { dropNextResponse, expect, getButton, test } from './support/index.ts';

test('a tap shows examples, and one of them gets an answer from real data', async ({
  page,
  openApp,
}) => {
  await openApp({ seed: (account) => createEvent(account, 'Design review', 11, 10) });

  await getButton(page, 'Ask Lark').click();
  await expect(getSheet(page)).toContainText('5 free requests left today');
  await page.getByRole('button', { name: 'What’s left today?' }).click();

  const item = getSheet(page).getByRole('button', { name: 'Design review' });
  await expect(item).toContainText('10:00–11:00');
  await expect(getButton(page, 'Confirm')).toBeHidden();
  await item.click();
  await expect(page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
});

test('Edit cancels the draft and opens the filled editor', async ({ page, openApp }) => {
  const account = await openApp();
  const draft = await typeRequest(page, 'Lunch with Sam at 1');

  await getButton(page, 'Edit').click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Lunch with Sam');
  await expect.poll(() => getDraftStatus(account, draft)).toBe('cancelled');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect
    .poll(() => listEventSummaries(account))
    .toEqual(['Lunch with Sam 05-11T12:00 05-11T13:00']);
});

for (const buttonName of ['Confirm', 'Edit']) {
  test(`a move shows before, after and its conflict, and saves through ${buttonName}`, async ({
    page,
    openApp,
  }) => {
    const account = await openApp({
      seed: (account) =>
        Promise.all([createEvent(account, 'Review', 11, 15), createEvent(account, 'Yoga', 11, 16)]),
    });
    await typeRequest(page, 'Move my 3pm to 4');

    const card = page.getByRole('group', { name: 'Move event' });
    await expect(card).toContainText(/From15:00–16:00 today.*To16:00–17:00 today/);
    await expect(card).toContainText('Overlaps Yoga, 16:00–17:00');
    await getButton(page, buttonName).click();
    if (buttonName === 'Edit') await page.getByRole('button', { name: /^Save/ }).click();

    await expect
      .poll(() => listEventSummaries(account))
      .toContain('Review 05-11T15:00 05-11T16:00');
  });
}

test('a task shows its due date and estimate, and a repeated Confirm saves it once', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  const draft = await typeRequest(page, 'Remind me to send the form by Friday, 20 minutes');
  await expect(page.getByRole('group', { name: 'Create task' })).toContainText(
    'Due Fri 14 May · 20 min',
  );

  await dropNextResponse(page, `${DRAFTS_PATH}/${draft.id}/confirm`);
  await getButton(page, 'Confirm').click();
  await expect(getSheet(page).getByRole('alert')).toContainText('This may have been saved');
  await expect(getSheet(page)).not.toContainText('not saved yet');
  await getButton(page, 'Confirm').click();
  await getButton(page, 'View').click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Send the form');
  expect(await account.listRecords('task')).toMatchObject([{ due: '2027-05-14', estimateMin: 20 }]);
});

test('a week plan that went stale is shown again before it is saved', async ({ page, openApp }) => {
  const account = await openApp({
    now: '2027-05-11T10:00:00+01:00',
    seed: (account) => account.createTask({ title: 'Essay', estimateMin: 60 }),
  });
  await typeRequest(page, 'Plan my week');
  const card = page.getByRole('group', { name: 'Plan your time' });
  await expect(card).toContainText('Essay10:00–11:00');

  await createEvent(account, 'Call', 11, 10);
  await getButton(page, 'Confirm').click();
  await expect(card).toContainText('Essay11:15–12:15');
  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Your plan is saved')).toBeVisible();
  expect(await listEventSummaries(account)).toEqual([
    'Call 05-11T09:00 05-11T10:00',
    'Essay 05-11T10:15 05-11T11:15',
  ]);
});

test('an ambiguous request cannot be confirmed until a choice is tapped', async ({
  page,
  openApp,
}) => {
  await openApp({
    seed: (account) =>
      Promise.all([
        createEvent(account, 'Dentist', 12, 10),
        createEvent(account, 'Dentist', 14, 15),
      ]),
  });
  await typeRequest(page, 'Cancel the dentist');
  const choice = getSheet(page).getByRole('button', { name: '15:00' });
  await expect(choice).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeHidden();

  await choice.click();

  await expect(page.getByRole('group', { name: 'Delete event' })).toContainText(
    '15:00–16:00 Fri 14 May',
  );
});

test('a new request cancels the draft that it replaces', async ({ page, openApp }) => {
  const account = await openApp();
  const draft = await typeRequest(page, 'Lunch with Sam at 1');

  await getButton(page, 'type instead').click();
  await submitText(page, 'Dinner at 7');

  await expect(page.getByRole('group', { name: 'Create event' })).toContainText('19:00–20:00');
  await expect.poll(() => getDraftStatus(account, draft)).toBe('cancelled');
});

test('a task that the user reports as finished is done after one tap', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ seed: (account) => account.createTask({ title: 'Essay' }) });
  await typeRequest(page, 'I finished the essay');
  expect(await account.listRecords('task')).toMatchObject([{ status: 'todo' }]);

  await getSheet(page).getByRole('checkbox', { name: 'Mark Essay done' }).click();

  await expect(getSheet(page)).toBeHidden();
  await expect.poll(() => account.listRecords('task')).toMatchObject([{ status: 'done' }]);
  await getButton(page, 'Undo').click();
  await expect.poll(() => account.listRecords('task')).toMatchObject([{ status: 'todo' }]);
});

test('a list of tasks and sessions stays open while they are marked done', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    async seed(account) {
      await account.createTask({ title: 'Essay', due: '2027-05-11' });
      const goal = await account.createGoal({ title: 'Run', weeklyTargetMin: 60, sessionMin: 60 });
      const block = {
        id: randomUUID(),
        start: '2027-05-11T08:00:00Z',
        end: '2027-05-11T09:00:00Z',
      };
      await account.submitEdit('scheduleBlocks', { goalId: goal.id, blocks: [block] }, block.id);
    },
  });
  await typeRequest(page, 'What’s left today?');

  await getSheet(page).getByRole('checkbox', { name: 'Mark Run done' }).check();
  await getSheet(page).getByRole('checkbox', { name: 'Mark Essay done' }).check();

  await expect.poll(() => account.listRecords('task')).toMatchObject([{ status: 'done' }]);
  expect(await account.listRecords('block')).toMatchObject([{ status: 'completed' }]);
});
