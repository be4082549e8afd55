import { CALENDAR_ACCOUNTS_TEXT as TEXT, PROVIDER_NAMES } from '@Constants/Text/calendarAccounts';
import type { Calendar, CalendarAccount, RecordSet } from '@daylark/core';
import { useCalendarSync } from '@Hooks/useCalendarSync';
import { useClient } from '@Hooks/useClient';
import { useConfirm } from '@Hooks/useConfirm';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { showNotice } from '@Utils/showNotice';

import { listAccountCalendars } from '../listAccountCalendars';

/** The main writable calendar of `account`, unless another account already has a writable one. */
function findDefaultCandidate(records: RecordSet, account: CalendarAccount): Calendar | undefined {
  const hasOtherWritable = [...records.calendar.values()].some(
    ({ accountId, writable }) => writable && accountId !== null && accountId !== account.id,
  );
  if (hasOtherWritable) return undefined;
  return listAccountCalendars(records.calendar, account).find(
    ({ writable, affectsAvailability }) => writable && affectsAvailability,
  );
}

/** Runs `saveAccount`, syncs the account, and offers a new one's calendar as the default. */
export function useFinishConnection(): (
  saveAccount: () => Promise<CalendarAccount>,
) => Promise<void> {
  const { store, requestSync } = useClient();
  const { syncCalendars } = useCalendarSync();
  const confirm = useConfirm();
  const submitEdit = useSubmitEdit();

  return async (saveAccount) => {
    const previousAccounts = store.getState().replica.records.calendarAccount;
    const account = await saveAccount();
    await requestSync();
    await syncCalendars();

    const resultText = TEXT.add.formatConnectedLabel(PROVIDER_NAMES[account.provider]);
    const calendar = findDefaultCandidate(store.getState().replica.records, account);
    if (!calendar || previousAccounts.has(account.id)) return showNotice({ text: resultText });
    const isAccepted = await confirm({
      title: resultText,
      text: TEXT.defaultCalendar.formatOffer(calendar.name),
      confirmLabel: TEXT.defaultCalendar.accept,
      cancelLabel: TEXT.defaultCalendar.decline,
    });
    if (isAccepted) {
      submitEdit({ type: 'updateCalendar', id: calendar.id, fields: { isDefaultWrite: true } });
    }
  };
}
