import type { LocalDate } from '@daylark/core';
// core's entry point would add moment and its time zone database to the page.
import { addDays, getWeekStart, listDates } from '@daylark/core/src/time/dates.ts';

import { createElement, getElement } from './dom.ts';
import { formatLongDate, formatMonth, formatShortMonth } from './guestTime.ts';

/** A phone shows fewer weeks, so that the first times are visible without scrolling. */
const PAGE_DAY_COUNT = 7 * (matchMedia('(min-width: 60rem)').matches ? 5 : 3);

type DayGridOptions = {
  /** The dates that have slots, ascending. */
  openDates: LocalDate[];
  selectedDate: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
};

/** The whole weeks of the page that contains `selectedDate`. */
function listPageDates({ openDates, selectedDate }: DayGridOptions): LocalDate[] {
  const endDate = addDays(getWeekStart(openDates.at(-1) ?? selectedDate), 7);
  let firstDate = getWeekStart(openDates[0] ?? selectedDate);
  while (addDays(firstDate, PAGE_DAY_COUNT) <= selectedDate) {
    firstDate = addDays(firstDate, PAGE_DAY_COUNT);
  }
  return listDates(firstDate, PAGE_DAY_COUNT).filter((date) => date < endDate);
}

function createDayCell(date: LocalDate, options: DayGridOptions): HTMLElement {
  const { openDates, selectedDate, today, onSelect } = options;
  const dayNumber = String(Number(date.slice(8)));
  const content = createElement('span', {}, dayNumber);
  if (date === today) content.append(createElement('small', {}, 'Today'));
  else if (dayNumber === '1') content.append(createElement('small', {}, formatShortMonth(date)));
  if (!openDates.includes(date)) {
    return createElement('div', { class: 'day', 'aria-hidden': 'true' }, content);
  }
  const input = createElement('input', {
    type: 'radio',
    name: 'day',
    'aria-label': formatLongDate(date),
  });
  input.checked = date === selectedDate;
  input.addEventListener('change', () => onSelect(date));
  return createElement('label', { class: 'day' }, input, content);
}

export function renderDayGrid(options: DayGridOptions): void {
  const { openDates, selectedDate, onSelect } = options;
  const dates = listPageDates(options);
  const firstDate = dates[0] ?? selectedDate;
  const lastDate = dates.at(-1) ?? selectedDate;
  const lastMonth = formatMonth(lastDate);
  getElement('month').textContent =
    formatMonth(firstDate) === lastMonth
      ? lastMonth
      : `${formatShortMonth(firstDate)} – ${formatShortMonth(lastDate)} ${lastDate.slice(0, 4)}`;
  getElement('days').replaceChildren(...dates.map((date) => createDayCell(date, options)));

  const targetDates = {
    previous: openDates.findLast((date) => date < firstDate),
    next: openDates.find((date) => date > lastDate),
  };
  for (const [id, targetDate] of Object.entries(targetDates)) {
    const button = getElement(id);
    button.hidden = !targetDates.previous && !targetDates.next;
    // `disabled` would drop the keyboard focus on reaching the last page.
    button.setAttribute('aria-disabled', String(!targetDate));
    button.onclick = (): void => {
      if (!targetDate) return;
      renderDayGrid({ ...options, selectedDate: targetDate });
      onSelect(targetDate);
    };
  }
}
