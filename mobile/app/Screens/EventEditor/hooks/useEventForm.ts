import { type EditorForm, useEditorForm } from '@Components/Editor/useEditorForm';
import { EVENT_EDITOR_TEXT } from '@Constants/Text/editors';
import {
  type CalendarEvent,
  eventSchema,
  eventUpdateSchema,
  findSeriesMember,
  followStart,
  getBuiltInCalendar,
  getDefaultCalendar,
  getMemberRule,
  getUser,
  pickEventFields,
  type SeriesScope,
  titleSchema,
} from '@daylark/core';
import { useConfirmEventChange } from '@Features/Events/useConfirmEventChange';
import { useSeriesEdit } from '@Features/Repeats/useSeriesEdit';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { lazy } from 'yup';

import { completeTimes, type EventTimes } from '../eventTimes';

export type EventValues = EventTimes &
  Pick<CalendarEvent, 'title' | 'calendarId' | 'location' | 'busy'> & { recurrence: string | null };

export function useEventForm(
  event: CalendarEvent | undefined,
  initialFields: Partial<EventValues> = {},
): EditorForm<EventValues> {
  const records = useRecords();
  const now = useNow();
  const confirmChange = useConfirmEventChange();
  const editSeries = useSeriesEdit();
  const scopeRef = useRef<SeriesScope>(undefined);
  const member = findSeriesMember(records, event);
  const source = event ?? initialFields;
  const [initialValues] = useState<EventValues>(() => ({
    title: source.title ?? '',
    ...completeTimes(source, now),
    calendarId: source.calendarId ?? getDefaultCalendar(records).id,
    location: source.location ?? null,
    busy: source.busy ?? true,
    recurrence: member ? getMemberRule(member) : (initialFields.recurrence ?? null),
  }));

  // A sync can change `event` while the form still shows these values.
  const [base] = useState(() => event && pickEventFields(event));

  function addSeriesCalendar<Fields extends Partial<EventValues>>(fields: Fields): Fields {
    return fields.recurrence ? { ...fields, calendarId: getBuiltInCalendar(records).id } : fields;
  }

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
    toCreateEdit: (id, fields) => ({ type: 'createEvent', id, fields: addSeriesCalendar(fields) }),
    toUpdateEdit: (id, fields) => ({
      type: 'updateEvent',
      id,
      fields: { ...addSeriesCalendar(fields), base, scope: scopeRef.current },
    }),
    savedText: EVENT_EDITOR_TEXT.saved,
  });

  // For an existing event, `initialFields` are unsaved changes.
  const applyInitialFields = useEffectEvent(() => {
    if (event && Object.keys(initialFields).length > 0) form.setFields(initialFields);
  });
  useLayoutEffect(() => applyInitialFields(), []);

  /** The rule of a stored series moves on saving, once the scope is known. */
  function setFields(fields: Partial<EventValues>): void {
    const { recurrence, start } = form.values;
    const isStoredRule = member && recurrence === initialValues.recurrence;
    if (!recurrence || !fields.start || isStoredRule) return form.setFields(fields);
    const { timeZone } = member?.series ?? getUser(records);
    form.setFields({
      ...fields,
      recurrence: followStart(recurrence, start, fields.start, timeZone),
    });
  }

  function submitWithScope(scope: SeriesScope): boolean {
    scopeRef.current = scope;
    return form.submitWith();
  }

  async function saveEvent(): Promise<void> {
    if (!(await form.validateValues())) return;
    const isChanged = JSON.stringify(form.values) !== JSON.stringify(initialValues);
    if (member && isChanged) {
      const isRuleChanged = form.values.recurrence !== initialValues.recurrence;
      await editSeries({
        seriesId: member.series.id,
        title: initialValues.title,
        scopes: isRuleChanged ? ['following', 'all'] : undefined,
        submit: submitWithScope,
      });
      return;
    }
    const isMoved = form.values.start !== event?.start || form.values.end !== event.end;
    if (!event || !isChanged || (await confirmChange(event, { isMoved }))) await form.save();
  }

  return { ...form, setFields, save: saveEvent };
}
