import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createTextPdf } from '../../../../../test/documents/syllabusPdf.ts';
import {
  createTestServer,
  type TestServer,
  type TestUser,
} from '../../../../test/createTestServer.ts';
import { uploadFiles, waitForOutcome } from './importRequests.ts';

const HEADING = 'STAT 201 Syllabus, Spring 2027';
const ESSAY = 'Essay 1 is due May 20, 2027.';
const MIDTERM = 'The midterm is on June 1, 2027 at 9:00 am.';

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  user = await server.createUser({ tier: 'pro', timeZone: 'America/New_York' });
});
afterAll(() => server.stop());

async function readLines(lines: string[]) {
  const { body } = await uploadFiles(user, [createTextPdf([lines])]).expect(201);
  return waitForOutcome(user, body.id);
}

async function confirmAll(job) {
  const items = [...job.items, ...job.otherItems].map((item, sourceIndex) => ({
    ...item,
    sourceIndex,
    eventMin: item.time ? 90 : null,
    movesTask: true,
  }));
  return (await user.client.post(`/v1/imports/${job.id}/confirm`).send({ items }).expect(200)).body
    .result;
}

async function listRecords(entity: 'task' | 'event') {
  const records = [...(await user.getRecords())[entity].values()];
  return records.sort((first, second) => first.title.localeCompare(second.title));
}

test.each([
  [HEADING, 'HIST 110 Syllabus, Spring 2027'],
  ['Art History syllabus', 'Marine Biology syllabus'],
])('“%s” and “%s” each keep their Essay 1 on one date', async (heading, otherHeading) => {
  await confirmAll(await readLines([heading, ESSAY]));

  expect(await confirmAll(await readLines([otherHeading, ESSAY]))).toMatchObject({ taskCount: 1 });
  expect(await listRecords('task')).toHaveLength(2);
});

test('a revised syllabus moves its exam’s task and event, once', async () => {
  const revision = [`Revised ${HEADING}`, ESSAY, 'The midterm is on June 8, 2027.'];
  await confirmAll(await readLines([HEADING, ESSAY, MIDTERM]));

  expect(await confirmAll(await readLines(revision))).toMatchObject({
    taskCount: 0,
    eventCount: 0,
    movedCount: 1,
  });

  const start = '2027-06-08T13:00:00.000Z';
  expect(await listRecords('event')).toMatchObject([{ start, end: '2027-06-08T14:30:00.000Z' }]);
  expect(await listRecords('task')).toMatchObject([
    { due: '2027-05-20' },
    { due: start, startDate: '2027-06-01' },
  ]);
  expect(await confirmAll(await readLines(revision))).toMatchObject({
    taskCount: 0,
    movedCount: 0,
  });
});

test('moving an imported exam moves its study task, also after a rename', async () => {
  await confirmAll(await readLines([HEADING, MIDTERM]));
  const [[event], [task]] = [await listRecords('event'), await listRecords('task')];
  const times = { start: '2027-06-03T18:00:00.000Z', end: '2027-06-03T19:30:00.000Z' };

  await user.client.patch(`/v1/tasks/${task.id}`).send({ title: 'Flash cards' }).expect(200);
  await user.client.patch(`/v1/events/${event.id}`).send(times).expect(200);

  expect(await listRecords('task')).toMatchObject([{ due: times.start, startDate: '2027-05-27' }]);
});

test('another date becomes a task that quotes its line', async () => {
  const job = await readLines([HEADING, ESSAY, 'Museum visit on May 27, 2027.']);
  await confirmAll(job);

  expect(job.items).toHaveLength(1);
  expect((await listRecords('task'))[1]).toMatchObject({
    title: 'Museum visit',
    due: '2027-05-27',
    notes: expect.stringContaining('Museum visit on May 27, 2027'),
  });
});
