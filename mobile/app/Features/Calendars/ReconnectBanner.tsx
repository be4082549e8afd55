import { Banner } from '@Components/Banner';
import { CALENDAR_ACCOUNTS_TEXT as TEXT, PROVIDER_NAMES } from '@Constants/Text/calendarAccounts';
import type { CalendarAccount } from '@daylark/core';
import type { ReactElement } from 'react';

import { useAccountActions } from './hooks/useAccountActions';
import { useCalendarAccounts } from './hooks/useCalendarAccounts';

export function ReconnectBanner({ account }: { account: CalendarAccount }): ReactElement {
  const { reconnectAccount, isRunning } = useAccountActions();
  const { accounts } = useCalendarAccounts();
  const sharesProvider = accounts.some(
    ({ id, provider }) => provider === account.provider && id !== account.id,
  );
  const isDevice = account.provider === 'device';
  const actionLabel = isDevice ? TEXT.permission.allow : TEXT.reconnect.action;
  return (
    <Banner
      tone="warning"
      icon="calendar-alert"
      text={
        isDevice
          ? TEXT.permission.denied
          : TEXT.reconnect.formatBanner(
              sharesProvider ? account.name : PROVIDER_NAMES[account.provider],
            )
      }
      actionLabel={isRunning ? TEXT.add.connecting : actionLabel}
      onAction={() => {
        if (!isRunning) reconnectAccount(account);
      }}
    />
  );
}
