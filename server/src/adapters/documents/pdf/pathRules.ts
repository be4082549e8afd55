import { getBoundingBox, getHeight, getWidth, type Point } from '../geometry.ts';
import { toRule } from '../rules.ts';
import type { DocumentRule } from '../types.ts';
import { type AffineMatrix, transformPoint } from './affineMatrix.ts';

/** `edges` holds the straight segments only. */
export type Subpath = { start: Point; end: Point; edges: [Point, Point][]; isCurved: boolean };

/** The commands of pdf.js path data, by their code. The last two operands are the end point. */
const PATH_COMMANDS = [
  { name: 'move', operandCount: 2 },
  { name: 'line', operandCount: 2 },
  { name: 'curve', operandCount: 6 },
  { name: 'curve', operandCount: 4 },
  { name: 'close', operandCount: 0 },
] as const;

/** In points. */
const MAX_RULE_THICKNESS = 3.5;

export function parsePath(data: Float32Array, matrix: AffineMatrix): Subpath[] {
  const subpaths: Subpath[] = [];
  for (let index = 0; index < data.length; index += 1) {
    const command = PATH_COMMANDS[data[index] ?? -1];
    if (!command) break;
    index += command.operandCount;
    const point = transformPoint(matrix, { x: data[index - 1] ?? 0, y: data[index] ?? 0 });
    const subpath = subpaths.at(-1);
    if (command.name === 'move') {
      subpaths.push({ start: point, end: point, edges: [], isCurved: false });
    } else if (subpath) {
      const end = command.name === 'close' ? subpath.start : point;
      if (command.name === 'curve') subpath.isCurved = true;
      else subpath.edges.push([subpath.end, end]);
      subpath.end = end;
    }
  }
  return subpaths;
}

function findRuleThrough(points: readonly Point[]): DocumentRule[] {
  const box = getBoundingBox(points);
  return Math.min(getWidth(box), getHeight(box)) <= MAX_RULE_THICKNESS ? [toRule(box)] : [];
}

export function findStrokedRules({ edges }: Subpath): DocumentRule[] {
  return edges.flatMap(findRuleThrough);
}

/** A thin filled rectangle is a border. A thick one is shading, often of a single line in a cell. */
export function findFilledRules({ edges, isCurved }: Subpath): DocumentRule[] {
  return isCurved || edges.length === 0 ? [] : findRuleThrough(edges.flat());
}
