import { SwitchRow } from '@Components/SwitchRow';
import { AWAY_TEXT as TEXT } from '@Constants/Text/week';
import type { ScheduleItem } from '@daylark/core';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

export function AwaySwitch({ item: { id, busy } }: { item: ScheduleItem }): ReactElement {
  const submitEdit = useSubmitEdit();
  const { awayAnswers } = useUser();
  const isBusyByCalendar = busy && !awayAnswers[id];
  return (
    <SwitchRow
      icon="beach"
      title={TEXT.yes}
      subtitle={isBusyByCalendar ? TEXT.busyHint : TEXT.switchHint}
      value={busy}
      disabled={isBusyByCalendar}
      onChange={(isAway) => submitEdit({ type: 'answerAway', id, fields: { isAway } })}
    />
  );
}
