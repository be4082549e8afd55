import type { DateOrder } from '@daylark/core';

/** How `locale`, or else the runtime's own, orders the numbers of a date. */
export function getLocaleDateOrder(locale?: string): DateOrder {
  const options = {
    day: 'numeric',
    month: 'numeric',
    calendar: 'gregory',
    numberingSystem: 'latn',
  } as const;
  const text = new Date(2000, 10, 22).toLocaleDateString(locale, options);
  return text.indexOf('11') < text.indexOf('22') ? 'monthFirst' : 'dayFirst';
}
