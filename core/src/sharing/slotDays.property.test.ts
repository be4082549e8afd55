import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildEvent, buildRecords, buildSlotOffer } from '../../test/builders.ts';
import { SHARING_ZONE_DATES } from '../../test/slotSearch.ts';
import {
  DAY_MS,
  DAY_WINDOWS,
  HOUR_MS,
  type Interval,
  MINUTE_MS,
  toInstant,
  toInstantRange,
} from '../time/index.ts';
import {
  checkSelectedSlots,
  isPreselectable,
  listSlotDays,
  preselectSlots,
  SLOT_RANGE_PRESETS,
  suggestQueryChanges,
} from './index.ts';

const PARAMETERS = { seed: 3, numRuns: 150, unbiased: true };
const BUFFER_MS = 10 * MINUTE_MS;
const STEP_MS = 15 * MINUTE_MS;

/** Minutes from the scenario's date to the start, and the length in minutes. */
const span = fc.tuple(fc.integer({ min: -1440, max: 3 * 1440 }), fc.integer({ min: 1, max: 300 }));

const scenario = fc
  .record({
    zoneDate: fc.constantFrom(...SHARING_ZONE_DATES),
    workHours: fc.constantFrom(
      ['09:00', '17:00'],
      ['08:10', '12:20'],
      ['21:00', '05:00'],
      ['00:00', '00:00'],
    ),
    nowMin: fc.integer({ min: -2 * 1440, max: 1440 }),
    busySpans: fc.array(span, { maxLength: 30, size: 'max' }),
    heldSpans: fc.array(span, { maxLength: 5 }),
    selectedSpans: fc.array(span, { minLength: 1, maxLength: 3 }),
    query: fc.record({
      range: fc.record({ preset: fc.constantFrom(...SLOT_RANGE_PRESETS) }),
      durationMin: fc.constantFrom(15, 30, 45, 50, 60, 90),
      windows: fc.oneof(fc.constant([]), fc.subarray([...DAY_WINDOWS])).map((list) => [...list]),
      includesWeekends: fc.boolean(),
      recipientTimeZone: fc.option(fc.constantFrom(...new Map(SHARING_ZONE_DATES).keys()), {
        freq: 2,
      }),
    }),
  })
  .map(({ zoneDate: [timeZone, date], workHours: [workStart, workEnd], query, ...input }) => {
    const toTime = (minute: number) => Date.parse(date) + minute * MINUTE_MS;
    const toIntervals = (spans: [number, number][]) =>
      spans.map(([start, length]) => ({ start: toTime(start), end: toTime(start + length) }));
    const now = toTime(input.nowMin);
    const busyIntervals = toIntervals(input.busySpans);
    const holds = toIntervals(input.heldSpans);
    const records = buildRecords({
      user: { timeZone, workStart, workEnd },
      event: busyIntervals.map((interval) => buildEvent(toInstantRange(interval))),
      slotOffer: holds.map((hold) =>
        buildSlotOffer({ slots: [toInstantRange(hold)], holdUntil: toInstant(now + DAY_MS) }),
      ),
    });
    return {
      records,
      search: { query, now },
      busyIntervals,
      holds,
      selectedSlots: toIntervals(input.selectedSpans),
    };
  });

type Scenario = typeof scenario extends fc.Arbitrary<infer Value> ? Value : never;

function assertProperty(predicate: (input: Scenario) => void) {
  fc.assert(fc.property(scenario, predicate), PARAMETERS);
}

function overlapsAny(slot: Interval, intervals: Interval[], paddingMs = 0) {
  return intervals.some(
    ({ start, end }) => slot.start < end + paddingMs && start - paddingMs < slot.end,
  );
}

function expectProposable(slots: Interval[], { search, busyIntervals, holds }: Scenario) {
  slots.forEach((slot, index) => {
    expect(slot.start).toBeGreaterThanOrEqual(search.now + HOUR_MS);
    expect(overlapsAny(slot, [...busyIntervals, ...holds], BUFFER_MS)).toBe(false);
    expect(overlapsAny(slot, slots.slice(0, index))).toBe(false);
  });
}

