import { groupBy } from '../collections.ts';
import type { PrintedItem } from '../dates/convertItemZone.ts';
import {
  type DateReference,
  type DateResolver,
  expandListedDays,
} from '../dates/createDateResolver.ts';
import { findRelativeDate } from '../dates/findRelativeDate.ts';
import { WORK_PHRASE_START } from '../lexicon.ts';
import {
  fillMissingDates,
  listHeadingPassages,
  STATES_WORK,
} from '../passages/completePassages.ts';
import type { Passage } from '../passages/passage.ts';
import { buildTitle, capitalizeText, cleanName, countWords } from './buildTitle.ts';
import { classifyItem } from './classifyItem.ts';
import { formatSourceLine } from './formatSourceLine.ts';
import { isEventClause } from './isEventClause.ts';
import { splitClauses, splitSentences } from './splitClauses.ts';
import { findItemTime, listTokens, restoreTokens, tokenizeDates } from './tokenizeDates.ts';
import { isCoveredBy, parseWorkName } from './workNames.ts';

type DatedLine = {
  line: Omit<PrintedItem, 'date' | 'swappedDate' | 'type'>;
  reference: DateReference;
  /** False for text, such as a topic or a reading, that only stands in a dated row or section. */
  isDistinct: boolean;
  /** Whether it is listed only if its date has no other entry. */
  isFallback?: boolean;
};

export const MAX_OTHER_ITEM_COUNT = 500;
const MAX_PASSAGE_LENGTH = 4000;
const MAX_CLAUSE_LENGTH = 600;
const MAX_TITLE_WORD_COUNT = 8;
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
  isKeyDate,
  heading,
  sourcePrefix,
  page,
}: Passage): DatedLine[] {
  const tokenized = tokenizeDates(text.slice(0, MAX_PASSAGE_LENGTH));
  const listOwnDates = (part: string): DateReference[] =>
    listTokens(part, tokenized).flatMap(({ date }) => {
      if (!date) return [];
      return MENTIONS_WORK.test(part) ? expandListedDays(date) : [{ written: date }];
    });
  const sentences = splitSentences(tokenized.text);
  return sentences.flatMap((sentence, index) => {
    let previousTitle = '';
    if (!contextDate && listOwnDates(sentence).length === 0) return [];
    const quoteText = (part: string): string =>
      formatSourceLine(restoreTokens(part, tokenized), sourcePrefix);
    const sentenceLine = quoteText(sentence);
    return splitClauses(sentence).flatMap(({ text: fullClause }, clauseIndex) => {
      const clause = fullClause.slice(0, MAX_CLAUSE_LENGTH);
      const sourceLine =
        clauseIndex > 0 && sentenceLine.endsWith('…') ? quoteText(clause) : sentenceLine;
      const ownDates = listOwnDates(fullClause);
      const isWork = role === 'due' || role === 'work' || MENTIONS_WORK.test(clause);
      const baseDate =
        isWork && !isKeyDate ? (contextDate ?? listOwnDates(sentence)[0]) : undefined;
      const relativeDate = baseDate && findRelativeDate(clause, baseDate);
      // In a long clause, the weekday can belong to something else.
      const isExact = relativeDate && countWords(clause) <= MAX_TITLE_WORD_COUNT;
      const inheritedDates = [relativeDate, isExact ? null : contextDate].flatMap(
        (date) => date ?? [],
      );
      const references = ownDates.length > 0 ? ownDates : inheritedDates;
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
      const isDistinct = ownDates.length > 0 || isWork;
      return references.map((reference) => ({
        line: { ...timing, title, isEvent, sourceLine, page },
        reference,
        isDistinct,
      }));
    });
  });
}

/**
 * An item for each dated line that `items` lacks, so that no deadline is dropped unseen. Lines that
 * name work or have a date of their own come first, so the limit drops topics and readings.
 */
export function listOtherItems(
  passages: readonly Passage[],
  items: readonly PrintedItem[],
  resolveDate: DateResolver,
): PrintedItem[] {
  const otherItems: PrintedItem[] = [];
  const itemsByDate = groupBy(items, ({ date }) => date);
  const lines = fillMissingDates(passages)
    .flatMap(listDatedLines)
    .sort((first, second) => Number(second.isDistinct) - Number(first.isDistinct));
  const headingLines = listHeadingPassages(passages)
    .flatMap((passage) => listDatedLines(passage).slice(0, 1))
    .map((line) => ({ ...line, isFallback: true }));
  for (const { reference, line, isFallback } of [...lines, ...headingLines]) {
    if (otherItems.length >= MAX_OTHER_ITEM_COUNT) break;
    let resolved = resolveDate(reference);
    // A deadline with a long past year was copied from an earlier term.
    if (resolved?.isHistorical && STATES_WORK.test(line.sourceLine)) {
      resolved = resolveDate({ ...reference, written: { ...reference.written, year: null } });
    }
    if (!resolved || resolved.isHistorical) continue;
    const { date, swappedDate } = resolved;
    const name = parseWorkName(line.title);
    const sameDayItems = itemsByDate.get(date) ?? [];
    const isListed = sameDayItems.some(
      ({ title, sourceLine }) =>
        isCoveredBy(name, parseWorkName(title)) ||
        (sourceLine === line.sourceLine && !MENTIONS_WORK.test(line.title)),
    );
    if (isListed || (isFallback && sameDayItems.length > 0)) continue;
    const item = { ...line, date, swappedDate, type: classifyItem(line.title, 'other') };
    otherItems.push(item);
    itemsByDate.set(date, [...sameDayItems, item]);
  }
  return otherItems;
}
