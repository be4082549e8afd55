import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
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
      right={
        <Button
          variant="text"
          size="small"
          label={isDevice ? TEXT.permission.allow : TEXT.reconnect.action}
          aria-label={
            isDevice ? TEXT.permission.allowLabel : TEXT.reconnect.formatLabel(account.name)
          }
          loading={isRunning}
          onPress={() => reconnectAccount(account)}
        />
      }
    />
  );
}
