import { CALENDAR_PROVIDERS, type CalendarAccount } from '@daylark/core';
import { useCalendarSync } from '@Hooks/useCalendarSync';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useMemo } from 'react';

type CalendarAccounts = {
  /** By provider, then by name. */
  accounts: CalendarAccount[];
  /** The device account that this installation owns. */
  localAccount: CalendarAccount | undefined;
  /** The device accounts of other installations. */
  remoteDeviceAccounts: CalendarAccount[];
  /** The `needsReauth` accounts whose access this installation can restore. */
  reconnectableAccounts: CalendarAccount[];
};

function compareAccounts(left: CalendarAccount, right: CalendarAccount): number {
  return (
    CALENDAR_PROVIDERS.indexOf(left.provider) - CALENDAR_PROVIDERS.indexOf(right.provider) ||
    left.name.localeCompare(right.name) ||
    left.id.localeCompare(right.id)
  );
}

export function useCalendarAccounts(): CalendarAccounts {
  const table = useRecordTable('calendarAccount');
  const { isLocalAccount } = useCalendarSync();
  return useMemo(() => {
    const accounts = [...table.values()].sort(compareAccounts);
    const isRemoteDevice = (account: CalendarAccount): boolean =>
      account.provider === 'device' && !isLocalAccount(account);
    return {
      accounts,
      localAccount: accounts.find(isLocalAccount),
      remoteDeviceAccounts: accounts.filter(isRemoteDevice),
      reconnectableAccounts: accounts.filter(
        (account) => account.status === 'needsReauth' && !isRemoteDevice(account),
      ),
    };
  }, [table, isLocalAccount]);
}
