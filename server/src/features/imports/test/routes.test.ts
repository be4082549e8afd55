import { randomUUID } from 'node:crypto';

import type { ImportJob } from '@daylark/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { createTextPdf, SYLLABUS_PDF } from '../../../../../test/documents/syllabusPdf.ts';
import {
  createTestServer,
  type TestServer,
  type TestUser,
} from '../../../../test/createTestServer.ts';
import { importJobs } from '../tables.ts';
import {
  countStoredFiles,
  fetchJob,
  startImport,
  uploadFiles,
  waitForOutcome,
} from './importRequests.ts';

const MEGABYTE = 1024 * 1024;

let server: TestServer;
let user: TestUser;
let syllabusJob: ImportJob;

beforeAll(async () => {
  server = await createTestServer({ settings: { RATE_LIMIT_MULTIPLIER: '1' } });
  const owner = await server.createUser({ tier: 'pro' });
  syllabusJob = await waitForOutcome(owner, await startImport(owner));
});
beforeEach(async () => {
  user = await server.createUser({ tier: 'pro', timeZone: 'America/New_York' });
});
afterAll(() => server.stop());

/** Gives `user` a copy of the one review that was read from the PDF. */
async function createReview(fields: Partial<ImportJob> = {}) {
  const job = { ...syllabusJob, ...fields, id: randomUUID(), userId: user.userId };
  await server.dependencies.database.insert(importJobs).values(job);
  return job;
}

function confirmJob(job: ImportJob, fields = {}) {
  const items = job.items.map((item, sourceIndex) => ({ ...item, sourceIndex }));
  return user.client.post(`/v1/imports/${job.id}/confirm`).send({ items, ...fields });
}

async function listTasks() {
  const tasks = [...(await user.getRecords()).task.values()];
  return tasks.sort((first, second) => (first.due ?? '').localeCompare(second.due ?? ''));
}

describe('an upload', () => {
  test('becomes one review, also when it is sent twice, and is then deleted', async () => {
    const id = randomUUID();
    const sendUpload = () =>
      uploadFiles(user, [SYLLABUS_PDF], 'Écologie.pdf').field('id', id).expect(201);

    await sendUpload();
    await sendUpload();
    const job = await waitForOutcome(user, id);

    expect(job).toMatchObject({
      status: 'review',
      kind: 'pdf',
      fileName: 'Écologie.pdf',
      pageCount: 2,
      readPageCount: 2,
    });
    expect(job.items.map(({ date, time, type, page }) => [date, time, type, page])).toEqual([
      ['2027-04-30', null, 'assignment', 1],
      ['2027-05-18', '17:00', 'assignment', 1],
      ['2027-05-25', null, 'quiz', 1],
      ['2027-06-03', null, 'project', 2],
      ['2027-06-10', null, 'exam', 2],
    ]);
    expect((await user.client.get('/v1/imports')).body.imports).toMatchObject([{ id }]);
    expect(await countStoredFiles(server, id)).toBe(0);
    expect(await listTasks()).toEqual([]);
  });

  test.each([
    ['no file', [], 'invalid_input'],
    ['an empty file', [Buffer.alloc(0)], 'file_empty'],
    ['plain text', [Buffer.from('Essay due on Friday')], 'file_unsupported'],
    ['a truncated PDF', [SYLLABUS_PDF.subarray(0, 300)], 'file_corrupt'],
    ['a 31-page PDF', [createTextPdf(Array(31).fill(['Page']))], 'too_many_pages'],
    ['31 files', Array(31).fill(SYLLABUS_PDF), 'too_many_pages'],
    ['one byte over 20 MB', [Buffer.alloc(20 * MEGABYTE + 1)], 'payload_too_large'],
    ['files that total over 20 MB', Array(4).fill(Buffer.alloc(7 * MEGABYTE)), 'payload_too_large'],
  ])('of %s is refused and stores nothing', async (_name, files, expectedCode) => {
    const { body } = await uploadFiles(user, files);

    expect(body.error.code).toBe(expectedCode);
    expect((await user.client.get('/v1/imports')).body).toEqual({ imports: [] });
  });

  test('needs Pro', async () => {
    const { body } = await uploadFiles(await server.createUser()).expect(402);

    expect(body.error.code).toBe('pro_required');
  });

  test('is refused after 30 in an hour', async () => {
    for (let count = 0; count < 30; count += 1) await uploadFiles(user, []).expect(400);

    expect((await uploadFiles(user)).body.error.code).toBe('rate_limited');
  });

  test('is not found by another user', async () => {
    const { id, items } = await createReview();
    const { client } = await server.createUser({ tier: 'pro' });

    await client.get(`/v1/imports/${id}`).expect(404);
    await client.post(`/v1/imports/${id}/retry`).expect(404);
    await client.post(`/v1/imports/${id}/confirm`).send({ items }).expect(404);
    await client.delete(`/v1/imports/${id}`).expect(404);
    expect((await client.get('/v1/imports')).body).toEqual({ imports: [] });
  });
});

