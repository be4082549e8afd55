import type { ExtractedItem } from '@daylark/core';

import { groupBy } from '../collections.ts';
import type { DateReference, DateResolver } from '../dates/createDateResolver.ts';
import { WORK_PHRASE_START } from '../lexicon.ts';
import type { Passage } from '../passages/passage.ts';
import { buildTitle, capitalizeText, cleanName } from './buildTitle.ts';
import { classifyItem } from './classifyItem.ts';
import { formatSourceLine } from './formatSourceLine.ts';
import { isEventClause } from './isEventClause.ts';
import { splitClauses, splitSentences } from './splitClauses.ts';
import { findItemTime, listTokens, restoreTokens, tokenizeDates } from './tokenizeDates.ts';
import { isSameWork, parseWorkName } from './workNames.ts';

type DatedLine = Omit<ExtractedItem, 'date' | 'swappedDate' | 'type'> & {
  reference: DateReference;
  /** False for text, such as a topic or a reading, that only stands in a dated row or section. */
  isDistinct: boolean;
};

const MAX_ITEM_COUNT = 500;
const MAX_PASSAGE_LENGTH = 4000;
const MAX_CLAUSE_LENGTH = 600;
const MAX_TITLE_WORD_COUNT = 8;
const MENTIONS_WORK = new RegExp(`${WORK_PHRASE_START}|\\b(?:due|deadline|final)\\b`, 'i');

/** The work that `clause` names, or else its first words. */
function getLineTitle(clause: string): string {
  const [subject = ''] = clause.split(/\b(?:due|deadline)\b/i);
  const name =
    buildTitle(subject) ?? cleanName(clause).split(' ').slice(0, MAX_TITLE_WORD_COUNT).join(' ');
  return /\p{L}{3}|\p{L} ?#?\d/u.test(name) ? capitalizeText(name) : '';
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
  let previousTitle = '';
  return splitSentences(tokenized.text).flatMap((sentence) => {
    if (!contextDate && listOwnDates(sentence).length === 0) return [];
    const sourceLine = formatSourceLine(restoreTokens(sentence, tokenized), sourcePrefix);
    return splitClauses(sentence.slice(0, MAX_CLAUSE_LENGTH)).flatMap(({ text: clause }) => {
      const ownDates = listOwnDates(clause);
      const references = ownDates.length > 0 || !contextDate ? ownDates : [contextDate];
      let title = getLineTitle(clause);
      if (ownDates.length > 0) {
        title ||=
          previousTitle ||
          getLineTitle(tokenizeDates(heading.slice(0, MAX_CLAUSE_LENGTH)).text) ||
          sourceLine;
      }
      if (!title) return [];
      previousTitle = title;
      const timing = findItemTime(clause, tokenized);
      const isEvent = isEventClause({ title, time: timing.time }, clause);
      const isDistinct =
        ownDates.length > 0 || role === 'due' || role === 'work' || MENTIONS_WORK.test(clause);
      return references.map((reference) => ({
        ...timing,
        title,
        isEvent,
        sourceLine,
        page,
        reference,
        isDistinct,
      }));
    });
  });
}

/**
 * An item for each dated line that `items` lacks, so that no deadline is dropped unseen. Of a day's
 * topics and readings only the first is listed, unless they name work or have a date of their own.
 */
export function listOtherItems(
  passages: readonly Passage[],
  items: readonly ExtractedItem[],
  resolveDate: DateResolver,
): ExtractedItem[] {
  const otherItems: ExtractedItem[] = [];
  const itemsByDate = groupBy(items, ({ date }) => date);
  const topicDates = new Set<string>();
  for (const passage of passages) {
    for (const { reference, isDistinct, ...line } of listDatedLines(passage)) {
      if (otherItems.length >= MAX_ITEM_COUNT) return otherItems;
      const resolved = resolveDate(reference);
      if (!resolved || resolved.isHistorical) continue;
      const { date, swappedDate } = resolved;
      if (!isDistinct && topicDates.has(date)) continue;
      const name = parseWorkName(line.title);
      const sameDayItems = itemsByDate.get(date) ?? [];
      const isListed = sameDayItems.some(
        ({ title, sourceLine }) =>
          isSameWork(parseWorkName(title), name) ||
          (sourceLine === line.sourceLine && !MENTIONS_WORK.test(line.title)),
      );
      if (isListed) continue;
      if (!isDistinct) topicDates.add(date);
      const item = { ...line, date, swappedDate, type: classifyItem(line.title, 'other') };
      otherItems.push(item);
      itemsByDate.set(date, [...sameDayItems, item]);
    }
  }
  return otherItems;
}
