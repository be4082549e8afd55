import { Banner } from '@Components/Banner';
import { Card } from '@Components/Card';
import { ListRow } from '@Components/ListRow';
import type { Session } from '@Types/Services/tokenStore';
import { type ReactElement, useEffect, useState } from 'react';

import type { AccountSummary } from '../../server/providers/types';
import type { DevProps } from '../devEnvironment';
import { getDeviceSettings } from '../getDeviceSettings';
import { ProviderAccountCard } from './ProviderAccountCard';
import { useDevAction } from './useDevAction';
import { usePolledList } from './usePolledList';

export function ProviderSection({ environment }: DevProps): ReactElement {
  const { api, services } = environment;
  const { runAction, isRunning, errorText } = useDevAction();
  const [session, setSession] = useState<Session | null>(null);
  const { items: accounts, reloadItems } = usePolledList<AccountSummary>(
    api,
    `/dev/providers/accounts?userId=${session?.userId ?? ''}`,
  );

  // The token store has no change event, so the session is read again with each poll.
  useEffect(() => {
    void services.tokenStore.loadSession().then(setSession);
  }, [services, accounts]);

  /** Changes `account` at the fake provider, then makes the server and the app notice. */
  async function changeAccount(
    account: AccountSummary,
    method: string,
    path: string,
    data?: object,
  ): Promise<void> {
    const accountPath = `/dev/providers/${account.provider}/accounts/${encodeURIComponent(account.email)}`;
    await api.request({ method, url: accountPath + path, data });
    await reloadItems();
    await api.post(
      '/v1/calendar-syncs',
      {},
      { headers: { Authorization: `Bearer ${session?.token}` } },
    );
    environment.requestAppSync();
  }

  return (
    <>
      {accounts?.length === 0 && (
        <Card>
          <ListRow
            icon="calendar-sync-outline"
            title="Nothing connected"
            subtitle="Connect Google or Outlook in the app. Any address works."
          />
        </Card>
      )}
      {accounts?.map((account) => (
        <ProviderAccountCard
          key={account.provider + account.email}
          account={account}
          settings={getDeviceSettings(environment)}
          disabled={isRunning}
          onRequest={(...request) => runAction(() => changeAccount(account, ...request))}
        />
      ))}
      {errorText !== null && <Banner tone="error" text={errorText} />}
    </>
  );
}
