import { getWidth, type Point } from '../geometry.ts';
import type { Box } from '../types.ts';
import { visitDilatedRuns } from './components.ts';
import type { TextSegment } from './findTextSegments.ts';
import { createRaster, invertRaster, type Raster } from './raster.ts';

/** `cell` is the segment's share of the atlas. `offset` converts page to atlas coordinates. */
export type AtlasEntry = { segment: TextSegment; offset: Point; cell: Box };

/** Dark text on white, in evenly spaced lines. */
export type TextAtlas = { image: Raster; entries: AtlasEntry[] };

// In pixels.
const HORIZONTAL_PADDING = 18;
const VERTICAL_PADDING = 10;
const ANTIALIASING_MARGIN = 3;

function sharesRow(first: TextSegment, second: TextSegment): boolean {
  const ascent = Math.min(first.ascent, second.ascent);
  return (
    Math.abs(first.baseline - second.baseline) <= 0.5 * ascent &&
    Math.abs(first.ascent - second.ascent) <= 0.5 * ascent
  );
}

/** Returns rows from top to bottom, each with segments of a similar size from left to right. */
export function groupIntoRows(segments: readonly TextSegment[]): TextSegment[][] {
  const rows: [TextSegment, ...TextSegment[]][] = [];
  for (const segment of segments.toSorted((first, second) => first.baseline - second.baseline)) {
    const row = rows.findLast(([firstSegment]) => sharesRow(firstSegment, segment));
    if (row) row.push(segment);
    else rows.push([segment]);
  }
  return rows.map((row) => row.sort((first, second) => first.left - second.left));
}

/**
 * Copies rows of segments into a single block of text. Tesseract's own layout analysis garbles
 * columns and table cells whose baselines differ, and spends time on the gaps between them.
 */
export function buildTextAtlas(ink: Raster, rows: readonly TextSegment[][]): TextAtlas {
  const entries: AtlasEntry[] = [];
  const size = { width: 0, height: 0 };
  for (const row of rows) {
    const top = size.height;
    const ascent = Math.max(...row.map((segment) => segment.baseline - segment.top));
    const descent = Math.max(...row.map((segment) => segment.bottom - segment.baseline));
    const baseline = top + VERTICAL_PADDING + ascent;
    size.height = baseline + descent + VERTICAL_PADDING;
    let left = 0;
    for (const segment of row) {
      const right = left + getWidth(segment) + 2 * HORIZONTAL_PADDING;
      const offset = {
        x: left + HORIZONTAL_PADDING - segment.left,
        y: baseline - segment.baseline,
      };
      entries.push({ segment, offset, cell: { left, top, right, bottom: size.height } });
      left = right;
    }
    size.width = Math.max(size.width, left);
  }

  const atlas = createRaster(size);
  for (const { segment, offset } of entries) {
    for (const { runs } of segment.components) {
      visitDilatedRuns(runs, { raster: ink, margin: ANTIALIASING_MARGIN }, (y, left, right) => {
        const rowOffset = (y + offset.y) * atlas.width + offset.x;
        for (let x = left; x < right; x += 1) {
          atlas.pixels[rowOffset + x] = ink.pixels[y * ink.width + x] ?? 0;
        }
      });
    }
  }
  return { image: invertRaster(atlas), entries };
}
