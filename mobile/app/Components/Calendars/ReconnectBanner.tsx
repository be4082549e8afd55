import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { CALENDAR_ACCOUNTS_TEXT as TEXT, PROVIDER_NAMES } from '@Constants/Text/calendarAccounts';
import type { CalendarAccount } from '@daylark/core';
import type { ReactElement } from 'react';

import { useAccountActions } from './hooks/useAccountActions';

export function ReconnectBanner({ account }: { account: CalendarAccount }): ReactElement {
  const { reconnectAccount, isRunning } = useAccountActions();
  const isDevice = account.provider === 'device';
  return (
    <Banner
      tone="warning"
      icon="calendar-alert"
      text={
        isDevice
          ? TEXT.permission.denied
          : TEXT.reconnect.formatBanner(PROVIDER_NAMES[account.provider])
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
