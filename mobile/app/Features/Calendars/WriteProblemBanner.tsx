import { Banner } from '@Components/Banner';
import { type Option, OptionSheet } from '@Components/OptionSheet';
import { CALENDAR_ACCOUNTS_TEXT } from '@Constants/Text/calendarAccounts';
import { type CalendarEvent, type EditFields, truncateText } from '@daylark/core';
import { OverriddenEditBanner } from '@Features/Events/OverriddenEditBanner';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { type ReactElement, useState } from 'react';

type WriteAction = EditFields<'resolveEventWrite'>['action'];

type WriteProblemBannerProps = {
  /** Its write has failed or was overridden. */
  event: CalendarEvent;
  remainingCount: number;
};

const TEXT = CALENDAR_ACCOUNTS_TEXT.writes;
const MAX_TITLE_LENGTH = 40;

const FAILURE_OPTIONS: Option<WriteAction>[] = [
  { value: 'retry', label: TEXT.retry, icon: 'refresh' },
  { value: 'discard', label: TEXT.discard, icon: 'trash-can-outline', color: 'error' },
];

export function WriteProblemBanner({
  event,
  remainingCount,
}: WriteProblemBannerProps): ReactElement {
  const submitEdit = useSubmitEdit();
  const calendarName = useRecordTable('calendar').get(event.calendarId)?.name ?? '';
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const suffix = TEXT.formatRemaining(remainingCount);

  function resolveWrite(action: WriteAction): void {
    submitEdit({ type: 'resolveEventWrite', id: event.id, fields: { action } });
  }

  if (event.writeStatus !== 'failed') return <OverriddenEditBanner event={event} suffix={suffix} />;
  return (
    <>
      <Banner
        tone="error"
        text={TEXT.formatFailed(truncateText(event.title, MAX_TITLE_LENGTH), calendarName) + suffix}
        actionLabel={TEXT.review}
        onAction={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={TEXT.sheetTitle}
        options={FAILURE_OPTIONS}
        onSelect={resolveWrite}
      />
    </>
  );
}
