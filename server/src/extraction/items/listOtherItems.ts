import type { ExtractedItem } from '@daylark/core';

import { groupBy } from '../collections.ts';
import type { DateReference, DateResolver } from '../dates/createDateResolver.ts';
import { WORK_PHRASE_START } from '../lexicon.ts';
import type { Passage } from '../passages/passage.ts';
import { buildTitle, capitalizeText, cleanName, countWords } from './buildTitle.ts';
import { classifyItem } from './classifyItem.ts';
import { formatSourceLine } from './formatSourceLine.ts';
import { isEventClause } from './isEventClause.ts';
import { splitClauses, splitSentences } from './splitClauses.ts';
import { findItemTime, listTokens, restoreTokens, tokenizeDates } from './tokenizeDates.ts';
import { isCoveredBy, parseWorkName } from './workNames.ts';

type DatedLine = {
  line: Omit<ExtractedItem, 'date' | 'swappedDate' | 'type'>;
  reference: DateReference;
  /** False for text, such as a topic or a reading, that only stands in a dated row or section. */
  isDistinct: boolean;
};

export const MAX_OTHER_ITEM_COUNT = 500;
const MAX_PASSAGE_LENGTH = 4000;
const MAX_CLAUSE_LENGTH = 600;
const MAX_TITLE_WORD_COUNT = 8;
/** In passages. */
const MAX_ENTRY_DISTANCE = 8;
const MAX_ENTRY_LENGTH = 80;
const NAMES_WORK = new RegExp(WORK_PHRASE_START, 'i');
const DUE_WORD = /\b(?:due|deadline)\b/i;
/** The text before "due" or "deadline" when the work is named elsewhere. */
const MAX_EMPTY_SUBJECT_WORD_COUNT = 3;
const MENTIONS_WORK = new RegExp(`${WORK_PHRASE_START}|\\b(?:due|deadline|final)\\b`, 'i');

/** The work that `clause` names, or else its first words. Empty for "The deadline is May 3". */
function getLineTitle(clause: string): string {
  const [subject = '', predicate] = clause.split(DUE_WORD);
  const title = buildTitle(subject);
  const hasEmptySubject =
    predicate !== undefined && countWords(subject.trim()) <= MAX_EMPTY_SUBJECT_WORD_COUNT;
  if (!title && hasEmptySubject && !NAMES_WORK.test(clause)) return '';
  const name = title ?? cleanName(clause).split(' ').slice(0, MAX_TITLE_WORD_COUNT).join(' ');
  return /\p{L}{3}|\p{L} ?#?\d/u.test(name) ? capitalizeText(name) : '';
}

/** The subject of a sentence with none: the last work named before it, or the paragraph's opening. */
function findAntecedent(earlierSentences: string[]): string {
  const sentence =
    earlierSentences.findLast((text) => NAMES_WORK.test(text)) ?? earlierSentences[0];
  return getLineTitle(sentence?.slice(0, MAX_CLAUSE_LENGTH) ?? '');
}

function listDatedLines({
  text,
  contextDate,
  role,
  heading,
  sourcePrefix,
  page,
}: Passage): DatedLine[] {
  const tokenized = tokenizeDates(text.slice(0, MAX_PASSAGE_LENGTH));
  const listOwnDates = (part: string): DateReference[] =>
    listTokens(part, tokenized).flatMap(({ date }) => (date ? [{ written: date }] : []));
  const sentences = splitSentences(tokenized.text);
  return sentences.flatMap((sentence, index) => {
    let previousTitle = '';
    if (!contextDate && listOwnDates(sentence).length === 0) return [];
    const sourceLine = formatSourceLine(restoreTokens(sentence, tokenized), sourcePrefix);
    return splitClauses(sentence.slice(0, MAX_CLAUSE_LENGTH)).flatMap(({ text: clause }) => {
      const ownDates = listOwnDates(clause);
      const references = ownDates.length > 0 || !contextDate ? ownDates : [contextDate];
      let title = getLineTitle(clause);
      if (ownDates.length > 0) {
        title ||=
          previousTitle ||
          findAntecedent(sentences.slice(0, index)) ||
          getLineTitle(tokenizeDates(heading.slice(0, MAX_CLAUSE_LENGTH)).text) ||
          sourceLine;
      }
      if (!title && DUE_WORD.test(clause))
        title = capitalizeText(
          cleanName(clause.split(DUE_WORD).at(-1) ?? '')
            .split(' ')
            .slice(0, MAX_TITLE_WORD_COUNT)
            .join(' '),
        );
      if (!title) return [];
      previousTitle = title;
      const timing = findItemTime(clause, tokenized);
      const isEvent = isEventClause({ title, time: timing.time }, clause);
      const isDistinct =
        ownDates.length > 0 || role === 'due' || role === 'work' || MENTIONS_WORK.test(clause);
      return references.map((reference) => ({
        line: { ...timing, title, isEvent, sourceLine, page },
        reference,
        isDistinct,
      }));
    });
  });
}

/** A page break or a merged cell can part a schedule's entry from its date, the last one before it. */
function fillMissingDates(passages: readonly Passage[]): Passage[] {
  let latest: { contextDate: DateReference; index: number } | undefined;
  return passages.map((passage, index) => {
    const { contextDate, text, role } = passage;
    if (contextDate) latest = { contextDate, index };
    if (contextDate || !latest || index - latest.index > MAX_ENTRY_DISTANCE) return passage;
    const isEntry = text.length <= MAX_ENTRY_LENGTH && (role === 'due' || DUE_WORD.test(text));
    return isEntry ? { ...passage, contextDate: latest.contextDate } : passage;
  });
}

/**
 * An item for each dated line that `items` lacks, so that no deadline is dropped unseen. Lines that
 * name work or have a date of their own come first, so the limit drops topics and readings.
 */
export function listOtherItems(
  passages: readonly Passage[],
  items: readonly ExtractedItem[],
  resolveDate: DateResolver,
): ExtractedItem[] {
  const otherItems: ExtractedItem[] = [];
  const itemsByDate = groupBy(items, ({ date }) => date);
  const lines = fillMissingDates(passages)
    .flatMap(listDatedLines)
    .sort((first, second) => Number(second.isDistinct) - Number(first.isDistinct));
  for (const { reference, line } of lines) {
    if (otherItems.length >= MAX_OTHER_ITEM_COUNT) break;
    const resolved = resolveDate(reference);
    if (!resolved || resolved.isHistorical) continue;
    const { date, swappedDate } = resolved;
    const name = parseWorkName(line.title);
    const sameDayItems = itemsByDate.get(date) ?? [];
    const isListed = sameDayItems.some(
      ({ title, sourceLine }) =>
        isCoveredBy(name, parseWorkName(title)) ||
        (sourceLine === line.sourceLine && !MENTIONS_WORK.test(line.title)),
    );
    if (isListed) continue;
    const item = { ...line, date, swappedDate, type: classifyItem(line.title, 'other') };
    otherItems.push(item);
    itemsByDate.set(date, [...sameDayItems, item]);
  }
  return otherItems;
}
