import type { WallTime } from './types.ts';

export function toMinuteOfDay(wallTime: WallTime): number {
  return Number(wallTime.slice(0, 2)) * 60 + Number(wallTime.slice(3, 5));
}

export function fromMinuteOfDay(minuteOfDay: number): WallTime {
  const hour = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour}:${minute}`;
}
