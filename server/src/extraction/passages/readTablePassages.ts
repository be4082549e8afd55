import {
  globalRegex,
  parseWeekday,
  regex,
  scanWrittenDates,
  WRITTEN_WEEKDAY,
  type WrittenDate,
} from '@daylark/core';

import type { Cell, Table } from '../layout/buildTable.ts';
import { isWeekdayLabel } from '../layout/dateColumns.ts';
import { DUE_CUE, WORK_NOUN } from '../lexicon.ts';
import { createOutlineReader } from './createOutlineReader.ts';
import type { Passage, PassageRole } from './passage.ts';
import { type ColumnPlan, isWorkCell, planColumns } from './planColumns.ts';

type TableContext = { page: number; hasWeekDates: boolean };

const MAX_DATE_CELL_LENGTH = 48;
/** In days. A holiday can delay the start of a week. */
const MIN_WEEK_STEP = 5;
const WEEKDAY_HEADER = regex`^${WRITTEN_WEEKDAY}\b|(?<=due |\()${WRITTEN_WEEKDAY}\b`;
const HEADER_FILLER = globalRegex`${DUE_CUE}|\bdates?\b|\(.*|#|(?<=\w{3})s\b`;
const WORK_NAME = regex`\b${WORK_NOUN}(?![a-z])`;
const SERIES_NUMBER = /^#?\d\d?(?:(?:, ?| & | and )\d\d?)?(?:$|:| due| \()/i;
const SERIES_HEADER = regex`^(?!assignment|deliverable|milestone|task|activity)${WORK_NOUN}$`;
const TIME_HEADER = /^(?:(?:exam|start|end|finish|due) )?time$|^(?:start|end|finish)s?$/i;

function getCellText(cell: Cell = []): string {
  return cell.map(({ text }) => text).join('\n');
}

/** Completes a cell that relies on its header: "3" under "HW due", "Sorting" under "Problem set". */
function addSeriesName(text: string, seriesName: string, role: PassageRole): string {
  if ((role !== 'due' && role !== 'work') || !WORK_NAME.test(seriesName)) return text;
  // The numbers under "Problems" refer to a textbook.
  if (SERIES_NUMBER.test(text) && !/problem$/i.test(seriesName)) return `${seriesName} ${text}`;
  const isBareName = role === 'due' && /^[A-Z][a-z]/.test(text) && !WORK_NAME.test(text);
  return isBareName && SERIES_HEADER.test(seriesName) ? `${seriesName}: ${text}` : text;
}

/** A date cell that names work, as in a calendar grid, holds that work's time and not the row's. */
function getRowTimeText(row: Cell[], plans: ColumnPlan[], plan: ColumnPlan): string {
  const dateText = getCellText(row[plan.dateColumnIndex ?? -1]);
  const timeCells = row.filter((_, index) => TIME_HEADER.test(plans[index]?.header ?? ''));
  const dueHeader = plan.hasDueDate ? plans[plan.dateColumnIndex ?? -1]?.header : '';
  return `${timeCells.map(getCellText).join(' - ')}; ${WORK_NAME.test(dateText) ? '' : dateText}; ${dueHeader}`;
}

/** What a bare "Due May 3" refers to: its column's series, or else the cell to its left. */
function findCellSubject(row: Cell[], index: number, seriesName: string): string {
  if (SERIES_HEADER.test(seriesName)) return seriesName;
  if (isWorkCell(row[index - 1])) return getCellText(row[index - 1]);
  return WORK_NAME.test(seriesName) ? seriesName : '';
}

function findRowWeekday(row: Cell[]): string | undefined {
  return row.map(getCellText).find(isWeekdayLabel);
}

function hasDailyDates(dates: WrittenDate[]): boolean {
  return dates.some(({ month, day }, index) => {
    const next = dates[index + 1];
    return next?.month === month && next.day > day && next.day - day < MIN_WEEK_STEP;
  });
}

