import {
  BLOCK_STATUSES,
  type EditType,
  type EntityName,
  GOAL_STATUSES,
  MINUTE_MS,
  type RecordSet,
  TASK_STATUSES,
  toInstant,
} from '@daylark/core';
import fc from 'fast-check';

import { createTestId } from '../../../../../core/test/builders.ts';
import { toTestInstant } from './testAccount.ts';

/** Edits with consequences for blocks are the most frequent, and cascades the least. */
const EDIT_WEIGHTS = {
  updateUser: 1,
  answerAway: 3,
  updateCalendar: 2,
  createEvent: 4,
  updateEvent: 6,
  deleteEvent: 2,
  resolveEventWrite: 1,
  createArea: 1,
  updateArea: 1,
  deleteArea: 1,
  createBoard: 1,
  updateBoard: 1,
  deleteBoard: 1,
  createGoal: 1,
  updateGoal: 6,
  deleteGoal: 1,
  createTask: 2,
  updateTask: 12,
  deleteTask: 1,
  scheduleBlocks: 8,
  updateBlock: 14,
  approvePlan: 2,
  createSlotOffer: 4,
  updateSlotOffer: 2,
  deleteSlotOffer: 1,
  acceptSlotOffer: 4,
} satisfies Partial<Record<EditType, number>>;

type GeneratedType = keyof typeof EDIT_WEIGHTS;
type GeneratedEdit = [id: string, fields?: object];

/** `choices` are resolved against the records at that step, so most edits name existing records. */
export const editStepArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(EDIT_WEIGHTS).map(([type, weight]) => ({
      weight,
      arbitrary: fc.constant(type as GeneratedType),
    })),
  ),
  choices: fc.array(fc.nat(9999), { minLength: 12, maxLength: 12 }),
  elapsedMin: fc.constantFrom(0, 0, 0, 5, 20),
});

export function resolveEditStep(
  records: RecordSet,
  { type, choices }: { type: GeneratedType; choices: number[] },
): GeneratedEdit {
  const remainingChoices = [...choices];
  const pickIndex = (count: number) => (remainingChoices.pop() ?? 0) % count;
  const pickItem = <Item>(items: readonly Item[]) => items[pickIndex(items.length)];
  const pickId = (entity: EntityName) =>
    pickItem([...records[entity].keys()].sort()) ?? createTestId();
  const pickSlot = () => {
    const start = Date.parse(toTestInstant('09:00')) + pickIndex(40) * 15 * MINUTE_MS;
    return { start: toInstant(start), end: toInstant(start + (1 + pickIndex(3)) * 30 * MINUTE_MS) };
  };
  const title = `Title ${pickIndex(100)}`;
  const allDay = { start: '2027-05-12', end: '2027-05-12' };

  const generators: Record<GeneratedType, () => GeneratedEdit> = {
    updateUser: () => [pickId('user'), { timeZone: pickItem(['UTC', 'Asia/Tokyo']) }],
    answerAway: () => [pickId('event'), { isAway: pickItem([true, false]) }],
    updateCalendar: () => [
      pickId('calendar'),
      pickItem([{ isDefaultWrite: true }, { affectsAvailability: pickItem([true, false]) }]),
    ],
    createEvent: () => [
      createTestId(),
      { title, ...pickSlot(), calendarId: pickItem([undefined, pickId('calendar')]) },
    ],
    updateEvent: () => [
      pickId('event'),
      pickItem([pickSlot(), pickSlot(), { title }, allDay, { calendarId: pickId('calendar') }]),
    ],
    deleteEvent: () => [pickId('event')],
    resolveEventWrite: () => [pickId('event'), { action: 'retry' }],
    createArea: () => [createTestId(), { name: title }],
    updateArea: () => [pickId('area'), { order: pickIndex(3) }],
    deleteArea: () => [pickId('area'), { moveToAreaId: pickItem([undefined, pickId('area')]) }],
    createBoard: () => [
      createTestId(),
      { name: title, areaId: pickItem([undefined, pickId('area')]) },
    ],
    updateBoard: () => [pickId('board'), pickItem([{ name: title }, { areaId: pickId('area') }])],
    deleteBoard: () => [pickId('board')],
    createGoal: () => [createTestId(), { title, boardId: pickItem([undefined, pickId('board')]) }],
    updateGoal: () => [
      pickId('goal'),
      {
        status: pickItem([undefined, ...GOAL_STATUSES]),
        ...pickItem([{}, { title }, { boardId: pickId('board') }]),
      },
    ],
    deleteGoal: () => [pickId('goal')],
    createTask: () => [createTestId(), { title, goalId: pickItem([undefined, pickId('goal')]) }],
    updateTask: () => [
      pickId('task'),
      {
        status: pickItem([undefined, 'done', ...TASK_STATUSES]),
        ...pickItem([{}, { title }, { boardId: pickId('board') }, { goalId: pickId('goal') }]),
      },
    ],
    deleteTask: () => [pickId('task')],
    scheduleBlocks: () => {
      const id = createTestId();
      const blocks = [id, createTestId()].map((blockId) => ({ id: blockId, ...pickSlot() }));
      const subject = pickItem([{ taskId: pickId('task') }, { goalId: pickId('goal') }]);
      return [id, { ...subject, blocks: blocks.slice(0, 1 + pickIndex(2)) }];
    },
    updateBlock: () => [pickId('block'), { status: pickItem(BLOCK_STATUSES) }],
    approvePlan: () => [pickId('dailyPlan')],
    createSlotOffer: () => [
      createTestId(),
      {
        slots: [pickSlot(), pickSlot()],
        durationMin: 30,
        isJoined: pickItem([true, false]),
        message: title,
        holdUntil: pickSlot().end,
      },
    ],
    updateSlotOffer: () => [
      pickId('slotOffer'),
      pickItem([
        { holdUntil: null },
        { status: 'open' },
        { status: 'closed' },
        { slots: [pickSlot()] },
      ]),
    ],
    deleteSlotOffer: () => [pickId('slotOffer')],
    acceptSlotOffer: () => {
      const id = pickId('slotOffer');
      const { start } = pickItem(records.slotOffer.get(id)?.slots ?? []) ?? pickSlot();
      return [id, { eventId: createTestId(), start }];
    },
  };
  return generators[type]();
}
