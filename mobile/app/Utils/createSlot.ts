import { type Interval, MINUTE_MS } from '@daylark/core';

export function createSlot(start: number, durationMin: number): Interval {
  return { start, end: start + durationMin * MINUTE_MS };
}
