import type { GridRange } from './timeGridLayout';

export const HOUR_HEIGHT = 56;

/** The width of the hour labels to the left of the columns. */
export const GUTTER_WIDTH = 56;

/** Leaves room for the label of the first hour. */
export const GRID_TOP_PADDING = 16;

/** The shortest tile that holds one line of text. */
export const MIN_TILE_MIN = 22;

/** Below this width, in points, a tile has small text and no icon. */
export const NARROW_TILE_WIDTH = 72;

/** In points. Only a column that is too narrow for two such lanes has narrower ones. */
export const MIN_LANE_WIDTH = 32;

export type GridFrame = { top: number; height: number };

export function toPoints(gridMin: number): number {
  return (gridMin / 60) * HOUR_HEIGHT;
}

export function toFrame({ startMin, endMin }: GridRange): GridFrame {
  return { top: toPoints(startMin), height: toPoints(endMin - startMin) };
}

export function toPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}
