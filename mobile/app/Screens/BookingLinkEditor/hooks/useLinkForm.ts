import { type EditorForm, useEditorForm } from '@Components/Editor/useEditorForm';
import { LINK_EDITOR_TEXT } from '@Constants/Text/bookingLinks';
import {
  BOOKING_LINK_DEFAULTS,
  type BookingLink,
  bookingLinkSchema,
  getDefaultCalendar,
  getWeeklyWorkHours,
} from '@daylark/core';
import { useRecords } from '@Hooks/useRecords';
import { useUser } from '@Hooks/useUser';
import { useState } from 'react';

export type LinkValues = Pick<
  BookingLink,
  | 'title'
  | 'durationMin'
  | 'hours'
  | 'windowDays'
  | 'minNoticeMin'
  | 'maxBookingsPerDay'
  | 'bufferMin'
  | 'calendarId'
  | 'active'
>;

const NEW_LINK_FIELDS = { ...BOOKING_LINK_DEFAULTS, title: '', minNoticeMin: 120 };

export function useLinkForm(link: BookingLink | undefined): EditorForm<LinkValues> {
  const records = useRecords();
  const user = useUser();
  const source = link ?? NEW_LINK_FIELDS;
  const [initialValues] = useState<LinkValues>(() => ({
    title: source.title,
    durationMin: source.durationMin,
    hours: link?.hours ?? getWeeklyWorkHours(user),
    windowDays: source.windowDays,
    minNoticeMin: source.minNoticeMin,
    maxBookingsPerDay: source.maxBookingsPerDay,
    bufferMin: source.bufferMin,
    calendarId: link?.calendarId ?? getDefaultCalendar(records).id,
    active: source.active,
  }));

  return useEditorForm<LinkValues>({
    recordId: link?.id,
    initialValues,
    schema: bookingLinkSchema,
    toCreateEdit: (id, fields) => ({ type: 'createBookingLink', id, fields }),
    toUpdateEdit: (id, fields) => ({ type: 'updateBookingLink', id, fields }),
    savedText: LINK_EDITOR_TEXT.saved,
  });
}
