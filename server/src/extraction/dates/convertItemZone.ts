import {
  addDays,
  countDaysBetween,
  type ExtractedItem,
  recognizeZones,
  toEpoch,
  toLocalDate,
  toWallTime,
} from '@daylark/core';

import type { ItemTime } from '../items/tokenizeDates.ts';

/** An item whose date and time are still as the document prints them. */
export type PrintedItem = ExtractedItem & Pick<ItemTime, 'zoneText'>;

/** Moves a time that was printed with a zone, and its date, to the user's `timeZone`. */
export function convertItemZone(
  { zoneText = '', ...item }: PrintedItem,
  timeZone: string,
): ExtractedItem {
  const [zone] = recognizeZones(zoneText, timeZone);
  if (!zone || !item.date || !item.time) return item;
  const epoch = toEpoch(item.date, item.time, zone.timeZone);
  const date = toLocalDate(epoch, timeZone);
  const swappedDate =
    item.swappedDate && addDays(item.swappedDate, countDaysBetween(item.date, date));
  return { ...item, date, time: toWallTime(epoch, timeZone), swappedDate };
}
