import type { Point } from '../geometry.ts';

/** A PDF transformation matrix [a, b, c, d, e, f]. */
export type AffineMatrix = [number, number, number, number, number, number];

export function transformPoint([a, b, c, d, e, f]: AffineMatrix, { x, y }: Point): Point {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}
