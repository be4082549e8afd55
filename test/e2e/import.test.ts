import { getBlockSubject } from '@daylark/core';

import { SYLLABUS_PHOTO_PATH } from '../documents/index.ts';
import { createTextPdf } from '../documents/syllabusPdf.ts';
import { addTasks, chooseFile, listTasksByDue, waitForReview } from './support/imports.ts';
import {
  clickButton,
  expect,
  pickDate,
  pickDuration,
  pickOption,
  pickTime,
  reloadApp,
  test,
} from './support/index.ts';
import { createArea, getGroup } from './support/life.ts';

test('acceptance 9: a photo of a syllabus with 4 dated items becomes 4 tasks', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ tier: 'pro', path: '/life' });

  await clickButton(page, 'Import');
  await chooseFile(page, SYLLABUS_PHOTO_PATH, 'Take a photo');
  await waitForReview(page);
  await expect(page.getByRole('checkbox')).toHaveCount(4);
  expect(await account.listRecords('task')).toEqual([]);
  await addTasks(page, 'Add 4 tasks');

  await expect(page.getByRole('heading', { name: '4 tasks added' })).toBeVisible();
  expect(await listTasksByDue(account)).toMatchObject([
    { title: 'Lab report', due: '2027-05-14' },
    { title: 'Study for Quiz 2', due: '2027-05-21' },
    { title: 'Group project', due: '2027-05-28' },
    { title: 'Study for Final exam', due: '2027-06-04' },
  ]);
});

test('edits to a PDF’s review survive a restart, and reach a new board with their estimates', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ tier: 'pro', path: '/life' });
  await clickButton(page, 'Import');
  await chooseFile(page);
  await waitForReview(page);
  await expect(page.getByText(/Page 2: “The final exam is on June 10/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Problem set 1' })).not.toBeChecked();

  await page.getByRole('checkbox', { name: 'Group project' }).click();
  await clickButton(page, /Quiz 3/);
  await page.getByRole('textbox', { name: 'Title' }).fill('Probability quiz');
  await pickDate(page, 'Due date', '2027-05-26');
  await clickButton(page, 'Save');
  await clickButton(page, 'Add an item');
  await clickButton(page, 'Add item');
  await expect(page.getByText('Add a title.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Buy a calculator');
  await pickOption(page, 'Type', 'To-do');
  await clickButton(page, 'Add item');
  await clickButton(page, 'Back');
  await expect(page.getByText('Ready to review')).toBeVisible();
  await reloadApp(page);
  await clickButton(page, /syllabus\.pdf/);

  await clickButton(page, 'Add 4 tasks');
  await clickButton(page, 'New board');
  await page.getByRole('textbox', { name: 'Name' }).fill('Statistics');
  await clickButton(page, 'Create board');
  await clickButton(page, /^Exam study/);
  await page.getByRole('radio', { name: '3h' }).click();
  await clickButton(page, 'Add 4 tasks');
  await clickButton(page, 'Open board');

  await expect(page.getByRole('heading', { name: 'Statistics' })).toBeVisible();
  await expect(page.getByText('Probability quiz')).toBeVisible();
  expect(await listTasksByDue(account)).toMatchObject([
    { title: 'Buy a calculator', due: null, estimateMin: 30 },
    { title: 'Problem set 2', due: '2027-05-18T16:00:00.000Z', estimateMin: 90 },
    { title: 'Study for Probability quiz', due: '2027-05-26', startDate: '2027-05-19' },
    { title: 'Study for Final exam', due: '2027-06-10', estimateMin: 180 },
  ]);
});

test('importing a file again marks what is already there', async ({ page, openApp }) => {
  const account = await openApp({ tier: 'pro', path: '/import' });
  await chooseFile(page);
  await waitForReview(page);
  await page.getByRole('checkbox', { name: 'Final exam' }).click();
  await addTasks(page, 'Add 3 tasks');
  await clickButton(page, 'Done');

  await clickButton(page, 'Import');
  await chooseFile(page);
  await waitForReview(page);

  await expect(page.getByRole('heading', { name: 'Already in Daylark' })).toBeVisible();
  await expect(page.getByText('In Personal · Inbox')).toHaveCount(3);
  await addTasks(page, 'Add 1 task');
  await expect.poll(() => account.listRecords('task')).toHaveLength(4);
});

test('one switch swaps the day and month of ambiguous dates', async ({ page, openApp }) => {
  const account = await openApp({ tier: 'pro', path: '/import' });
  await chooseFile(page, createTextPdf([['Essay due 06/07/2027', 'Final exam on 08/09/2027']]));
  await waitForReview(page);
  await expect(page.getByText('Reading Tue 6 Jul, not Mon 7 Jun')).toBeVisible();

  await page.getByRole('switch', { name: 'Swap day and month' }).click();
  await addTasks(page, 'Add 2 tasks');

  await expect
    .poll(() => listTasksByDue(account))
    .toMatchObject([{ due: '2027-06-07' }, { due: '2027-08-09' }]);
});

const EXAM_PDF = createTextPdf([
  [
    'BIO 110 Syllabus, Spring 2027',
    'The midterm exam is on May 13, 2027, 10:00-11:30 am.',
    'Quiz 4 is on May 25, 2027 at 2:00 pm.',
    'The essay is due May 28, 2027 at 5:00 pm.',
    'The final exam is on June 10, 2027.',
  ],
]);

test('an exam’s time goes on the calendar once, and its plan reads as studying', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    tier: 'pro',
    path: '/import',
    seed: (owner) => createArea(owner, 'School', ['Biology']),
  });
  await chooseFile(page, EXAM_PDF);
  await waitForReview(page);
  await expect(getGroup(page, 'Midterm exam')).toContainText('Busy 10:00–11:30');

  await getGroup(page, 'Quiz 4').getByRole('switch').click();
  await clickButton(page, 'Add 4 tasks');
  await clickButton(page, 'Add 4 tasks and 1 event');
  await expect(
    page.getByText('Saved in School · Biology. 1 event added to your Daylark calendar.'),
  ).toBeVisible();
  expect(await account.listRecords('event')).toMatchObject([
    {
      title: 'Midterm exam',
      start: '2027-05-13T09:00:00.000Z',
      end: '2027-05-13T10:30:00.000Z',
      busy: true,
    },
  ]);
  await account.draftPlan('2027-05-11');
  const records = await account.getRecords();
  expect([...records.block.values()].map((block) => getBlockSubject(records, block).title)).toEqual(
    ['Study for Midterm exam'],
  );

  await clickButton(page, 'Done');
  await clickButton(page, 'Import');
  await chooseFile(page, EXAM_PDF);
  await waitForReview(page);
  await clickButton(page, 'Discard without adding');
  await clickButton(page, 'Discard');
  await expect.poll(() => account.fetchJson('GET', '/v1/imports')).toEqual({ imports: [] });
  expect(await account.listRecords('event')).toHaveLength(1);
});

