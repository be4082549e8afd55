import { containsCenter, getWidth } from '../geometry.ts';
import type { TextSegment } from './findTextSegments.ts';
import { getQuantile, type Raster } from './raster.ts';
import { OCR_THREAD_COUNT, recognizeBlock, type RecognizedWord } from './tesseractEngine.ts';
import { buildTextAtlas, groupIntoRows } from './textAtlas.ts';

export type RecognizedSegment = { words: RecognizedWord[]; confidence: number };

// Relative to the height of capitals, so that boxes match those of PDF text.
const LINE_ASCENT = 1.12;
const LINE_DESCENT = 0.28;
/** Text up to this multiple of the median size is body text, measured with some error. */
const MAX_BODY_TEXT_RATIO = 1.25;

/** Returns the mean confidence of all characters, or 0 for none. */
export function getMeanConfidence(words: readonly RecognizedWord[]): number {
  const characterCount = words.reduce((sum, { text }) => sum + text.length, 0);
  const total = words.reduce((sum, { text, confidence }) => sum + text.length * confidence, 0);
  return total / Math.max(1, characterCount);
}

/** Divides rows among the OCR threads by width, to which recognition time is proportional. */
function partitionRows(rows: readonly TextSegment[][]): TextSegment[][][] {
  const batches = Array.from({ length: OCR_THREAD_COUNT }, () => ({
    rows: [] as TextSegment[][],
    width: 0,
  }));
  for (const row of rows) {
    const batch = batches.reduce((least, other) => (other.width < least.width ? other : least));
    batch.rows.push(row);
    batch.width += row.reduce((sum, segment) => sum + getWidth(segment), 0);
  }
  return batches.map((batch) => batch.rows).filter(({ length }) => length > 0);
}

/** Returns the words of each segment in reading order, in the coordinates of `ink`. */
export async function recognizeSegments(
  ink: Raster,
  segments: readonly TextSegment[],
): Promise<RecognizedSegment[]> {
  const bodyAscent = getQuantile(
    segments.map(({ ascent }) => ascent),
    0.5,
  );
  const wordsBySegment = new Map<TextSegment, RecognizedWord[]>();

  async function recognizeBatch(batch: TextSegment[][]): Promise<void> {
    const { image, entries } = buildTextAtlas(ink, batch);
    const atlasWords = await recognizeBlock(image);
    for (const { segment, offset, cell } of entries) {
      const isBodyText = segment.ascent <= bodyAscent * MAX_BODY_TEXT_RATIO;
      const ascent = isBodyText ? bodyAscent : segment.ascent;
      const words = atlasWords
        .filter((word) => containsCenter(cell, word))
        .map((word) => ({
          ...word,
          left: Math.max(cell.left, word.left) - offset.x,
          right: Math.min(cell.right, word.right) - offset.x,
          top: segment.baseline - ascent * LINE_ASCENT,
          bottom: segment.baseline + ascent * LINE_DESCENT,
        }));
      wordsBySegment.set(segment, words);
    }
  }

  const rows = groupIntoRows(segments);
  await Promise.all(partitionRows(rows).map(recognizeBatch));
  return rows.flat().map((segment) => {
    const words = wordsBySegment.get(segment) ?? [];
    return { words, confidence: getMeanConfidence(words) };
  });
}
