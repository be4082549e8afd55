import { describe, expect, it } from 'vitest';

import { buildRecords, buildTask, buildTime, TEST_TIME_ZONE } from '../../test/builders.ts';
import { buildEvents, buildHeldOffer, THURSDAY, WEDNESDAY } from '../../test/slotSearch.ts';
import { formatDate, formatTimeRange, toLocalDate } from '../time/index.ts';
import {
  findBestSlot,
  findMatchingOffer,
  getAnswerOption,
  listNearestSlots,
  parseReply,
} from './index.ts';

const CONTEXT = { now: buildTime('09:00'), timeZone: TEST_TIME_ZONE };

function formatSlot(slot) {
  const range = formatTimeRange(slot, { timeZone: TEST_TIME_ZONE, clockFormat: '24h' });
  return `${formatDate(toLocalDate(slot.start, TEST_TIME_ZONE)).slice(0, -4)} ${range}`;
}

function answerMessage(text, recordLists = {}, offer = undefined) {
  const records = buildRecords(recordLists);
  const { times, refusedIntervals, timeZone } = parseReply(text, offer, CONTEXT);
  const search = {
    ...CONTEXT,
    durationMin: 30,
    recipientTimeZone: timeZone,
    refusedIntervals,
    offer,
  };
  const options = times.map((time) => getAnswerOption(records, time, search));
  const bestSlot = findBestSlot(records, options, search);
  return {
    statuses: options.map(({ status }) => status),
    slots: options.flatMap(({ slots }) => slots.map(formatSlot)),
    best: bestSlot && formatSlot(bestSlot),
    nearest: listNearestSlots(records, options, search).map(formatSlot),
  };
}

describe('answering a message', () => {
  it('skips a taken time and finds the free slot inside a window', () => {
    const event = [
      ...buildEvents(WEDNESDAY, '14:00-15:00'),
      ...buildEvents(THURSDAY, '09:00-11:15'),
    ];
    expect(answerMessage('Wed 2pm or Thursday morning?', { event })).toMatchObject({
      statuses: ['taken', 'free'],
      best: 'Thu 13 11:30–12:00',
    });
  });

  it.each([
    ['Thursday after work?', 'Thu 13 18:00–18:30'],
    ['Lunch next week, but not Monday?', 'Tue 18 12:00–12:30'],
    ['Thursday 7-8am?', 'Thu 13 07:00–07:30'],
    ['Wed 7pm or Thu 11am?', 'Thu 13 11:00–11:30'],
  ])('chooses a slot that suits %j', (text, expected) => {
    expect(answerMessage(text).best).toBe(expected);
  });

  it('does not call a full work day free because of its evening', () => {
    const event = buildEvents(THURSDAY, '09:00-17:00');
    expect(answerMessage('Thursday?', { event }).statuses).toEqual(['taken']);
  });

  it.each([
    ['at night', 'Wed 9am Tokyo time?', {}],
    [
      'held for someone else',
      'Wed 10am?',
      { slotOffer: [buildHeldOffer(WEDNESDAY, '10:00-10:30')] },
    ],
  ])('lists a time that is %s as free, but does not choose it', (_, text, recordLists) => {
    expect(answerMessage(text, recordLists)).toMatchObject({ statuses: ['free'], best: undefined });
  });

  it('neither chooses nor offers time that a deadline needs', () => {
    const task = [buildTask({ estimateMin: 465, due: '2027-05-11' })];
    const { statuses, best, nearest } = answerMessage('Today at 2?', { task });
    expect([statuses, best]).toEqual([['free'], undefined]);
    expect(nearest).toEqual(['Wed 12 14:00–14:30', 'Thu 13 14:00–14:30', 'Fri 14 14:00–14:30']);
  });

  it('offers the nearest times on days that the sender did not rule out', () => {
    const event = buildEvents(THURSDAY, '14:00-14:45');
    expect(answerMessage('Thursday at 2? Not Friday.', { event }).nearest).toEqual([
      'Tue 11 14:00–14:30',
      'Wed 12 14:00–14:30',
      'Thu 13 15:00–15:30',
    ]);
  });

  it('answers a taken evening with evenings', () => {
    const event = buildEvents(THURSDAY, '17:00-22:00');
    expect(answerMessage('Thursday 7pm?', { event }).nearest).toEqual([
      'Wed 12 19:00–19:30',
      'Fri 14 19:00–19:30',
      'Sat 15 19:00–19:30',
    ]);
  });
});

describe('a reply to an offer', () => {
  const offer = buildHeldOffer(THURSDAY, '15:00-15:30');

  it('selects the offered slot of a named day', () => {
    expect(answerMessage('Thursday works', { slotOffer: [offer] }, offer).slots).toEqual([
      'Thu 13 15:00–15:30',
    ]);
  });

  it.each(['Thursday at 10am works', 'Thursday 15:00 works'])(
    'accepts %j, on either clock',
    (text) => {
      const remoteOffer = { ...offer, recipientTimeZone: 'America/New_York' };
      expect(answerMessage(text, { slotOffer: [remoteOffer] }, remoteOffer).best).toBe(
        'Thu 13 15:00–15:30',
      );
    },
  );

  it.each([
    ['The first one!', true],
    ['Thursday works', false],
    ['Friday works', undefined],
  ])('matches %j to the awaiting offer with certainty %s', (text, expected) => {
    expect(findMatchingOffer(buildRecords({ slotOffer: [offer] }), text, CONTEXT)?.isCertain).toBe(
      expected,
    );
  });
});
