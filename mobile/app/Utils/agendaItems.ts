import type { ScheduleItem } from '@daylark/core';

/** A busy all-day event is included because it accounts for a day without free time. */
export function isAgendaItem({ allDay, busy, block }: ScheduleItem): boolean {
  return (busy || !allDay) && block?.status !== 'completed';
}

/** A block ranks first because it has an action, and a hidden event last. */
export function getAgendaPriority({ block, visible }: ScheduleItem): number {
  if (block) return 2;
  return visible ? 1 : 0;
}
