import { FreeBusyBar } from '@Components/FreeBusyBar';
import { SPACING } from '@Constants/Theme';
import { isPreselectable } from '@daylark/core';
import { AllDayRow } from '@Features/Events/AllDayRow';
import { GUTTER_WIDTH } from '@Features/Events/timeGridMetrics';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTimelineLayout } from '../hooks/useTimelineLayout';
import { listAllSlots, type PickerDay } from '../pickerDays';
import { TIMELINE_HOUR_HEIGHT, toTimelinePoints } from '../timelineMetrics';
import { AddTimeButton } from './AddTimeButton';
import { DayHeading } from './DayHeading';
import { OfferNotes } from './OfferNotes';
import { PickerNotices } from './PickerNotices';
import { TimelineAxis } from './TimelineAxis';
import { TimelineEvents } from './TimelineEvents';
import { TimelineSlots } from './TimelineSlots';
import type { PickerViewProps } from './types';

export function TimelineDay({
  picker,
  day,
  onAddTime,
}: PickerViewProps & { day: PickerDay }): ReactElement {
  const { search, canPreselect, format, actions } = picker;
  const { axis, tiles, allDayItems } = useTimelineLayout(day, format.timeZone);
  const scrollRef = useRef<ScrollView>(null);
  const hasLayoutRef = useRef(false);
  const slots = listAllSlots(day);

  function scrollToFirstChoice(): void {
    const firstChoice = canPreselect
      ? (day.selectedSlots[0] ?? day.slots.find(isPreselectable))
      : null;
    const offset = toTimelinePoints((firstChoice ?? axis).start - axis.start);
    scrollRef.current?.scrollTo({ y: Math.max(0, offset - TIMELINE_HOUR_HEIGHT), animated: false });
  }

  function handleContentSizeChange(): void {
    if (!hasLayoutRef.current) scrollToFirstChoice();
    hasLayoutRef.current = true;
  }

  const handleSearchChange = useEffectEvent(scrollToFirstChoice);
  useEffect(() => handleSearchChange(), [day.date, search.query]);

  return (
    <>
      <View style={styles.heading}>
        <DayHeading day={day} search={search} today={format.today} />
        <FreeBusyBar
          range={day.range}
          freeIntervals={day.freeIntervals}
          highlightedIntervals={day.selectedSlots}
        />
        <OfferNotes slots={slots} format={format} />
      </View>
      <AllDayRow days={[axis]} items={allDayItems} timeFormat={format} />
      <ScrollView
        ref={scrollRef}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={handleContentSizeChange}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View style={styles.notices}>
          <PickerNotices picker={picker} />
        </View>
        <View style={[styles.grid, { height: toTimelinePoints(axis.end - axis.start) }]}>
          <TimelineAxis start={axis.start} end={axis.end} now={search.now} format={format} />
          <TimelineEvents axisStart={axis.start} tiles={tiles} day={day} format={format} />
          <TimelineSlots
            axisStart={axis.start}
            slots={slots}
            format={format}
            onToggle={actions.toggleSlot}
          />
        </View>
        <AddTimeButton onPress={() => onAddTime(day.date)} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingHorizontal: SPACING.screen, paddingVertical: 6 },
  scrollView: { flex: 1 },
  content: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  notices: { paddingHorizontal: SPACING.screen },
  grid: {
    flexDirection: 'row',
    gap: SPACING.xs,
    marginRight: SPACING.screen,
    paddingLeft: GUTTER_WIDTH,
  },
});
