import { clickButton, expect, getButtonContaining, pickTime, test } from './support/index.ts';

async function openTask({ page, openApp }, fields) {
  const account = await openApp({
    seed: (owner) => owner.createTask({ title: 'Essay', ...fields }),
  });
  await getButtonContaining(page, 'See all tasks').click();
  await page
    .getByRole('button', { name: /^Essay (Due|Personal)/ })
    .last()
    .click();
  return account;
}

test('Schedule it books a long task as sessions from its start date', async ({ page, openApp }) => {
  const fields = { estimateMin: 360, startDate: '2027-05-17', due: '2027-05-21' };
  const account = await openTask({ page, openApp }, fields);
  await clickButton(page, 'Schedule it');
  await expect(page.getByRole('dialog').getByRole('switch').first()).toHaveAccessibleName(
    /^Mon 17 May, 09:00/,
  );
  await page.getByRole('button', { name: /^Add \d sessions/ }).click();

  await expect.poll(() => account.listRecords('task')).toMatchObject([{ status: 'scheduled' }]);
  const blocks = await account.listRecords('block');
  const durations = blocks.map(({ start, end }) => (Date.parse(end) - Date.parse(start)) / 60_000);
  expect(durations.reduce((sum, duration) => sum + duration)).toBe(360);
  expect(Math.max(...durations)).toBeLessThanOrEqual(120);
});

test('the editor flags unsaved values that cannot be on time, and a remedy fills the form', async ({
  page,
  openApp,
}) => {
  const account = await openTask({ page, openApp }, { estimateMin: 540, due: '2027-05-13' });
  await page.getByRole('button', { name: 'More options' }).click();
  const singleSessionSwitch = page.getByRole('switch', { name: 'In one sitting' });
  await singleSessionSwitch.click();
  const card = page.getByRole('group', { name: 'This task won’t fit' });
  await getButtonContaining(card, 'Make room').click();
  await getButtonContaining(page, 'Split it into sessions').click();
  await expect(card).toBeHidden();
  await expect(singleSessionSwitch).not.toBeChecked();

  await page.getByRole('switch', { name: 'Hard deadline' }).click();
  await clickButton(page, 'Save');
  await expect
    .poll(() => account.listRecords('task'))
    .toMatchObject([{ hasHardDeadline: true, isSingleSession: false }]);
});

test('the event editor says when an event would put a task at risk', async ({ page, openApp }) => {
  await openApp({
    async seed(owner) {
      await owner.createTask({ title: 'Essay', estimateMin: 300, due: '2027-05-11' });
      const times = { start: '2027-05-11T09:00:00+01:00', end: '2027-05-11T10:00:00+01:00' };
      await owner.createEvent({ title: 'Workshop', ...times });
    },
  });
  await getButtonContaining(page, 'Workshop').click();
  await clickButton(page, 'Edit');
  const warning = page.getByText('With this event, “Essay” can’t be finished in time.');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await expect(warning).toBeHidden();
  await pickTime(page, 'End time', '14:00');
  await expect(warning).toBeVisible();
});
