import { MONTH, regex, scanWrittenDates, WRITTEN_WEEKDAY } from '@daylark/core';

import { splitRuns } from '../collections.ts';
import { findLeadingDate } from '../dates/findLeadingDate.ts';
import { getHeight, getWidth, type TextBox } from './geometry.ts';
import { getListMarker } from './listMarkers.ts';

export type Paragraph = {
  /** Without its list marker. A line feed marks where a line wrapped, and a tab a wide gap. */
  text: string;
  marker: string;
  left: number;
  lineHeight: number;
};

/** In line heights. */
const MAX_LINE_GAP = 1.1;
const MAX_LINE_COUNT = 40;
const OPEN_ENDING =
  /(?:\b(?:the|an?|of|on|by|at|in|to|for|and|or|is|are|be|before|until)|[,&(@#])$/;
/** A narrow cell can wrap between the digits of "(10/21)". */
const WRAPPED_DAY = /(?<=\(\d\d?\/[0-3])\n(?=\d\))/g;
const ENDS_WITH_WEEKDAY = regex`\w ${WRITTEN_WEEKDAY},?$`;
export const ENDS_WITH_MONTH = regex`(?<!\d(?:st|nd|rd|th)? (?:of )?)\b${MONTH}\.?$`;

/** Whether a date wraps after its weekday: "Essay due Friday", and then "May 3". */
function followsWeekday(line: TextBox, previous: TextBox): boolean {
  if (!ENDS_WITH_WEEKDAY.test(previous.text)) return false;
  const [date] = scanWrittenDates(`${previous.text} ${line.text}`);
  return date !== undefined && date.start < previous.text.length && date.end > previous.text.length;
}

function isWrapped(line: TextBox, previous: TextBox, rightEdge: number): boolean {
  const completesDate = /^\d/.test(line.text) && ENDS_WITH_MONTH.test(previous.text);
  if (getListMarker(line.text) !== '' && !completesDate) return false;
  const height = Math.max(getHeight(line), getHeight(previous));
  if (line.top - previous.bottom > MAX_LINE_GAP * height) return false;
  if (completesDate || followsWeekday(line, previous) || OPEN_ENDING.test(previous.text.slice(-10)))
    return true;
  if (findLeadingDate(line.text) && !/\bdue:?$/i.test(previous.text) && line.text[0] !== '(') {
    return false;
  }
  // A line wraps only when its next word does not fit.
  const charWidth = getWidth(line) / line.text.length;
  const slackLength = /^[a-z(\d]/.test(line.text) ? 8 : 3;
  const firstWordLength = line.text.search(/\s|$/);
  return previous.right + (firstWordLength + slackLength) * charWidth > rightEdge;
}

/** Joins the lines of a text column or a table cell that wrap at `rightEdge`. */
export function buildParagraphs(lines: readonly TextBox[], rightEdge: number): Paragraph[] {
  return splitRuns(
    lines,
    (line, previous, run) => run.length >= MAX_LINE_COUNT || !isWrapped(line, previous, rightEdge),
  ).map((run) => {
    const [first] = run;
    const marker = getListMarker(first.text);
    const text = run
      .map((line) => line.text)
      .join('\n')
      .slice(marker.length)
      .replace(/(?<=[a-z])(?<!\d ?[ap]m)-\n(?=[a-z])/g, '')
      .replace(WRAPPED_DAY, '');
    return { text, marker: marker.trim(), left: first.left, lineHeight: getHeight(first) };
  });
}
