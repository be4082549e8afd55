import { addDays, type LocalDate, toLocalDate, toWallTime, type WallTime } from '@daylark/core';

/** The later the account is created, the later its working day ends, so that a plan still fits. */
const WORK_END_THRESHOLDS = [
  { createdBefore: '11:00', workEnd: '17:00' },
  { createdBefore: '14:00', workEnd: '19:00' },
  { createdBefore: '16:00', workEnd: '22:00' },
  { createdBefore: '20:00', workEnd: '00:00' },
];
const DEFAULT_WORK_END = '17:00';

export type SampleDay = { planDate: LocalDate; workEnd: WallTime };

export function chooseSampleDay(now: number, timeZone: string): SampleDay {
  const today = toLocalDate(now, timeZone);
  const wallTime = toWallTime(now, timeZone);
  const threshold = WORK_END_THRESHOLDS.find(({ createdBefore }) => wallTime < createdBefore);
  return threshold
    ? { planDate: today, workEnd: threshold.workEnd }
    : { planDate: addDays(today, 1), workEnd: DEFAULT_WORK_END };
}
