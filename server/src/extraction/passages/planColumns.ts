import { regex } from '@daylark/core';

import { countWhere } from '../collections.ts';
import type { Cell, Table } from '../layout/buildTable.ts';
import { WEIGHT_HEADER } from '../layout/tableHeaders.ts';
import {
  DELIVERABLE_NOUN,
  DUE_CUE,
  EVENT_NOUN,
  NUMBERED_NAME,
  RELEASE_CUE,
  WORK_NOUN,
} from '../lexicon.ts';
import type { PassageRole } from './passage.ts';

export type ColumnPlan = {
  header: string;
  role: PassageRole;
  dateColumnIndex: number | undefined;
  hasDueDate?: boolean;
  /** Whether each cell dates a member of the series that the header names: "3 (Oct 5)". */
  isSeries?: boolean;
};

const DUE_HEADER = regex`${DUE_CUE}|closes|deliverable|submi(?:t|ssion)|(?:hand|turn)[ -]in`;
const RELEASE_HEADER = regex`${RELEASE_CUE}|^(?:set|start|late)\b`;
const WORK_HEADER = regex`\b(?:${DELIVERABLE_NOUN}|${EVENT_NOUN}|assessments?|work|tasks?)\b`;
const READING_HEADER = /\b(?:read(?:ings?)?|preparation|chapters?|text(?:book)?)\b/i;
const TOPIC_HEADER = /\b(?:topics?|lectures?|notes?|activit(?:y|ies)|events?)\b/i;
const SESSION_HEADER = /week|wk|class|lecture|session|module|unit/i;
const COUNTER_HEADER = regex`${SESSION_HEADER.source}|#|no\.`;
const SCHEDULE_HEADER = regex`${COUNTER_HEADER.source}|date|day|meeting|${RELEASE_HEADER.source}`;
const NUMBERED_DATE = /^#?\d\d?(?: \(|: | - )\D{0,16}\d/;
const WORK_NAME = regex`\b${WORK_NOUN}(?![a-z])`;
const WORK_CELL = regex`^(?:${NUMBERED_NAME}|(?:\S+\s){0,3}${WORK_NOUN}(?![a-z])[^]{0,30}$)`;

export function isWorkCell(cell: Cell = []): boolean {
  return WORK_CELL.test(cell[0]?.text ?? '');
}

/** A column of dates with their own numbers, under a header that names no class meeting. */
function isSeriesColumn(header: string, cells: (Cell | undefined)[]): boolean {
  const texts = cells.flatMap((cell) => cell?.[0]?.text ?? []);
  const numberedCount = countWhere(texts, (text) => NUMBERED_DATE.test(text));
  return header !== '' && !SCHEDULE_HEADER.test(header) && numberedCount > texts.length / 2;
}

/** Whether the dates at `index` stand beside names of work, and only beside them. */
function isDateOfWork(rows: Cell[][], index: number): boolean {
  return rows.every((row) => Boolean(row[index]?.length) === isWorkCell(row[index - 1]));
}

export function getRole(header: string): PassageRole {
  if (/^readings? due$/i.test(header)) return 'other';
  if (/\btopics?\b/i.test(header)) return 'text';
  const isMixed = READING_HEADER.test(header) || TOPIC_HEADER.test(header);
  if (DUE_HEADER.test(header)) return isMixed || RELEASE_HEADER.test(header) ? 'work' : 'due';
  if (RELEASE_HEADER.test(header)) return 'other';
  if (WORK_HEADER.test(header)) return 'work';
  return READING_HEADER.test(header) && !TOPIC_HEADER.test(header) ? 'other' : 'text';
}

/** Decides which column dates each column, and what that date means. */
export function planColumns({ headers, rows, ...table }: Table): ColumnPlan[] {
  const titles = (rows[0] ?? []).map((_, index) => headers?.[index]?.text ?? '');
  const seriesIndexes = table.dateColumnIndexes.filter(
    (index) =>
      index > 0 &&
      isSeriesColumn(
        titles[index]?.replace(/\(.*/, '') ?? '',
        rows.map((row) => row[index]),
      ),
  );
  const dateColumnIndexes = table.dateColumnIndexes.filter(
    (index) => !seriesIndexes.includes(index),
  );
  // In a table that is keyed by the work's name, a plain "Date" is its due date.
  const isKeyedByWork =
    !dateColumnIndexes.includes(0) &&
    !SESSION_HEADER.test(titles[0] ?? '') &&
    countWhere(rows, ([key]) => isWorkCell(key)) > rows.length / 2;
  const isWorkList = !dateColumnIndexes.includes(0) && getRole(titles[0] ?? '') === 'work';
  const getDateRole = (index: number): PassageRole => {
    const role = getRole(titles[index] ?? '');
    if (role === 'text' && index !== dateColumnIndexes[0] && isDateOfWork(rows, index))
      return 'due';
    return role === 'text' && isWorkList && dateColumnIndexes.length === 1 ? 'due' : role;
  };
  const dueIndexes = dateColumnIndexes.filter((index) => getDateRole(index) === 'due');
  const classIndexes = dateColumnIndexes.filter((index) => getDateRole(index) === 'text');
  const rowIndexes = classIndexes.length > 0 ? classIndexes : dateColumnIndexes.slice(0, 1);
  const plans = titles.map((header, index): ColumnPlan => {
    const rowDateIndex = rowIndexes.filter((other) => other < index).at(-1) ?? rowIndexes[0];
    if (seriesIndexes.includes(index)) {
      return { header, role: 'due', dateColumnIndex: index, isSeries: true };
    }
    if (dateColumnIndexes.includes(index)) {
      // Beside the dates of the classes, a cell can hold work with its own date: "Map (May 3)".
      const role = getRole(header);
      const keepsRole = role === 'other' || (role === 'due' && classIndexes.length > 0);
      return { header, role: keepsRole ? role : 'text', dateColumnIndex: index };
    }
    const isNameBeforeDate =
      !headers &&
      rowDateIndex === titles.length - 1 &&
      countWhere(rows, (row) => isWorkCell(row[index])) >= rows.length / 3;
    const isWeightedName = index === 0 && titles.some((title) => WEIGHT_HEADER.test(title));
    return {
      header,
      role: isNameBeforeDate || isWeightedName ? 'work' : getRole(header),
      dateColumnIndex: rowDateIndex,
    };
  });
  // A column of due dates belongs to the column that names the work.
  for (const dueIndex of dueIndexes) {
    const textPlans = plans.filter((_, index) => !table.dateColumnIndexes.includes(index));
    const workPlans = textPlans.filter(
      ({ header }) => WORK_HEADER.test(header) || WORK_NAME.test(header),
    );
    const namePlan =
      (isKeyedByWork && dueIndexes.length === 1 ? plans[0] : undefined) ??
      (isDateOfWork(rows, dueIndex)
        ? textPlans.find((plan) => plan === plans[dueIndex - 1])
        : undefined) ??
      workPlans.filter((plan) => plans.indexOf(plan) < dueIndex).at(-1) ??
      workPlans[0] ??
      textPlans.find(
        (plan) =>
          (classIndexes.length === 0 || plan === plans[0]) && !COUNTER_HEADER.test(plan.header),
      );
    if (namePlan && !namePlan.hasDueDate)
      Object.assign(namePlan, { role: 'due', dateColumnIndex: dueIndex, hasDueDate: true });
  }
  return plans;
}
