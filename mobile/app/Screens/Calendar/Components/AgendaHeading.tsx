import { AppText } from '@Components/AppText';
import { CALENDAR_TEXT as TEXT } from '@Constants/Text/calendar';
import { SPACING } from '@Constants/Theme';
import { formatDuration, formatRelativeDate } from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DaySchedule, listDayEntries } from '../daySchedule';

export const AgendaHeading = memo(function AgendaHeading(props: {
  day: DaySchedule;
}): ReactElement {
  const user = useUser();
  const { date, hasHiddenItems, freeTime } = props.day;
  const today = useToday();

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" color={date === today ? 'primaryText' : 'text'}>
          {formatRelativeDate(date, today, user)}
        </AppText>
        {freeTime?.freeMin ? (
          <AppText variant="caption" color="success">
            {TEXT.freeTime(formatDuration(freeTime.freeMin))}
          </AppText>
        ) : null}
      </View>
      {listDayEntries(props.day).length === 0 && (
        <AppText variant="label" color="textMuted">
          {hasHiddenItems ? TEXT.hidden.title : TEXT.agenda.emptyDay}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xxs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
