import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { MonthGrid } from '@Components/MonthGrid';
import { Sheet } from '@Components/Sheet';
import { FIELDS_TEXT } from '@Constants/Text/controls';
import { addDays, getWeekStart, type LocalDate, WEEK_DAY_COUNT } from '@daylark/core';
import { useSheetDraft } from '@Hooks/useSheetDraft';
import type { ReactElement } from 'react';

import { MonthStepper } from './MonthStepper';
import type { PickerSheetProps } from './types';

type DateSheetProps = PickerSheetProps<LocalDate> & { today: LocalDate; minDate?: LocalDate };

const TEXT = FIELDS_TEXT.date;

export function DateSheet({
  visible,
  onClose,
  title = TEXT.title,
  value,
  today,
  minDate,
  onSelect,
}: DateSheetProps): ReactElement {
  const [month, setMonth] = useSheetDraft(visible, value ?? today);
  const shortcuts = [
    { label: TEXT.today, date: today },
    { label: TEXT.tomorrow, date: addDays(today, 1) },
    { label: TEXT.nextWeek, date: addDays(getWeekStart(today), WEEK_DAY_COUNT) },
  ].filter(({ date }) => minDate === undefined || date >= minDate);

  function selectDate(date: LocalDate): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={title}>
      <ChipRow>
        {shortcuts.map(({ label, date }) => (
          <Chip
            key={label}
            role="button"
            label={label}
            selected={date === value}
            onPress={() => selectDate(date)}
          />
        ))}
      </ChipRow>
      <MonthStepper month={month} onChange={setMonth} />
      <MonthGrid
        month={month}
        today={today}
        selectedDate={value}
        minDate={minDate}
        onSelect={selectDate}
      />
    </Sheet>
  );
}
