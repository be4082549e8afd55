import { Button } from '@Components/Button';
import { PromptCard } from '@Components/PromptCard';
import { AWAY_TEXT as TEXT } from '@Constants/Text/week';
import { addDays, type CalendarEvent, formatDate } from '@daylark/core';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

export function AwayPrompt({ event }: { event: CalendarEvent }): ReactElement {
  const user = useUser();
  const submitEdit = useSubmitEdit();
  const dates = [...new Set([event.start, addDays(event.end, -1)])].map((date) =>
    formatDate(date, user),
  );

  function answerAway(isAway: boolean): void {
    submitEdit({ type: 'answerAway', id: event.id, fields: { isAway } });
  }

  return (
    <PromptCard
      color="warning"
      icon="beach"
      title={TEXT.question}
      subtitle={event.title}
      caption={dates.join(' – ')}
    >
      <Button size="small" variant="secondary" label={TEXT.no} onPress={() => answerAway(false)} />
      <Button size="small" label={TEXT.yes} onPress={() => answerAway(true)} />
    </PromptCard>
  );
}
