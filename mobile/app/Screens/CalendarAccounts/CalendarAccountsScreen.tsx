import { Banner } from '@Components/Banner';
import { IconButton } from '@Components/IconButton';
import { LarkHero } from '@Components/LarkHero';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { CALENDAR_ACCOUNTS_TEXT as TEXT } from '@Constants/Text/calendarAccounts';
import { ConnectOptions } from '@Features/Calendars/ConnectOptions';
import { useCalendarAccounts } from '@Features/Calendars/hooks/useCalendarAccounts';
import { CALENDAR_HERO_ICONS } from '@Features/Calendars/providerStyles';
import { useIsOnline } from '@Hooks/useIsOnline';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';

import { AccountCard } from './Components/AccountCard';
import { BuiltInCard } from './Components/BuiltInCard';
import { DefaultCalendarCard } from './Components/DefaultCalendarCard';
import { useAuthorizationLink } from './hooks/useAuthorizationLink';
import { useManualSync } from './hooks/useManualSync';

export function CalendarAccountsScreen(props: ScreenProps<'CalendarAccounts'>): ReactElement {
  const isOnline = useIsOnline();
  const { accounts } = useCalendarAccounts();
  const { startSync, isSyncing } = useManualSync();
  const hasAccounts = accounts.length > 0;
  useAuthorizationLink(props);

  return (
    <Screen
      title={TEXT.title}
      refreshing={isSyncing}
      onRefresh={startSync}
      right={
        hasAccounts && (
          <IconButton
            icon="refresh"
            label={TEXT.syncNow}
            disabled={isSyncing}
            onPress={startSync}
          />
        )
      }
    >
      {!isOnline && <Banner tone="warning" icon="cloud-off-outline" text={TEXT.offline} />}
      {hasAccounts ? (
        <DefaultCalendarCard accounts={accounts} />
      ) : (
        <LarkHero pose="default" icons={CALENDAR_HERO_ICONS} {...TEXT.empty} />
      )}
      {accounts.map((account) => (
        <AccountCard key={account.id} account={account} isSyncing={isSyncing} onSync={startSync} />
      ))}
      {hasAccounts && <BuiltInCard />}
      {hasAccounts && <SectionHeader title={TEXT.add.title} />}
      <ConnectOptions />
      {!hasAccounts && <BuiltInCard />}
    </Screen>
  );
}
