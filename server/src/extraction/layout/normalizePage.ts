import type { DocumentPage, DocumentRule } from '../../adapters/documents/types.ts';
import { type Box, PAGE_WIDTH, type Rules, type TextBox } from './geometry.ts';
import { normalizeWord } from './normalizeText.ts';

export type Page = { words: TextBox[]; rules: Rules; isOcr: boolean };

// These limits bound the work for one page, and are far above what legible print reaches.
export const MAX_WORD_COUNT = 3000;
const MAX_WORD_LENGTH = 60;
const MAX_RULE_COUNT = 500;

/** Scales a page to `PAGE_WIDTH` and gives its punctuation and bullets one spelling. */
export function normalizePage(page: DocumentPage): Page {
  const scale = PAGE_WIDTH / page.width;
  const scaleBox = ({ left, top, right, bottom }: Box): Box => ({
    left: left * scale,
    top: top * scale,
    right: right * scale,
    bottom: bottom * scale,
  });
  const listRules = (orientation: DocumentRule['orientation']): Box[] =>
    (page.rules ?? [])
      .filter((rule) => rule.orientation === orientation)
      .slice(0, MAX_RULE_COUNT)
      .map(scaleBox);
  return {
    words: page.words
      .map((word) => ({
        ...scaleBox(word),
        text: normalizeWord(word.text).slice(0, MAX_WORD_LENGTH),
      }))
      .filter(({ text }) => text !== '')
      .slice(0, MAX_WORD_COUNT),
    rules: { horizontal: listRules('horizontal'), vertical: listRules('vertical') },
    isOcr: page.source === 'ocr',
  };
}