/** Repeats a week's date in the rows of its later weekdays. */
function fillWeekDates({ rows, dateColumnIndexes: [dateIndex] }: Table): Cell[][] {
  if (dateIndex === undefined) return rows;
  let dateCell: Cell = [];
  return rows.map((row) => {
    if (row[dateIndex]?.length) dateCell = row[dateIndex];
    return findRowWeekday(row) ? row.with(dateIndex, dateCell) : row;
  });
}

function readCell(
  row: Cell[],
  index: number,
  plan: ColumnPlan,
  { page, hasWeekDates }: TableContext,
): Passage[] {
  const dateText = getCellText(row[plan.dateColumnIndex ?? -1]);
  const [written] = scanWrittenDates(dateText);
  const weekdayText =
    WEEKDAY_HEADER.exec(plan.header)?.[0] ?? (hasWeekDates ? findRowWeekday(row) : undefined);
  const quotedDate =
    WORK_NAME.test(dateText) || dateText.length > MAX_DATE_CELL_LENGTH
      ? dateText.slice(written?.start, written?.end)
      : dateText;
  const rowDate = written && { written, onWeekday: weekdayText ? parseWeekday(weekdayText) : null };
  const seriesName = plan.header.replace(HEADER_FILLER, '').trim();
  if (plan.isSeries && written) {
    const text = `${seriesName} ${dateText}`;
    return [{ text, contextDate: null, role: 'due', heading: '', sourcePrefix: '', page }];
  }
  const readParagraph = createOutlineReader();
  return (row[index] ?? []).map((paragraph) => {
    const passage = readParagraph(paragraph, page);
    return {
      text: addSeriesName(passage.text, seriesName, plan.role),
      contextDate: passage.contextDate ?? rowDate ?? null,
      role: passage.role === 'text' ? plan.role : passage.role,
      heading: passage.heading || findCellSubject(row, index, seriesName),
      sourcePrefix: passage.sourcePrefix || quotedDate,
      hasDueDate: plan.hasDueDate,
      page,
    };
  });
}

/** In a table of grade weights, a few rows have a date: "Midterm | 20% | Oct 5". */
function readKeyedRow(row: Cell[], page: number): Passage[] | null {
  const [name = '', ...values] = row.map(getCellText);
  const value = values.find((text) => scanWrittenDates(text).length > 0);
  if (!value || !isWorkCell(row[0]) || WORK_NAME.test(value)) return null;
  const text = `${name.replace(/:$/, '')}: ${value}`;
  return [{ text, contextDate: null, role: 'work', heading: name, sourcePrefix: '', page }];
}

/** Gives each cell the date of its row and the role of its column. */
export function readTablePassages(table: Table, page: number): Passage[] {
  const plans = planColumns(table);
  const [dateIndex = -1] = table.dateColumnIndexes;
  const dates = table.rows.flatMap((row) => scanWrittenDates(getCellText(row[dateIndex]))[0] ?? []);
  const hasWeekDates =
    dates.some(({ isRange }) => isRange) ||
    (/\bweek|\bwk\b/i.test(plans[dateIndex]?.header ?? '') && !hasDailyDates(dates));
  return (hasWeekDates ? fillWeekDates(table) : table.rows).flatMap((row) => {
    const keyedPassages = table.dateColumnIndexes.length === 0 ? readKeyedRow(row, page) : null;
    if (keyedPassages) return keyedPassages;
    return plans.flatMap((columnPlan, index) => {
      // A row that is set differently from the others can have its date in another column.
      const isUndated = !columnPlan.hasDueDate && !row[columnPlan.dateColumnIndex ?? -1]?.length;
      const plan =
        isUndated && dateIndex === 0 ? { ...columnPlan, dateColumnIndex: 0 } : columnPlan;
      const rowTimeText = getRowTimeText(row, plans, plan);
      return readCell(row, index, plan, { page, hasWeekDates }).map((passage) => ({
        ...passage,
        rowTimeText,
      }));
    });
  });
}
