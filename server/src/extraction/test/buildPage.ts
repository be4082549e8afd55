import type { DocumentPage, DocumentRule } from '../../adapters/documents/types.ts';
import { type ExtractionOptions, extractItems } from '../extractItems.ts';

const CHAR_WIDTH = 6;
const LINE_HEIGHT = 12;
const MARGIN = 40;

function toBox(lineIndex: number, columnIndex: number, length: number) {
  const left = MARGIN + columnIndex * CHAR_WIDTH;
  const top = MARGIN + lineIndex * LINE_HEIGHT;
  return { left, top, right: left + length * CHAR_WIDTH, bottom: top + 10 };
}

/** Sets `text` in a monospaced font. A line of `=` characters becomes a horizontal rule. */
export function buildPage(text: string, source: DocumentPage['source'] = 'text'): DocumentPage {
  const boxes = text.split('\n').flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map((match) => ({
      text: match[0],
      ...toBox(lineIndex, match.index, match[0].length),
    })),
  );
  const isRule = (box: { text: string }) => /^={3,}$/.test(box.text);
  const rules = boxes
    .filter(isRule)
    .map((box): DocumentRule => ({ ...box, bottom: box.top, orientation: 'horizontal' }));
  return { width: 612, height: 792, source, words: boxes.filter((box) => !isRule(box)), rules };
}

/** `today` is a Monday. */
export const OPTIONS: ExtractionOptions = { today: '2027-08-23', timeZone: 'America/Chicago' };

export function extractText(text: string | string[], options: Partial<ExtractionOptions> = {}) {
  return extractItems(
    [text].flat().map((page) => buildPage(page)),
    { ...OPTIONS, ...options },
  );
}

/** Each item as "date time title". */
export function listItems(text: string | string[], options?: Partial<ExtractionOptions>) {
  return extractText(text, options).items.map(({ date, time, title }) =>
    [date, time, title].filter(Boolean).join(' '),
  );
}

/** The same, under a title that marks the document as a syllabus. */
export function listSyllabusItems(text: string, options?: Partial<ExtractionOptions>) {
  return listItems(`Course syllabus\n\n${text}`, options);
}
