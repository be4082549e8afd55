import { type EditorForm, useEditorForm } from '@Components/Editor/useEditorForm';
import { EVENT_EDITOR_TEXT } from '@Constants/Text/editors';
import {
  type CalendarEvent,
  eventSchema,
  eventUpdateSchema,
  getDefaultCalendar,
  titleSchema,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { lazy } from 'yup';

import { completeTimes, type EventTimes } from '../eventTimes';

export type EventValues = EventTimes &
  Pick<CalendarEvent, 'title' | 'calendarId' | 'location' | 'busy'>;

export function useEventForm(
  event: CalendarEvent | undefined,
  initialFields: Partial<CalendarEvent> = {},
): EditorForm<EventValues> {
  const records = useRecords();
  const now = useNow();
  const source = event ?? initialFields;

  return useEditorForm<EventValues>({
    recordId: event?.id,
    initialValues: {
      title: source.title ?? '',
      ...completeTimes(source, now),
      calendarId: source.calendarId ?? getDefaultCalendar(records).id,
      location: source.location ?? null,
      busy: source.busy ?? true,
    },
    // A provider's event may have no length, so times are checked only when they change.
    schema: lazy(({ start, end }: EventTimes) =>
      start === event?.start && end === event.end
        ? eventUpdateSchema.shape({ title: titleSchema })
        : eventSchema,
    ),
    coupledFields: ['start', 'end', 'allDay'],
    toCreateEdit: (id, fields) => ({ type: 'createEvent', id, fields }),
    toUpdateEdit: (id, fields) => ({ type: 'updateEvent', id, fields }),
    savedText: EVENT_EDITOR_TEXT.saved,
  });
}
