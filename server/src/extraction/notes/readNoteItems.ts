import type { ExtractedItem, LocalDate } from '@daylark/core';

import { findMentions } from '../../language/dates/findMentions.ts';
import { MASK } from '../../language/dates/mention.ts';
import { DAY_NAME } from '../../language/dates/vocabulary.ts';
import { globalRegex, regex, stripRepeatedly } from '../../language/regex.ts';
import type { DateResolver } from '../dates/createDateResolver.ts';
import { capitalize, countWords } from '../items/buildTitle.ts';
import { classifyItem } from '../items/classifyItem.ts';
import { formatSourceLine } from '../items/formatSourceLine.ts';
import { DATE, listTokens, TIME, tokenizeDates } from '../items/tokenizeDates.ts';
import type { Paragraph } from '../layout/buildParagraphs.ts';

export type NoteParagraph = Paragraph & { page: number };
type NoteContext = { today: LocalDate; resolveDate: DateResolver };
type Note = Pick<ExtractedItem, 'title' | 'date' | 'time' | 'swappedDate'>;

const MAX_NOTE_LENGTH = 200;
const MAX_NOTE_COUNT = 150;
const MAX_PLAIN_LINE_WORD_COUNT = 12;
const MIN_PLAIN_LINE_COUNT = 2;

const RELATIVE_DATE = regex`\b(?:${DAY_NAME}|end of|the \d\d?(?:st|nd|rd|th))\b`;
const DATE_PHRASE = globalRegex`(?:\b(?:is|due|on|by|at|before|for|until):? ){0,3}(?:${DATE}|${TIME}|${MASK})`;
const EDGE_PUNCTUATION = /^[,:.)-]|(?:[,:.(-]|\(\s*\)|\bdue)$/i;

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
  const tokens = listTokens(tokenized.text, tokenized);
  const written = tokens.find(({ date }) => date)?.date;
  const resolved = written && resolveDate({ written });
  const relative = written ? null : findRelativeDate(tokenized.text, today);
  const title = (relative ?? tokenized).text.replace(DATE_PHRASE, ' ').replace(/ +/g, ' ');
  return {
    title: capitalize(stripRepeatedly(title, EDGE_PUNCTUATION)),
    date: (resolved ?? relative)?.date ?? null,
    time: tokens.find(({ time }) => time)?.time ?? null,
    swappedDate: resolved?.swappedDate ?? null,
  };
}

/** Whether the notes are a list written without bullets. */
function isPlainList(paragraphs: readonly Paragraph[]): boolean {
  return (
    paragraphs.length >= MIN_PLAIN_LINE_COUNT &&
    paragraphs.every(
      ({ marker, text }) =>
        marker === '' && countWords(text) <= MAX_PLAIN_LINE_WORD_COUNT && !text.endsWith('.'),
    )
  );
}

/**
 * Reads each bullet and each dated line of personal notes as a to-do, except `readParagraphs`,
 * which already gave a deadline. A bullet takes the date of a heading that is only a date.
 */
export function readNoteItems(
  paragraphs: readonly NoteParagraph[],
  readParagraphs: ReadonlySet<unknown>,
  context: NoteContext,
): ExtractedItem[] {
  const acceptsPlainLines = readParagraphs.size === 0 && isPlainList(paragraphs);
  let heading: Note | null = null;
  return paragraphs.slice(0, MAX_NOTE_COUNT).flatMap((paragraph, index) => {
    if (readParagraphs.has(paragraph)) return [];
    const { text, marker, page } = paragraph;
    const note = parseNote(text, context);
    const hasTitle = /\p{L}{3}/u.test(note.title);
    if (marker === '' || !hasTitle) heading = hasTitle ? null : note;
    const isHeading =
      /:$|^\W*(?:\w+ ){0,2}(?:to[ -]?dos?|notes|list)\b/i.test(text) ||
      (index === 0 && Boolean(paragraphs[1]?.marker));
    const isToDo = marker !== '' || (!isHeading && (note.date !== null || acceptsPlainLines));
    if (!hasTitle || !isToDo) return [];
    const { date, swappedDate } = note.date === null && heading ? heading : note;
    const type = classifyItem(note.title, 'other');
    const time = date ? note.time : null;
    return [
      {
        title: note.title,
        date,
        time,
        type,
        sourceLine: formatSourceLine(text),
        page,
        swappedDate,
      },
    ];
  });
}
