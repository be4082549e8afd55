import { HOUR_MS } from '@daylark/core';

/** Half an hour is as tall as a slot's cell, so two staggered columns hold every quarter hour. */
export const TIMELINE_HOUR_HEIGHT = 96;

export function toTimelinePoints(durationMs: number): number {
  return (durationMs / HOUR_MS) * TIMELINE_HOUR_HEIGHT;
}