describe('slots across DST transitions, unusual offsets, midnight and the new year', () => {
  it('lists no slot that is past, busy or inside a buffer', () => {
    assertProperty(({ records, search, busyIntervals }) => {
      const invalidSlots = listSlotDays(records, search)
        .flatMap(({ slots, featuredSlots }) => [...slots, ...featuredSlots])
        .filter(
          (slot) =>
            slot.start < search.now ||
            slot.start % STEP_MS !== 0 ||
            slot.end - slot.start !== search.query.durationMin * MINUTE_MS ||
            overlapsAny(slot, busyIntervals, BUFFER_MS),
        );
      expect(invalidSlots).toEqual([]);
    });
  });

  it('lists every valid slot of the working hours once', () => {
    assertProperty(({ records, search: { query, now }, busyIntervals }) => {
      const days = listSlotDays(records, { query: { ...query, windows: [] }, now });
      const starts = days.flatMap(({ slots }) => slots.map(({ start }) => start));
      const durationMs = query.durationMin * MINUTE_MS;
      const missingStarts: number[] = [];
      for (const { range } of days) {
        const firstStart = Math.ceil(Math.max(now, range.start) / STEP_MS) * STEP_MS;
        for (let start = firstStart; start + durationMs <= range.end; start += STEP_MS) {
          const isValid = !overlapsAny(
            { start, end: start + durationMs },
            busyIntervals,
            BUFFER_MS,
          );
          if (isValid && !starts.includes(start)) missingStarts.push(start);
        }
      }
      expect(missingStarts).toEqual([]);
      expect(new Set(starts).size).toBe(starts.length);
    });
  });

  it('preselects as many as three disjoint slots, an hour ahead and clear of holds', () => {
    assertProperty((input) => {
      const days = listSlotDays(input.records, input.search);
      let disjointCount = 0;
      let earliestStart = input.search.now + HOUR_MS;
      for (const slot of days.flatMap(({ slots }) => slots)) {
        if (slot.start < earliestStart || slot.isRecipientNight || slot.isUnusualStart) continue;
        if (overlapsAny(slot, input.holds, BUFFER_MS)) continue;
        disjointCount += 1;
        earliestStart = slot.end;
      }

      const selectedSlots = preselectSlots(days, input.search);

      expect(selectedSlots.length).toBeGreaterThanOrEqual(Math.min(3, disjointCount));
      expect(selectedSlots.length).toBeLessThanOrEqual(3);
      expect(selectedSlots.length > 0).toBe(days.some(({ slots }) => slots.some(isPreselectable)));
      expectProposable(selectedSlots, input);
    });
  });

  it("preselects only between 07:00 and 22:00 on the recipient's clock, as Intl reads it", () => {
    assertProperty(({ records, search }) => {
      const timeZone = search.query.recipientTimeZone;
      fc.pre(timeZone !== null);
      const clock = new Intl.DateTimeFormat('sv-SE', { timeZone, timeStyle: 'short' });
      const nightReadings = preselectSlots(listSlotDays(records, search), search)
        .flatMap(({ start, end }) => [clock.format(start), clock.format(end)])
        .filter((reading) => reading < '07:00' || reading > '22:00');
      expect(nightReadings).toEqual([]);
    });
  });

  it('reports exactly the past and taken slots, with valid replacements', () => {
    assertProperty((input) => {
      const { records, search, selectedSlots, busyIntervals } = input;
      const isStale = (selectedSlot: Interval) =>
        selectedSlot.start < search.now || overlapsAny(selectedSlot, busyIntervals);
      const freeSlots = selectedSlots.filter((selectedSlot) => !isStale(selectedSlot));

      const problems = checkSelectedSlots(records, selectedSlots, search);

      const replacements = problems.flatMap(({ replacement }) => replacement ?? []);
      expect(new Set(problems.map(({ slot }) => slot))).toEqual(
        new Set(selectedSlots.filter(isStale)),
      );
      expect(replacements.filter((slot) => overlapsAny(slot, freeSlots))).toEqual([]);
      expectProposable(replacements, input);
    });
  });

  it('suggests only queries that give valid slots', () => {
    assertProperty((input) => {
      for (const { query } of suggestQueryChanges(input.records, input.search)) {
        const search = { ...input.search, query };
        const selectedSlots = preselectSlots(listSlotDays(input.records, search), search);
        expect(selectedSlots.length).toBeGreaterThan(0);
        expectProposable(selectedSlots, input);
      }
    });
  });
});
