import { SIZES } from '@Constants/Theme';
import { type LocalDate, WEEK_DAY_COUNT } from '@daylark/core';
import { DayStrip } from '@Features/Events/DayStrip';
import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { PickerDay } from '../pickerDays';

type TimelineDatesProps = {
  days: readonly PickerDay[];
  selectedDate: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
};

/** The half date signals that the row scrolls. */
const VISIBLE_DATE_COUNT = WEEK_DAY_COUNT + 0.5;
const PAGE_SIZE = Math.ceil(VISIBLE_DATE_COUNT);

function listDotColors({ slots, selectedSlots }: PickerDay): string[] {
  return [
    ...(slots.length > 0 ? ['success'] : []),
    ...(selectedSlots.length > 0 ? ['primaryText'] : []),
  ];
}

export function TimelineDates({ days, ...stripProps }: TimelineDatesProps): ReactElement {
  const { width } = useWindowDimensions();
  const dateWidth = Math.max(SIZES.touchTarget, width / Math.min(days.length, VISIBLE_DATE_COUNT));
  const pageWidth = dateWidth * PAGE_SIZE;
  const pages = Array.from({ length: Math.ceil(days.length / PAGE_SIZE) }, (_, pageIndex) =>
    days.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE),
  );
  const listRef = useRef<FlatList<PickerDay[]>>(null);
  const animated = !useReducedMotion();
  const selectedIndex = days.findIndex(({ date }) => date === stripProps.selectedDate);
  const centeredOffset = Math.max(0, (selectedIndex + 0.5) * dateWidth - width / 2);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: centeredOffset, animated });
  }, [centeredOffset, animated]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={pages}
      renderItem={({ item: pageDays }) => (
        <DayStrip
          {...stripProps}
          dates={pageDays.map(({ date }) => date)}
          dotColors={new Map(pageDays.map((day) => [day.date, listDotColors(day)]))}
          style={{ width: dateWidth * pageDays.length }}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: pageWidth, offset: pageWidth * index })}
      initialNumToRender={1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0, flexShrink: 0 } });
