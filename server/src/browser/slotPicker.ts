import type { LocalDate, TimeFormatOptions } from '@daylark/core';

import { renderDayGrid } from './dayGrid.ts';
import { createElement, getElement } from './dom.ts';
import {
  createTimeConverter,
  formatLongDate,
  groupItems,
  type LocalSlot,
  type Slot,
} from './guestTime.ts';

/** Up to this many slots need neither a calendar nor headings for the parts of a day. */
const SHORT_LIST_LENGTH = 8;

type SlotPickerOptions = { now: number; isSingleUse: boolean; onPick: (slot: Slot) => void };

export type SlotPicker = {
  renderSlots: (slots: Slot[], format: TimeFormatOptions) => void;
  focusSlot: (slot: Slot) => void;
};

function getDayPart({ hour }: LocalSlot): string {
  if (hour < 5) return 'Night';
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

function createDaySection(
  date: LocalDate,
  slots: LocalSlot[],
  onPick: (slot: Slot) => void,
): HTMLElement {
  // When clocks go back, two slots can have one label.
  const showsOffset = slots.some(({ offset }) => offset !== slots[0]?.offset);
  const createButton = (slot: LocalSlot): HTMLElement => {
    const button = createElement('button', { class: 'slot', 'data-start': slot.start }, slot.label);
    if (showsOffset) button.append(' ', createElement('small', {}, slot.offset));
    button.addEventListener('click', () => onPick(slot));
    return button;
  };
  const createGrid = (gridSlots: LocalSlot[]): HTMLElement =>
    createElement('div', { class: 'slots' }, ...gridSlots.map(createButton));

  const title = formatLongDate(date);
  const header = createElement(
    'div',
    { class: 'section-header' },
    createElement('h2', {}, title),
    createElement('span', { class: 'caption' }, `${slots.length} open`),
  );
  const content =
    slots.length <= SHORT_LIST_LENGTH
      ? [createGrid(slots)]
      : [...groupItems(slots, getDayPart)].flatMap(([dayPart, partSlots]) => [
          createElement('h3', { class: 'caption' }, dayPart),
          createGrid(partSlots),
        ]);
  return createElement('div', { role: 'group', 'aria-label': title }, header, ...content);
}

export function createSlotPicker({ now, isSingleUse, onPick }: SlotPickerOptions): SlotPicker {
  const times = getElement('times');
  let preferredDate: LocalDate = '';

  return {
    renderSlots(slots, format) {
      const toLocalTime = createTimeConverter(format);
      const localSlots = slots.map((slot) => ({ ...slot, ...toLocalTime(slot.start) }));
      const slotsByDate = groupItems(localSlots, ({ date }) => date);
      const openDates = [...slotsByDate.keys()];
      const selectedDate = openDates.find((date) => date >= preferredDate) ?? openDates.at(-1);
      const renderTimes = (dates: LocalDate[]): void => {
        times.replaceChildren(
          ...dates.map((date) => createDaySection(date, slotsByDate.get(date) ?? [], onPick)),
        );
      };

      const showsAllDates = !selectedDate || isSingleUse || slots.length <= SHORT_LIST_LENGTH;
      getElement('calendar').hidden = showsAllDates;
      if (showsAllDates) return renderTimes(openDates);
      renderTimes([selectedDate]);
      renderDayGrid({
        openDates,
        selectedDate,
        today: toLocalTime(now).date,
        onSelect(date) {
          preferredDate = date;
          renderTimes([date]);
        },
      });
    },
    focusSlot({ start }) {
      times.querySelector<HTMLElement>(`[data-start="${start}"]`)?.focus();
    },
  };
}
