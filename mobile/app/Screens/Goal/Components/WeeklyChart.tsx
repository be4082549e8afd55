import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { GOAL_TEXT as TEXT } from '@Constants/Text/goals';
import { RADIUS, SPACING } from '@Constants/Theme';
import { formatDayAndMonth, formatDuration, type GoalWeek } from '@daylark/core';
import { formatCompactDuration, formatProgressLabel } from '@Features/Life/formatLife';
import { useProgressColors } from '@Features/Life/hooks/useProgressColors';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type WeeklyChartProps = { weeks: GoalWeek[]; color: string };

const PLOT_HEIGHT = 72;

/** Each bar's track is its week's target, and grows when the week exceeds it. */
export function WeeklyChart({ weeks, color }: WeeklyChartProps): ReactElement {
  const user = useUser();
  const fills = useProgressColors(color);
  const scaleMin = Math.max(
    ...weeks.map((week) => week.doneMin + week.scheduledMin + week.remainingMin),
  );
  const totalDoneMin = weeks.reduce((sum, { doneMin }) => sum + doneMin, 0);
  const toHeight = (durationMin: number): number => (durationMin / scaleMin) * PLOT_HEIGHT;

  function renderWeek(week: GoalWeek, index: number): ReactElement {
    const { weekStart, doneMin, scheduledMin, remainingMin } = week;
    const dateText = formatDayAndMonth(weekStart, user);
    const isCurrent = index === weeks.length - 1;
    const labelProps = {
      variant: 'caption',
      color: isCurrent ? 'text' : 'textMuted',
      maxFontSizeMultiplier: 1.1,
      style: styles.label,
    } as const;

    return (
      <View
        key={weekStart}
        accessible
        role="img"
        aria-label={TEXT.weekLabel(dateText, formatProgressLabel(week))}
        style={styles.week}
      >
        <AppText {...labelProps}>{formatCompactDuration(doneMin)}</AppText>
        <View style={[styles.bar, { backgroundColor: fills.remainingMin }]}>
          <View style={{ height: toHeight(remainingMin) }} />
          <View style={{ height: toHeight(scheduledMin), backgroundColor: fills.scheduledMin }} />
          <View style={{ height: toHeight(doneMin), backgroundColor: fills.doneMin }} />
        </View>
        <AppText {...labelProps}>{isCurrent ? TEXT.currentWeek : dateText}</AppText>
      </View>
    );
  }

  return (
    <Card label={TEXT.recentWeeks} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{TEXT.recentWeeks}</AppText>
        <AppText variant="label" color="textMuted">
          {TEXT.totalDone(formatDuration(totalDoneMin))}
        </AppText>
      </View>
      <View style={styles.plot}>{weeks.map(renderWeek)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  plot: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -SPACING.sm },
  week: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: 30, borderRadius: RADIUS.sm, overflow: 'hidden' },
  label: { fontSize: 12 },
});
