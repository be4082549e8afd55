import fc from 'fast-check';
import { expect, it } from 'vitest';

import { fromMinuteOfDay, MINUTE_MS, toInstant } from '../time/index.ts';
import { draftDailyPlan } from './dailyPlan.ts';

// The reference works in minutes since midnight UTC.
const MIDNIGHT = Date.parse('2027-05-11');
const WINDOW_MINUTES = { morning: [480, 720], afternoon: [720, 1020] };

const toTime = (minute) => MIDNIGHT + minute * MINUTE_MS;
const toMinute = (time) => (time - MIDNIGHT) / MINUTE_MS;
function areBuffered(first, second) {
  const bufferMin = first.isShort && second.isShort ? 0 : 10;
  return first.end + bufferMin <= second.start || second.end + bufferMin <= first.start;
}

const duration = fc.constantFrom(5, 20, 30, 35, 45, 60, 90, 120);
const dayArbitrary = fc.record({
  now: fc.integer({ min: 420, max: 580 }),
  workEnd: fc.integer({ min: 720, max: 900 }),
  busy: fc.array(
    fc
      .tuple(fc.integer({ min: 500, max: 900 }), fc.integer({ min: 5, max: 40 }))
      .map(([start, durationMin]) => ({ start, end: start + durationMin })),
    { maxLength: 3 },
  ),
  tasks: fc.array(
    fc.record({
      durationMin: duration,
      due: fc.oneof(fc.constant(Infinity), fc.integer({ min: 500, max: 900 })),
    }),
    { minLength: 2, maxLength: 5 },
  ),
  goals: fc.array(
    fc.record({ durationMin: duration, window: fc.constantFrom('morning', 'afternoon', null) }),
    { maxLength: 2 },
  ),
});

/** The day's items in priority order, each with every slot that it could take alone. */
function listItems(day) {
  const tasks = day.tasks.toSorted((first, second) => first.due - second.due || 0);
  const goals = day.goals.map((goal) => ({ ...goal, due: Infinity, isGoal: true }));
  return [...tasks, ...goals].map((item, index) => {
    const [firstStart, lastEnd] = WINDOW_MINUTES[item.window] ?? [540, day.workEnd];
    const slots = Array.from({ length: 96 }, (_, step) => step * 15)
      .map((start) => ({
        start,
        end: start + item.durationMin,
        isShort: !item.isGoal && item.durationMin <= 30,
      }))
      .filter(({ start, end }) => start >= Math.max(firstStart, day.now) && end <= lastEnd)
      .filter((slot) => day.busy.every((busy) => areBuffered(slot, busy)));
    return { ...item, id: `item${index}`, slots };
  });
}

function draftSlotsById(day, items) {
  const { blocks } = draftDailyPlan({
    now: toTime(day.now),
    timeZone: 'UTC',
    workHours: { start: '09:00', end: fromMinuteOfDay(day.workEnd) },
    busyIntervals: day.busy.map(({ start, end }) => ({ start: toTime(start), end: toTime(end) })),
    tasks: items
      .filter(({ isGoal }) => !isGoal)
      .map(({ id, durationMin, due }) => ({
        id,
        estimateMin: durationMin,
        due: due === Infinity ? null : toInstant(toTime(due)),
      })),
    goals: items
      .filter(({ isGoal }) => isGoal)
      .map(({ id, durationMin, window }) => ({
        id,
        sessionMin: durationMin,
        windows: window ? [window] : [],
        remainingMin: 60,
      })),
  });
  return new Map(
    blocks.map(({ taskId, goalId, start, end }) => [
      taskId ?? goalId,
      {
        start: toMinute(start),
        end: toMinute(end),
        isShort: Boolean(taskId) && end - start <= 30 * MINUTE_MS,
      },
    ]),
  );
}

function canArrange([slots, ...otherSlotLists], takenSlots = []) {
  if (!slots) return true;
  return slots.some(
    (slot) =>
      takenSlots.every((taken) => areBuffered(slot, taken)) &&
      canArrange(otherSlotLists, [...takenSlots, slot]),
  );
}

it('agrees with exhaustive search as each item is added in priority order', () => {
  let rearrangementCount = 0;
  const property = fc.property(dayArbitrary, (day) => {
    const items = listItems(day);
    let previousPlan = new Map();
    let isRearranged = false;
    items.forEach((item, index) => {
      const plan = draftSlotsById(day, items.slice(0, index + 1));
      const previousItems = items.filter(({ id }) => previousPlan.has(id));
      // An item that met its due time must go on meeting it.
      const listAllowedSlots = ({ id, due, slots }) =>
        previousPlan.get(id)?.end <= due ? slots.filter(({ end }) => end <= due) : slots;
      const slotLists = [...previousItems, item].map(listAllowedSlots);
      const isFeasible = canArrange(slotLists.sort((a, b) => a.length - b.length));
      const expectedItems = isFeasible ? [...previousItems, item] : previousItems;

      expect([...plan.keys()].sort()).toEqual(expectedItems.map(({ id }) => id));
      expect(canArrange([...plan.values()].map((slot) => [slot]))).toBe(true);
      for (const expectedItem of expectedItems) {
        const slot = plan.get(expectedItem.id);
        expect(listAllowedSlots(expectedItem).find(({ start }) => start === slot.start)).toEqual(
          slot,
        );
      }

      const earliestSlot = item.slots.find((slot) =>
        [...previousPlan.values()].every((taken) => areBuffered(slot, taken)),
      );
      if (earliestSlot && (!isRearranged || earliestSlot.end <= item.due)) {
        expect(Object.fromEntries(plan)).toEqual({
          ...Object.fromEntries(previousPlan),
          [item.id]: earliestSlot,
        });
      } else if (isFeasible) {
        isRearranged = true;
        rearrangementCount += 1;
      }
      previousPlan = plan;
    });
  });

  fc.assert(property, { seed: 1, numRuns: 1500, unbiased: true });
  expect(rearrangementCount).toBeGreaterThan(200);
});