describe('a confirmation', () => {
  test('sets the board, estimates, due times and start dates', async () => {
    const job = await createReview();
    const boardId = randomUUID();
    await user.client.post('/v1/boards').send({ id: boardId, name: 'Statistics' }).expect(201);

    const { body } = await confirmJob(job, {
      boardId,
      estimates: { assignment: 45, other: null },
      items: [
        {
          title: 'Problem set 2',
          date: '2027-05-18',
          time: '17:00',
          type: 'assignment',
          sourceIndex: 1,
        },
        { title: ' Resit ', date: '2028-01-03', type: 'exam' },
        { title: 'Buy the reader' },
      ],
    }).expect(200);

    expect(body).toMatchObject({ status: 'done', result: { boardId, taskCount: 3 } });
    expect(await listTasks()).toMatchObject([
      { title: 'Buy the reader', due: null, startDate: null, estimateMin: null, notes: null },
      {
        boardId,
        due: '2027-05-18T21:00:00.000Z',
        startDate: '2027-05-11',
        estimateMin: 45,
        notes: expect.stringContaining('Problem set 2 is due May 18'),
        sourceImportId: job.id,
      },
      { title: 'Study for Resit', due: '2028-01-03', startDate: '2027-12-27', estimateMin: 120 },
    ]);
    expect((await listTasks()).map((task) => task.hasHardDeadline)).toEqual([false, false, true]);
    expect((await user.client.get('/v1/imports')).body).toEqual({ imports: [] });
  });

  test('adds nothing when refused, and adds the tasks once when repeated', async () => {
    const job = await createReview();

    await confirmJob(job, { boardId: randomUUID() }).expect(404);
    await confirmJob(job, { estimates: { exam: 0 } }).expect(400);
    for (const items of [[], [null], [{ title: ' ' }], [{ title: 'Essay', date: '2027-02-30' }]]) {
      await confirmJob(job, { items }).expect(400);
    }
    expect(await listTasks()).toEqual([]);

    await Promise.all([confirmJob(job).expect(200), confirmJob(job).expect(200)]);
    await confirmJob(job).expect(200);
    expect(await listTasks()).toHaveLength(5);
  });

  test('marks a later import’s items, for edited and hand-made tasks but not deleted ones', async () => {
    const [firstJob, secondJob] = [await createReview(), await createReview()];
    await confirmJob(firstJob).expect(200);
    const [editedId, deletedId, quizId, ...otherIds] = (await listTasks()).map(({ id }) => id);
    const manualTask = { id: randomUUID(), title: 'QUIZ #3', due: '2027-05-25T23:00:00-04:00' };

    await user.client
      .patch(`/v1/tasks/${editedId}`)
      .send({ title: 'Renamed', due: null })
      .expect(200);
    await user.client.delete(`/v1/tasks/${deletedId}`);
    await user.client.delete(`/v1/tasks/${quizId}`);
    await user.client.post('/v1/tasks').send(manualTask).expect(201);

    const { items } = await fetchJob(user, secondJob.id);
    expect(items.map(({ existingTaskId }) => existingTaskId)).toEqual([
      editedId,
      null,
      manualTask.id,
      ...otherIds,
    ]);
  });
});

describe('an exam with a time', () => {
  const EXAM = {
    title: 'Final exam',
    date: '2027-06-10',
    time: '09:00',
    type: 'exam',
    sourceIndex: 4,
    eventMin: 180,
  };

  async function confirmExam(itemFields = {}) {
    const items = [{ ...EXAM, ...itemFields }];
    return (await confirmJob(await createReview(), { items }).expect(200)).body.result;
  }

  async function listEvents() {
    return [...(await user.getRecords()).event.values()];
  }

  test('becomes a busy event and a task to study for it', async () => {
    expect(await confirmExam()).toMatchObject({ taskCount: 1, eventCount: 1 });

    const start = '2027-06-10T13:00:00.000Z';
    expect(await listEvents()).toMatchObject([
      { title: 'Final exam', start, end: '2027-06-10T16:00:00.000Z', busy: true },
    ]);
    expect(await listTasks()).toMatchObject([{ title: 'Study for Final exam', due: start }]);
  });

  test('adds no event without `eventMin`, and nothing with an unknown calendar', async () => {
    await confirmJob(await createReview(), { items: [EXAM], calendarId: randomUUID() }).expect(404);

    expect(await confirmExam({ eventMin: undefined })).toMatchObject({ taskCount: 1 });
    expect(await listEvents()).toEqual([]);
  });

  test('is not doubled by a review that was fetched before it was added', async () => {
    await confirmExam();

    expect(await confirmExam()).toMatchObject({ taskCount: 0, eventCount: 0 });
    expect(await listTasks()).toHaveLength(1);
    expect(await listEvents()).toHaveLength(1);
  });

  test('keeps one event when its task is added again', async () => {
    await confirmExam();
    await user.client.delete(`/v1/tasks/${(await listTasks())[0]?.id}`);

    await confirmExam({ title: 'FINAL EXAM' });
    await confirmExam({ allowsDuplicate: true });

    expect(await listTasks()).toHaveLength(2);
    expect(await listEvents()).toHaveLength(1);
  });

  test('becomes busy although a free event has its title and start', async () => {
    const times = { start: '2027-06-10T13:00:00Z', end: '2027-06-10T16:00:00Z' };
    const event = { ...times, id: randomUUID(), title: 'Final exam', busy: false };
    await user.client.post('/v1/events').send(event).expect(201);

    expect(await confirmExam()).toMatchObject({ eventCount: 1 });
  });
});

test('another course’s exam on the same day is new, and an edited one is not', async () => {
  async function createExamReview(time: string | null) {
    const job = await createReview({
      items: syllabusJob.items.slice(4).map((item) => ({ ...item, time })),
    });
    return fetchJob(user, job.id);
  }
  const firstJob = await createExamReview('09:00');
  const items = [{ ...firstJob.items[0], time: '09:30', sourceIndex: 0 }];
  await confirmJob(firstJob, { items }).expect(200);
  const [task] = await listTasks();

  expect((await createExamReview('09:00')).items[0]?.existingTaskId).toBe(task?.id);
  expect((await createExamReview(null)).items[0]?.existingTaskId).toBe(task?.id);
  expect((await createExamReview('14:00')).items[0]?.existingTaskId).toBeNull();
});
