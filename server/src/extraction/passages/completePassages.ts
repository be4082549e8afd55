import { regex, scanWrittenDates } from '@daylark/core';

import type { DateReference } from '../dates/createDateResolver.ts';
import { DUE_CUE, SUBMIT_VERB, WORK_NOUN, WORK_NUMBER, WORK_PHRASE_START } from '../lexicon.ts';
import type { Passage } from './passage.ts';

/** In passages. */
const MAX_ENTRY_DISTANCE = 8;
const MAX_ENTRY_LENGTH = 80;
const MAX_INNER_ENTRY_LENGTH = 240;
const NAMES_WORK = regex`${WORK_PHRASE_START}`;
const DUE = regex`${DUE_CUE}`;
const UNKNOWN_DATE = /\b(?:in|of|during) week \d|\bTB[ACD]\b/i;
const NEXT_SESSION =
  /\b(?:due|for|by|before)\b.{0,30}\bnext (?:class|lecture|session|meeting|time)\b/i;

/** Matches text that states work, unlike a topic or a citation that contains a word for work. */
export const STATES_WORK = regex`
  ${DUE_CUE}|\b(?:${SUBMIT_VERB}|${WORK_NOUN}${WORK_NUMBER}|exam|midterm|quiz)\b`;

/** The date anywhere in a short line that states no work, which can be a class's heading. */
function findLineDate({ text }: Passage): DateReference | null {
  const isHeading = text.length <= MAX_ENTRY_LENGTH && !STATES_WORK.test(text);
  const [written] = isHeading ? scanWrittenDates(text) : [];
  return written ? { written } : null;
}

/** The first date that differs from `written` in `passages`. */
function findNextDate(passages: Passage[], { written }: DateReference): DateReference | undefined {
  return passages
    .flatMap(({ contextDate }) => contextDate ?? [])
    .find((next) => next.written.day !== written.day || next.written.month !== written.month);
}

/**
 * A page break or a merged cell can part a schedule's entry from its date, the last one before it.
 * After the schedule's last date, only short text that says it is due counts. Work for the "next class"
 * takes the next date.
 */
export function fillMissingDates(passages: readonly Passage[]): Passage[] {
  let latest: { contextDate: DateReference; index: number } | undefined;
  return passages.map((passage, index) => {
    const { contextDate, text, role } = passage;
    const laterPassages = passages.slice(index, index + MAX_ENTRY_DISTANCE);
    const date = contextDate ?? findLineDate(passage);
    // The date in "Essay (May 3)" is that work's alone.
    const isOwnDate = (role === 'work' || role === 'due') && passage.sourcePrefix === '';
    if (date && !isOwnDate) latest = { contextDate: date, index };
    if (contextDate && NEXT_SESSION.test(text)) {
      return { ...passage, contextDate: findNextDate(laterPassages, contextDate) ?? contextDate };
    }
    if (date || !latest || index - latest.index > MAX_ENTRY_DISTANCE) return passage;
    const isInner = laterPassages.some((next) => next.contextDate);
    const isEntry =
      text.length <= (isInner ? MAX_INNER_ENTRY_LENGTH : MAX_ENTRY_LENGTH) &&
      (role === 'due' || (isInner ? STATES_WORK : DUE).test(text)) &&
      !UNKNOWN_DATE.test(`${passage.sourcePrefix} ${text}`);
    return isEntry ? { ...passage, contextDate: latest.contextDate } : passage;
  });
}

/** Gives each date that has no text the work that its heading, or the undated text above, names. */
export function listHeadingPassages(passages: readonly Passage[]): Passage[] {
  let introduction = '';
  return passages.flatMap((passage) => {
    if (/\p{L}{3}/u.test(passage.text)) {
      introduction = passage.contextDate ? '' : passage.text;
      return [];
    }
    if (passage.role === 'other') return [];
    const subject = [DUE.test(passage.heading) ? '' : passage.heading, introduction].find(
      (text) => NAMES_WORK.test(text) && scanWrittenDates(text).length === 0,
    );
    return subject ? [{ ...passage, text: `${subject} ${passage.text}` }] : [];
  });
}
