import { AppText } from '@Components/AppText';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import { COMPACT_FONT_SCALE, SPACING } from '@Constants/Theme';
import { DAY_MIN, getDurationMin, type ScheduleItem, type TimeFormatOptions } from '@daylark/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EventTile } from './EventTile';
import { type GridDay, layoutAllDayBars } from './timeGridLayout';
import { GUTTER_WIDTH } from './timeGridMetrics';

type AllDayRowProps = {
  days: readonly GridDay[];
  items: readonly ScheduleItem[];
  timeFormat: TimeFormatOptions;
  onPressItem?: (item: ScheduleItem) => void;
};

const BAR_HEIGHT = 32;

/** The half row signals that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 3.5;

export function AllDayRow({
  days,
  items,
  timeFormat,
  onPressItem,
}: AllDayRowProps): ReactElement | null {
  const bars = layoutAllDayBars(items, days);
  if (bars.length === 0) return null;
  const rowCount = Math.max(...bars.map((bar) => bar.rowIndex)) + 1;

  return (
    <View role="group" aria-label={SCHEDULE_TEXT.allDayRow} style={styles.row}>
      <AppText
        aria-hidden
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {SCHEDULE_TEXT.allDay}
      </AppText>
      <ScrollView style={styles.bars} contentContainerStyle={{ height: rowCount * BAR_HEIGHT }}>
        {bars.map(({ item, startIndex, endIndex, rowIndex }) => (
          <EventTile
            key={item.id}
            item={item}
            top={rowIndex * BAR_HEIGHT}
            height={BAR_HEIGHT}
            left={startIndex / days.length}
            width={(endIndex - startIndex) / days.length}
            showsDetails={days.length === 1 && !isSingleDate(item)}
            timeFormat={timeFormat}
            onPress={onPressItem}
          />
        ))}
      </ScrollView>
    </View>
  );
}

/** Rounds because a DST day is not 24 hours long. */
function isSingleDate(item: ScheduleItem): boolean {
  return item.allDay && Math.round(getDurationMin(item) / DAY_MIN) === 1;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: SPACING.screen, paddingBottom: SPACING.sm },
  label: {
    width: GUTTER_WIDTH,
    paddingRight: SPACING.sm,
    fontSize: 13,
    lineHeight: BAR_HEIGHT,
    textAlign: 'right',
  },
  bars: { maxHeight: BAR_HEIGHT * MAX_VISIBLE_ROW_COUNT },
});
