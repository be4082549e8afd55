import type { DocumentPage } from '../../adapters/documents/types.ts';
import { findTermDay } from '../dates/inferYear.ts';
import { addMissingMonths } from './addMissingMonths.ts';
import { buildLines } from './buildLines.ts';
import { buildParagraphs, type Paragraph } from './buildParagraphs.ts';
import { buildTable, type Table } from './buildTable.ts';
import { findTableRegions, type Region } from './findTableRegions.ts';
import { getBounds, getLineText, type Line, PAGE_WIDTH, type Rules } from './geometry.ts';
import { normalizePage } from './normalizePage.ts';
import { removeRunningLines } from './removeRunningLines.ts';
import { splitPageColumns } from './splitPageColumns.ts';
import { findHeaderRange, type Header } from './tableHeaders.ts';
import { isWorkHeaderRow, transposeWorkTable } from './transposeWorkTable.ts';

type Content = ({ kind: 'paragraph' } & Paragraph) | ({ kind: 'table' } & Table);
/** `page` starts at 1. */
export type Block = Content & { page: number };

/** The latest table's headers, and the number of text lines since that table. */
type Continuation = { headers: Header[]; textLineCount: number };

/** A table continues past a page break or a few full-width rows, and not past more text. */
const MAX_INTERRUPTION_LINE_COUNT = 8;
/** On a page of short lines, the longest one does not mark the margin. */
const MIN_RIGHT_EDGE = 0.75 * PAGE_WIDTH;

/** Starts a region at its header row, so that a caption above it does not distort the columns. */
function splitAtHeader(region: Region): (Region & { headerLineCount: number; table?: Table })[] {
  const workRowIndex = region.isTabular ? region.lines.findIndex(isWorkHeaderRow) : -1;
  const table = workRowIndex >= 0 && transposeWorkTable(region.lines.slice(workRowIndex));
  if (table) {
    return [
      ...splitAtHeader({ ...region, lines: region.lines.slice(0, workRowIndex) }),
      { ...region, headerLineCount: 0, table },
    ];
  }
  const range = region.isTabular ? findHeaderRange(region.lines) : null;
  if (!range) return [{ ...region, headerLineCount: 0 }];
  return [
    { ...region, lines: region.lines.slice(0, range.start), headerLineCount: 0 },
    { ...region, lines: region.lines.slice(range.start), headerLineCount: range.end - range.start },
  ];
}

function readFlow(flow: Line[], rules: Rules, rightEdge: number, state: Continuation): Content[] {
  const parts: (Table | Line[])[] = [];
  for (const region of findTableRegions(flow, rules.vertical).flatMap(splitAtHeader)) {
    const table =
      region.table ??
      (region.isTabular &&
        buildTable(region.lines, {
          headerLineCount: region.headerLineCount,
          previousHeaders: state.textLineCount > MAX_INTERRUPTION_LINE_COUNT ? [] : state.headers,
          horizontalRules: rules.horizontal,
        }));
    const lastPart = parts.at(-1);
    if (table) parts.push(table);
    else if (Array.isArray(lastPart)) lastPart.push(...region.lines);
    else parts.push([...region.lines]);
    if (table && region.headerLineCount > 0) state.headers = table.headers ?? [];
    state.textLineCount = table ? 0 : state.textLineCount + region.lines.length;
  }
  return parts.flatMap((part): Content[] => {
    if (!Array.isArray(part)) return [{ kind: 'table', ...part }];
    const lines = part.map((line) => ({ ...line, text: getLineText(line) }));
    return buildParagraphs(lines, rightEdge).map((text) => ({ kind: 'paragraph', ...text }));
  });
}

/** Repeats the date of a row that a page break divides, in the part on the later page. */
function completeSplitRow(block: Block, previous: Block | undefined): Block {
  if (block.kind !== 'table' || previous?.kind !== 'table' || previous.page === block.page) {
    return block;
  }
  const [dateIndex = -1] = previous.dateColumnIndexes;
  const dateCell = previous.rows.at(-1)?.[dateIndex];
  const [firstRow = [], ...otherRows] = block.rows;
  const hasKey = firstRow.slice(0, dateIndex + 1).some((cell) => cell.length > 0);
  const [ownDateIndex = dateIndex] = block.dateColumnIndexes;
  if (!dateCell || hasKey || ownDateIndex !== dateIndex || !firstRow[dateIndex]) return block;
  return {
    ...block,
    dateColumnIndexes: [dateIndex, ...block.dateColumnIndexes.slice(1)],
    rows: [firstRow.with(dateIndex, dateCell), ...otherRows],
  };
}

/** Turns positioned words into paragraphs and tables, in reading order. */
export function analyzeLayout(documentPages: readonly DocumentPage[]): Block[] {
  const pages = documentPages.map(normalizePage);
  const linesByPage = removeRunningLines(
    pages.map(({ words, rules, isOcr }) => buildLines(words, rules.vertical, isOcr)),
  );
  const termDay = findTermDay(linesByPage.flat().map(getLineText).join('\n'));
  const continuation: Continuation = { headers: [], textLineCount: 0 };
  const blocks = pages.flatMap(({ rules }, pageIndex) => {
    const lines = addMissingMonths(linesByPage[pageIndex] ?? [], termDay);
    const flows = splitPageColumns(lines, rules.horizontal);
    return flows
      .flatMap((flow) => {
        const rightEdge = Math.max(getBounds(flow).right, flows.length > 1 ? 0 : MIN_RIGHT_EDGE);
        return readFlow(flow, rules, rightEdge, continuation);
      })
      .map((content) => ({ ...content, page: pageIndex + 1 }));
  });
  return blocks.map((block, index) => completeSplitRow(block, blocks[index - 1]));
}
