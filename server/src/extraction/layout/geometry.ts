/** Every page is scaled to this width, so that PDF points and photo pixels compare alike. */
export const PAGE_WIDTH = 1000;

export type Extent = { left: number; right: number };
export type Box = Extent & { top: number; bottom: number };
export type TextBox = Box & { text: string };

/** A run of words with no gap wider than a space. */
export type Segment = TextBox & { words: TextBox[] };

export type Line = Box & { segments: Segment[]; charWidth: number };

export type Rules = { horizontal: Box[]; vertical: Box[] };

export function getBounds(boxes: readonly Box[]): Box {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of boxes) {
    bounds.left = Math.min(bounds.left, left);
    bounds.top = Math.min(bounds.top, top);
    bounds.right = Math.max(bounds.right, right);
    bounds.bottom = Math.max(bounds.bottom, bottom);
  }
  return bounds;
}

export function getCenterX({ left, right }: Extent): number {
  return (left + right) / 2;
}

export function getCenterY({ top, bottom }: Box): number {
  return (top + bottom) / 2;
}

export function getWidth({ left, right }: Extent): number {
  return right - left;
}

export function getHeight({ top, bottom }: Box): number {
  return bottom - top;
}

/** A negative overlap is the distance between the extents. */
export function getOverlap(first: Extent, second: Extent): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function containsX({ left, right }: Extent, x: number): boolean {
  return left < x && x < right;
}

/** For each integer x on the page, the number of `extents` that cover it. */
export function countCoverage(extents: readonly Extent[]): number[] {
  const counts = new Array<number>(PAGE_WIDTH).fill(0);
  for (const { left, right } of extents) {
    for (let x = Math.max(0, Math.ceil(left)); x < Math.min(PAGE_WIDTH, right); x += 1) {
      counts[x] = (counts[x] ?? 0) + 1;
    }
  }
  return counts;
}

/** Segments are separated by tabs. */
export function getLineText({ segments }: Line): string {
  return segments.map(({ text }) => text).join('\t');
}
