import {
  applyChanges,
  applyEdit,
  type Calendar,
  DomainError,
  type Edit,
  type EditType,
  EMPTY_RECORD_SET,
  getDefaultBoard,
  getDefaultCalendar,
  MINUTE_MS,
  type RecordSet,
  toHttpRequest,
  toUpsert,
  type User,
} from '@daylark/core';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';

import {
  buildBlock,
  buildCalendar,
  buildDailyPlan,
  createTestId,
} from '../../../../../core/test/builders.ts';
import {
  createTestServer,
  type TestServer,
  type TestUser,
} from '../../../../test/createTestServer.ts';
import { runUserTransaction, type UserTransaction } from '../../../db/runUserTransaction.ts';
import { toErrorResult } from '../../../http/errors.ts';
import { executeEdit } from '../executeEdit.ts';

type EditResponse = Pick<Awaited<ReturnType<TestUser['client']['post']>>, 'status' | 'body'>;
type Subject = { taskId?: string; goalId?: string };

/** The instant of `wallTime` in UTC on Tuesday 11 May 2027, or on `dayOfMonth`. */
export function toTestInstant(wallTime: string, dayOfMonth = 11) {
  return `2027-05-${dayOfMonth}T${wallTime}:00.000Z`;
}

export function toTestSlot(start: string, end: string, dayOfMonth?: number) {
  return { start: toTestInstant(start, dayOfMonth), end: toTestInstant(end, dayOfMonth) };
}

/** What the app's optimistic view computes from all of the user's records. */
function applyLocally(records: RecordSet, edit: Edit, now: number) {
  try {
    return { records: applyChanges(records, applyEdit(records, edit, now)) };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { records, errorCode: error.code };
  }
}

async function createTestAccount(server: TestServer, profile?: Partial<User>) {
  const user = await server.createUser(profile);
  const { client, userId, saveChanges } = user;
  let replica = { records: EMPTY_RECORD_SET, cursor: '' };

  /** Follows the change feed as the app does, so a deletion without a tombstone fails the test. */
  async function pullRecords() {
    const { body } = await client.get('/v1/changes').query({ cursor: replica.cursor }).expect(200);
    replica = { records: applyChanges(replica.records, body.changes), cursor: body.cursor };
    return replica.records;
  }

  function runTransaction<Result>(callback: (tx: UserTransaction) => Promise<Result>) {
    return runUserTransaction(server.dependencies, userId, callback);
  }

  function sendRequest(type: EditType, id: string, fields: object = {}): Promise<EditResponse> {
    // The route of approvePlan also redrafts a stale plan, which the plans feature tests.
    if (type === 'approvePlan') {
      return runTransaction((tx) => executeEdit(tx, { type, id, fields })).then(
        (body) => ({ status: 200, body }),
        toErrorResult,
      );
    }
    const { method, path, body } = toHttpRequest({ type, id, fields } as Edit);
    return client[method.toLowerCase() as 'post'](path).send(body);
  }

  /** Sends the edit, and asserts that the API's outcome equals that of `applyEdit`. */
  async function sendEdit(type: EditType, id: string, fields: object = {}) {
    const now = server.dependencies.clock.now();
    const expected = applyLocally(await pullRecords(), { type, id, fields } as Edit, now);
    const { status, body } = await sendRequest(type, id, fields);
    const records = await pullRecords();
    expect({ records, errorCode: body.error?.code }, type).toEqual(expected);
    return { status, body, error: body.error, records };
  }

  /** Returns the records after an edit that must succeed. */
  async function commitEdit(type: EditType, id: string, fields?: object) {
    const { error, records } = await sendEdit(type, id, fields);
    expect(error).toBeUndefined();
    return records;
  }

  async function createRecord(type: EditType, fields: object) {
    const id = createTestId();
    await commitEdit(type, id, fields);
    return id;
  }

  function sendBlocks(subject: Subject, slots: { id?: string; start: string; end: string }[]) {
    const blocks = slots.map((slot) => ({ id: createTestId(), ...slot }));
    return sendEdit('scheduleBlocks', blocks[0]?.id ?? createTestId(), {
      ...subject,
      blocks,
    });
  }

  async function scheduleBlock(subject: Subject, start: string, end: string, dayOfMonth?: number) {
    const { status, body } = await sendBlocks(subject, [toTestSlot(start, end, dayOfMonth)]);
    expect(status).toBe(201);
    return body.id as string;
  }

  async function insertCalendar(fields: Partial<Calendar> = {}) {
    const calendar = buildCalendar({ name: 'Work', ...fields });
    await saveChanges([toUpsert('calendar', calendar)]);
    return calendar.id;
  }

  async function insertDraftPlan() {
    const plan = buildDailyPlan({ userId });
    await saveChanges([toUpsert('dailyPlan', plan)]);
    return plan;
  }

  async function insertProposal(planId: string, subject: Subject, start: string, end: string) {
    const block = buildBlock({
      userId,
      planId,
      ...subject,
      ...toTestSlot(start, end),
      status: 'proposed',
    });
    await saveChanges([toUpsert('block', block)]);
    return block.id;
  }

  const initialRecords = await pullRecords();
  const defaultBoard = getDefaultBoard(initialRecords);
  return {
    ...user,
    calendarId: getDefaultCalendar(initialRecords).id,
    areaId: defaultBoard.areaId,
    boardId: defaultBoard.id,
    runTransaction,
    sendRequest,
    sendEdit,
    commitEdit,
    createRecord,
    sendBlocks,
    scheduleBlock,
    insertCalendar,
    insertDraftPlan,
    insertProposal,
  };
}

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;

/** Runs one server for the calling test file. Each test starts at 09:00. */
export function setUpEditTests() {
  let server: TestServer;
  const setTime = (wallTime: string) => server.clock.setTime(toTestInstant(wallTime));
  beforeAll(async () => {
    server = await createTestServer();
  });
  beforeEach(() => {
    setTime('09:00');
  });
  afterAll(() => server.stop());
  function advanceTime(elapsedMin: number) {
    const now = server.dependencies.clock.now() + elapsedMin * MINUTE_MS;
    server.clock.setTime(now);
    return now;
  }
  return {
    setTime,
    advanceTime,
    createAccount: (profile?: Partial<User>) => createTestAccount(server, profile),
  };
}
