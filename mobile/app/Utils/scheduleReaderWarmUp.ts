import type { UserTime } from '@daylark/core';

import { runAfterPaint } from './runAfterPaint';

type WarmReader = (userTime: UserTime) => void;

const scheduledWarmUps = new Set<WarmReader>();

/** Calls `warmReader` once a launch, after the next frame is painted. */
export function scheduleReaderWarmUp(warmReader: WarmReader, userTime: UserTime): void {
  if (scheduledWarmUps.has(warmReader)) return;
  scheduledWarmUps.add(warmReader);
  runAfterPaint(() => warmReader(userTime));
}
