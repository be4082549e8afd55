import { getBoundingBox, getHeight, listCorners } from '../geometry.ts';
import type { DocumentWord } from '../types.ts';
import type { RecognizedSegment } from './recognizeSegments.ts';

const MIN_ANCHOR_CONFIDENCE = 60;
const MIN_CONFIDENCE = 40;
/** In line heights. */
const MAX_ANCHOR_DISTANCE = 1.5;
const MAX_MARGIN_DISTANCE = 5;

/** An anchor is a segment that a speck or a texture is unlikely to produce. Those read as I or l. */
function isAnchor({ words, confidence }: RecognizedSegment): boolean {
  const text = words.map((word) => word.text).join('');
  return (
    confidence >= MIN_ANCHOR_CONFIDENCE && text.length > 2 && /[^\WIil1_].*[^\WIil_]/.test(text)
  );
}

/** Replaces letters that stand for the digits they resemble, as in "1O/l5" and "hwO6". */
function correctDigits(text: string): string {
  if (/\d/.test(text) && /^[\dOoIl/.,:()-]+$/.test(text) && !/^I+[.-]/.test(text)) {
    return text.replace(/[Oo]/g, '0').replace(/[Il]/g, '1');
  }
  return text.replace(/(?<=[a-z])O0?(?=\d)/, '0');
}

/** Drops what OCR made of specks, pictures and the remains of rules. */
export function cleanWords(segments: readonly RecognizedSegment[]): DocumentWord[] {
  const anchorWords = segments.filter(isAnchor).flatMap(({ words }) => words);
  const textBox = getBoundingBox(anchorWords.flatMap(listCorners));
  const isNearAnchor = (word: DocumentWord): boolean =>
    Math.max(textBox.left - word.right, word.left - textBox.right) <=
      MAX_MARGIN_DISTANCE * getHeight(word) &&
    anchorWords.some(
      (anchor) => Math.abs(anchor.bottom - word.bottom) <= MAX_ANCHOR_DISTANCE * getHeight(anchor),
    );
  // Tesseract has little confidence in correct codes such as "HW1", so a digit excuses a low score.
  const isLegible = ({ words, confidence }: RecognizedSegment): boolean =>
    confidence >= MIN_CONFIDENCE || words.some(({ text }) => /\d/.test(text));

  return segments
    .filter(isLegible)
    .flatMap(({ words }) => words)
    .filter((word) => /[^|_]/.test(word.text) && isNearAnchor(word))
    .map(({ text, left, top, right, bottom }) => ({
      text: correctDigits(text),
      left,
      top,
      right,
      bottom,
    }));
}
