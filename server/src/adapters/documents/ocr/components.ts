import { getHeight, getWidth } from '../geometry.ts';
import type { Box } from '../types.ts';
import type { Raster } from './raster.ts';

/** Consecutive pixels of one row. `right` is exclusive. */
export type Run = { y: number; left: number; right: number };

/** Pixels that touch, also diagonally. `right` and `bottom` are exclusive. */
export type Component = Box & { runs: Run[]; pixelCount: number };

type LinkedRun = Run & { parent: LinkedRun | null; component: Component | null };

/** The ink density from which a pixel is foreground. */
export const INK_THRESHOLD = 105;

function findRoot(run: LinkedRun): LinkedRun {
  let root = run;
  while (root.parent) {
    root.parent = root.parent.parent ?? root.parent;
    root = root.parent;
  }
  return root;
}

function findRowRuns({ width, pixels }: Raster, y: number): LinkedRun[] {
  const runs: LinkedRun[] = [];
  const offset = y * width;
  for (let x = 0; x < width; x += 1) {
    if ((pixels[offset + x] ?? 0) < INK_THRESHOLD) continue;
    const left = x;
    while (x < width && (pixels[offset + x] ?? 0) >= INK_THRESHOLD) x += 1;
    runs.push({ y, left, right: x, parent: null, component: null });
  }
  return runs;
}

function linkRows(upperRuns: readonly LinkedRun[], lowerRuns: readonly LinkedRun[]): void {
  for (let upperIndex = 0, lowerIndex = 0; ;) {
    const upper = upperRuns[upperIndex];
    const lower = lowerRuns[lowerIndex];
    if (!upper || !lower) return;
    if (upper.left <= lower.right && lower.left <= upper.right) {
      const upperRoot = findRoot(upper);
      const lowerRoot = findRoot(lower);
      if (upperRoot !== lowerRoot) lowerRoot.parent = upperRoot;
    }
    if (upper.right < lower.right) upperIndex += 1;
    else lowerIndex += 1;
  }
}

export function findComponents(raster: Raster): Component[] {
  const runs: LinkedRun[] = [];
  let upperRuns: LinkedRun[] = [];
  for (let y = 0; y < raster.height; y += 1) {
    const rowRuns = findRowRuns(raster, y);
    linkRows(upperRuns, rowRuns);
    for (const run of rowRuns) runs.push(run);
    upperRuns = rowRuns;
  }

  const components: Component[] = [];
  for (const run of runs) {
    const { y, left, right } = run;
    const root = findRoot(run);
    if (!root.component) {
      root.component = { left, top: y, right, bottom: y, runs: [], pixelCount: 0 };
      components.push(root.component);
    }
    const { component } = root;
    component.left = Math.min(component.left, left);
    component.right = Math.max(component.right, right);
    component.bottom = y + 1;
    component.pixelCount += right - left;
    component.runs.push(run);
  }
  return components;
}

export function getLongerSide(box: Box): number {
  return Math.max(getWidth(box), getHeight(box));
}

/** Calls `visitRun` for each run grown by `margin` pixels, within `raster`. The results overlap. */
export function visitDilatedRuns(
  runs: readonly Run[],
  { raster, margin }: { raster: Raster; margin: number },
  visitRun: (y: number, left: number, right: number) => void,
): void {
  for (const run of runs) {
    const left = Math.max(0, run.left - margin);
    const right = Math.min(raster.width, run.right + margin);
    const lastY = Math.min(raster.height - 1, run.y + margin);
    for (let y = Math.max(0, run.y - margin); y <= lastY; y += 1) visitRun(y, left, right);
  }
}
