import { Banner } from '@Components/Banner';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import type { CalendarEvent, EditFields } from '@daylark/core';
import { useWriteProgress } from '@Features/Sync/useWriteProgress';
import { formatWriteProgress } from '@Features/Sync/writeProgress';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import type { ReactElement } from 'react';

import { ChoiceBanner } from './ChoiceBanner';
import { isOverridden, OverriddenEditBanner } from './OverriddenEditBanner';

type WriteStatusBannerProps = { event: CalendarEvent; calendarName: string };

const TEXT = SCHEDULE_TEXT.write;

/** Says whether the user's last change has reached the event's external calendar. */
export function WriteStatusBanner({
  event,
  calendarName,
}: WriteStatusBannerProps): ReactElement | null {
  const submitEdit = useSubmitEdit();
  const progress = useWriteProgress([event.id]);

  function resolveWrite(action: EditFields<'resolveEventWrite'>['action']): void {
    submitEdit({ type: 'resolveEventWrite', id: event.id, fields: { action } });
  }

  if (event.writeStatus === 'failed') {
    return (
      <ChoiceBanner
        tone="error"
        text={TEXT.failed[event.failedOperation ?? 'update'](calendarName)}
        secondary={{ label: TEXT.discard, onPress: () => resolveWrite('discard') }}
        primary={{ label: TEXT.retry, onPress: () => resolveWrite('retry') }}
      />
    );
  }
  if (isOverridden(event)) return <OverriddenEditBanner event={event} />;
  if (event.writeStatus !== 'pending') return null;
  if (progress && progress.stage !== 'sending') {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        text={formatWriteProgress(TEXT.subject, progress)}
      />
    );
  }
  return <Banner tone="info" icon="cloud-upload-outline" text={TEXT.pending(calendarName)} />;
}
