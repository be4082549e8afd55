import {
  globalRegex,
  parseWeekday,
  regex,
  scanWrittenDates,
  WRITTEN_WEEKDAY,
  type WrittenDate,
} from '@daylark/core';

import { findLeadingDate } from '../dates/findLeadingDate.ts';
import type { Cell, Table } from '../layout/buildTable.ts';
import { isWeekdayLabel } from '../layout/dateColumns.ts';
import { DUE_CUE, WORK_NOUN } from '../lexicon.ts';
import { createOutlineReader } from './createOutlineReader.ts';
import type { Passage, PassageRole } from './passage.ts';
import { type ColumnPlan, getRole, isWorkCell, planColumns } from './planColumns.ts';

type TableContext = { page: number; hasWeekDates: boolean };

const MAX_DATE_CELL_LENGTH = 48;
/** In days. A holiday can delay the start of a week. */
const MIN_WEEK_STEP = 5;
const WEEKDAY_HEADER = regex`^${WRITTEN_WEEKDAY}\b|^(?:[MTWRF]|Tu|Th)$|(?<=due |\()${WRITTEN_WEEKDAY}\b`;
const DUE_DATE_HEADER = globalRegex`${DUE_CUE}|\bdates?\b|\(.*|#`;
const HEADER_FILLER = globalRegex`${DUE_DATE_HEADER.source}|(?<=\w{3})s\b`;
const WORK_NAME = regex`\b${WORK_NOUN}(?![a-z])`;
const SERIES_NUMBER = /^#?\d\d?(?:(?:, ?| & | and )\d\d?)?(?:$|:| due| \()/i;
const SERIES_HEADER = regex`^(?!assignment|deliverable|milestone|task|activity)${WORK_NOUN}$`;
const HAS_WORD = /[a-z]{4}|[a-z]{2} ?#?\d\b(?!:)/i;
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

/** The cells that hold only a date and its time, outside the columns of release dates. */
function listRowDateIndexes(row: Cell[], plans: ColumnPlan[]): number[] {
  return plans.flatMap(({ header }, index) => {
    const text = getCellText(row[index]);
    const date = findLeadingDate(text);
    return date && !HAS_WORD.test(text.slice(date.end)) && getRole(header) !== 'other'
      ? [index]
      : [];
  });
}

/** Joins each date that dates no cell of `row` to the work on its left, and to its header. */
function readUnassignedDates(row: Cell[], plans: ColumnPlan[], page: number): Passage[] {
  const dateIndexes = listRowDateIndexes(row, plans);
  const textIndexes = [...row.keys()].filter(
    (index) =>
      HAS_WORD.test(getCellText(row[index])) &&
      !dateIndexes.includes(index) &&
      plans[index]?.dateColumnIndex !== index,
  );
  return dateIndexes.flatMap((dateIndex): Passage[] => {
    if (
      plans[dateIndex]?.isSeries ||
      textIndexes.some((index) => plans[index]?.dateColumnIndex === dateIndex)
    )
      return [];
    const header = plans[dateIndex]?.header ?? '';
    const leftCells = textIndexes.filter((index) => index < dateIndex).map((index) => row[index]);
    const name = getCellText(leftCells.findLast(isWorkCell) ?? leftCells[0]);
    const role = getRole(header);
    const sourcePrefix = row[dateIndex]?.[0]?.text ?? '';
    const [written] = scanWrittenDates(sourcePrefix);
    if (!written || (role === 'text' && !WORK_NAME.test(`${name} ${header}`))) return [];
    const qualifier =
      role === 'text' && !WORK_NAME.test(header) ? '' : header.replace(DUE_DATE_HEADER, '').trim();
    return [
      {
        text: `${name} ${qualifier}`.trim(),
        contextDate: { written },
        isUncertain: role !== 'due' || qualifier === '' || !WORK_NAME.test(name),
        hasDueDate: true,
        rowTimeText: sourcePrefix,
        heading: '',
        role,
        sourcePrefix,
        page,
      },
    ];
  });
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
    const dateIndexes = listRowDateIndexes(row, plans);
    const rowPlans = plans.map((plan) => {
      // A row that is set differently from the others can have its date in another column.
      const isUndated =
        !plan.hasDueDate && !plan.isSeries && !row[plan.dateColumnIndex ?? -1]?.length;
      const dateColumnIndex =
        dateIndex === 0
          ? 0
          : dateIndexes.find((index) => getRole(plans[index]?.header ?? '') === 'text');
      return isUndated ? { ...plan, dateColumnIndex } : plan;
    });
    const passages = rowPlans.flatMap((plan, index) => {
      const rowTimeText = getRowTimeText(row, plans, plan);
      return readCell(row, index, plan, { page, hasWeekDates }).map((passage) => ({
        ...passage,
        rowTimeText,
      }));
    });
    return [...passages, ...readUnassignedDates(row, rowPlans, page)];
  });
}
