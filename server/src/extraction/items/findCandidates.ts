import { regex } from '@daylark/core';

import { type DateReference, expandListedDays } from '../dates/createDateResolver.ts';
import { findRelativeDate } from '../dates/findRelativeDate.ts';
import { DUE_CUE, RELEASE_CUE, SUBMIT_VERB, WORK_NOUN, WORK_NUMBER } from '../lexicon.ts';
import type { Passage } from '../passages/passage.ts';
import { applyRevision, separateMovedDates } from './applyRevision.ts';
import {
  buildTitle,
  countWords,
  expandNumberList,
  SENTENCE_WORD,
  toSingular,
} from './buildTitle.ts';
import { formatSourceLine } from './formatSourceLine.ts';
import { isEventClause } from './isEventClause.ts';
import { parseClause, type Statement, type StatementKind } from './parseClause.ts';
import { type Clause, completeOrdinals, splitClauses, splitSentences } from './splitClauses.ts';
import {
  DATE,
  findItemTime,
  type ItemTime,
  listTokens,
  restoreTokens,
  tokenizeDates,
  type TokenizedText,
} from './tokenizeDates.ts';

/** One place in the document that dates a piece of work. */
export type Candidate = ItemTime & {
  kind: StatementKind;
  title: string;
  reference: DateReference;
  /** False when the date comes from a row or a heading. */
  hasOwnDate: boolean;
  /** Whether the document says that the work has moved to this date. */
  isRevised: boolean;
  /** Whether a sentence states it, where the work often goes by a looser name than in a list. */
  isProse: boolean;
  isEvent: boolean;
  sourceLine: string;
  page: number;
};

const MAX_PASSAGE_LENGTH = 4000;
const MAX_SENTENCE_LENGTH = 600;
const MAX_ENTRY_WORD_COUNT = 24;

const RELEVANT_TEXT = regex`
  \b(?:${WORK_NOUN}(?![a-z])|${SUBMIT_VERB}|(?:by|before|prior|later|final)\b)
  |^(?:date|when|it|they)\b|\d%|${DUE_CUE}`;
