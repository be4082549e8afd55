import { Button } from '@Components/Button';
import { SHARE_TEXT } from '@Constants/Text/share';
import { SPACING } from '@Constants/Theme';
import { formatDate, formatLongDate, type LocalDate } from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_COUNT, listAllSlots, listCollapsedSlots, type PickerDay } from '../pickerDays';
import { DayBar } from './DayBar';
import { DayHeading } from './DayHeading';
import { NoteLine } from './NoteLine';
import { OfferNotes } from './OfferNotes';
import { SlotCell } from './SlotCell';
import type { PickerViewProps } from './types';

type DaySectionProps = PickerViewProps & {
  day: PickerDay;
  isExpanded: boolean;
  onToggleExpanded?: (date: LocalDate) => void;
};

type DayActionProps = {
  name: 'more' | 'fewer' | 'other';
  date: LocalDate;
  onPress: (date: LocalDate) => void;
};

const TEXT = SHARE_TEXT.day;

function DayAction({ name, date, onPress }: DayActionProps): ReactElement {
  const user = useUser();
  return (
    <Button
      variant="text"
      size="small"
      label={TEXT[name]}
      aria-label={TEXT[`${name}Label`](formatDate(date, user))}
      onPress={() => onPress(date)}
      style={styles.action}
    />
  );
}

export function DaySection({
  picker,
  day,
  isExpanded,
  onToggleExpanded,
  onAddTime,
}: DaySectionProps): ReactElement {
  const user = useUser();
  const { format, search, selection, actions } = picker;
  const allSlots = listAllSlots(day);
  const slots = isExpanded ? allSlots : listCollapsedSlots(day, selection.pinnedStarts);
  const canCollapse = isExpanded && allSlots.length > COLUMN_COUNT;

  return (
    <View role="group" aria-label={formatLongDate(day.date, user)} style={styles.section}>
      <DayHeading day={day} search={search} today={format.today} />
      <DayBar day={day} format={format} onToggle={actions.toggleSlot} />
      <View style={styles.grid}>
        {slots.length === 0 && allSlots.length > 0 && (
          <View style={styles.nightNote}>
            <NoteLine icon="moon-waning-crescent" text={TEXT.onlyAtNight} />
          </View>
        )}
        {slots.map((slot, index) => (
          <View key={index} style={styles.cell}>
            <SlotCell slot={slot} format={format} onToggle={actions.toggleSlot} />
          </View>
        ))}
        {canCollapse && onToggleExpanded && (
          <DayAction name="other" date={day.date} onPress={onAddTime} />
        )}
        {(canCollapse || slots.length < allSlots.length) && onToggleExpanded && (
          <DayAction
            name={isExpanded ? 'fewer' : 'more'}
            date={day.date}
            onPress={onToggleExpanded}
          />
        )}
      </View>
      <OfferNotes slots={allSlots} format={format} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  nightNote: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.xs },
  action: { minWidth: `${100 / COLUMN_COUNT}%` },
  cell: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: SPACING.xs },
});
