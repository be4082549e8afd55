import {
  parseWeekday,
  regex,
  scanWrittenDates,
  type Weekday,
  WRITTEN_WEEKDAY,
  type WrittenDate,
} from '@daylark/core';

import { findLeadingDate, SESSION_NOUN } from '../dates/findLeadingDate.ts';
import type { Paragraph } from '../layout/buildParagraphs.ts';
import { DUE_CUE, RELEASE_CUE, WORK_NOUN, WORK_PHRASE_START } from '../lexicon.ts';
import { createSeriesReader } from './createSeriesReader.ts';
import type { Passage, PassageRole } from './passage.ts';

/** What a paragraph passes to the paragraphs under it. */
type Scope<T> = { value: T; parent: Paragraph; childCount: number };
type OutlineReader = (paragraph: Paragraph, page: number) => Passage;

const MAX_HEADING_LENGTH = 110;
const MAX_CHILD_COUNT = 30;

const INDENT_TOLERANCE = 8;
const LARGER_TEXT_RATIO = 1.15;

const SESSION_HEADING = regex`^(?:[\d.]+\s)?${SESSION_NOUN}s? ?#?\d`;
const WEEK_HEADING = /^weeks? \d/i;
const SECTION_HEADING = regex`
  ^(?:[\d.]+\s)?(?:\w+ ){0,2}(?:polic(?:y|ies)|grading|grades|integrity|accommodations?|requirements|schedule):?$
  |^(?:exams|examinations|quizzes)$`;
