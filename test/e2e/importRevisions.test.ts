import { createTextPdf } from '../documents/syllabusPdf.ts';
import { chooseFile, listTasksByDue, waitForReview } from './support/imports.ts';
import { clickButton, expect, test } from './support/index.ts';

const LINES = ['STAT 201 Syllabus, Spring 2027', 'Essay 1 is due May 20, 2027.'];

async function importLines(page, lines) {
  await clickButton(page, 'Import');
  await chooseFile(page, createTextPdf([[...LINES, ...lines]]));
  await waitForReview(page);
}

test('another date becomes a task with one tap, and a revised syllabus moves its exam', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ tier: 'pro', path: '/life' });
  const visit = page.getByRole('checkbox', { name: 'Museum visit' });
  await importLines(page, [
    'The midterm is on June 1, 2027 at 9:00 am.',
    'Museum visit on May 27, 2027.',
  ]);
  await expect(visit).toBeHidden();

  await clickButton(page, 'Show 1: Other dates');
  await visit.click();
  await clickButton(page, 'Add 3 tasks');
  await clickButton(page, 'Add 3 tasks and 1 event');
  await clickButton(page, 'Done');
  await importLines(page, [
    'The midterm has been moved to June 8, 2027.',
    'No class on May 31, 2027.',
  ]);
  await expect(page.getByText(/^Was due/)).toBeVisible();
  await clickButton(page, 'Move 1 task');

  await expect(page.getByRole('status').filter({ hasText: '1 task moved' })).toBeVisible();
  const [event] = await account.listRecords('event');
  expect(event.start).toMatch(/^2027-06-08/);
  expect(await listTasksByDue(account)).toMatchObject([
    { title: 'Essay 1' },
    { title: 'Museum visit', due: '2027-05-27' },
    { title: 'Study for Midterm', due: event.start },
  ]);
});

test('a later import ends in a notice, whose Undo reverts its additions and moves', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ tier: 'pro', path: '/life' });
  await importLines(page, ['The midterm is on June 1, 2027 at 9:00 am.']);
  await clickButton(page, 'Add 2 tasks');
  await clickButton(page, 'Add 2 tasks and 1 event');
  await clickButton(page, 'Done');
  await importLines(page, [
    'The midterm has been moved to June 8, 2027.',
    'The final exam is on June 22, 2027 at 2:00 pm.',
  ]);
  await clickButton(page, 'Add 1 task, move 1');
  await clickButton(page, 'Add 1 task and 1 event, move 1');

  await expect(page.getByRole('status').filter({ hasText: '1 task added, 1 moved' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Life', exact: true })).toBeVisible();
  expect(await account.listRecords('event')).toHaveLength(2);
  await clickButton(page, 'Undo');

  await expect
    .poll(() => listTasksByDue(account))
    .toMatchObject([
      { title: 'Essay 1', due: '2027-05-20' },
      { title: 'Study for Midterm', due: '2027-06-01T08:00:00.000Z', startDate: '2027-05-25' },
    ]);
  expect(await account.listRecords('event')).toMatchObject([
    { start: '2027-06-01T08:00:00.000Z', end: '2027-06-01T10:00:00.000Z' },
  ]);
});
