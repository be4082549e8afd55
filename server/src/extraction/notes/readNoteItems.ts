import {
  DAY_NAME,
  findMentions,
  globalRegex,
  type LocalDate,
  MASK,
  regex,
  stripRepeatedly,
} from '@daylark/core';

import type { PrintedItem } from '../dates/convertItemZone.ts';
import type { DateResolver } from '../dates/createDateResolver.ts';
import { capitalizeText, countWords } from '../items/buildTitle.ts';
import { classifyItem } from '../items/classifyItem.ts';
import { formatSourceLine } from '../items/formatSourceLine.ts';
import { isEventClause } from '../items/isEventClause.ts';
import { DATE, findItemTime, listTokens, TIME, tokenizeDates } from '../items/tokenizeDates.ts';
import type { Block } from '../layout/analyzeLayout.ts';
import { listNoteLines, type NoteLine } from './listNoteLines.ts';

type NoteContext = { today: LocalDate; resolveDate: DateResolver };
type Note = Omit<PrintedItem, 'type' | 'sourceLine' | 'page'>;

const MAX_NOTE_LENGTH = 200;
export const MAX_NOTE_COUNT = 150;
const MAX_PLAIN_LINE_WORD_COUNT = 12;
const MIN_PLAIN_LINE_COUNT = 2;

const RELATIVE_DATE = regex`\b(?:${DAY_NAME}|end of|the \d\d?(?:st|nd|rd|th))\b`;
const DATE_PHRASE = globalRegex`
  (?:\b(?:is|are|will|be|held|scheduled|takes? place|runs?|due|on|by|at|before|for|from|until):? ){0,5}
  (?:${DATE}|${TIME}|${MASK})`;
const EDGE_PUNCTUATION =
  /^(?:[,:.)-]|please\b|(?:remember|don't forget) to\b)|(?:[,:.!(-]|\(\s*\)|\bdue)$/i;

/** Replaces "tomorrow" or "next Friday" with `MASK`, using the assistant's date recognition. */
function findRelativeDate(
  text: string,
  today: LocalDate,
): { text: string; date: LocalDate } | null {
  if (!RELATIVE_DATE.test(text)) return null;
  const mention = findMentions(text, today).find((candidate) => candidate.kind === 'date');
  if (!mention || mention.form === 'period') return null;
  return {
    text: text.slice(0, mention.start) + MASK + text.slice(mention.end),
    date: mention.date,
  };
}

function parseNote(source: string, { today, resolveDate }: NoteContext): Note {
  const tokenized = tokenizeDates(source.slice(0, MAX_NOTE_LENGTH).replace(/\s/g, ' '));
  const written = listTokens(tokenized.text, tokenized).find(({ date }) => date)?.date;
  const resolved = written && resolveDate({ written });
  const relative = written ? null : findRelativeDate(tokenized.text, today);
  const titleText = (relative ?? tokenized).text.replace(DATE_PHRASE, ' ').replace(/ +/g, ' ');
  const title = capitalizeText(stripRepeatedly(titleText, EDGE_PUNCTUATION));
  const timing = findItemTime(tokenized.text, tokenized);
  return {
    title,
    date: (resolved ?? relative)?.date ?? null,
    ...timing,
    isEvent: isEventClause({ title, time: timing.time }, tokenized.text),
    swappedDate: resolved?.swappedDate ?? null,
  };
}

/** Whether the notes are a list written without bullets. */
function isPlainList(lines: readonly NoteLine[]): boolean {
  return (
    lines.length >= MIN_PLAIN_LINE_COUNT &&
    lines.every(
      ({ kind, text }) => kind === 'line' && countWords(text) <= MAX_PLAIN_LINE_WORD_COUNT,
    )
  );
}

/** Prose also reports the past, and a long sentence makes no title. */
function isAnnouncement({ title, date }: Note, today: LocalDate): boolean {
  return date !== null && date >= today && countWords(title) <= MAX_PLAIN_LINE_WORD_COUNT;
}

/**
 * Reads each bullet, table row and dated line of personal notes as a to-do. `deadlineDates` has the
 * dates that each block already gave an item for. A bullet takes the date of a heading that is only
 * a date.
 */
export function readNoteItems(
  blocks: readonly Block[],
  deadlineDates: ReadonlyMap<Block, LocalDate[]>,
  context: NoteContext,
): PrintedItem[] {
  const lines = blocks.flatMap(listNoteLines).slice(0, MAX_NOTE_COUNT);
  const acceptsPlainLines = deadlineDates.size === 0 && isPlainList(lines);
  let heading: Note | null = null;
  return lines.flatMap(({ kind, text, block }, index) => {
    const note = parseNote(text, context);
    const readDates = deadlineDates.get(block);
    if (readDates && (note.date === null || readDates.includes(note.date))) return [];
    if (readDates && kind !== 'sentence' && !(block.kind === 'table' && block.headers)) return [];
    const hasTitle = /\p{L}{3}/u.test(note.title);
    if (kind !== 'entry' || !hasTitle) heading = hasTitle ? null : note;
    const isHeading =
      /:$|^\W*(?:\w+ ){0,2}(?:to[ -]?dos?|notes|list)\b/i.test(text) ||
      (index === 0 && lines[1]?.kind === 'entry');
    const isToDo = {
      entry: true,
      line: !isHeading && (note.date !== null || acceptsPlainLines),
      sentence: isAnnouncement(note, context.today),
    }[kind];
    if (!hasTitle || !isToDo) return [];
    const { date, swappedDate } = note.date === null && heading ? heading : note;
    const type = classifyItem(note.title, 'other');
    const time = date ? note.time : null;
    const sourceLine = formatSourceLine(text);
    return [{ ...note, date, time, type, sourceLine, page: block.page, swappedDate }];
  });
}
