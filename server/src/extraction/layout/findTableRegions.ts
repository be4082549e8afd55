import { countWhere, splitRuns } from '../collections.ts';
import { type Box, getCenterY, getHeight, type Line } from './geometry.ts';
import { splitStackedTables } from './tableHeaders.ts';

export type Region = { lines: Line[]; isTabular: boolean };

/** In line heights. */
const MAX_ROW_GAP = 3.5;
/** Two outer borders and an inner one. */
const MIN_GRID_BORDER_COUNT = 3;

function isInGrid(line: Line, verticalRules: readonly Box[]): boolean {
  const y = getCenterY(line);
  const borderCount = countWhere(verticalRules, ({ top, bottom }) => top < y && y < bottom);
  return borderCount >= MIN_GRID_BORDER_COUNT;
}

/** Whether `line` starts in the first column of `row` and runs on into the second. */
function spansColumns(line: Line, row: Line): boolean {
  const [first, second] = row.segments;
  if (!first || !second || line.segments.length > 1) return false;
  return line.left < first.right && line.right > second.left;
}

function findAlignedRegions(lines: readonly Line[]): Region[] {
  const regions: Region[] = [];
  /** The latest line of the open table that has a cell in the first column. */
  let referenceRow: Line | undefined;
  for (const line of lines) {
    const region = regions.at(-1);
    const gap = line.top - (region?.lines.at(-1)?.bottom ?? line.top);
    if (referenceRow && (gap > MAX_ROW_GAP * getHeight(line) || spansColumns(line, referenceRow))) {
      referenceRow = undefined;
    }
    const isTabular = line.segments.length > 1;
    if (region && (referenceRow || (!region.isTabular && !isTabular))) region.lines.push(line);
    else regions.push({ lines: [line], isTabular });
    if (isTabular && line.left < (referenceRow?.segments[0]?.right ?? Infinity)) {
      referenceRow = line;
    }
  }
  return regions.flatMap(splitTrailingText);
}

/** Ends a table before a short heading that stands under its first column, after a blank line. */
function splitTrailingText(region: Region): Region[] {
  const { lines } = region;
  const lastRowIndex = lines.findLastIndex(({ segments }) => segments.length > 1);
  const firstCellRight = lines[lastRowIndex]?.segments[0]?.right ?? 0;
  const lastCellIndex = lines.findLastIndex(({ left }) => left >= firstCellRight);
  const textIndex = lines.findIndex(
    (line, index) =>
      index > Math.max(lastRowIndex, lastCellIndex) &&
      line.top - (lines[index - 1]?.bottom ?? line.top) > getHeight(line),
  );
  if (textIndex < 0) return [region];
  return [
    { ...region, lines: lines.slice(0, textIndex) },
    { lines: lines.slice(textIndex), isTabular: false },
  ];
}

/** Splits a flow into running text and runs of lines that borders or wide gaps divide into cells. */
export function findTableRegions(lines: readonly Line[], verticalRules: readonly Box[]): Region[] {
  const gridLines = new Set(lines.filter((line) => isInGrid(line, verticalRules)));
  return splitRuns(lines, (line, previous) => gridLines.has(line) !== gridLines.has(previous))
    .flatMap((run) =>
      gridLines.has(run[0]) ? [{ lines: run, isTabular: true }] : findAlignedRegions(run),
    )
    .flatMap((region) =>
      splitStackedTables(region.lines).map((part) => ({ ...region, lines: part })),
    );
}
