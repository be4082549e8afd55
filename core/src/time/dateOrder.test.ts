import { expect, test } from 'vitest';

import { formatDateRange, formatLongDate, formatRelativeDate } from './format.ts';

test.each([
  [{ timeZone: 'Europe/London' }, 'Tuesday 11 May | Thu 11 May 2028 | 15–20 May'],
  [{ timeZone: 'America/Chicago' }, 'Tuesday, May 11 | Thu, May 11, 2028 | May 15–20'],
  [
    { timeZone: 'America/Chicago', dateOrder: 'dayFirst' },
    'Tuesday 11 May | Thu 11 May 2028 | 15–20 May',
  ],
])('dates follow the chosen order, and else the zone: %o', (options, expected) => {
  const texts = [
    formatLongDate('2027-05-11', options),
    formatRelativeDate('2028-05-11', '2027-05-11', options),
    formatDateRange({ firstDate: '2027-05-15', lastDate: '2027-05-20' }, options),
  ];
  expect(texts.join(' | ')).toBe(expected);
});
