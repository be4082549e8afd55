import { Button } from '@Components/Button';
import { PromptCard } from '@Components/PromptCard';
import { HOME_TEXT } from '@Constants/Text/home';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { getWorkDate, type ScheduleItem } from '@daylark/core';
import { formatItemTime } from '@Features/Events/formatScheduleItem';
import { useMoveItem } from '@Features/Events/useMoveItem';
import { useScheduleItem } from '@Features/Events/useScheduleItem';
import { formatSlot } from '@Features/Planning/formatSlot';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useState } from 'react';

import { useBlockConflict } from '../hooks/useBlockConflict';
import { MoveBlockSheet } from './MoveBlockSheet';

const TEXT = PLAN_TEXT.conflict;

export function BlockConflictPrompt(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const user = useUser();
  const today = useToday();
  const conflict = useBlockConflict();
  const { checkMovable } = useMoveItem();
  const [movingEventId, setMovingEventId] = useState<string | null>(null);
  const movingItem = useScheduleItem(movingEventId);

  function startMove(item: ScheduleItem): void {
    if (checkMovable(item)) setMovingEventId(item.id);
  }

  return (
    <>
      {conflict && (
        <PromptCard
          color="warning"
          icon="calendar-alert"
          title={conflict.blockItem.title}
          subtitle={formatSlot(conflict.blockItem, today, user)}
          caption={TEXT.detail(conflict.eventItem.title, formatItemTime(conflict.eventItem, user))}
        >
          <Button
            size="small"
            variant="secondary"
            label={TEXT.keep}
            onPress={conflict.dismissConflict}
          />
          <Button
            size="small"
            variant="secondary"
            label={TEXT.move}
            onPress={() => startMove(conflict.blockItem)}
          />
          <Button
            size="small"
            icon="refresh"
            label={HOME_TEXT.agenda.replan}
            onPress={() => {
              const date = getWorkDate(conflict.blockItem.start, user);
              navigation.navigate('PlanReview', { date, isReplan: true });
            }}
          />
        </PromptCard>
      )}
      <MoveBlockSheet item={movingItem ?? null} onClose={() => setMovingEventId(null)} />
    </>
  );
}
