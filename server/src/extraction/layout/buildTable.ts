import { findMaxBy } from '../collections.ts';
import { buildParagraphs, type Paragraph } from './buildParagraphs.ts';
import {
  completeDates,
  findDateLines,
  findKeyLines,
  findWeekdayLines,
  isDateColumn,
  removeRepeatedTimes,
} from './dateColumns.ts';
import { type Column, findTableColumns } from './findTableColumns.ts';
import { findTableRows } from './findTableRows.ts';
import { type Box, containsX, getCenterX, type Line } from './geometry.ts';
import { type Header, inheritHeaders, readHeaders, WEIGHT_HEADER } from './tableHeaders.ts';

export type Cell = Paragraph[];
export type Table = { headers: Header[] | null; dateColumnIndexes: number[]; rows: Cell[][] };

type TableOptions = {
  headerLineCount: number;
  /** The headers of the previous table, which this one continues if it has none of its own. */
  previousHeaders: Header[];
  horizontalRules: readonly Box[];
};

const MAX_COLUMN_COUNT = 24;
const MIN_RULED_ROW_COUNT = 3;

function findWeightLines(columns: Column[], headers: Header[] | null): number[] {
  const fragments = columns.find(
    ({ fragments }, index) =>
      WEIGHT_HEADER.test(headers?.[index]?.text ?? '') ||
      fragments.every((box) => !box || box.text.endsWith('%')),
  )?.fragments;
  return fragments?.flatMap((box, index) => (/^~?\d/.test(box?.text ?? '') ? [index] : [])) ?? [];
}

function findRows(
  lines: Line[],
  dateColumns: Column[],
  columns: [Column, ...Column[]],
  weightLines: number[],
  rules: readonly Box[],
): number[][] {
  const [first] = columns;
  // The leftmost date column is the key, unless another has far more dates.
  const keyColumn = findMaxBy(
    dateColumns,
    (column) => findDateLines(column).length * (column === dateColumns[0] ? 1.5 : 1),
  );
  const keyRules = rules.filter((rule) => containsX(rule, getCenterX(keyColumn ?? first)));
  if (keyColumn) {
    // A row that starts with a date or the name of work can have its date in another column.
    const namedLines = dateColumns.includes(first)
      ? findDateLines(first)
      : dateColumns
          .flatMap(findDateLines)
          .filter((index) => /^[A-Z]/.test(first.fragments[index]?.text ?? ''));
    const dateLines = [...new Set([...findKeyLines(keyColumn), ...namedLines])];
    // Beside a column of weeks, each weekday starts a row, as each weight does in a list of work.
    const keyLines = findMaxBy(
      [dateLines, ...columns.map(findWeekdayLines), weightLines],
      ({ length }) => length,
    );
    return findTableRows(lines, keyLines ?? [], keyRules);
  }
  const ruledRows = findTableRows(lines, [], keyRules);
  if (ruledRows.length >= MIN_RULED_ROW_COUNT) return ruledRows;
  const anchors = first.fragments.flatMap((fragment, index) => (fragment ? [index] : []));
  return findTableRows(lines, anchors, keyRules);
}

/** Returns null when `lines` read better as text, as labels with their values do. */
export function buildTable(lines: readonly Line[], options: TableOptions): Table | null {
  const { headerLineCount, previousHeaders, horizontalRules } = options;
  const fullColumns = findTableColumns(lines, headerLineCount);
  if (fullColumns.length < 2 || fullColumns.length > MAX_COLUMN_COUNT) return null;
  const headers =
    headerLineCount > 0
      ? readHeaders(fullColumns, headerLineCount)
      : inheritHeaders(fullColumns, previousHeaders);
  const columns = fullColumns
    .map((column) => ({ ...column, fragments: column.fragments.slice(headerLineCount) }))
    .map(removeRepeatedTimes)
    .map((column, index, all) =>
      completeDates(column, headers?.[index]?.text ?? '', all[index - 1]),
    );
  const dateColumns = columns.filter(isDateColumn);
  const isTable =
    dateColumns.length > 0
      ? headers !== null || dateColumns.some((column) => findDateLines(column).length > 1)
      : headerLineCount > 0 || (headers !== null && columns.length > 2);
  if (!isTable || !columns[0]) return null;

  const rows = findRows(
    lines.slice(headerLineCount),
    dateColumns,
    [columns[0], ...columns.slice(1)],
    findWeightLines(columns, headers),
    horizontalRules,
  );
  return {
    headers,
    dateColumnIndexes: dateColumns.map((column) => columns.indexOf(column)),
    rows: rows.map((lineIndexes) =>
      columns.map(({ fragments, right }) =>
        buildParagraphs(
          lineIndexes.flatMap((index) => fragments[index] ?? []),
          right,
        ),
      ),
    ),
  };
}
