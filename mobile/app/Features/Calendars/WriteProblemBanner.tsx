import { Banner } from '@Components/Banner';
import { type Option, OptionSheet } from '@Components/OptionSheet';
import { CALENDAR_ACCOUNTS_TEXT } from '@Constants/Text/calendarAccounts';
import {
  type CalendarEvent,
  type EditFields,
  isDeletedAtProvider,
  truncateText,
} from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { type ReactElement, useState } from 'react';

type WriteAction = EditFields<'resolveEventWrite'>['action'];

type WriteProblemBannerProps = {
  /** Its `writeStatus` is `failed` or `overridden`. */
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
  const isFailed = event.writeStatus === 'failed';
  const formatConflict = isDeletedAtProvider(event) ? TEXT.formatDeleted : TEXT.formatOverridden;
  const formatProblem = isFailed ? TEXT.formatFailed : formatConflict;

  function resolveWrite(action: WriteAction): void {
    submitEdit({ type: 'resolveEventWrite', id: event.id, fields: { action } });
  }

  return (
    <>
      <Banner
        tone={isFailed ? 'error' : 'info'}
        text={
          formatProblem(truncateText(event.title, MAX_TITLE_LENGTH), calendarName) +
          TEXT.formatRemaining(remainingCount)
        }
        actionLabel={isFailed ? TEXT.review : TEXT.acknowledge}
        onAction={() => (isFailed ? setIsSheetVisible(true) : resolveWrite('acknowledge'))}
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