test('an item’s editor decides its event', async ({ page, openApp }) => {
  const account = await openApp({ tier: 'pro', path: '/import' });
  await chooseFile(page, EXAM_PDF);
  await waitForReview(page);
  await page.getByRole('checkbox', { name: 'Midterm exam' }).click();
  await page.getByRole('checkbox', { name: 'Quiz 4' }).click();

  await clickButton(page, /^Essay/);
  await pickOption(page, 'Type', 'Exam');
  await page.getByRole('switch', { name: 'Add to calendar', checked: true }).click();
  await clickButton(page, 'Save');
  await clickButton(page, /^Final exam/);
  await pickTime(page, 'Time', '09:00');
  await pickDuration(page, 'Length', 180);
  await clickButton(page, 'Save');
  await clickButton(page, 'Add 2 tasks');
  await clickButton(page, 'Add 2 tasks and 1 event');

  await expect
    .poll(() => account.listRecords('event'))
    .toMatchObject([
      { title: 'Final exam', start: '2027-06-10T08:00:00.000Z', end: '2027-06-10T11:00:00.000Z' },
    ]);
});

test('an imported task’s start date follows its due date', async ({ page, openApp }) => {
  const account = await openApp({ tier: 'pro', path: '/import' });
  await chooseFile(page, createTextPdf([['Course syllabus', 'The essay is due May 28, 2027.']]));
  await waitForReview(page);
  await addTasks(page, 'Add 1 task');

  await clickButton(page, /^Essay Due/);
  await pickDate(page, 'Due date', '2027-05-19');
  await clickButton(page, 'Save');

  await expect
    .poll(() => account.listRecords('task'))
    .toMatchObject([{ due: '2027-05-19', startDate: '2027-05-12' }]);
});

test('the review of overlong notes says that the rest was not read', async ({ page, openApp }) => {
  await openApp({ tier: 'pro', path: '/import' });
  const pages = ['Buy', 'Clean', 'Sell', 'Paint', 'Pack', 'Fix', 'Label', 'Move'].map((verb) =>
    Array.from({ length: 20 }, (_, index) => `- ${verb} box ${index + 1}`),
  );
  await chooseFile(page, createTextPdf(pages));
  await waitForReview(page);

  await expect(page.getByText('so the rest wasn’t read')).toBeVisible();
});
