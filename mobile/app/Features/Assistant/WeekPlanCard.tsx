import { AppText } from '@Components/AppText';
import { ItemCard } from '@Components/ItemCard';
import { DRAFT_TEXT } from '@Constants/Text/assistant';
import { RADIUS, SPACING } from '@Constants/Theme';
import {
  formatDuration,
  formatRelativeDate,
  formatTimeRange,
  getDurationMin,
  toInterval,
  toLocalDate,
  type WeekPlanPayload,
} from '@daylark/core';
import { useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTION_STYLES } from './actionStyles';

export function WeekPlanCard({ plan }: { plan: WeekPlanPayload }): ReactElement {
  const user = useUser();
  const today = useToday();
  const { getAccent } = useTheme();
  const rows = plan.blocks.map((block) => {
    const interval = toInterval(block);
    return { ...block, interval, date: toLocalDate(interval.start, user.timeZone) };
  });
  const totalMin = rows.reduce((sum, { interval }) => sum + getDurationMin(interval), 0);

  return (
    <ItemCard
      dashed
      {...ACTION_STYLES.planWeek}
      title={DRAFT_TEXT.planSummary(rows.length, formatDuration(totalMin))}
      caption={`${DRAFT_TEXT.calendar(plan.calendarName)} · ${DRAFT_TEXT.noConflicts}`}
    >
      {rows.map(({ title, color, interval, date }, index) => (
        <Fragment key={interval.start}>
          {date !== rows[index - 1]?.date && (
            <AppText variant="caption" color="textMuted" style={index > 0 && styles.laterDate}>
              {formatRelativeDate(date, today, user)}
            </AppText>
          )}
          <View style={styles.row}>
            <View style={[styles.marker, { backgroundColor: getAccent(color) }]} />
            <AppText variant="label" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatTimeRange(interval, user)}
            </AppText>
          </View>
        </Fragment>
      ))}
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  laterDate: { marginTop: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxs,
  },
  marker: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.pill },
  title: { flex: 1 },
});
