import {
  MONTH,
  MONTH_NAMES,
  parseMonth,
  regex,
  scanWrittenDates,
  WRITTEN_WEEKDAY,
} from '@daylark/core';

import { countWhere } from '../collections.ts';
import { isSessionLabel } from '../dates/findLeadingDate.ts';
import { ENDS_WITH_MONTH } from './buildParagraphs.ts';
import type { Column } from './findTableColumns.ts';

const MIN_MONTH_WRAP_DAY_COUNT = 20;
const WEEKDAY_LABEL = String.raw`(?:${WRITTEN_WEEKDAY}|[MTWRF]|Tu|Th)\.?,? `;
const NUMBER_PAIR = regex`^(${WEEKDAY_LABEL}?\d\d?)[-.](\d\d?)\.?$`;
const DAY_NUMBER = regex`^(${WEEKDAY_LABEL}?)(\d\d?(?:st|nd|rd|th)?)$`;
const MONTH_NAME = regex`\b${MONTH}\b`;
const DATE_LABEL = /^dates?: (?=\S)/i;
const DATE_PLACEHOLDER =
  /^(?:TB[ACD]|To be|Ongoing|Weekly|Various|Varies|Throughout|Exam period|Finals|Weeks)\b|\?\?$/;
const WEEKDAY_ONLY = regex`^(?:${WRITTEN_WEEKDAY}|[MTWRF]|Tu|Th)\.?$`;
const TIME_ZONE = /\d ?(?:[ap]m)? (UTC|GMT|[ECMP](?=[SD]?T$))[SD]?T?$/;
const MONTH_ONLY = regex`^${MONTH}\.?$`;

function rewriteFragments(
  column: Column,
  rewrite: (text: string, index: number) => string,
): Column {
  const fragments = column.fragments.map(
    (fragment, index) => fragment && { ...fragment, text: rewrite(fragment.text, index) },
  );
  return { ...column, fragments };
}

function isMonthColumn({ fragments }: Column): boolean {
  const texts = fragments.flatMap((fragment) => fragment?.text ?? []);
  return countWhere(texts, (text) => MONTH_ONLY.test(text)) > texts.length / 2;
}

/**
 * Spells out dates that only their column identifies: "9.14" under a "Date" header, and a day
 * whose month is printed once, above it or in the column to its left.
 */
export function completeDates(column: Column, header: string, leftColumn?: Column): Column {
  const monthColumn = leftColumn && isMonthColumn(leftColumn) ? leftColumn : column;
  const hasDateHeader = /\b(?:date|day)s?\b/i.test(header);
  let month: string | undefined;
  let previousDay = 0;
  let isWrapping = false;
  return rewriteFragments(column, (text, index) => {
    const monthText = monthColumn.fragments[index]?.text ?? '';
    const name = MONTH_NAME.exec(monthText)?.[0];
    // In the date column itself, a month with no day is part of a date that wraps.
    const value = text.replace(DATE_LABEL, '');
    const completesDate = isWrapping;
    isWrapping = monthColumn === column && ENDS_WITH_MONTH.test(text);
    const day = Number(/\d+/.exec(value)?.[0] ?? previousDay);
    // A month that is not printed starts where the days start again.
    const startsMonth = DAY_NUMBER.test(value) && previousDay - day >= MIN_MONTH_WRAP_DAY_COUNT;
    month = name ?? (month && startsMonth ? MONTH_NAMES[parseMonth(month) % 12] : month);
    previousDay = day;
    if (completesDate) return value;
    if (month) return value.replace(DAY_NUMBER, `$1${month} $2`);
    return hasDateHeader ? value.replace(NUMBER_PAIR, '$1/$2') : value;
  });
}

/** The indexes of the lines on which a cell of `column` starts with a date, which can wrap. */
export function findDateLines({ fragments }: Column): number[] {
  const entries = fragments.flatMap((box, index) => (box ? [{ text: box.text, index }] : []));
  const dates = scanWrittenDates(entries.map(({ text }) => text).join('\n'));
  const lineIndexes: number[] = [];
  let offset = 0;
  let dateIndex = 0;
  entries.forEach(({ text, index }, entryIndex) => {
    while ((dates[dateIndex]?.start ?? Infinity) < offset) dateIndex += 1;
    const start = (dates[dateIndex]?.start ?? Infinity) - offset;
    offset += text.length + 1;
    if (start >= text.length || !isSessionLabel(text.slice(0, start))) return;
    const previous = entries[entryIndex - 1];
    if (previous && /\b(?:due|by|on):?$/i.test(previous.text)) return;
    const hasLabelAbove =
      previous !== undefined &&
      index - previous.index <= 2 &&
      /^(?!weeks)[a-z]{2}/i.test(previous.text) &&
      isSessionLabel(previous.text) &&
      scanWrittenDates(previous.text).length === 0;
    lineIndexes.push(hasLabelAbove ? previous.index : index);
  });
  return lineIndexes;
}

/** The lines that start a row: those with a date, and those with a word in place of one. */
export function findKeyLines(column: Column): number[] {
  const dateLines = new Set(findDateLines(column));
  return column.fragments.flatMap((fragment, index) =>
    dateLines.has(index) || DATE_PLACEHOLDER.test(fragment?.text ?? '') ? [index] : [],
  );
}

/** Keeps the first line of cells that all repeat their time for other time zones. */
export function removeRepeatedTimes(column: Column): Column {
  const zones = column.fragments.map((fragment) => TIME_ZONE.exec(fragment?.text ?? '')?.[1]);
  const firstZone = zones.find(Boolean);
  const firstCount = countWhere(zones, (zone) => zone === firstZone);
  if (firstCount < 2 || countWhere(zones, Boolean) < 2 * firstCount) return column;
  const fragments = column.fragments.map((fragment, index) =>
    (zones[index] ?? firstZone) === firstZone ? fragment : null,
  );
  return { ...column, fragments };
}

export function isWeekdayLabel(text = ''): boolean {
  return WEEKDAY_ONLY.test(text);
}

/** The lines that hold only a weekday, if `column` is one of weekdays. */
export function findWeekdayLines({ fragments }: Column): number[] {
  const indexes = fragments.flatMap((box, index) => (isWeekdayLabel(box?.text) ? [index] : []));
  return indexes.length > countWhere(fragments, Boolean) / 2 ? indexes : [];
}

export function isDateColumn(column: Column): boolean {
  const dateCount = findDateLines(column).length;
  const textCount = countWhere(
    column.fragments,
    (box) => box !== null && !(/[a-z]/i.test(box.text) && isSessionLabel(box.text)),
  );
  return dateCount > 0 && dateCount >= 0.25 * textCount;
}
