import { DEFAULT_SLOT_QUERY, type SlotQuery, type SlotSearch } from '../src/sharing/index.ts';
import { addDays } from '../src/time/dates.ts';
import { buildEvent, buildInstantRange, buildSlotOffer, buildTime, TEST_DATE } from './builders.ts';
import { ZONE_DATES } from './referenceClock.ts';

/** `ZONE_DATES` and the new year at offsets that are not whole hours. */
export const SHARING_ZONE_DATES: readonly (readonly [timeZone: string, date: string])[] = [
  ...ZONE_DATES,
  ['Asia/Kolkata', '2024-12-31'],
  ['Asia/Kathmandu', '2024-12-31'],
  ['Australia/Lord_Howe', '2024-12-31'],
  ['America/St_Johns', '2025-01-01'],
];

export const WEDNESDAY = '2027-05-12';
export const THURSDAY = '2027-05-13';
export const FRIDAY = '2027-05-14';
export const SATURDAY = '2027-05-15';

export const TODAY_RANGE = { preset: 'today' } as const;
export const TOMORROW_RANGE = { preset: 'tomorrow' } as const;

export function buildSearch(fields: Partial<SlotQuery> = {}, now = buildTime('09:00')): SlotSearch {
  return { query: { ...DEFAULT_SLOT_QUERY, ...fields }, now };
}

/** Each of `hoursList` has the form `10:00-11:00`. */
export function buildEvents(date: string, ...hoursList: string[]) {
  return hoursList.map((hours) => buildEvent(buildInstantRange(hours, date)));
}

/** A busy all-day event. */
export function buildAbsence(dayCount: number, firstDate = TEST_DATE) {
  return buildEvent({ allDay: true, start: firstDate, end: addDays(firstDate, dayCount) });
}

/** An open offer that is held until Thursday 09:00. */
export function buildHeldOffer(date: string, ...hoursList: string[]) {
  return buildSlotOffer({
    slots: hoursList.map((hours) => buildInstantRange(hours, date)),
    holdUntil: '2027-05-13T08:00:00.000Z',
  });
}
