import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import {
  type CalendarEvent,
  type EventChanges,
  formatDate,
  getEventInterval,
  isDeletedAtProvider,
  type TimeFormatOptions,
  toLocalDate,
  truncateText,
} from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { ChoiceBanner } from './ChoiceBanner';
import { formatItemTime } from './formatScheduleItem';
import { getReadOnlyText } from './getReadOnlyText';
import { useConfirmEventChange } from './useConfirmEventChange';

/** `suffix` follows the banner's text. */
type OverriddenEditBannerProps = { event: CalendarEvent; suffix?: string };

const TEXT = SCHEDULE_TEXT.write;
const MAX_TEXT_LENGTH = 40;

function formatTimes(fields: EventChanges, options: TimeFormatOptions): string | undefined {
  const { start, end, allDay = false } = fields;
  if (!start || !end) return undefined;
  const interval = getEventInterval({ start, end, allDay }, options.timeZone);
  const date = formatDate(toLocalDate(interval.start, options.timeZone));
  const time = formatItemTime({ ...interval, allDay }, options);
  return time.startsWith(date) ? time : `${date}, ${time}`;
}

function formatVersion(fields: EventChanges, options: TimeFormatOptions): string {
  const { title, location, busy } = fields;
  return [
    title && `“${truncateText(title, MAX_TEXT_LENGTH)}”`,
    formatTimes(fields, options),
    location !== undefined && truncateText(location ?? TEXT.noLocation, MAX_TEXT_LENGTH),
    busy !== undefined && (busy ? SCHEDULE_TEXT.busy : SCHEDULE_TEXT.free),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** An event that was overridden before `overriddenEdit` existed has only the status. */
export function isOverridden({ overriddenEdit, writeStatus }: CalendarEvent): boolean {
  return Boolean(overriddenEdit) || writeStatus === 'overridden';
}

/** Shows the user's edit that lost to another writer, and offers to apply it again. */
export function OverriddenEditBanner({
  event,
  suffix = '',
}: OverriddenEditBannerProps): ReactElement {
  const user = useUser();
  const calendars = useRecordTable('calendar');
  const submitEdit = useSubmitEdit();
  const confirmChange = useConfirmEventChange();
  const { id, overriddenEdit } = event;
  const isDeleted = isDeletedAtProvider(event);
  const operation = overriddenEdit?.operation ?? (isDeleted ? 'create' : 'update');
  const fields = overriddenEdit?.fields ?? {};
  const isWritable = !getReadOnlyText(
    isDeleted ? { ...event, readOnlyReason: null } : event,
    calendars,
  );
  const version = (isDeleted ? formatTimes(fields, user) : formatVersion(fields, user)) ?? '';

  async function reapplyEdit(): Promise<void> {
    const isMoved = fields.start !== undefined;
    if (!isDeleted && !(await confirmChange(event, { isMoved }))) return;
    submitEdit({ type: 'resolveEventWrite', id, fields: { action: 'reapply' } });
  }

  return (
    <ChoiceBanner
      tone="warning"
      text={
        TEXT.overridden[operation](truncateText(event.title, MAX_TEXT_LENGTH), version) + suffix
      }
      secondary={{
        label: TEXT.acknowledge,
        onPress: () =>
          submitEdit({ type: 'resolveEventWrite', id, fields: { action: 'acknowledge' } }),
      }}
      primary={
        overriddenEdit && isWritable
          ? { label: TEXT.reapply[operation], onPress: () => void reapplyEdit() }
          : undefined
      }
    />
  );
}
