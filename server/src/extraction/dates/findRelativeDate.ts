import { parseWeekday, regex, WRITTEN_WEEKDAY } from '@daylark/core';

import type { DateReference } from './createDateResolver.ts';

const WEEKDAY = regex`
  \b${WRITTEN_WEEKDAY}\b(?!'|(?<=sun) (?!night|at|by)[a-z])|(?<=due \(?| \()(?:[MTWRF]|Tu|Th)(?=\)?$)|^(?:[MTWRF]|Tu|Th)(?=: )`;
const ORDINAL_DAY =
  /(?:\b(?:on|by|due|day,?) the |\((?=\w+\)$))(\d\d?)(?:st|nd|rd|th)\b(?! (?!at\b|in\b|by\b)\w)/i;

/** The day that `text` names without a month, "on Friday" or "by the 14th", from `reference` on. */
export function findRelativeDate(text: string, reference: DateReference): DateReference | null {
  const { written } = reference;
  const day = Number(ORDINAL_DAY.exec(text)?.[1]);
  if (day && (!written.isOrderUnknown || (written.month <= 12 && written.day > 12))) {
    const month = day < written.day ? (written.month % 12) + 1 : written.month;
    return {
      written: {
        ...written,
        month,
        day,
        year: null,
        weekday: null,
        isOrderUnknown: false,
        isRange: false,
      },
    };
  }
  const weekdayText = WEEKDAY.exec(text)?.[0];
  return weekdayText ? { ...reference, onWeekday: parseWeekday(weekdayText) } : null;
}
