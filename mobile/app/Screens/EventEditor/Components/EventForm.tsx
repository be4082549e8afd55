import { Banner } from '@Components/Banner';
import { EditorFrame } from '@Components/Editor/EditorFrame';
import { TextField } from '@Components/Fields/TextField';
import { SwitchRow } from '@Components/SwitchRow';
import { EVENT_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import { REPEAT_TEXT } from '@Constants/Text/repeats';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import {
  type CalendarEvent,
  canChangeCalendar,
  findSeriesMember,
  getBuiltInCalendar,
} from '@daylark/core';
import { useEventBooking } from '@Features/Booking/useEventBooking';
import { CalendarField } from '@Features/Calendars/CalendarField';
import { useDeleteItem } from '@Features/Events/useDeleteItem';
import { useScheduleItem } from '@Features/Events/useScheduleItem';
import { SeriesConflictBanner } from '@Features/Repeats/SeriesConflictBanner';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { getFirstTimes } from '../eventTimes';
import { useEventForm } from '../hooks/useEventForm';
import { ConflictBanner } from './ConflictBanner';
import { EventRepeatField } from './EventRepeatField';
import { EventTimeFields } from './EventTimeFields';
import { OfferedTimeBanner } from './OfferedTimeBanner';
import { TaskRiskBanner } from './TaskRiskBanner';

type EventFormProps = { event: CalendarEvent | undefined; initialFields?: Partial<CalendarEvent> };

export function EventForm({ event, initialFields }: EventFormProps): ReactElement {
  const form = useEventForm(event, initialFields);
  const { values, getFieldProps } = form;
  const block = useScheduleItem(event?.id)?.block ?? null;
  const booking = useEventBooking(event?.id);
  const isCalendarFixed = event !== undefined && !canChangeCalendar(event);
  const deleteItem = useDeleteItem();
  const member = findSeriesMember({ eventSeries: useRecordTable('eventSeries') }, event);
  const canRepeat = member !== undefined || (!isCalendarFixed && !block && !booking);
  const calendars = useRecordTable('calendar');
  const seriesCalendar =
    (values.recurrence ?? member) && getBuiltInCalendar({ calendar: calendars });
  const calendar = seriesCalendar || calendars.get(values.calendarId);
  const { timeZone } = useUser();
  const firstValues =
    values.recurrence && !member
      ? { ...values, ...getFirstTimes(values, values.recurrence, timeZone) }
      : values;
  const takenText = values.allDay ? TEXT.busyAllDay : TEXT.busyOn;
  const busyText =
    calendar?.affectsAvailability === false && !booking
      ? TEXT.busyIgnored(calendar.name)
      : takenText;

  return (
    <EditorFrame
      form={form}
      text={TEXT}
      deletion={event && (() => deleteItem({ ...event, block, event }, booking, form.closeScreen))}
    >
      {event?.isRecurring && !event.seriesId && (
        <Banner tone="info" icon="repeat" text={SCHEDULE_TEXT.recurring.editing} />
      )}
      <EventTimeFields form={form} canBeAllDay={!block} />
      {canRepeat && <EventRepeatField form={form} member={member} firstStart={firstValues.start} />}
      {values.busy && <ConflictBanner eventId={form.id} times={firstValues} />}
      {values.busy && values.recurrence && (
        <SeriesConflictBanner eventId={form.id} firstTimes={firstValues} rule={values.recurrence} />
      )}
      {values.busy && <OfferedTimeBanner times={firstValues} />}
      {values.busy && <TaskRiskBanner eventId={form.id} values={firstValues} />}
      <TextField
        label={TEXT.location}
        placeholder={TEXT.locationPlaceholder}
        returnKeyType="done"
        {...getFieldProps('location')}
        value={values.location ?? ''}
      />
      <CalendarField
        isFixed={isCalendarFixed}
        {...getFieldProps('calendarId')}
        {...(seriesCalendar && {
          isFixed: true,
          value: seriesCalendar.id,
          fixedHint: REPEAT_TEXT.builtInCalendar(seriesCalendar.name),
        })}
      />
      {/* An approved block is always busy. */}
      {!block && (
        <SwitchRow
          icon="minus-circle-outline"
          title={TEXT.busy}
          subtitle={values.busy ? busyText : TEXT.busyOff}
          value={values.busy}
          onChange={(busy) => form.setFields({ busy })}
        />
      )}
    </EditorFrame>
  );
}
