import { expect, test } from 'vitest';

import { normalizeTranscript } from './normalizeTranscript.ts';

test.each([
  ["What's left to-day?", "What's left today?"],
  ['To-morrow at half-past ten,', 'Tomorrow at half past ten'],
  ['Move my three p M to four.', 'Move my three pm to four'],
  ['Dinner at 7 p.m.', 'Dinner at 7 p.m.'],
  ['"Plan my week."', 'Plan my week'],
  ['...', ''],
  ['♪ la la ♪', ''],
])('%s becomes "%s"', (text, expected) => {
  expect(normalizeTranscript(text)).toBe(expected);
});
