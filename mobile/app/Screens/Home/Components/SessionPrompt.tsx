import { Button } from '@Components/Button';
import { PromptCard } from '@Components/PromptCard';
import { HOME_TEXT } from '@Constants/Text/home';
import {
  formatRelativeDate,
  formatTimeRange,
  listUnmarkedSessions,
  toInterval,
  toLocalDate,
} from '@daylark/core';
import { useSetBlockStatus } from '@Features/Events/useSetBlockStatus';
import { getBlockAppearance } from '@Features/Planning/getBlockAppearance';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useMemo } from 'react';

const TEXT = HOME_TEXT.session;

/** Asks about one unmarked goal session at a time, latest first. */
export function SessionPrompt(): ReactElement | null {
  const records = useRecords();
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const setBlockStatus = useSetBlockStatus();
  const [block] = useMemo(() => listUnmarkedSessions(records, now), [records, now]);
  if (!block) return null;

  const { title, icon, color } = getBlockAppearance(records, block);
  const interval = toInterval(block);
  const day = formatRelativeDate(toLocalDate(interval.start, user.timeZone), today, user);

  return (
    <PromptCard
      color={color}
      icon={icon}
      title={TEXT.question}
      subtitle={title}
      caption={`${day} · ${formatTimeRange(interval, user)}`}
    >
      <Button
        size="small"
        variant="secondary"
        label={TEXT.skip}
        onPress={() => setBlockStatus(block, 'dismissed', TEXT.skipped)}
      />
      <Button
        size="small"
        icon="check"
        label={TEXT.confirm}
        onPress={() => setBlockStatus(block, 'completed', HOME_TEXT.agenda.markedDone)}
      />
    </PromptCard>
  );
}
