import { regex, scanWrittenDates } from '@daylark/core';

import { DUE_CUE, RELEASE_CUE, WORK_PHRASE } from '../lexicon.ts';
import { buildParagraphs } from './buildParagraphs.ts';
import type { Table } from './buildTable.ts';
import { type Column, findTableColumns } from './findTableColumns.ts';
import type { Line } from './geometry.ts';

const MIN_WORK_COLUMN_COUNT = 2;
const WORK_HEADER = regex`^(?:\w+ ){0,2}(?:${WORK_PHRASE}|final)(?: \(.*\))?$`;
const DUE_LABEL = regex`${DUE_CUE}|\bdates?\b|:`;
const RELEASE_LABEL = regex`${RELEASE_CUE}|^(?:set|start|late)\b`;

function hasDate(text = ''): boolean {
  return scanWrittenDates(text).length > 0;
}

/** Whether `line` is a row of names such as "Essay 1", "Essay 2" and "Exam", after at most a label. */
export function isWorkHeaderRow({ segments }: Line): boolean {
  const names = segments.filter(({ text }) => WORK_HEADER.test(text));
  return names.length >= Math.max(MIN_WORK_COLUMN_COUNT, segments.length - 1);
}

/**
 * Reads a table that has a piece of work in each column as one with a row for each of its dates. A
 * row's label, such as "Draft", joins the name. Returns null for any other table.
 */
export function transposeWorkTable(lines: readonly Line[]): Table | null {
  const columns = findTableColumns(lines, 1);
  const isDated = ({ fragments }: Column): boolean => fragments.some((box) => hasDate(box?.text));
  const labels = columns[0] && !isDated(columns[0]) ? columns[0].fragments : [];
  const workColumns = columns.slice(labels.length > 0 ? 1 : 0);
  const hasOnlyWork = workColumns.every(({ fragments }) =>
    WORK_HEADER.test(fragments[0]?.text ?? ''),
  );
  if (!hasOnlyWork || workColumns.filter(isDated).length < MIN_WORK_COLUMN_COUNT) return null;

  const rows = workColumns.flatMap(({ fragments, right }) =>
    fragments.flatMap((date, index) => {
      const [header] = fragments;
      if (!header || !date || !hasDate(date.text)) return [];
      const label = labels[index]?.text ?? '';
      const suffix = RELEASE_LABEL.test(label) ? 'assigned' : label.split(DUE_LABEL).join('');
      const name = { ...header, text: `${header.text} ${suffix}`.trim() };
      return [[buildParagraphs([name], right), buildParagraphs([date], right)]];
    }),
  );
  const headers = ['Assignment', 'Due'].map((text) => ({ left: 0, right: 0, text }));
  return { headers, dateColumnIndexes: [1], rows };
}
