import { MASK } from '@daylark/core';
import { expect, it } from 'vitest';

import { findEarliestCue } from './findEarliestCue.ts';

it.each([
  ['adjust the budget meeting with Ana Ruiz', 'moveEvent'],
  ['modify the rehearsal to begin at TIME', 'moveEvent'],
  ['make our review start at TIME', 'moveEvent'],
  ['cancel the lesson and book it for TIME', 'moveEvent'],
  ["the exam can't be on TIME", 'moveEvent'],
  ['the train is late and I need to cancel the interview', 'deleteEvent'],
  ['I have a lecture TIME, where is it', 'query'],
  ['I have a lecture TIME', 'create'],
  ['remind me to change the meeting to TIME', 'createTask'],
  ['change the meeting notes', undefined],
  ['change the oil', undefined],
  ['thanks! I would also like to cancel the seminar', 'deleteEvent'],
  ['I have a tutorial TIME. I need to cancel it', 'deleteEvent'],
  ['we are cancelling the picnic', 'deleteEvent'],
  ["thanks, but don't cancel the meeting", undefined],
  ['phone the clinic to cancel my appointment', undefined],
  ['email Ana to reschedule our meeting', undefined],
  ["I don't want to cancel the meeting", undefined],
  ["I don't want to move the meeting to TIME", undefined],
  ['text Ana that the meeting is cancelled', undefined],
  ['why was the meeting cancelled', 'query'],
  ['have dinner TIME, start at TIME', undefined],
  ['have choir start at TIME', 'moveEvent'],
  ['I want the seminar to begin at TIME', 'moveEvent'],
  ['I want a seminar to begin at TIME', undefined],
  ['make time to be at TIME', 'create'],
  ['look up the recital and push it to TIME', 'moveEvent'],
  ['I need the recital put on my calendar', 'create'],
  ['find TIME to mark essays', 'create'],
  ['find TIME for TIME', 'query'],
  ["I can't remember where the recital is", 'query'],
  ['can I get a haircut appointment TIME', undefined],
])('the cue of "%s" is %s', (text, expected) => {
  expect(findEarliestCue(text.replaceAll('TIME', MASK.repeat(4)))).toBe(expected);
});
