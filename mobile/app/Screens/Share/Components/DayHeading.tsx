import { AppText } from '@Components/AppText';
import { SHARE_TEXT } from '@Constants/Text/share';
import { SPACING } from '@Constants/Theme';
import {
  formatDate,
  formatDuration,
  type LocalDate,
  type SlotDay,
  type SlotSearch,
} from '@daylark/core';
import { useAllDayItems } from '@Features/Events/useAllDayItems';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type DayHeadingProps = { day: SlotDay; search: SlotSearch; today: LocalDate };

const TEXT = SHARE_TEXT.day;

function formatAvailability(day: SlotDay, { query, now }: SlotSearch): string {
  if (day.slots.length > 0) return TEXT.freeTime(formatDuration(day.freeMin));
  if (day.range.end <= now) return TEXT.over;
  return day.freeMin === 0 ? TEXT.full : TEXT.noRoom(formatDuration(query.durationMin));
}

export function DayHeading({ day, search, today }: DayHeadingProps): ReactElement {
  const user = useUser();
  const allDayTitles = useAllDayItems(day.date).map(({ title }) => title);
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="bodyStrong"
        color={day.slots.length > 0 ? 'text' : 'textMuted'}
      >
        {day.date === today ? SHARE_TEXT.filters.ranges.today : formatDate(day.date, user)}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {formatAvailability(day, search)}
      </AppText>
      {allDayTitles.length > 0 && (
        <AppText variant="caption" color="primaryText" numberOfLines={2} style={styles.allDay}>
          {allDayTitles.join(' · ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  allDay: { width: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
