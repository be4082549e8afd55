import { OPS, type PageViewport, type PDFPageProxy, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { getBoundingBox, intersectBoxes, listCorners, toBox } from '../geometry.ts';
import { mergeRules } from '../rules.ts';
import type { Box, DocumentRule } from '../types.ts';
import { type AffineMatrix, transformPoint } from './affineMatrix.ts';
import { findFilledRules, findStrokedRules, parsePath } from './pathRules.ts';

export type PageGraphics = {
  rules: DocumentRule[];
  imageBoxes: Box[];
  /** Text that was converted to outlines has about one curved shape for each letter. */
  curvedShapeCount: number;
};

const FILL_OPERATORS = new Set([OPS.fill, OPS.eoFill]);
const IMAGE_OPERATORS = new Set([
  OPS.paintImageXObject,
  OPS.paintInlineImageXObject,
  OPS.paintImageMaskXObject,
]);
const UNIT_SQUARE = listCorners(toBox({ width: 1, height: 1 }));

/** Returns what a page draws besides text, in the coordinates of `viewport`. */
export async function readGraphics(
  page: PDFPageProxy,
  viewport: PageViewport,
): Promise<PageGraphics> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const segments: DocumentRule[][] = [];
  const imageBoxes: Box[] = [];
  const savedMatrices: AffineMatrix[] = [];
  let matrix = viewport.transform as AffineMatrix;
  let curvedShapeCount = 0;

  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index] as unknown[];
    if (operator === OPS.save) {
      savedMatrices.push(matrix);
    } else if (operator === OPS.paintFormXObjectBegin) {
      savedMatrices.push(matrix);
      if (operands[0]) matrix = Util.transform(matrix, operands[0]) as AffineMatrix;
    } else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
      matrix = savedMatrices.pop() ?? matrix;
    } else if (operator === OPS.transform) {
      matrix = Util.transform(matrix, operands) as AffineMatrix;
    } else if (operator === OPS.beginAnnotation) {
      // Annotations follow the page's content, and a link's frame is not a table border.
      break;
    } else if (IMAGE_OPERATORS.has(operator)) {
      const box = getBoundingBox(UNIT_SQUARE.map((corner) => transformPoint(matrix, corner)));
      imageBoxes.push(intersectBoxes(box, toBox(viewport)));
    } else if (operator === OPS.constructPath) {
      const [paintOperator, [pathData]] = operands as [number, [Float32Array | null]];
      if (paintOperator === OPS.endPath || !pathData) continue;
      const subpaths = parsePath(pathData, matrix);
      const findRules = FILL_OPERATORS.has(paintOperator) ? findFilledRules : findStrokedRules;
      segments.push(subpaths.flatMap(findRules));
      curvedShapeCount += subpaths.filter(({ isCurved }) => isCurved).length;
    }
  }
  return { rules: mergeRules(segments.flat()), imageBoxes, curvedShapeCount };
}
