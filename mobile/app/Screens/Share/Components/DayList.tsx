import { Button } from '@Components/Button';
import { SHARE_TEXT } from '@Constants/Text/share';
import { SPACING } from '@Constants/Theme';
import type { LocalDate } from '@daylark/core';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useChangeEffect } from '../hooks/useChangeEffect';
import type { PickerDay } from '../pickerDays';
import { DaySection } from './DaySection';
import { PickerNotices } from './PickerNotices';
import type { PickerViewProps } from './types';

export function DayList({ picker, onAddTime }: PickerViewProps): ReactElement {
  const { days, canPreselect, search } = picker;
  const { range } = search.query;
  const isSingleDay = days.length === 1;
  const listRef = useRef<FlatList<PickerDay>>(null);
  const [expandedDates, setExpandedDates] = useState<readonly LocalDate[]>([]);

  // A new range starts at its first day, and "No free time that fits" is at the top.
  useChangeEffect(JSON.stringify([range, canPreselect]), () => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  });

  function toggleExpanded(date: LocalDate): void {
    setExpandedDates((dates) =>
      dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date],
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={days}
      // Index keys let a new range update the mounted rows instead of replacing them.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: day }) => (
        <DaySection
          picker={picker}
          day={day}
          isExpanded={isSingleDay || expandedDates.includes(day.date)}
          onToggleExpanded={isSingleDay ? undefined : toggleExpanded}
          onAddTime={onAddTime}
        />
      )}
      ListHeaderComponent={<PickerNotices picker={picker} />}
      ListFooterComponent={
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={SHARE_TEXT.addTime.open}
          onPress={() => onAddTime()}
        />
      }
      initialNumToRender={4}
      maxToRenderPerBatch={5}
      windowSize={3}
      showsVerticalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
