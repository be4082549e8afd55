import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { RISK_TEXT as TEXT } from '@Constants/Text/risks';
import { SPACING } from '@Constants/Theme';
import {
  type Due,
  isDateOnly,
  type LocalDate,
  type RecordSet,
  type TaskRisk,
  type User,
} from '@daylark/core';
import { useSubmitWithUndo } from '@Features/Life/hooks/useSubmitWithUndo';
import { formatDue } from '@Features/Tasks/formatDue';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MakeRoomSheet } from './MakeRoomSheet';
import type { RemedyAction } from './remedyActions';

const ICON_SIZE = 24;
const ICON_GAP = 10;

type TaskRiskCardProps = {
  risk: TaskRisk;
  /** For the task's own editor: the records with its unsaved values, and how it applies a remedy. */
  editor?: { records: RecordSet; onRemedy: (action: RemedyAction) => void };
  /** Replaces the button that opens the editor. */
  secondaryAction?: { label: string; onPress: () => void };
};

function formatSummary(risk: TaskRisk, due: Due, today: LocalDate, user: User): string {
  const dueText = formatDue(due, today, user);
  if (risk.isBookedLate) return TEXT.bookedLate(dueText);
  const dayLimit = due === today ? TEXT.today : TEXT.byEndOf(dueText);
  const limit = isDateOnly(due) ? dayLimit : TEXT.before(dueText);
  return TEXT.shortfall(risk.remainingMin, risk.availableMin, limit);
}

/** A task that cannot be finished in time, with its "Make room" sheet. */
export function TaskRiskCard({
  risk,
  editor,
  secondaryAction,
}: TaskRiskCardProps): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const storedRecords = useRecords();
  const user = useUser();
  const isNarrow = useIsNarrowScreen();
  const today = useToday();
  const submitWithUndo = useSubmitWithUndo();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const records = editor?.records ?? storedRecords;
  const task = records.task.get(risk.taskId);
  if (!task?.due || task.status === 'done') return null;

  const name = editor ? TEXT.unnamedTask : task.title;
  const title = risk.isBookedLate ? TEXT.lateTitle(name) : TEXT.title(name);
  const summary = formatSummary(risk, task.due, today, user);

  return (
    <Card color="warning" label={title} style={styles.card}>
      <Icon name="alert-outline" size={ICON_SIZE} color="warning" />
      <View style={styles.content}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {summary}
        </AppText>
        <View style={[styles.actions, isNarrow && styles.wideActions]}>
          <Button
            size="small"
            label={TEXT.makeRoom}
            aria-label={TEXT.makeRoomLabel(name)}
            onPress={() => setIsSheetVisible(true)}
          />
          {!editor && (
            <Button
              size="small"
              variant="secondary"
              label={task.hasHardDeadline ? TEXT.openTask : TEXT.changeDue}
              onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
              {...secondaryAction}
            />
          )}
        </View>
      </View>
      <MakeRoomSheet
        records={records}
        task={task}
        summary={summary}
        canReplan={!editor}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={editor?.onRemedy ?? ((action): void => submitWithUndo(action, TEXT.applied))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: ICON_GAP,
    paddingBottom: SPACING.sm,
  },
  wideActions: { marginLeft: -ICON_SIZE - ICON_GAP },
  content: { flex: 1, gap: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: SPACING.xs },
});
