import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Lark } from '@Components/Lark';
import { Sheet } from '@Components/Sheet';
import { SCHEDULING_TEXT as TEXT } from '@Constants/Text/scheduling';
import { SPACING } from '@Constants/Theme';
import { type Edit, formatDuration } from '@daylark/core';
import { useAreaStyle } from '@Features/Life/hooks/useAreaStyle';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { showNotice } from '@Utils/showNotice';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createScheduleEdit } from './createScheduleEdit';
import { NoFreeTimeCard } from './NoFreeTimeCard';
import { SessionList } from './SessionList';
import { type GoalDraft, useGoalProposal } from './useGoalProposal';

type FindTimeSheetProps = {
  goal: GoalDraft | null;
  visible: boolean;
  onClose: () => void;
  /** Replaces `useSubmitEdit`, so that an editor can save `goal` in the same step. */
  onSubmit?: (edit: Edit) => boolean;
};

export function FindTimeSheet({
  goal,
  visible,
  onClose,
  onSubmit,
}: FindTimeSheetProps): ReactElement {
  const submitEdit = useSubmitEdit();
  const { proposal, selectedSessions, toggleSession, shorterSessionMin, setShorterSessionMin } =
    useGoalProposal(visible ? goal : null);
  const listProps = {
    ...useAreaStyle(goal),
    today: useToday(),
    timeFormat: useUser(),
    selectedSessions,
    onToggle: toggleSession,
  };
  if (!goal || !proposal) {
    return (
      <Sheet visible={false} onClose={onClose}>
        {null}
      </Sheet>
    );
  }

  const { outcome, sessions, remainingMin, shortfallMin } = proposal;

  const confirmSessions = (): void => {
    const edit = createScheduleEdit({ goalId: goal.id }, selectedSessions);
    if (!(onSubmit ?? submitEdit)(edit)) return;
    showNotice({ text: TEXT.sessionsAdded(selectedSessions.length) });
    onClose();
  };

  const footer =
    sessions.length === 0 ? (
      <Button variant="secondary" label={TEXT.ok} onPress={onClose} />
    ) : (
      <Button
        label={TEXT.addSessions(selectedSessions.length)}
        disabled={selectedSessions.length === 0}
        onPress={confirmSessions}
      />
    );

  return (
    <Sheet visible onClose={onClose} title={TEXT.findTime} footer={footer}>
      {outcome === 'targetMet' && <EmptyState compact pose="celebrating" {...TEXT.targetMet} />}
      {outcome === 'pastDeadline' && <EmptyState compact pose="sleeping" {...TEXT.pastDeadline} />}
      {(outcome === 'noFreeTime' || outcome === 'bookedNextWeek') && (
        <NoFreeTimeCard proposal={proposal} onSelect={setShorterSessionMin} />
      )}
      {outcome === 'fits' && (
        <View style={styles.summary}>
          <Lark pose="default" size={56} />
          <View style={styles.summaryText}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {TEXT.remaining(goal.title.trim(), formatDuration(remainingMin))}
            </AppText>
            <AppText variant="label" color="textMuted">
              {TEXT.consent}
            </AppText>
          </View>
        </View>
      )}
      {shorterSessionMin !== undefined && (
        <Banner
          tone="info"
          text={TEXT.usingShorterSessions(formatDuration(shorterSessionMin))}
          actionLabel={TEXT.restoreSession(formatDuration(goal.sessionMin))}
          onAction={() => setShorterSessionMin(undefined)}
        />
      )}
      <SessionList
        title={TEXT.thisWeek}
        sessions={sessions.filter((session) => !session.isNextWeek)}
        {...listProps}
      />
      <SessionList
        title={TEXT.nextWeek}
        sessions={sessions.filter((session) => session.isNextWeek)}
        {...listProps}
      />
      {outcome === 'fits' && shortfallMin > 0 && (
        <Banner tone="warning" text={TEXT.shortfall(formatDuration(shortfallMin))} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summaryText: { flex: 1, gap: SPACING.xxs },
});
