import type { Point } from '../geometry.ts';
import { createRotation, type Homography } from './homography.ts';

// Points in this module are centred on the text, and their unit is one glyph size.

/** Lines through a vanishing point: `(y - shear * x) / (1 + convergence * x)` is constant on each. */
type LinePencil = { shear: number; convergence: number };

const DEGREE = Math.PI / 180;
const BINS_PER_GLYPH = 4;
const BIN_COUNT = 2048;
const NEIGHBOR_DISTANCE = 4;
const MAX_SHEAR = 0.16;
/** The largest relative change of scale between the centre and the edge of the text. */
const MAX_FORESHORTENING = 0.2;
const GRID_RADIUS = 8;

/** Measures how sharply `points` concentrate on the lines of a pencil. */
function scorePencil(points: readonly Point[], { shear, convergence }: LinePencil): number {
  const profile = new Float32Array(BIN_COUNT + 1);
  for (const { x, y } of points) {
    const position = ((y - shear * x) / (1 + convergence * x)) * BINS_PER_GLYPH + BIN_COUNT / 2;
    if (!(position >= 0 && position < BIN_COUNT)) continue;
    const bin = position | 0;
    profile[bin] = (profile[bin] ?? 0) + 1 - (position - bin);
    profile[bin + 1] = (profile[bin + 1] ?? 0) + position - bin;
  }
  // Differences ignore the outline of the text, which would favour its longer side.
  let score = 0;
  for (let bin = BINS_PER_GLYPH; bin < BIN_COUNT; bin += 1) {
    const difference = (profile[bin] ?? 0) - (profile[bin - BINS_PER_GLYPH] ?? 0);
    score += difference * difference;
  }
  return score;
}

/** A coarse-to-fine grid search. Each parameter must multiply the score by `minGain` to be used. */
function fitPencil(points: readonly Point[], minGain: number): LinePencil {
  const extent = points.reduce((maximum, { x }) => Math.max(maximum, Math.abs(x)), 1);

  function searchGrid(maxConvergence: number): LinePencil & { score: number } {
    let best = { shear: 0, convergence: 0, score: 0 };
    for (const [level, radius] of [GRID_RADIUS, 3, 3].entries()) {
      const center = best;
      const step = 1 / GRID_RADIUS / 3 ** level;
      const convergenceRadius = maxConvergence > 0 ? radius : 0;
      for (let row = -radius; row <= radius; row += 0.5) {
        for (let column = -convergenceRadius; column <= convergenceRadius; column += 1) {
          const shear = center.shear + row * step * MAX_SHEAR;
          const convergence = center.convergence + column * step * maxConvergence;
          const score = scorePencil(points, { shear, convergence });
          if (score > best.score) best = { shear, convergence, score };
        }
      }
    }
    return best;
  }

  const identity = { shear: 0, convergence: 0 };
  return [searchGrid(0), searchGrid(MAX_FORESHORTENING / extent)].reduce(
    (best, candidate) => (candidate.score > best.score * minGain ? candidate : best),
    { ...identity, score: scorePencil(points, identity) },
  );
}

/** Returns the rotation that levels text roughly. A glyph's nearest neighbour is on its own line. */
export function findCoarseRotation(glyphCenters: readonly Point[]): Homography {
  const centers = glyphCenters.toSorted((first, second) => first.x - second.x);
  const angles = centers.flatMap((center, index) => {
    let nearest = { distance: NEIGHBOR_DISTANCE, angle: NaN };
    for (const direction of [-1, 1]) {
      for (let otherIndex = index + direction; ; otherIndex += direction) {
        const other = centers[otherIndex];
        if (!other || Math.abs(other.x - center.x) >= nearest.distance) break;
        const distance = Math.sqrt((other.x - center.x) ** 2 + (other.y - center.y) ** 2);
        if (distance >= nearest.distance) continue;
        nearest = { distance, angle: Math.atan2(other.y - center.y, other.x - center.x) };
      }
    }
    return Number.isNaN(nearest.angle) ? [] : [nearest.angle];
  });

  let best = { angle: 0, density: 0 };
  for (let angle = -90 * DEGREE; angle < 90 * DEGREE; angle += 2 * DEGREE) {
    // A kernel about 25 degrees wide on each side, with a period of 180 degrees.
    let density = 0;
    for (const other of angles) density += Math.max(0, Math.abs(Math.cos(other - angle)) - 0.9);
    if (density > best.density) best = { angle, density };
  }
  return createRotation(-best.angle);
}

/** Returns the transformation that makes nearly level lines of ink level and parallel. */
export function findRowAlignment(inkPoints: readonly Point[]): Homography {
  const { shear, convergence } = fitPencil(inkPoints, 1.02);
  const [rowX, rowY] = createRotation(-Math.atan(shear));
  return [rowX, rowY, [convergence, 0, 1]];
}

/** Returns the transformation that makes margins and columns vertical, and keeps rows level. */
export function findColumnAlignment(edgePoints: readonly Point[]): Homography {
  const transposedPoints = edgePoints.map(({ x, y }) => ({ x: y, y: x }));
  const { shear, convergence } = fitPencil(transposedPoints, 1.15);
  return [
    [1, -shear, 0],
    [0, 1, 0],
    [0, convergence, 1],
  ];
}
