import type { WallTime } from './types.ts';

const ZERO_CHAR_CODE = '0'.charCodeAt(0);

/** Allocates no substring, because slot searches parse the hours of every day. */
function parseTwoDigits(text: string, index: number): number {
  const tens = text.charCodeAt(index) - ZERO_CHAR_CODE;
  return tens * 10 + text.charCodeAt(index + 1) - ZERO_CHAR_CODE;
}

export function toMinuteOfDay(wallTime: WallTime): number {
  return parseTwoDigits(wallTime, 0) * 60 + parseTwoDigits(wallTime, 3);
}

export function fromMinuteOfDay(minuteOfDay: number): WallTime {
  const hour = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour}:${minute}`;
}
