import { type UserTime, warmTaskReader } from '@daylark/core';

let isScheduled = false;

/** Warms the reader once a launch, after the next frame is painted. */
export function scheduleReaderWarmUp(userTime: UserTime): void {
  if (isScheduled) return;
  isScheduled = true;
  requestAnimationFrame(() => setTimeout(() => warmTaskReader(userTime)));
}
