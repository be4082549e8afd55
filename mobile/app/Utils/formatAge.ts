import { DAY_MS, formatCount, HOUR_MS, MINUTE_MS } from '@daylark/core';

export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
