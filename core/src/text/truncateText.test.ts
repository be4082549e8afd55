import { expect, test } from 'vitest';

import { truncateText } from './truncateText.ts';

test.each([
  ['Run', 'Run'],
  ['Yoga', 'Yoga'],
  ['Essay', 'Ess…'],
  ['🏃🏃🏃🏃', '🏃🏃🏃🏃'],
  ['🏃🏃🏃🏃🏃', '🏃🏃🏃…'],
])('truncateText limits %s to 4 code points', (text, expected) => {
  expect(truncateText(text, 4)).toBe(expected);
});
