import type { Box, DocumentPage } from './types.ts';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

export const getWidth = (box: Box): number => box.right - box.left;
export const getHeight = (box: Box): number => box.bottom - box.top;
export const getArea = (box: Box): number => getWidth(box) * getHeight(box);

export function toBox({ width, height }: Size): Box {
  return { left: 0, top: 0, right: width, bottom: height };
}

export function listCorners({ left, top, right, bottom }: Box): Point[] {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function getBoundingBox(points: readonly Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

export function expandBox({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

/** Boxes that do not overlap give a box of zero area. */
export function intersectBoxes(first: Box, second: Box): Box {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const right = Math.max(left, Math.min(first.right, second.right));
  return { left, top, right, bottom: Math.max(top, Math.min(first.bottom, second.bottom)) };
}

export function containsCenter(container: Box, box: Box): boolean {
  const x = (box.left + box.right) / 2;
  const y = (box.top + box.bottom) / 2;
  return x >= container.left && x <= container.right && y >= container.top && y <= container.bottom;
}

/** Scales and moves a page's words and rules so that the page covers `target`. */
export function fitPageToBox(page: DocumentPage, target: Box): Required<DocumentPage> {
  const scaleX = getWidth(target) / page.width;
  const scaleY = getHeight(target) / page.height;
  const mapBox = <Item extends Box>(item: Item): Item => ({
    ...item,
    left: target.left + item.left * scaleX,
    top: target.top + item.top * scaleY,
    right: target.left + item.right * scaleX,
    bottom: target.top + item.bottom * scaleY,
  });
  return {
    width: getWidth(target),
    height: getHeight(target),
    source: page.source,
    words: page.words.map(mapBox),
    rules: (page.rules ?? []).map(mapBox),
  };
}
