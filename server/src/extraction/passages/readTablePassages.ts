import { parseWeekday, scanWrittenDates } from '../../language/dates/scanWrittenDates.ts';
import { WRITTEN_WEEKDAY } from '../../language/dates/vocabulary.ts';
import { globalRegex, regex } from '../../language/regex.ts';
import type { Cell, Table } from '../layout/buildTable.ts';
import { DELIVERABLE_NOUN, DUE_CUE, EVENT_NOUN, RELEASE_CUE, WORK_NOUN } from '../lexicon.ts';
import { createOutlineReader } from './createOutlineReader.ts';
import type { Passage, PassageRole } from './passage.ts';

type ColumnPlan = { header: string; role: PassageRole; dateColumnIndex: number | undefined };

const DUE_HEADER = regex`${DUE_CUE}|deliverable|submi(?:t|ssion)|(?:hand|turn)[ -]in`;
const RELEASE_HEADER = regex`${RELEASE_CUE}|^(?:set|start)\b`;
const WORK_HEADER = regex`\b(?:${DELIVERABLE_NOUN}|${EVENT_NOUN}|assessments?|work|tasks?)\b`;
const READING_HEADER = /\b(?:read(?:ings?)?|chapters?|text(?:book)?)\b/i;
const TOPIC_HEADER = /\b(?:topics?|lectures?|notes?|activit(?:y|ies)|events?)\b/i;
const COUNTER_HEADER = /week|wk|#|no\.|class|lecture|session|module|unit/i;
const WEEKDAY_HEADER = regex`^${WRITTEN_WEEKDAY}\b|(?<=due |\()${WRITTEN_WEEKDAY}\b`;
const HEADER_FILLER = globalRegex`${DUE_CUE}|\bdates?\b|\(.*|#|(?<=\w{3})s\b`;
const WORK_NAME = regex`\b${WORK_NOUN}(?![a-z])`;
const SERIES_HEADER = regex`^(?!assignment|deliverable|milestone|task|activity)${WORK_NOUN}$`;

function getRole(header: string): PassageRole {
  const isMixed = READING_HEADER.test(header) || TOPIC_HEADER.test(header);
  if (DUE_HEADER.test(header)) return isMixed || RELEASE_HEADER.test(header) ? 'work' : 'due';
  if (RELEASE_HEADER.test(header)) return 'other';
  if (WORK_HEADER.test(header)) return 'work';
  return READING_HEADER.test(header) && !TOPIC_HEADER.test(header) ? 'other' : 'text';
}

/** Decides which column dates each column, and what that date means. */
function planColumns({ headers, dateColumnIndexes, rows }: Table): ColumnPlan[] {
  const titles = (rows[0] ?? []).map((_, index) => headers?.[index]?.text ?? '');
  // In a table that is keyed by the work's name, a plain "Date" is its due date.
  const isWorkList = !dateColumnIndexes.includes(0) && getRole(titles[0] ?? '') === 'work';
  const getDateRole = (index: number): PassageRole => {
    const role = getRole(titles[index] ?? '');
    return role === 'text' && isWorkList && dateColumnIndexes.length === 1 ? 'due' : role;
  };
  const dueIndexes = dateColumnIndexes.filter((index) => getDateRole(index) === 'due');
  const classIndexes = dateColumnIndexes.filter((index) => getDateRole(index) === 'text');
  const rowIndexes = classIndexes.length > 0 ? classIndexes : dateColumnIndexes.slice(0, 1);
  const plans = titles.map((header, index): ColumnPlan => {
    const rowDateIndex = rowIndexes.filter((other) => other < index).at(-1) ?? rowIndexes[0];
    if (dateColumnIndexes.includes(index)) return { header, role: 'text', dateColumnIndex: index };
    const isNameBeforeDate = !headers && rowDateIndex === titles.length - 1;
    return {
      header,
      role: isNameBeforeDate ? 'work' : getRole(header),
      dateColumnIndex: rowDateIndex,
    };
  });
  // A column of due dates belongs to the column that names the work.
  for (const dueIndex of dueIndexes) {
    const textPlans = plans.filter((_, index) => !dateColumnIndexes.includes(index));
    const workPlans = textPlans.filter(
      ({ header }) => WORK_HEADER.test(header) || WORK_NAME.test(header),
    );
    const namePlan =
      workPlans.filter((plan) => plans.indexOf(plan) < dueIndex).at(-1) ??
      workPlans[0] ??
      textPlans.find(
        (plan) =>
          (classIndexes.length === 0 || plan === plans[0]) && !COUNTER_HEADER.test(plan.header),
      );
    if (namePlan) Object.assign(namePlan, { role: 'due', dateColumnIndex: dueIndex });
  }
  return plans;
}

/** Completes a cell that relies on its header: "3" under "HW due", "Sorting" under "Problem set". */
function addSeriesName(text: string, seriesName: string, role: PassageRole): string {
  if ((role !== 'due' && role !== 'work') || !WORK_NAME.test(seriesName)) return text;
  if (/^#?\d\d?(?:$|:| due| \()/i.test(text)) return `${seriesName} ${text}`;
  const isBareName = role === 'due' && /^[A-Z][a-z]/.test(text) && !WORK_NAME.test(text);
  return isBareName && SERIES_HEADER.test(seriesName) ? `${seriesName}: ${text}` : text;
}

function readCell(row: Cell[], index: number, plan: ColumnPlan, page: number): Passage[] {
  const dateText = (row[plan.dateColumnIndex ?? -1] ?? []).map(({ text }) => text).join('\n');
  const [written] = scanWrittenDates(dateText);
  const weekdayText = WEEKDAY_HEADER.exec(plan.header)?.[0];
  const rowDate = written && { written, onWeekday: weekdayText ? parseWeekday(weekdayText) : null };
  const seriesName = plan.header.replace(HEADER_FILLER, '').trim();
  const readParagraph = createOutlineReader();
  return (row[index] ?? []).map((paragraph) => {
    const passage = readParagraph(paragraph, page);
    return {
      text: addSeriesName(passage.text, seriesName, plan.role),
      contextDate: passage.contextDate ?? rowDate ?? null,
      role: passage.role === 'text' ? plan.role : passage.role,
      heading: passage.heading || (WORK_NAME.test(seriesName) ? seriesName : ''),
      sourcePrefix: passage.sourcePrefix || dateText.slice(written?.start, written?.end),
      page,
    };
  });
}

/** Gives each cell the date of its row and the role of its column. */
export function readTablePassages(table: Table, page: number): Passage[] {
  const plans = planColumns(table);
  return table.rows.flatMap((row) =>
    plans.flatMap((plan, index) => readCell(row, index, plan, page)),
  );
}
