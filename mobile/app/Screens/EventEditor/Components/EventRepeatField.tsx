import type { EditorForm } from '@Components/Editor/useEditorForm';
import { REPEAT_TEXT as TEXT } from '@Constants/Text/repeats';
import { formatDate, type SeriesMember, toLocalStart } from '@daylark/core';
import { RepeatField } from '@Features/Repeats/RepeatField';
import { useTimeZoneCity } from '@Hooks/useTimeZoneCity';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import type { EventValues } from '../hooks/useEventForm';

type EventRepeatFieldProps = {
  form: EditorForm<EventValues>;
  member: SeriesMember | undefined;
  firstStart: string;
};

export function EventRepeatField({
  form,
  member,
  firstStart,
}: EventRepeatFieldProps): ReactElement {
  const user = useUser();
  const { start, allDay } = form.values;
  const timeZone = member?.series.timeZone ?? user.timeZone;
  const [city] = useTimeZoneCity(timeZone);
  const hints = [
    firstStart !== start &&
      TEXT.firstDate(formatDate(toLocalStart(firstStart, timeZone).firstDate, user)),
    !allDay && timeZone !== user.timeZone && TEXT.keptZone(city),
  ];
  return (
    <RepeatField
      {...form.getFieldProps('recurrence')}
      start={start}
      timeZone={timeZone}
      hint={hints.filter(Boolean).join(' ') || undefined}
    />
  );
}
