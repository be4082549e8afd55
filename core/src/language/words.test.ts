import { expect, it } from 'vitest';

import { MASK } from './mention.ts';
import { endsWithSequence, hasSequence, makeOptional, splitWords, stripSequence } from './words.ts';

it('splits off punctuation and possessives, and keeps compounds and contractions whole', () => {
  expect(splitWords(`Can't do Zoë's stand-up, ${MASK.repeat(3)}`)).toEqual([
    "can't",
    'do',
    'zoë',
    "'s",
    'stand-up',
    ',',
    MASK,
  ]);
});

it('matches whole words only', () => {
  expect(hasSequence(splitWords('Plan the move-in'), ['move'])).toBe(false);
  expect(hasSequence(splitWords('Call off the party'), ['call off'], ['the'])).toBe(true);
});

it('skips an optional table, and tries each length of phrase', () => {
  const words = splitWords('find me time');
  expect(endsWithSequence(words, ['find', 'find me'], makeOptional('some'), ['time'])).toBe(true);
  expect(stripSequence(words, ['find', 'find me'])).toEqual(['time']);
  expect(stripSequence(words, ['time'])).toBeUndefined();
});
