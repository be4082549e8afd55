import { splitSentences } from '../items/splitClauses.ts';
import { restoreTokens, tokenizeDates } from '../items/tokenizeDates.ts';
import type { Block } from '../layout/analyzeLayout.ts';
import type { Cell, Table } from '../layout/buildTable.ts';

/** An `entry` is a bullet or a table row, and so a to-do even without a date. */
export type NoteLine = { kind: 'entry' | 'line' | 'sentence'; text: string; block: Block };

const MAX_PARAGRAPH_LENGTH = 2000;
const CLASS_HEADER = /topic|lecture|reading|week|chapter|class/i;
const NAME_HEADER = /task|milestone|action|what|item|event|activity|deliverable/i;
const END_HEADER = /due|deadline|finish|end|target/i;

function getCellText(cell: Cell = []): string {
  return cell.map(({ text }) => text).join(' ');
}

/** Each row of a plan as its name and its last date. A class schedule lists topics, not to-dos. */
function listRowTexts({ headers, dateColumnIndexes, rows }: Table): string[] {
  const titles = headers?.map(({ text }) => text) ?? [];
  if (titles.some((title) => CLASS_HEADER.test(title))) return [];
  const dateIndex =
    dateColumnIndexes.find((index) => END_HEADER.test(titles[index] ?? '')) ?? dateColumnIndexes[0];
  if (dateIndex === undefined) return [];
  const textIndexes = [...(rows[0] ?? []).keys()].filter(
    (index) => !dateColumnIndexes.includes(index),
  );
  const namedIndexes = textIndexes.filter((index) => NAME_HEADER.test(titles[index] ?? ''));
  return rows.flatMap((row) => {
    const name = [...namedIndexes, ...textIndexes]
      .map((index) => getCellText(row[index]))
      .find((text) => /\p{L}{3}/u.test(text));
    return name ? [`${name} ${getCellText(row[dateIndex])}`] : [];
  });
}

/** Divides a block into the pieces of text that can each hold one to-do. */
export function listNoteLines(block: Block): NoteLine[] {
  if (block.kind === 'table') {
    return listRowTexts(block).map((text) => ({ kind: 'entry', text, block }));
  }
  if (block.marker !== '') return [{ kind: 'entry', text: block.text, block }];
  const tokenized = tokenizeDates(block.text.slice(0, MAX_PARAGRAPH_LENGTH));
  const sentences = splitSentences(tokenized.text);
  const kind = sentences.length > 1 || /[.!]$/.test(block.text) ? 'sentence' : 'line';
  return sentences.map((sentence) => ({ kind, text: restoreTokens(sentence, tokenized), block }));
}
