import {
  CARDINAL,
  regex,
  scanWrittenDates,
  WRITTEN_WEEKDAY,
  type WrittenDate,
} from '@daylark/core';

const MAX_LABEL_LENGTH = 40;
const SEARCH_LENGTH = 100;

export const SESSION_NOUN =
  'week|wk|lecture|lec|class|session|day|meeting|module|unit|lesson|seminar|topic|part';

const LIST_SEPARATOR = /^ ?(?:[,;&/]|and)\s?$/;
/** A line of prose can start with a date by chance. */
const SENTENCE_CONTINUATION = /^,? (?:and|or|but|so|which|when) [a-z]/;

const SESSION_LABEL = regex`
  ^\W*(?:(?:${SESSION_NOUN}s?\.? ?#?(?:\d\d?[a-z]?|[ivx]{1,4}|${CARDINAL})?(?: of| beginning| starting)?
  |(?:finals?(?: exams?)?|exams?) (?:week|period)(?: of)?
  |\d\d?:\d\d(?: ?[ap]m)?|[LW]?\d\d?|${WRITTEN_WEEKDAY})\b\W*){0,3}$`;

/** Whether `text` is empty or only numbers a class meeting: "Week 3 (", "12.", "Lecture 4:". */
export function isSessionLabel(text: string): boolean {
  return text.length <= MAX_LABEL_LENGTH && SESSION_LABEL.test(text);
}

/** The date that starts a schedule entry, as in "Week 3, Sep 14: Recursion". */
export function findLeadingDate(text: string): WrittenDate | null {
  const [first, ...others] = scanWrittenDates(text.slice(0, SEARCH_LENGTH));
  if (!first || !isSessionLabel(text.slice(0, first.start))) return null;
  // The class days of a week, "May 3 & May 5", are one range.
  const date = others.reduce(
    (range, { start, end }) =>
      LIST_SEPARATOR.test(text.slice(range.end, start)) ? { ...range, end, isRange: true } : range,
    first,
  );
  return SENTENCE_CONTINUATION.test(text.slice(date.end)) ? null : date;
}
