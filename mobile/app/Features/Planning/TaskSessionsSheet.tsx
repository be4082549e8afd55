import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { SCHEDULING_TEXT as TEXT } from '@Constants/Text/scheduling';
import { formatDuration, getDurationMin, type Task, type TaskSlot } from '@daylark/core';
import { useAreaStyle } from '@Features/Life/hooks/useAreaStyle';
import { useSheetDraft } from '@Hooks/useSheetDraft';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement, ReactNode } from 'react';

import { SessionList } from './SessionList';

type TaskSessionsSheetProps = {
  task: Task;
  sessions: readonly TaskSlot[];
  /** The part of the estimate that is not done. */
  unfinishedMin: number;
  visible: boolean;
  onClose: () => void;
  onConfirm: (sessions: TaskSlot[], noticeText: string) => void;
  /** Shown above the sessions. */
  children: ReactNode;
};

const NO_STARTS: number[] = [];

/** "Schedule it" for a task that takes several sessions. */
export function TaskSessionsSheet(props: TaskSessionsSheetProps): ReactElement {
  const { task, sessions, unfinishedMin, visible, onClose, onConfirm, children } = props;
  const user = useUser();
  const today = useToday();
  const areaStyle = useAreaStyle(task);
  const [omittedStarts, setOmittedStarts] = useSheetDraft(visible, NO_STARTS);
  const selectedSessions = sessions.filter(({ start }) => !omittedStarts.includes(start));
  const unplannedMin = selectedSessions.reduce(
    (minutes, session) => minutes - getDurationMin(session),
    unfinishedMin,
  );
  const listProps = {
    ...areaStyle,
    selectedSessions,
    today,
    timeFormat: user,
    onToggle: ({ start }: TaskSlot): void =>
      setOmittedStarts(
        omittedStarts.includes(start)
          ? omittedStarts.filter((other) => other !== start)
          : [...omittedStarts, start],
      ),
  };

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={TEXT.scheduleIt}
      footer={
        <Button
          label={TEXT.addSessions(selectedSessions.length)}
          disabled={selectedSessions.length === 0}
          onPress={() => onConfirm(selectedSessions, TEXT.sessionsAdded(selectedSessions.length))}
        />
      }
    >
      <AppText variant="bodyStrong" numberOfLines={3}>
        {TEXT.remaining(task.title, formatDuration(unfinishedMin))}
      </AppText>
      {children}
      {selectedSessions.some(({ isAfterDue }) => isAfterDue) && (
        <Banner tone="warning" text={TEXT.sessionsAfterDue} />
      )}
      <SessionList
        {...listProps}
        title={TEXT.sessions}
        sessions={sessions.filter(({ isAfterDue }) => !isAfterDue)}
      />
      <SessionList
        {...listProps}
        title={TEXT.afterDueLegend}
        sessions={sessions.filter(({ isAfterDue }) => isAfterDue)}
      />
      {unplannedMin > 0 && (
        <Banner tone="info" text={TEXT.unplanned(formatDuration(unplannedMin))} />
      )}
    </Sheet>
  );
}
