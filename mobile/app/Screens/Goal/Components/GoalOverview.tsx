import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Card } from '@Components/Card';
import { IconTile } from '@Components/IconTile';
import { GOAL_EDITOR_TEXT } from '@Constants/Text/editors';
import { GOAL_TEXT as TEXT } from '@Constants/Text/goals';
import { RADIUS, SPACING } from '@Constants/Theme';
import {
  type DateFormatOptions,
  formatDuration,
  formatRelativeDate,
  type Goal,
  type GoalSummary,
  type LocalDate,
} from '@daylark/core';
import { formatCompactDuration } from '@Features/Life/formatLife';
import { GoalProgressBar } from '@Features/Life/GoalProgressBar';
import { useAreaStyle } from '@Features/Life/hooks/useAreaStyle';
import { getBoardLabel, useBoardOptions } from '@Features/Life/hooks/useBoardOptions';
import { PROGRESS_FIELDS, useProgressColors } from '@Features/Life/hooks/useProgressColors';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

function formatGoalSettings(
  { sessionMin, windows, deadline }: Goal,
  today: LocalDate,
  options: DateFormatOptions,
): string {
  return [
    TEXT.sessionLength(formatDuration(sessionMin)),
    windows.map((name) => GOAL_EDITOR_TEXT.windowNames[name]).join(', '),
    deadline && TEXT.deadline(formatRelativeDate(deadline, today, options)),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function GoalOverview({ summary }: { summary: GoalSummary }): ReactElement {
  const user = useUser();
  const { goal, state } = summary;
  const { color, icon } = useAreaStyle(goal);
  const fills = useProgressColors(color);
  const boardLabel = getBoardLabel(useBoardOptions(), goal.boardId);
  const today = useToday();

  return (
    <>
      <View style={styles.header}>
        <IconTile icon={icon} color={color} size={64} />
        <View style={styles.title}>
          <AppText role="heading" variant="heading" numberOfLines={4}>
            {goal.title}
          </AppText>
          <AppText variant="label" color={fills.doneMin} numberOfLines={2}>
            {boardLabel}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatGoalSettings(goal, today, user)}
          </AppText>
          <SyncMarker recordId={goal.id} />
        </View>
      </View>
      {state !== 'needsTime' && state !== 'covered' && (
        <Banner tone={state === 'done' ? 'success' : 'info'} text={TEXT.stateNotes[state]} />
      )}
      {state !== 'done' && state !== 'pastDeadline' && (
        <Card color={color} label={TEXT.thisWeek} style={styles.card}>
          <View style={styles.row}>
            <AppText variant="bodyStrong">{TEXT.thisWeek}</AppText>
            <AppText variant="label" color={fills.doneMin}>
              {TEXT.weeklyTarget(formatDuration(goal.weeklyTargetMin))}
            </AppText>
          </View>
          <GoalProgressBar progress={summary} color={color} height={10} />
          <View style={styles.row}>
            {PROGRESS_FIELDS.map((field) => (
              <View key={field} accessible style={styles.figure}>
                <AppText variant="heading">{formatCompactDuration(summary[field])}</AppText>
                <View style={styles.legend}>
                  <View style={[styles.legendDot, { backgroundColor: fills[field] }]} />
                  <AppText variant="caption" color="textMuted">
                    {TEXT.progressNames[field]}
                  </AppText>
                </View>
              </View>
            ))}
          </View>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.xs },
  title: { flex: 1 },
  card: { gap: SPACING.md, padding: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  figure: { flexGrow: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendDot: { width: 9, height: 9, borderRadius: RADIUS.pill },
});
