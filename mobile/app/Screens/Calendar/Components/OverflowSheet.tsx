import { Sheet } from '@Components/Sheet';
import { formatLongDate } from '@daylark/core';
import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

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
  const [day] = useDaySchedules(overflow ? [overflow.date] : []);
  const items = day?.items.filter((item) => overflow?.itemIds.has(item.id)) ?? [];
  const rowCount = useDeferredValue(overflow) === overflow ? items.length : INITIAL_ROW_COUNT;

  return (
    <Sheet visible={items.length > 0} onClose={onClose} title={day && formatLongDate(day.date)}>
      <View>
        {day &&
          items
            .slice(0, rowCount)
            .map((item) => <AgendaEntry key={item.id} day={day} entry={item} actions={actions} />)}
      </View>
    </Sheet>
  );
}
