import { getWidth, type Size } from '../geometry.ts';
import type { DocumentRule } from '../types.ts';
import { findTextSegments, type TextSegment } from './findTextSegments.ts';
import type { Raster } from './raster.ts';
import { getMeanConfidence, recognizeSegments } from './recognizeSegments.ts';
import type { RectifiedPage } from './rectifyPage.ts';
import { removeRules } from './removeRules.ts';

export type PageLayout = { ink: Raster; segments: TextSegment[]; rules: DocumentRule[] };

const SAMPLE_SEGMENT_COUNT = 6;
/** In glyph heights: about four words. */
const SAMPLE_WIDTH = 22;
const CONCLUSIVE_CONFIDENCE = 80;
const MIN_TEXT_CONFIDENCE = 35;

function rotateRuleHalfTurn(rule: DocumentRule, { width, height }: Size): DocumentRule {
  return {
    orientation: rule.orientation,
    left: width - rule.right,
    top: height - rule.bottom,
    right: width - rule.left,
    bottom: height - rule.top,
  };
}

function truncateSegment(segment: TextSegment, width: number): TextSegment {
  const components = segment.components.filter(({ left }) => left < segment.left + width);
  return { ...segment, components, right: Math.max(...components.map(({ right }) => right)) };
}

async function evaluateLayout(
  page: RectifiedPage,
  rules: DocumentRule[],
): Promise<PageLayout & { confidence: number }> {
  const segments = findTextSegments(page);
  const getDeviation = (segment: TextSegment): number =>
    Math.abs(Math.log(getWidth(segment) / page.glyphHeight / SAMPLE_WIDTH));
  const sample = segments
    .toSorted((first, second) => getDeviation(first) - getDeviation(second))
    .slice(0, SAMPLE_SEGMENT_COUNT)
    .map((segment) => truncateSegment(segment, SAMPLE_WIDTH * page.glyphHeight));
  const words = (await recognizeSegments(page.ink, sample)).flatMap((segment) => segment.words);
  return { ink: page.ink, segments, rules, confidence: getMeanConfidence(words) };
}

/** Reads a sample either way up and keeps the more legible. Returns null if neither is text. */
export async function findUprightLayout(page: RectifiedPage): Promise<PageLayout | null> {
  const rules = removeRules(page);
  const layout = await evaluateLayout(page, rules);
  if (layout.confidence >= CONCLUSIVE_CONFIDENCE) return layout;

  const rotatedLayout = await evaluateLayout(
    { ...page, ink: { ...page.ink, pixels: page.ink.pixels.toReversed() } },
    rules.map((rule) => rotateRuleHalfTurn(rule, page.ink)),
  );
  const bestLayout = rotatedLayout.confidence > layout.confidence ? rotatedLayout : layout;
  return bestLayout.confidence >= MIN_TEXT_CONFIDENCE ? bestLayout : null;
}
