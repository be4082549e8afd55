import type { Point, Size } from '../geometry.ts';
import type { Box } from '../types.ts';
import { createRaster, type Raster } from './raster.ts';

type Row = readonly [number, number, number];

/** A projective transformation of column vectors (x, y, 1). */
export type Homography = readonly [Row, Row, Row];

export function createRotation(radians: number): Homography {
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return [
    [cos, -sin, 0],
    [sin, cos, 0],
    [0, 0, 1],
  ];
}

/** Moves `origin` to (0, 0), and then scales. */
export function createViewTransform(origin: Point, scale: number): Homography {
  return [
    [scale, 0, -origin.x * scale],
    [0, scale, -origin.y * scale],
    [0, 0, 1],
  ];
}

/** Returns the transformation that applies `first` and then `second`. */
export function composeHomographies(first: Homography, second: Homography): Homography {
  const multiplyRow = ([a, b, c]: Row): Row => [
    a * first[0][0] + b * first[1][0] + c * first[2][0],
    a * first[0][1] + b * first[1][1] + c * first[2][1],
    a * first[0][2] + b * first[1][2] + c * first[2][2],
  ];
  return [multiplyRow(second[0]), multiplyRow(second[1]), multiplyRow(second[2])];
}

export function projectPoint([rowX, rowY, rowW]: Homography, { x, y }: Point): Point {
  const w = rowW[0] * x + rowW[1] * y + rowW[2];
  return {
    x: (rowX[0] * x + rowX[1] * y + rowX[2]) / w,
    y: (rowY[0] * x + rowY[1] * y + rowY[2]) / w,
  };
}

/** The adjugate, which is the inverse up to a factor that projection cancels. */
function invertHomography([[a, b, c], [d, e, f], [g, h, i]]: Homography): Homography {
  return [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
}

/** Resamples bilinearly. Pixels outside `region`, or from outside `source`, are 0. */
export function warpRaster(
  source: Raster,
  homography: Homography,
  { size, region }: { size: Size; region: Box },
): Raster {
  const { width, height, pixels } = source;
  const [[a, b, c], [d, e, f], [g, h, i]] = invertHomography(homography);
  const target = createRaster(size);
  for (let y = region.top | 0; y < region.bottom; y += 1) {
    for (let x = region.left | 0; x < region.right; x += 1) {
      const reciprocal = 1 / (g * x + h * y + i);
      const sourceX = (a * x + b * y + c) * reciprocal;
      const sourceY = (d * x + e * y + f) * reciprocal;
      if (!(sourceX >= 0 && sourceY >= 0 && sourceX < width - 1 && sourceY < height - 1)) continue;
      const index = (sourceY | 0) * width + (sourceX | 0);
      const weightX = sourceX - (sourceX | 0);
      const topLeft = pixels[index] ?? 0;
      const bottomLeft = pixels[index + width] ?? 0;
      const top = topLeft + ((pixels[index + 1] ?? 0) - topLeft) * weightX;
      const bottom = bottomLeft + ((pixels[index + width + 1] ?? 0) - bottomLeft) * weightX;
      target.pixels[y * target.width + x] = top + (bottom - top) * (sourceY - (sourceY | 0));
    }
  }
  return target;
}
