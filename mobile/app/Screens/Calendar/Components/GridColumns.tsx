import { DayColumn } from '@Features/Events/DayColumn';
import type { GridRange } from '@Features/Events/timeGridLayout';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { listPeriodDates } from '../calendarViews';
import { useDaySchedules } from '../hooks/useDaySchedules';
import { useStyles } from '../styles';
import type { GridPageProps } from '../types';
import { FREE_LABEL_WIDTH, FreeTimeOverlay } from './FreeTimeOverlay';

export const GridColumns = memo(function GridColumns({
  view,
  date,
  width,
  actions,
  draggedItemId,
  visibleRange,
}: GridPageProps & { draggedItemId?: string; visibleRange: GridRange }): ReactElement {
  const styles = useStyles();
  const user = useUser();
  const now = useNow();
  const days = useDaySchedules(listPeriodDates(view, date));
  const columnWidth = width / days.length;

  return (
    <View style={styles.columns}>
      {days.map((day, index) => (
        <DayColumn
          key={index}
          day={day}
          width={columnWidth}
          holdInset={view === 'day' ? FREE_LABEL_WIDTH : 0}
          dimmedItemId={draggedItemId}
          visibleRange={visibleRange}
          now={now}
          timeFormat={user}
          onPressItem={actions.openItem}
          onPressHold={actions.openHold}
          onPressOverflow={actions.openOverflow}
        >
          {view === 'day' ? <FreeTimeOverlay day={day} /> : <View style={styles.columnLine} />}
        </DayColumn>
      ))}
    </View>
  );
});
