import { Button } from '@Components/Button';
import { OptionSheet } from '@Components/OptionSheet';
import { PromptCard } from '@Components/PromptCard';
import { HOME_TEXT } from '@Constants/Text/home';
import {
  type Block,
  finishesTask,
  formatDuration,
  formatRelativeDate,
  formatTimeRange,
  getDurationMin,
  getTaskProgress,
  INPUT_LIMITS,
  listUnmarkedSessions,
  toInterval,
  toLocalDate,
} from '@daylark/core';
import { useCompleteBlock, useSetBlockStatus } from '@Features/Events/useSetBlockStatus';
import { useSubmitWithUndo } from '@Features/Life/hooks/useSubmitWithUndo';
import { getBlockAppearance } from '@Features/Planning/getBlockAppearance';
import { actionStyles } from '@Features/Sharing/actionStyles';
import { useNow } from '@Hooks/useNow';
import { usePreference } from '@Hooks/usePreference';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { shieldRecentPress } from '@Utils/tapShield';
import { type ReactElement, useMemo, useState } from 'react';

const TEXT = HOME_TEXT.session;

const EXTRA_DURATIONS_MIN = [15, 30, 60, 120];
const NO_KEYS: string[] = [];

function getSessionKey({ id, end }: Block): string {
  return `${id}/${end}`;
}

/** Asks about one unmarked session at a time, latest first. */
export function SessionPrompt(): ReactElement | null {
  const records = useRecords();
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const setBlockStatus = useSetBlockStatus();
  const completeBlock = useCompleteBlock();
  const submitWithUndo = useSubmitWithUndo();
  const [skippedKeys, setSkippedKeys] = usePreference('skippedSessions', NO_KEYS);
  const [isAddingTime, setIsAddingTime] = useState(false);
  const blocks = useMemo(() => listUnmarkedSessions(records, now), [records, now]);
  const block = blocks.find((entry) => !skippedKeys.includes(getSessionKey(entry)));
  if (!block) return null;

  const { title, icon, color } = getBlockAppearance(records, block);
  const interval = toInterval(block);
  const day = formatRelativeDate(toLocalDate(interval.start, user.timeZone), today, user);

  const task = block.taskId ? records.task.get(block.taskId) : undefined;
  const isLast = finishesTask(records, block, now);

  /** A task's block stays missed, since a dismissed one would keep the task out of today's plan. */
  const skipSession = (): void => {
    if (!task) return void setBlockStatus(block, 'dismissed', TEXT.skipped);
    shieldRecentPress();
    const keys = blocks.map(getSessionKey);
    setSkippedKeys([...skippedKeys.filter((key) => keys.includes(key)), getSessionKey(block)]);
  };

  const addTime = (extraMin: number): void => {
    if (!task) return;
    const spentMin = getTaskProgress(records, task, now).doneMin + getDurationMin(interval);
    const estimateMin = Math.min(spentMin + extraMin, INPUT_LIMITS.estimateMin.max);
    submitWithUndo(
      {
        edits: [
          { type: 'updateTask', id: task.id, fields: { estimateMin } },
          { type: 'updateBlock', id: block.id, fields: { status: 'completed' } },
        ],
        undoEdits: [
          { type: 'updateBlock', id: block.id, fields: { status: 'missed' } },
          { type: 'updateTask', id: task.id, fields: { estimateMin: task.estimateMin } },
        ],
      },
      TEXT.timeAdded(formatDuration(extraMin)),
    );
  };

  return (
    <>
      <PromptCard
        color={color}
        icon={icon}
        title={isLast ? TEXT.lastQuestion : TEXT.question}
        subtitle={title}
        caption={`${day} · ${formatTimeRange(interval, user)}`}
      >
        <Button
          size="small"
          style={isLast && actionStyles.secondary}
          variant="secondary"
          label={task ? TEXT.notStarted : TEXT.skip}
          onPress={skipSession}
        />
        {isLast && (
          <Button
            size="small"
            style={isLast && actionStyles.secondary}
            variant="secondary"
            label={TEXT.needsMoreTime}
            onPress={() => setIsAddingTime(true)}
          />
        )}
        <Button
          size="small"
          style={isLast && actionStyles.secondary}
          icon="check"
          label={isLast ? TEXT.finished : TEXT.confirm}
          onPress={() => completeBlock(block)}
        />
      </PromptCard>
      <OptionSheet
        visible={isAddingTime}
        title={TEXT.moreTimeTitle}
        options={EXTRA_DURATIONS_MIN.map((value) => ({ value, label: formatDuration(value) }))}
        onClose={() => setIsAddingTime(false)}
        onSelect={addTime}
      />
    </>
  );
}