const DUE_HEADING = regex`^(?:\w+ )?(?:due|deliverables?|to submit|(?:turn|hand) in)(?: today| this week| before class)?:?$`;
/** Dates the list under it: "Due May 3:", "Assignments (due Friday):". */
const DATED_DUE_HEADING =
  /^(?:assignments?|work|deliverables|items)? ?\(?due\b[^:]{3,50}(?::\d\d[^:]{0,8})?:$/i;
const WEEKDAY = regex`\b${WRITTEN_WEEKDAY}\b`;
const READING_HEADING = /^(?:\w+ )?read(?:ings?)?:?$/i;
const WORK_HEADING = regex`^[^.:]{0,50}?${WORK_PHRASE_START}(?:[^.]{0,60}$|[^.]{0,20}:|[ #\d]{0,5}[.(])`;
/** Anything that carries a share of the grade is work: "Site visit (10%)". */
const WEIGHTED_HEADING = /^[A-Z][^.:(]{2,70}\(\d[\d.]* ?(?:%|points|pts|marks)[^()]{0,30}\):?$/;
const STARTS_WITH_WORK = regex`^${WORK_PHRASE_START}`;
const NUMBERED_WORK = regex`\b${WORK_NOUN} ?#?\d`;
const DATES_HEADING = regex`
  ^(?:[\d.]+\s)?(?:\w+ )?(?:(?:important|key|due) dates|deadlines|milestones)\b.{0,20}$
  |\b(?:due\sdates|deadlines|milestones)\b[^.]{0,40}:$`;
const TIME_OR_END = /^\W*(?:$|(?:at |from )?\d\d?(?::\d\d|-\d| ?[ap]m))/i;
const WEEKDAY_LABEL = regex`^${WRITTEN_WEEKDAY}(?=\.?(?:$|:| -|\t))|^(?:[MTW]|Tu|Th)(?=: )`;
const CUE = regex`${DUE_CUE}|${RELEASE_CUE}`;

/** The date inside or at the end of a heading: "Week 3: Recursion (Sep 14)". */
function findHeadingDate({ text, marker }: Paragraph): WrittenDate | null {
  const [date] = text.length <= MAX_HEADING_LENGTH ? scanWrittenDates(text) : [];
  if (date && DATED_DUE_HEADING.test(text)) return date;
  if (!date || CUE.test(text.slice(0, date.start))) return null;
  if (SESSION_HEADING.test(text)) return date;
  const isSetApart =
    /(?:[(\t[]|- )$/.test(text.slice(0, date.start)) && text.length - date.end <= 2;
  return isSetApart && (marker === '' || /\w/.test(marker)) ? date : null;
}

/** The weekday that divides a week's entries: "Thursday", "Thu: Recursion". */
function findWeekdayLabel(text: string): Weekday | null {
  const name = (DATED_DUE_HEADING.test(text) ? WEEKDAY : WEEKDAY_LABEL).exec(text)?.[0];
  return name ? parseWeekday(name) : null;
}

function isChild(paragraph: Paragraph, parent: Paragraph): boolean {
  const isLarger = paragraph.lineHeight > LARGER_TEXT_RATIO * parent.lineHeight;
  const isIndented = paragraph.left > parent.left + INDENT_TOLERANCE;
  if (isLarger && paragraph.marker === '') return false;
  if (isIndented) return true;
  if (parent.marker === '') return !isLarger;
  const isOutdented = paragraph.left < parent.left - INDENT_TOLERANCE;
  return !isOutdented && paragraph.marker !== parent.marker;
}

/** Whether `paragraph` is a heading for some work. Body text does not replace a larger heading. */
function isWorkHeading({ text, lineHeight }: Paragraph, currentHeading?: Paragraph): boolean {
  const isSmaller = (currentHeading?.lineHeight ?? 0) > LARGER_TEXT_RATIO * lineHeight;
  if (scanWrittenDates(text).length > 0 && !NUMBERED_WORK.test(text)) return false;
  if (WEIGHTED_HEADING.test(text)) return true;
  return WORK_HEADING.test(text) && (!isSmaller || STARTS_WITH_WORK.test(text));
}

/** Whether `text` is only a date, directly under a short heading such as "Final exam". */
function isDateOfHeading(
  text: string,
  { start, end }: WrittenDate,
  heading: Scope<string>,
): boolean {
  const isOnlyDate = start === 0 && TIME_OR_END.test(text.slice(end));
  return (
    isOnlyDate &&
    heading.childCount === 0 &&
    STARTS_WITH_WORK.test(heading.value.replace(/^\d+% /, '')) &&
    !/[.,]|\D: /.test(heading.value)
  );
}

function openScope<T>(value: T, parent: Paragraph): Scope<T> {
  return { value, parent, childCount: 0 };
}

function extendScope<T>(scope: Scope<T> | null, paragraph: Paragraph): Scope<T> | null {
  if (!scope || scope.childCount >= MAX_CHILD_COUNT || !isChild(paragraph, scope.parent))
    return null;
  return { ...scope, childCount: scope.childCount + 1 };
}

/**
 * Returns a function to call with each paragraph in order. It gives a paragraph the date, the role
 * and the subject of the headings and parent bullets above it.
 */
export function createOutlineReader(): OutlineReader {
  let dateScope: Scope<WrittenDate> | null = null;
  let roleScope: Scope<PassageRole> | null = null;
  let headingScope: Scope<string> | null = null;
  let weekday: Weekday | null = null;
  const readSeriesEntry = createSeriesReader();

  return (paragraph, page) => {
    const { text, marker } = paragraph;
    const leadingDate = findLeadingDate(text);
    const seriesEntry = readSeriesEntry(paragraph, leadingDate);
    if (seriesEntry) {
      return {
        text: seriesEntry,
        contextDate: null,
        role: 'due',
        heading: '',
        sourcePrefix: '',
        page,
      };
    }
    if (
      leadingDate &&
      !dateScope &&
      headingScope &&
      isDateOfHeading(text, leadingDate, headingScope)
    ) {
      const entry = `${headingScope.value}: ${text}`;
      headingScope = extendScope(headingScope, paragraph);
      return { text: entry, contextDate: null, role: 'text', heading: '', sourcePrefix: '', page };
    }
    const ownDate = leadingDate ?? findHeadingDate(paragraph);
    const startsSection = marker === '' && (WEEK_HEADING.test(text) || SECTION_HEADING.test(text));
    if (ownDate) dateScope = openScope(ownDate, paragraph);
    else dateScope = startsSection ? null : extendScope(dateScope, paragraph);
    weekday = ownDate ? null : (findWeekdayLabel(text) ?? weekday);
    const isListEntry = marker !== '' || roleScope?.childCount === 0;
    const continuesList = ownDate
      ? roleScope?.value === 'work' || (!leadingDate && marker !== '')
      : isListEntry;
    roleScope = continuesList ? extendScope(roleScope, paragraph) : null;
    headingScope = startsSection ? null : extendScope(headingScope, paragraph);

    const passage: Passage = {
      text: text.slice(leadingDate?.end ?? 0),
      contextDate: dateScope && { written: dateScope.value, onWeekday: weekday },
      role: roleScope?.value ?? 'text',
      isKeyDate: roleScope?.value === 'work' && scanWrittenDates(text).length > 0,
      heading: headingScope?.value ?? '',
      sourcePrefix:
        dateScope && (leadingDate || !ownDate)
          ? dateScope.parent.text.slice(dateScope.value.start, dateScope.value.end)
          : '',
      page,
    };
    if (DUE_HEADING.test(text) || DATED_DUE_HEADING.test(text))
      roleScope = openScope('due', paragraph);
    else if (DATES_HEADING.test(text)) roleScope = openScope('work', paragraph);
    else if (READING_HEADING.test(text)) roleScope = openScope('other', paragraph);
    else if (isWorkHeading(paragraph, headingScope?.parent))
      headingScope = openScope(passage.text, paragraph);
    return passage;
  };
}
