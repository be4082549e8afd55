import { scanWrittenDates, type WrittenDate } from '../../language/dates/scanWrittenDates.ts';
import { regex } from '../../language/regex.ts';
import { findLeadingDate, SESSION_NOUN } from '../dates/findLeadingDate.ts';
import type { Paragraph } from '../layout/buildParagraphs.ts';
import { DUE_CUE, RELEASE_CUE, WORK_PHRASE } from '../lexicon.ts';
import type { Passage, PassageRole } from './passage.ts';

/** What a paragraph passes to the paragraphs under it. */
type Scope<T> = { value: T; parent: Paragraph; childCount: number };
type OutlineReader = (paragraph: Paragraph, page: number) => Passage;

const MAX_HEADING_LENGTH = 110;
const MAX_CHILD_COUNT = 30;
const MAX_HEADING_DISTANCE = 4;
const INDENT_TOLERANCE = 8;
const LARGER_TEXT_RATIO = 1.15;

const SESSION_HEADING = regex`^(?:[\d.]+\s)?${SESSION_NOUN}s? ?#?\d`;
const WEEK_HEADING = /^weeks? \d/i;
const SECTION_HEADING = regex`
  ^(?:[\d.]+\s)?(?:\w+ ){0,2}(?:polic(?:y|ies)|grading|grades|integrity|accommodations?|requirements|schedule):?$`;
const DUE_HEADING = regex`^(?:\w+ )?(?:due|deliverables?|to submit|(?:turn|hand) in)(?: today| this week| before class)?:?$`;
const READING_HEADING = /^(?:\w+ )?read(?:ings?)?:?$/i;
const WORK_HEADING = regex`^.{0,30}?${WORK_PHRASE}`;
const CUE = regex`${DUE_CUE}|${RELEASE_CUE}`;

/** The date inside or at the end of a heading: "Week 3: Recursion (Sep 14)". */
function findHeadingDate({ text, marker }: Paragraph): WrittenDate | null {
  const [date] = text.length <= MAX_HEADING_LENGTH ? scanWrittenDates(text) : [];
  if (!date || CUE.test(text.slice(0, date.start))) return null;
  if (SESSION_HEADING.test(text)) return date;
  const isSetApart = /(?:[(\t[]|- )$/.test(text.slice(0, date.start)) && text.length - date.end <= 2;
  return isSetApart && (marker === '' || /\d/.test(marker)) ? date : null;
}

function isChild(paragraph: Paragraph, parent: Paragraph): boolean {
  const isLarger = paragraph.lineHeight > LARGER_TEXT_RATIO * parent.lineHeight;
  const isIndented = paragraph.left > parent.left + INDENT_TOLERANCE;
  if (isIndented) return true;
  if (parent.marker === '') return !isLarger;
  const isOutdented = paragraph.left < parent.left - INDENT_TOLERANCE;
  return !isOutdented && paragraph.marker !== parent.marker;
}

function openScope<T>(value: T, parent: Paragraph): Scope<T> {
  return { value, parent, childCount: 0 };
}

function extendScope<T>(scope: Scope<T> | null, paragraph: Paragraph, limit: number): Scope<T> | null {
  if (!scope || scope.childCount >= limit || !isChild(paragraph, scope.parent)) return null;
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

  return (paragraph, page) => {
    const { text, marker } = paragraph;
    const leadingDate = findLeadingDate(text);
    const ownDate = leadingDate ?? findHeadingDate(paragraph);
    const startsSection = marker === '' && (WEEK_HEADING.test(text) || SECTION_HEADING.test(text));
    if (ownDate) dateScope = openScope(ownDate, paragraph);
    else dateScope = startsSection ? null : extendScope(dateScope, paragraph, MAX_CHILD_COUNT);
    const continuesList = marker !== '' || roleScope?.childCount === 0;
    roleScope = continuesList && !ownDate ? extendScope(roleScope, paragraph, MAX_CHILD_COUNT) : null;
    headingScope = extendScope(headingScope, paragraph, MAX_HEADING_DISTANCE);

    const passage: Passage = {
      text: text.slice(leadingDate?.end ?? 0),
      contextDate: dateScope && { written: dateScope.value },
      role: roleScope?.value ?? 'text',
      heading: headingScope?.value ?? '',
      sourcePrefix:
        dateScope && (leadingDate || !ownDate)
          ? dateScope.parent.text.slice(dateScope.value.start, dateScope.value.end)
          : '',
      page,
    };
    if (DUE_HEADING.test(text)) roleScope = openScope('due', paragraph);
    else if (READING_HEADING.test(text)) roleScope = openScope('other', paragraph);
    else if (WORK_HEADING.test(text)) headingScope = openScope(passage.text, paragraph);
    return passage;
  };
}
