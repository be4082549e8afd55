import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { MonthGrid } from '@Components/MonthGrid';
import { Sheet } from '@Components/Sheet';
import { CONTROLS_TEXT, FIELDS_TEXT } from '@Constants/Text/controls';
import {
  addDays,
  type DateBounds,
  formatDateRange,
  getWeekStart,
  type LocalDate,
  WEEKDAYS,
} from '@daylark/core';
import { useSheetDraft } from '@Hooks/useSheetDraft';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MonthStepper } from './MonthStepper';
import type { PickerSheetProps } from './types';

type DateRangeSheetProps = PickerSheetProps<DateBounds> & { today: LocalDate; maxDayCount: number };

const TEXT = FIELDS_TEXT.dateRange;
const SHORTCUT_DAY_COUNTS = [14, 30];

function listShortcuts(today: LocalDate, maxDayCount: number): (DateBounds & { label: string })[] {
  const saturday = addDays(getWeekStart(today), WEEKDAYS.indexOf('sat'));
  const dayCounts = [...SHORTCUT_DAY_COUNTS.filter((count) => count < maxDayCount), maxDayCount];
  return [
    {
      label: TEXT.thisWeekend,
      firstDate: saturday < today ? today : saturday,
      lastDate: addDays(saturday, 1),
    },
    ...dayCounts.map((dayCount) => ({
      label: TEXT.formatNextDays(dayCount),
      firstDate: today,
      lastDate: addDays(today, dayCount - 1),
    })),
  ];
}

/** Picks one date or up to `maxDayCount` consecutive dates, from `today` on. */
export function DateRangeSheet({
  visible,
  onClose,
  title = TEXT.title,
  value,
  today,
  maxDayCount,
  onSelect,
}: DateRangeSheetProps): ReactElement {
  const user = useUser();
  const [month, setMonth] = useSheetDraft(visible, value?.firstDate ?? today);
  const [range, setRange] = useSheetDraft(visible, value);
  // The first date of a range whose last date is still to be tapped.
  const [anchorDate, setAnchorDate] = useSheetDraft<LocalDate | null>(visible, null);

  function selectDate(date: LocalDate): void {
    const completesRange = anchorDate !== null && date >= anchorDate;
    setRange({ firstDate: completesRange ? anchorDate : date, lastDate: date });
    setAnchorDate(completesRange ? null : date);
  }

  function confirmRange(selectedRange: DateBounds): void {
    onClose();
    onSelect(selectedRange);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      footer={
        <Button
          label={range ? TEXT.formatConfirm(formatDateRange(range, user)) : CONTROLS_TEXT.done}
          disabled={!range}
          onPress={() => range && confirmRange(range)}
        />
      }
    >
      <ChipRow scroll>
        {listShortcuts(today, maxDayCount).map(({ label, ...shortcutRange }) => (
          <Chip key={label} label={label} onPress={() => confirmRange(shortcutRange)} />
        ))}
      </ChipRow>
      <MonthStepper month={month} onChange={setMonth} />
      <MonthGrid
        month={month}
        today={today}
        selectedDate={range?.firstDate ?? null}
        lastSelectedDate={range?.lastDate}
        minDate={today}
        maxDate={anchorDate === null ? undefined : addDays(anchorDate, maxDayCount - 1)}
        onSelect={selectDate}
      />
      <AppText variant="caption" color="textMuted" aria-live="polite" style={styles.hint}>
        {anchorDate === null ? TEXT.firstDateHint : TEXT.formatLastDateHint(maxDayCount)}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
