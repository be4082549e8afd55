import { describe, expect, it } from 'vitest';

import {
  buildBlock,
  buildDailyPlan,
  buildEvent,
  buildGoal,
  buildInstantRange,
  buildInterval,
  buildRecords,
  buildTask,
  buildTime,
  createTestId,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../test/builders.ts';
import { getBusyIntervals } from '../availability/index.ts';
import { applyEdit, createPlanApproval } from '../edits/index.ts';
import { applyChanges, toUpsert } from '../records/index.ts';
import { toWallTime } from '../time/index.ts';
import {
  draftForReview,
  findItemSlot,
  getBlockReason,
  getFinalizedRecords,
  getTaskProgress,
  listPlanDayBlocks,
  listRemedies,
  releaseDraftBlocks,
  setDraftBlock,
  simulateApproval,
} from './index.ts';

const date = TEST_DATE;
const now = buildTime('08:00');
const [A, B, C] = [createTestId(), createTestId(), createTestId()];
const NAMES = { [A]: 'A', [B]: 'B', [C]: 'C' };

const formatTime = (time) => toWallTime(new Date(time).getTime(), TEST_TIME_ZONE);
const formatBlocks = (blocks) =>
  blocks.map(
    ({ taskId, goalId, start, end, isExcluded }) =>
      `${NAMES[taskId ?? goalId]} ${formatTime(start)}-${formatTime(end)}${isExcluded ? ' off' : ''}`,
  );
const listBooked = (records) => formatBlocks(listPlanDayBlocks(records, date).acceptedBlocks);
const addEvent = (records, hours) =>
  applyChanges(records, [toUpsert('event', buildEvent(buildInstantRange(hours)))]);
const buildTasks = (...estimateMins) =>
  estimateMins.map((estimateMin, index) =>
    buildTask({ id: [A, B, C][index], estimateMin, due: date, isSingleSession: true }),
  );
const pinBlock = (taskId, hours) => ({ taskId, ...buildInterval(hours), isPinned: true });

function applyEdits(records, edits, time) {
  return edits.reduce(
    (current, edit) => applyChanges(current, applyEdit(current, edit, time)),
    records,
  );
}

function approveDraft(records, options) {
  const draft = draftForReview(records, { date, now, ...options });
  const { edit, undoEdits } = createPlanApproval(records, draft, {
    date,
    allowsPartial: false,
    createId: createTestId,
  });
  return { draft, undoEdits, records: applyEdits(records, [edit], options?.now ?? now) };
}

function bookBlocks(task, ...hours) {
  const blocks = hours.map((range, index) => pinBlock(task[index].id, range));
  return approveDraft(buildRecords({ task }), { choices: { blocks, isComplete: true } }).records;
}

describe('shaping a draft', () => {
  const records = buildRecords({ task: buildTasks(60, 60, 60) });
  const { blocks } = draftForReview(records, { date, now });
  const changeBlock = (index, fields) =>
    setDraftBlock(undefined, blocks, {
      previous: blocks[index],
      block: { ...blocks[index], ...fields },
    });
  const listDrafted = (choices, options) =>
    formatBlocks(
      draftForReview(options?.records ?? records, { date, now, choices, ...options }).blocks,
    );

  it('moves no other block when one is switched off, until Regenerate', () => {
    const choices = changeBlock(0, { isExcluded: true });
    expect(listDrafted(choices)).toEqual(['A 09:00-10:00 off', 'B 10:15-11:15', 'C 11:30-12:30']);
    expect(listDrafted(releaseDraftBlocks(choices, choices.blocks))).toEqual([
      'B 09:00-10:00',
      'A 09:00-10:00 off',
      'C 10:15-11:15',
    ]);
  });

  it('moves only the block that a moved one covers', () => {
    expect(listDrafted(changeBlock(2, pinBlock(C, '09:00-10:00')))).toEqual([
      'C 09:00-10:00',
      'B 10:15-11:15',
      'A 12:15-13:15',
    ]);
  });

  it('keeps a chosen time and length through Regenerate', () => {
    const choices = changeBlock(0, pinBlock(A, '15:00-15:30'));
    expect(listDrafted(releaseDraftBlocks(choices, choices.blocks))).toEqual([
      'B 09:00-10:00',
      'C 10:15-11:15',
      'A 15:00-15:30',
    ]);
  });

  it('places a chosen block again when a meeting takes its time', () => {
    const choices = changeBlock(0, pinBlock(A, '15:00-16:00'));
    expect(listDrafted(choices, { records: addEvent(records, '15:00-16:00') })).toEqual([
      'A 09:00-10:00',
      'B 10:15-11:15',
      'C 11:30-12:30',
    ]);
  });

  it('adds a task in the earliest gap outside lunch time', () => {
    const slot = findItemSlot(
      records,
      { taskId: C },
      { date, now, blocks: [pinBlock(A, '09:00-12:00')] },
    );
    expect(slot).toEqual(buildInterval('13:00-14:00'));
  });

  it('drafts the same blocks after an approval is undone', () => {
    const approval = approveDraft(records);
    const undoneRecords = applyEdits(approval.records, approval.undoEdits, now);
    expect(undoneRecords.event.size).toBe(0);
    expect(listDrafted(undefined, { records: undoneRecords })).toEqual([
      'A 09:00-10:00',
      'B 10:15-11:15',
      'C 11:30-12:30',
    ]);
  });
});

describe('a session that is marked done before it starts', () => {
  const bookedRecords = bookBlocks([buildTask({ id: A, estimateMin: 360 })], '10:00-12:00');
  const [{ id }] = bookedRecords.block.values();
  const setStatus = (records, status) =>
    applyEdits(records, [{ type: 'updateBlock', id, fields: { status } }], now);
  const listBusy = (records) => getBusyIntervals(records, buildInterval('09:00-17:00'));
  const completedRecords = setStatus(bookedRecords, 'completed');

  it('records its minutes and frees its time', () => {
    expect(getTaskProgress(completedRecords, completedRecords.task.get(A), now).doneMin).toBe(120);
    expect(listBusy(completedRecords)).toEqual([]);
  });

  it('is booked again by Undo', () => {
    const records = setStatus(completedRecords, 'approved');
    expect(records.block.get(id)).toMatchObject({ status: 'approved', eventId: id });
    expect(listBusy(records)).toMatchObject([buildInterval('10:00-12:00')]);
  });

  it('is dismissed by Undo once its time is taken', () => {
    const records = setStatus(addEvent(completedRecords, '11:00-11:30'), 'approved');
    expect(records.block.get(id).status).toBe('dismissed');
  });
});

describe('Replan', () => {
  const listReplanned = (records, time) =>
    formatBlocks(draftForReview(records, { date, now: buildTime(time), isReplan: true }).blocks);

  it('gives a missed task that is due this week the time of an undated one', () => {
    const task = [buildTask({ id: A, due: '2027-05-14' }), buildTask({ id: B })];
    const records = bookBlocks(task, '09:00-10:00', '16:00-17:00');
    expect(listReplanned(getFinalizedRecords(records, buildTime('15:50')), '15:50')).toEqual([
      'A 16:00-17:00',
    ]);
  });

  it('is the first remedy for a task whose time other blocks hold', () => {
    const booked = bookBlocks(
      [buildTask({ id: A, due: date }), buildTask({ id: B })],
      '09:00-10:00',
      '16:00-17:00',
    );
    const time = buildTime('15:50');
    const [remedy] = listRemedies(getFinalizedRecords(booked, time), { taskId: A, now: time });
    expect(remedy).toEqual({ type: 'replan', date });
  });

  it('gives a new task that is due today the time of one that can wait', () => {
    const booked = bookBlocks([buildTask({ id: B, due: '2027-05-14' })], '16:00-17:00');
    const records = applyChanges(booked, [toUpsert('task', buildTask({ id: A, due: date }))]);
    expect(listReplanned(records, '15:50')).toEqual(['A 16:00-17:00']);
  });

  it('moves lunch within its window rather than drop a block', () => {
    const task = [buildTask({ id: A, estimateMin: 45 }), buildTask({ id: B, estimateMin: 120 })];
    const booked = bookBlocks(task, '09:00-09:45', '10:00-12:00');
    const records = addEvent(addEvent(booked, '09:00-11:30'), '15:30-17:00');
    expect(listReplanned(records, '09:00')).toEqual(['A 11:45-12:30', 'B 13:15-15:15']);
  });

  it('moves two short blocks so that a 2-hour block fits, and Undo moves them back', () => {
    const booked = bookBlocks(buildTasks(120, 30, 30), '09:00-11:00', '13:00-13:30', '15:00-15:30');
    const records = addEvent(booked, '08:30-12:45');
    const options = { isReplan: true, now: buildTime('09:00') };
    const replanned = approveDraft(records, options);
    expect(listBooked(replanned.records)).toEqual([
      'A 13:30-15:30',
      'B 15:45-16:15',
      'C 16:15-16:45',
    ]);
    expect([...replanned.records.event.keys()].sort()).toEqual([...records.event.keys()].sort());
    expect(listBooked(applyEdits(replanned.records, replanned.undoEdits, options.now))).toEqual([
      'A 09:00-11:00',
      'B 13:00-13:30',
      'C 15:00-15:30',
    ]);
  });

  it('leaves the other blocks alone when the clashing one fits elsewhere', () => {
    const records = addEvent(
      bookBlocks(buildTasks(60, 60), '09:00-10:00', '15:00-16:00'),
      '09:00-10:00',
    );
    expect(listBooked(approveDraft(records, { isReplan: true }).records)).toEqual([
      'A 10:15-11:15',
      'B 15:00-16:00',
    ]);
  });

  it('keeps a block that was booked after the user began to shape the replan', () => {
    const records = bookBlocks(buildTasks(60, 60), '09:00-10:00', '15:00-16:00');
    const choices = { blocks: [pinBlock(A, '11:00-12:00')], isComplete: true };
    expect(listBooked(approveDraft(records, { isReplan: true, choices }).records)).toEqual([
      'A 11:00-12:00',
      'B 15:00-16:00',
    ]);
  });

  it('keeps a block that is over half elapsed', () => {
    const records = bookBlocks(buildTasks(60), '09:00-10:00');
    const replanAt = (time) =>
      formatBlocks(draftForReview(records, { date, now: buildTime(time), isReplan: true }).blocks);
    expect(replanAt('09:20')).toEqual(['A 09:30-10:30']);
    expect(replanAt('09:40')).toEqual([]);
  });

  it('removes an upcoming block that no longer fits, and says so', () => {
    const records = addEvent(bookBlocks(buildTasks(60), '09:00-10:00'), '08:00-17:00');
    const { draft, undoEdits, records: replanned } = approveDraft(records, { isReplan: true });
    expect(formatBlocks(draft.removedBlocks)).toEqual(['A 09:00-10:00']);
    expect(listBooked(replanned)).toEqual([]);
    expect(undoEdits).toBeNull();
  });
});

it("takes a block that is moved to tomorrow out of today's plan", () => {
  const plan = buildDailyPlan({ status: 'approved' });
  const block = [
    buildBlock({
      planId: plan.id,
      taskId: A,
      status: 'approved',
      ...buildInstantRange('09:00-10:00'),
    }),
    buildBlock({
      planId: plan.id,
      taskId: B,
      status: 'approved',
      ...buildInstantRange('11:00-12:00', '2027-05-12'),
    }),
  ];
  expect(listBooked(buildRecords({ dailyPlan: [plan], block }))).toEqual(['A 09:00-10:00']);
});

it('keeps the draft of a day off to what is due without a stored plan, until the user asks for more', () => {
  const saturday = '2027-05-15';
  const records = buildRecords({
    user: { workDays: ['mon', 'tue', 'wed', 'thu', 'fri'] },
    task: [buildTask({ id: A, due: saturday }), buildTask({ id: B })],
  });
  const listDrafted = (choices) =>
    formatBlocks(
      draftForReview(records, { date: saturday, now: buildTime('08:00', saturday), choices })
        .blocks,
    );
  expect(listDrafted(undefined)).toEqual(['A 09:00-10:00']);
  expect(listDrafted({ blocks: [], includesAllTasks: true })).toEqual([
    'A 09:00-10:00',
    'B 10:15-11:15',
  ]);
});

describe('getBlockReason', () => {
  const getReason = (lists, item) => {
    const block = { ...item, ...buildInterval('10:00-11:30') };
    return getBlockReason(simulateApproval(buildRecords(lists), [block]), block, now);
  };

  it.each([
    [null, { due: null, isOverdue: false }],
    ['2027-05-10', { isOverdue: true }],
    ['2027-05-11', { isOverdue: false, isLate: false }],
    ['2027-05-11T09:30:00.000Z', { isOverdue: false, isLate: true }],
  ])('explains a task due %s as %o', (due, expected) => {
    expect(getReason({ task: [buildTask({ id: A, due })] }, { taskId: A })).toMatchObject(expected);
  });

  it('numbers a session and gives what remains after it', () => {
    const block = [
      buildBlock({
        taskId: A,
        status: 'completed',
        ...buildInstantRange('10:00-11:30', '2027-05-10'),
      }),
    ];
    expect(
      getReason({ task: [buildTask({ id: A, estimateMin: 360 })], block }, { taskId: A }),
    ).toMatchObject({ position: { sessionNumber: 2, sessionCount: 4, minutesAfter: 180 } });
  });

  it('gives sessions of different lengths the same count', () => {
    const blocks = [pinBlock(A, '09:00-11:00'), pinBlock(A, '14:00-15:00')];
    const records = simulateApproval(
      buildRecords({ task: [buildTask({ id: A, estimateMin: 420 })] }),
      blocks,
    );
    expect(
      blocks.map((block) => getBlockReason(records, block, now).position.sessionCount),
    ).toEqual([4, 4]);
  });

  it("gives what a goal's weekly target lacks after the session", () => {
    expect(getReason({ goal: [buildGoal({ id: A })] }, { goalId: A })).toEqual({
      type: 'goal',
      remainingMin: 30,
    });
  });
});
