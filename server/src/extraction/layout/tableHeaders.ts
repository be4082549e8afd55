import { MONTH, regex, scanWrittenDates, WRITTEN_WEEKDAY } from '@daylark/core';

import { countWhere, findMaxBy, splitRuns } from '../collections.ts';
import type { Column } from './findTableColumns.ts';
import { type Extent, getHeight, getOverlap, type Line } from './geometry.ts';

export type Header = Extent & { text: string };

export const WEIGHT_HEADER = /weight|%|percent|points|marks|worth|value/i;

const MAX_HEADER_LINE_COUNT = 4;
const MAX_HEADER_LENGTH = 48;
const ROW_KEY = regex`^\D{0,12}(?:\d+|^\d+ ?%|\b${MONTH}\.?)$`;
const KEY_HEADER = /^(?:(?:due )?dates?|week|day)$/i;
const HEADER_WORD = regex`
  \b(?:date|day|week|wk|topic|reading|assignment|due|deadline|lecture|class|session|homework|hw|lab
  |assigned|given|out|released?|deliverable|note|activit(?:y|ie)|assessment|weight|point|exam|unit
  |paper|essay|test|what|when|owner|section|opens|closes|status|finish
  |name|title|problem set|module|description|item|task|subject|content|event|milestone|quiz|quizze|project|${WRITTEN_WEEKDAY})s?\b|^(?:[MTWRF]|Tu|Th)$`;

function countHeaderWords({ segments }: Line): number {
  return countWhere(
    segments,
    ({ text }) => text.length <= MAX_HEADER_LENGTH && HEADER_WORD.test(text) && !/\d/.test(text),
  );
}

function hasData({ segments }: Line): boolean {
  return segments.some(({ text }) => ROW_KEY.test(text) || scanWrittenDates(text).length > 0);
}

/** Below the first row, wrapped cells can hold two header words by chance, but not a bare "Date". */
function isCertainHeader(line: Line): boolean {
  return (
    line.segments.some(({ text }) => KEY_HEADER.test(text)) &&
    countHeaderWords(line) >= 2 &&
    !hasData(line)
  );
}

/** Splits tables that follow each other without text between them, each before its header row. */
export function splitStackedTables(lines: readonly Line[]): Line[][] {
  return splitRuns(lines, (line, _, run) => isCertainHeader(line) && run.some(hasData));
}

/** The lines of a table's header row, which can wrap. `end` is exclusive. */
export function findHeaderRange(lines: readonly Line[]): { start: number; end: number } | null {
  const firstDataIndex = lines.findIndex(hasData);
  const index = lines.findIndex((line, lineIndex) => {
    const isBelowData = firstDataIndex >= 0 && lineIndex > firstDataIndex;
    return isBelowData ? isCertainHeader(line) : countHeaderWords(line) >= 2 && !hasData(line);
  });
  if (index < 0) return null;
  const continuesHeader = (line: Line | undefined, neighbor: Line | undefined): boolean => {
    if (!line || !neighbor || hasData(line)) return false;
    const distance = Math.abs(line.top - neighbor.top) / getHeight(neighbor);
    // The row under a row of group names: "Essay", and then "Assigned" and "Due".
    if (
      line.segments.length > neighbor.segments.length &&
      countHeaderWords(line) === line.segments.length
    )
      return distance < 3;
    const isWrapped = line.segments.every(({ text }) => /^[a-z(]/.test(text));
    return (
      distance < (countHeaderWords(line) > 0 || isWrapped || line.top < neighbor.top ? 1.6 : 1)
    );
  };
  let start = index;
  let end = index + 1;
  while (index - start < 2 && continuesHeader(lines[start - 1], lines[start])) start -= 1;
  while (end - start < MAX_HEADER_LINE_COUNT && continuesHeader(lines[end], lines[end - 1])) {
    end += 1;
  }
  return { start, end };
}

export function readHeaders(columns: readonly Column[], lineCount: number): Header[] {
  return columns.map(({ left, right, fragments }) => {
    const words = fragments.slice(0, lineCount).flatMap((fragment) => fragment?.text ?? []);
    return { left, right, text: words.join(' ') };
  });
}

/** Maps the previous table's headers to `columns`, or returns null if the columns do not align. */
export function inheritHeaders(columns: readonly Column[], headers: Header[]): Header[] | null {
  const matches = columns.flatMap((column) => {
    const header = findMaxBy(headers, (candidate) => getOverlap(candidate, column));
    return header && getOverlap(header, column) > 0 ? [header] : [];
  });
  const distinctCount = new Set(matches).size;
  return distinctCount >= Math.max(2, columns.length - 1) && matches.length === columns.length
    ? matches
    : null;
}
