import { type EditorForm, useEditorForm } from '@Components/Editor/useEditorForm';
import { EVENT_EDITOR_TEXT } from '@Constants/Text/editors';
import {
  type CalendarEvent,
  eventSchema,
  eventUpdateSchema,
  getDefaultCalendar,
  pickEventFields,
  titleSchema,
} from '@daylark/core';
import { useConfirmEventChange } from '@Features/Events/useConfirmEventChange';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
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
  const confirmChange = useConfirmEventChange();
  const source = event ?? initialFields;
  const [initialValues] = useState<EventValues>(() => ({
    title: source.title ?? '',
    ...completeTimes(source, now),
    calendarId: source.calendarId ?? getDefaultCalendar(records).id,
    location: source.location ?? null,
    busy: source.busy ?? true,
  }));

  // A sync can change `event` while the form still shows these values.
  const [base] = useState(() => event && pickEventFields(event));

  const form = useEditorForm<EventValues>({
    recordId: event?.id,
    initialValues,
    // A provider's event may have no length, so times are checked only when they change.
    schema: lazy(({ start, end }: EventTimes) =>
      start === event?.start && end === event.end
        ? eventUpdateSchema.shape({ title: titleSchema })
        : eventSchema,
    ),
    coupledFields: ['start', 'end', 'allDay'],
    toCreateEdit: (id, fields) => ({ type: 'createEvent', id, fields }),
    toUpdateEdit: (id, fields) => ({ type: 'updateEvent', id, fields: { ...fields, base } }),
    savedText: EVENT_EDITOR_TEXT.saved,
  });

  // For an existing event, `initialFields` are unsaved changes.
  const applyInitialFields = useEffectEvent(() => {
    if (event && Object.keys(initialFields).length > 0) form.setFields(initialFields);
  });
  useLayoutEffect(() => applyInitialFields(), []);

  async function saveEvent(): Promise<void> {
    if (!(await form.validateValues())) return;
    const isChanged = JSON.stringify(form.values) !== JSON.stringify(initialValues);
    const isMoved = form.values.start !== event?.start || form.values.end !== event.end;
    if (!event || !isChanged || (await confirmChange(event, { isMoved }))) await form.save();
  }

  return { ...form, save: saveEvent };
}
