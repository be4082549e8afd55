import { addDays, type LocalDate, type RecordSet } from '@daylark/core';

import {
  type DayEntry,
  type DaySchedule,
  getDaySchedule,
  getEntryKey,
  listDayEntries,
} from './daySchedule';

/** A row without an entry is its day's heading. */
export type AgendaRow = { key: string; day: DaySchedule; entry: DayEntry | null };

const MAX_DAY_COUNT = 366;

/** Lists whole days until `minRowCount` is reached. Empty days after `firstDate` are omitted. */
export function listAgendaRows(
  records: RecordSet,
  { firstDate, minRowCount, now }: { firstDate: LocalDate; minRowCount: number; now: number },
): AgendaRow[] {
  const rows: AgendaRow[] = [];
  for (let index = 0; index < MAX_DAY_COUNT && rows.length < minRowCount; index += 1) {
    const day = getDaySchedule(records, addDays(firstDate, index), now);
    const entries = listDayEntries(day);
    if (entries.length > 0 || day.hasHiddenItems || index === 0)
      rows.push({ key: day.date, day, entry: null });
    rows.push(
      ...entries.map((entry) => ({ key: `${day.date}-${getEntryKey(entry)}`, day, entry })),
    );
  }
  return rows;
}
