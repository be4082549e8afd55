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
  ['can I get a haircut appointment TIME', undefined],
])('the cue of "%s" is %s', (text, expected) => {
  expect(findEarliestCue(text.replace('TIME', MASK.repeat(4)))).toBe(expected);
});
