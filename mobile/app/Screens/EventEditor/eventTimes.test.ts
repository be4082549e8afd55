import { resolveEnd } from './eventTimes';

const toInstant = (dayAndTime) => `2027-05-${dayAndTime}:00.000Z`;

test.each([
  ['an earlier time falls on the next day', '11T23:00', '11T06:00', '12T06:00'],
  ['a later time returns to the start date', '12T06:00', '12T23:30', '11T23:30'],
  ['a picked date is kept', '12T06:00', '14T06:00', '14T06:00'],
  ['an event of several days keeps its end date', '14T06:00', '14T23:00', '14T23:00'],
])('for a 22:00 start, %s', (_title, previousEnd, pickedEnd, expected) => {
  const times = { allDay: false, start: toInstant('11T22:00'), end: toInstant(previousEnd) };
  expect(resolveEnd(times, toInstant(pickedEnd), 'UTC')).toBe(toInstant(expected));
});
