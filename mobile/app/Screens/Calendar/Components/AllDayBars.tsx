import { AppText } from '@Components/AppText';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import { SPACING } from '@Constants/Theme';
import { DAY_MIN, getDurationMin, type ScheduleItem, type TimeFormatOptions } from '@daylark/core';
import { EventTile } from '@Features/Events/EventTile';
import { type GridDay, layoutAllDayBars } from '@Features/Events/timeGridLayout';
import { GUTTER_WIDTH } from '@Features/Events/timeGridMetrics';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

type AllDayBarsProps = {
  days: readonly GridDay[];
  items: readonly ScheduleItem[];
  /** The width of all `days`, in points. */
  width?: number;
  timeFormat: TimeFormatOptions;
  onPressItem?: (item: ScheduleItem) => void;
};

const BAR_HEIGHT = 32;

/** The half row signals that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 3.5;

export function AllDayLabel(): ReactElement {
  return (
    <AppText
      aria-hidden
      variant="caption"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      style={styles.label}
    >
      {SCHEDULE_TEXT.allDay}
    </AppText>
  );
}

export function AllDayBars({
  days,
  items,
  width,
  timeFormat,
  onPressItem,
}: AllDayBarsProps): ReactElement | null {
  const bars = layoutAllDayBars(items, days);
  if (bars.length === 0) return null;
  const rowCount = Math.max(...bars.map((bar) => bar.rowIndex)) + 1;

  return (
    <ScrollView
      role="group"
      aria-label={SCHEDULE_TEXT.allDayRow}
      showsVerticalScrollIndicator={false}
      style={styles.bars}
      contentContainerStyle={{ height: rowCount * BAR_HEIGHT }}
    >
      {bars.map(({ item, startIndex, endIndex, rowIndex }) => (
        <EventTile
          key={item.id}
          item={item}
          top={rowIndex * BAR_HEIGHT}
          height={BAR_HEIGHT}
          left={startIndex / days.length}
          width={(endIndex - startIndex) / days.length}
          parentWidth={width}
          showsDetails={days.length === 1 && !isSingleDate(item)}
          timeFormat={timeFormat}
          onPress={onPressItem}
        />
      ))}
    </ScrollView>
  );
}

/** Rounds because a DST day is not 24 hours long. */
function isSingleDate(item: ScheduleItem): boolean {
  return item.allDay && Math.round(getDurationMin(item) / DAY_MIN) === 1;
}

const styles = StyleSheet.create({
  label: {
    width: GUTTER_WIDTH,
    paddingRight: SPACING.sm,
    fontSize: 13,
    lineHeight: BAR_HEIGHT,
    textAlign: 'right',
  },
  bars: { maxHeight: BAR_HEIGHT * MAX_VISIBLE_ROW_COUNT, marginBottom: SPACING.xs },
});
