import { type DateBounds, formatDate, getDayOfMonth, type LocalDate } from '@daylark/core';

/** `15 May`. */
export function formatDayAndMonth(date: LocalDate): string {
  return formatDate(date).slice('Mon '.length);
}

/** `Sat 15 May`, `15–20 May` or `28 May – 3 Jun`. */
export function formatDateRange({ firstDate, lastDate }: DateBounds): string {
  if (firstDate === lastDate) return formatDate(firstDate);
  return lastDate.startsWith(firstDate.slice(0, 7))
    ? `${getDayOfMonth(firstDate)}–${formatDayAndMonth(lastDate)}`
    : `${formatDayAndMonth(firstDate)} – ${formatDayAndMonth(lastDate)}`;
}
