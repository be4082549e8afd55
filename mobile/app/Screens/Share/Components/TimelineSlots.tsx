import { SPACING } from '@Constants/Theme';
import { type Interval, SLOT_STEP_MS } from '@daylark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SlotFormat } from '../formatPicker';
import { type PickerSlot, startsOnQuarterHour } from '../pickerDays';
import { TIMELINE_HOUR_HEIGHT, toTimelinePoints } from '../timelineMetrics';
import { SlotCell } from './SlotCell';

type TimelineSlotsProps = {
  axisStart: number;
  slots: readonly PickerSlot[];
  format: SlotFormat;
  onToggle: (slot: Interval) => void;
};

/** Each cell's top is at its start time: :00 and :30 on the left, :15 and :45 on the right. */
export function TimelineSlots({
  axisStart,
  slots,
  format,
  onToggle,
}: TimelineSlotsProps): ReactElement {
  return (
    <View style={styles.columns}>
      {slots.filter(startsOnQuarterHour).map((slot) => {
        const quarterIndex = (slot.start - axisStart) / SLOT_STEP_MS;
        const top = toTimelinePoints(slot.start - axisStart);
        return (
          <View
            key={quarterIndex}
            style={[styles.cell, quarterIndex % 2 === 1 && styles.rightCell, { top }]}
          >
            <SlotCell slot={slot} format={format} onToggle={onToggle} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1.15, minWidth: 144 },
  cell: {
    position: 'absolute',
    left: 0,
    width: '50%',
    height: TIMELINE_HOUR_HEIGHT / 2,
    paddingVertical: SPACING.xxs,
    paddingLeft: SPACING.xs,
  },
  rightCell: { left: '50%' },
});
