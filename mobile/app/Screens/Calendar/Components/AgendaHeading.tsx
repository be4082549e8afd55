import { AppText } from '@Components/AppText';
import { CALENDAR_TEXT as TEXT } from '@Constants/Text/calendar';
import { SPACING } from '@Constants/Theme';
import { formatDuration, formatRelativeDate } from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DaySchedule } from '../daySchedule';

export const AgendaHeading = memo(function AgendaHeading(props: {
  day: DaySchedule;
}): ReactElement {
  const user = useUser();
  const { date, items, holds, freeTime } = props.day;
  const styles = useStyles();
  const today = useToday();

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="bodyStrong"
          color={date === today ? 'primaryText' : 'text'}
        >
          {formatRelativeDate(date, today, user)}
        </AppText>
        <View style={styles.line} />
        {freeTime?.freeMin ? (
          <AppText variant="caption" color="success">
            {TEXT.freeTime(formatDuration(freeTime.freeMin))}
          </AppText>
        ) : null}
      </View>
      {items.length + holds.length === 0 && (
        <AppText variant="label" color="textMuted">
          {TEXT.agenda.emptyDay}
        </AppText>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
