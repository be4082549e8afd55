import {
  isDateOnly,
  type MovePayload,
  type RecordSet,
  type TaskPayload,
  toLocalDate,
  toWallTime,
} from '@daylark/core';

import {
  buildEvent,
  buildInstantRange,
  buildRecords,
  buildTask,
  buildTime,
  TEST_TIME_ZONE,
} from '../../../../../core/test/builders.ts';
import { interpretRequest } from '../../../language/interpretRequest.ts';
import type { Resolution } from '../resolvers/resolution.ts';
import { resolveRequest } from '../resolvers/resolveRequest.ts';

/** Tuesday 11 May 2027, in London. */
const NOW = buildTime('09:00');

export function buildMayEvent(title: string, day: number, hours: string) {
  return buildEvent({ title, ...buildInstantRange(hours, `2027-05-${day}`) });
}

export const SAMPLE_WEEK = buildRecords({
  user: { clockFormat: '24h' },
  event: [
    buildMayEvent('Stand-up', 11, '09:30-09:45'),
    buildMayEvent('Design review', 11, '15:00-16:00'),
    buildMayEvent('Stand-up', 12, '09:30-09:45'),
    buildMayEvent('1:1 with Priya', 12, '11:00-11:30'),
    buildMayEvent('Dentist', 13, '14:00-14:30'),
    buildMayEvent('Lunch with Sam', 14, '12:30-13:30'),
    buildMayEvent('Dinner with Zoë', 15, '19:00-21:00'),
    buildEvent({ title: 'Offsite', start: '2027-05-24', end: '2027-05-26', allDay: true }),
  ],
  task: [
    buildTask({ title: 'Renew passport', due: '2027-05-07' }),
    buildTask({ title: 'Send the form', due: '2027-05-11' }),
    buildTask({ title: 'Essay', due: '2027-05-14' }),
    buildTask({ title: 'Pay rent', due: '2027-05-11', status: 'done' }),
  ],
});

export function resolveText(
  text: string,
  { records = SAMPLE_WEEK, now = NOW }: { records?: RecordSet; now?: number } = {},
) {
  return resolveRequest(interpretRequest(text, { now, timeZone: TEST_TIME_ZONE }), {
    records,
    now,
  });
}

/** `MM-DD`, or `MM-DD HH:mm` in London. */
function formatValue(value: string) {
  if (isDateOnly(value)) return value.slice(5);
  const time = Date.parse(value);
  return `${toLocalDate(time, TEST_TIME_ZONE).slice(5)} ${toWallTime(time, TEST_TIME_ZONE)}`;
}

/** The failure, the question, or `title | start to end` with the end's date only if it differs. */
export function describeResolution({ payload, question, message }: Resolution) {
  if (message ?? question) return message ?? question?.text;
  const { title, start, end, due, estimateMin } = payload as Partial<MovePayload & TaskPayload>;
  const times =
    start &&
    end &&
    `${formatValue(start)} to ${formatValue(end).replace(formatValue(start).slice(0, 6), '')}`;
  return [title, times, due && formatValue(due), estimateMin].filter(Boolean).join(' | ');
}

export function listChoiceLabels({ question }: Resolution) {
  return question?.choices.map(({ label, detail }) => (detail ? `${label} · ${detail}` : label));
}
