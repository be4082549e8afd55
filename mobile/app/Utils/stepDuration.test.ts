import { stepDuration } from './stepDuration';

test.each([
  [30, 25, 35],
  [37, 35, 40],
  [60, 55, 75],
  [100, 90, 105],
  [240, 225, 270],
])('%i minutes steps down to %i and up to %i', (durationMin, expectedLower, expectedHigher) => {
  expect(stepDuration(durationMin, -1)).toBe(expectedLower);
  expect(stepDuration(durationMin, 1)).toBe(expectedHigher);
});