const HAS_DATE = regex`${DATE}`;
const DATE_LIST = regex`${DATE}(?:(?: \(\w{1,6}\))?(?:,|,? and|,? &) (?:on )?${DATE})*`;
const GENERAL_RULE =
  /\b(?:every|each|weekly on|typically|usually|generally|unless|announced|if|may|after|late|(?:hours?|days?|weeks?) (?:later|before)|due in \w+ weeks?|(?:before|when) (?:it is|they are))\b|^[^(]* \d+%$|due dates\b/;
/** The heading of a policy. */
const CATEGORY_NAME = /^(?:exam(?:ination)?s|midterms|quizzes|tests|projects|papers)$/i;
const UNDATED_NAME = /(?:[:(]|\bdate)\W{0,2}TB[ACD]\W*$/i;
const NAMED_ENTRY = regex`^\W*(?:(?:midterm|final) exam|midterm|${WORK_NOUN}${WORK_NUMBER})(?=: (?!\d+%)|, | - | \((?!\d+%))`;
const DESCRIPTION = /^[^:(,]* (?:is|are) (?!(?:in|on|at|during|held|scheduled|this)\b)/;
const HAS_PREDICATE = regex`${DUE_CUE}|${RELEASE_CUE}|${DATE}`;
const LEADING_CUE = regex`^\W*(?:${DUE_CUE}|${SUBMIT_VERB})`;
/** Among lecture topics, "Projects" is a class activity, but "Project proposal" is handed in. */
const SPECIFIC_NAME = regex`
  ${WORK_NOUN}${WORK_NUMBER}
  |^(?:final|term|first|rough|project|progress) (?:project )?(?:paper|essay|report|draft|proposal)$
  |\w submission$`;
const PREDICATE = regex`${RELEASE_CUE}|${DUE_CUE}`;

/** A plural heading, such as "Exams", names no single piece of work. */
function readHeadingTitle(heading: string): string | null {
  const [sentence = ''] = splitSentences(tokenizeDates(heading.slice(0, MAX_SENTENCE_LENGTH)).text);
  const title = buildTitle(sentence.split(PREDICATE)[0]?.replace(/^\d+ /, '') ?? '');
  return title && (countWords(title) > 1 || toSingular(title) === title) ? title : null;
}

/** Shares a predicate across a list: "HW 1 and Lab 2 due", "Due: HW 1, Lab 2". */
function parseClauses(clauses: Clause[], passage: Passage): (Statement | null)[] {
  const statements = clauses.map(({ text }) => parseClause(text, passage));
  const sharePredicate = (index: number, sourceIndex: number): void => {
    const [statement, source] = [statements[index], statements[sourceIndex]];
    if (!statement || statement.kind === 'event' || source?.kind !== 'deadline') return;
    if (!clauses[Math.max(index, sourceIndex)]?.isCoordinated) return;
    if (HAS_PREDICATE.test(clauses[index]?.text ?? '')) return;
    statements[index] = { ...source, title: statement.title };
  };
  for (let index = clauses.length - 2; index >= 0; index -= 1) sharePredicate(index, index + 1);
  if (LEADING_CUE.test(clauses[0]?.text ?? '')) {
    for (let index = 1; index < clauses.length; index += 1) sharePredicate(index, index - 1);
  }
  return statements;
}

function listOwnDates(
  { kind, dateText }: Statement,
  title: string,
  tokenized: TokenizedText,
): DateReference[] {
  const dates = listTokens(DATE_LIST.exec(dateText)?.[0] ?? '', tokenized).flatMap(
    ({ date }) => date ?? [],
  );
  return dates.flatMap((written) => {
    // Without a cue or a number, a name beside a span of days is a unit of the course.
    if (kind === 'label' && written.isRange && !/\d/.test(title)) return [];
    const isSeries =
      /(?<!presentation)s$/i.test(title) || (kind === 'deadline' && dates.length > 1);
    return isSeries ? expandListedDays(written) : [{ written }];
  });
}

/** A range that starts before its row's date is the material of an exam: "Exam 1 (May 3-17)". */
function isEarlierRange(own: DateReference | undefined, context: DateReference | null): boolean {
  if (!own?.written.isRange || !context) return false;
  const [start, row] = [own.written, context.written];
  return start.month === row.month ? start.day < row.day : start.month < row.month;
}

/** Whether `clause` is about the day that it is listed under, unlike a general rule or long prose. */
function isScheduleEntry({ kind, title }: Statement, clause: string): boolean {
  if (kind !== 'deadline' && CATEGORY_NAME.test(title ?? '')) return false;
  if (UNDATED_NAME.test(clause)) return false;
  if (/\btoday\b/i.test(clause)) return true;
  // The details after an exam's name can say anything: "Midterm: room may change".
  const text = kind === 'event' ? (NAMED_ENTRY.exec(clause)?.[0] ?? clause) : clause;
  if (kind === 'event' && DESCRIPTION.test(text)) return false;
  return !GENERAL_RULE.test(text) && countWords(text) <= MAX_ENTRY_WORD_COUNT;
}

function listInheritedDates(
  statement: Statement,
  clause: string,
  passage: Passage,
): DateReference[] {
  const { contextDate, role } = passage;
  if (!contextDate || !isScheduleEntry(statement, clause)) return [];
  if (statement.kind === 'label' && role !== 'work' && !SPECIFIC_NAME.test(statement.title ?? ''))
    return [];
  const relativeDate = findRelativeDate(statement.dateText, contextDate);
  if (relativeDate) return [relativeDate];
  const isListHeading =
    (statement.title === null && /^\D*:$|s due$/i.test(clause)) ||
    /^assignments? due:$/i.test(clause);
  return isListHeading || /\bnext\b/i.test(clause) ? [] : [contextDate];
}

/** "Labs 1 and 2" share one date, or take one each when there are as many dates as numbers. */
function pairTitles(
  title: string,
  references: DateReference[],
): Pick<Candidate, 'title' | 'reference'>[] {
  const titles = expandNumberList(title);
  return references.flatMap((reference, index) => {
    if (references.length === 1) return titles.map((name) => ({ title: name, reference }));
    const name = titles.length === references.length ? titles[index] : undefined;
    return [{ title: name ?? toSingular(title), reference }];
  });
}

/** A deadline takes its row's time only from a due date, since the hour of a class is not its own. */
function readTiming(
  { title, clause, ...ownTime }: ItemTime & { title: string; clause: string },
  { rowTimeText = '', hasDueDate }: Pick<Passage, 'rowTimeText' | 'hasDueDate'>,
): ItemTime & Pick<Candidate, 'isEvent'> {
  const rowText = tokenizeDates(rowTimeText.slice(0, MAX_SENTENCE_LENGTH));
  const eventTime = ownTime.time ? ownTime : findItemTime(rowText.text, rowText);
  const isEvent = isEventClause({ title, time: eventTime.time }, clause);
  return { ...(isEvent || hasDueDate ? eventTime : ownTime), isEvent };
}

/** Finds each piece of work in `passage` that has a date of its own or inherits one. */
export function findCandidates(passage: Passage): Candidate[] {
  const listsWork = passage.role === 'due' || passage.role === 'work';
  if (passage.isUncertain) return [];
  if (!listsWork && !RELEVANT_TEXT.test(passage.text)) return [];
  const tokenized = tokenizeDates(separateMovedDates(passage.text).slice(0, MAX_PASSAGE_LENGTH));
  if (!passage.contextDate && !HAS_DATE.test(tokenized.text)) return [];

  const candidates: Candidate[] = [];
  let antecedent = readHeadingTitle(passage.heading);
  for (const sentence of splitSentences(tokenized.text)) {
    const text = sentence.slice(0, MAX_SENTENCE_LENGTH);
    const revisedText = applyRevision(text);
    const clauses = splitClauses(completeOrdinals(revisedText ?? text, tokenized.text));
    const sourceLine = formatSourceLine(restoreTokens(sentence, tokenized), passage.sourcePrefix);
    for (const [index, statement] of parseClauses(clauses, passage).entries()) {
      const title: string | null = statement?.title ?? antecedent;
      antecedent = title;
      if (!statement || !title || statement.kind === 'mention') continue;
      const ownDates = listOwnDates(statement, title, tokenized);
      const isCoverage =
        statement.kind === 'event' && isEarlierRange(ownDates[0], passage.contextDate);
      const hasOwnDate = HAS_DATE.test(statement.dateText) && !isCoverage;
      const clause = clauses[index]?.text ?? '';
      const references = hasOwnDate ? ownDates : listInheritedDates(statement, clause, passage);
      const ownTime = findItemTime(statement.dateText, tokenized);
      const fields = {
        ...readTiming({ ...ownTime, title, clause }, hasOwnDate ? {} : passage),
        kind: statement.kind,
        hasOwnDate,
        isRevised: revisedText !== null,
        isProse: SENTENCE_WORD.test(clause),
        sourceLine,
        page: passage.page,
      };
      candidates.push(...pairTitles(title, references).map((pair) => ({ ...fields, ...pair })));
    }
  }
  return candidates;
}
