import { Sheet } from '@Components/Sheet';
import { formatLongDate } from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { getEntryKey, listDayEntries } from '../daySchedule';
import { useDaySchedules } from '../hooks/useDaySchedules';
import type { CalendarActions, Overflow } from '../types';
import { AgendaEntry } from './AgendaEntry';

/** A null `overflow` closes the sheet. */
type OverflowSheetProps = {
  overflow: Overflow | null;
  actions: CalendarActions;
  onClose: () => void;
};

/** Enough to fill the sheet. The other rows mount after it has painted. */
const INITIAL_ROW_COUNT = 14;

export function OverflowSheet({ overflow, actions, onClose }: OverflowSheetProps): ReactElement {
  const user = useUser();
  const [day] = useDaySchedules(overflow ? [overflow.date] : []);
  const entries = day
    ? listDayEntries(day).filter((entry) => overflow?.entryKeys.has(getEntryKey(entry)))
    : [];
  const rowCount = useDeferredValue(overflow) === overflow ? entries.length : INITIAL_ROW_COUNT;

  return (
    <Sheet
      visible={entries.length > 0}
      onClose={onClose}
      title={day && formatLongDate(day.date, user)}
    >
      <View>
        {day &&
          entries
            .slice(0, rowCount)
            .map((entry) => (
              <AgendaEntry key={getEntryKey(entry)} day={day} entry={entry} actions={actions} />
            ))}
      </View>
    </Sheet>
  );
}
