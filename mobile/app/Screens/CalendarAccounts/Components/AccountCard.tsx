import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { IconTile } from '@Components/IconTile';
import { CALENDAR_ACCOUNTS_TEXT as TEXT, PROVIDER_NAMES } from '@Constants/Text/calendarAccounts';
import { SIZES } from '@Constants/Theme';
import type { CalendarAccount } from '@daylark/core';
import { useAccountActions } from '@Features/Calendars/hooks/useAccountActions';
import { useCalendarAccounts } from '@Features/Calendars/hooks/useCalendarAccounts';
import { PROVIDER_STYLES } from '@Features/Calendars/providerStyles';
import { ReconnectBanner } from '@Features/Calendars/ReconnectBanner';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from '../styles';
import { AccountHeader } from './AccountHeader';
import { CalendarList } from './CalendarList';
import { SyncStatus } from './SyncStatus';

type AccountCardProps = { account: CalendarAccount; isSyncing: boolean; onSync: () => void };

export function AccountCard({ account, isSyncing, onSync }: AccountCardProps): ReactElement {
  const styles = useStyles();
  const { localAccount, remoteDeviceAccounts, reconnectableAccounts } = useCalendarAccounts();
  const { connectAccount, disconnectAccount, isRunning } = useAccountActions();
  const { id, name, provider, status } = account;
  const isRemoteDevice = remoteDeviceAccounts.includes(account);
  const isPermissionDenied = provider === 'device' && status === 'needsReauth';
  const title = isRemoteDevice ? TEXT.otherPhone : PROVIDER_NAMES[provider];

  return (
    <View role="group" aria-label={`${title}, ${name}`} style={styles.account}>
      <AccountHeader
        icon={<IconTile {...PROVIDER_STYLES[provider]} size={SIZES.touchTarget} />}
        title={title}
        subtitle={name}
      />
      {reconnectableAccounts.includes(account) && <ReconnectBanner account={account} />}
      {isRemoteDevice && (
        <AppText variant="label" color="textMuted">
          {TEXT.status.otherPhone}
        </AppText>
      )}
      {isRemoteDevice && !localAccount && (
        <Button label={TEXT.status.takeOver} onPress={() => connectAccount(provider, id)} />
      )}
      {status === 'error' && !isRemoteDevice && (
        <Banner
          tone="warning"
          text={TEXT.status.error}
          actionLabel={TEXT.status.retry}
          onAction={onSync}
        />
      )}
      {!isPermissionDenied && <CalendarList account={account} />}
      <View style={styles.footer}>
        <SyncStatus account={account} isSyncing={isSyncing && !isRemoteDevice} />
        <Button
          variant="text"
          size="small"
          label={TEXT.disconnect.action}
          aria-label={TEXT.disconnect.formatLabel(name)}
          disabled={isRunning}
          onPress={() => disconnectAccount(account)}
          style={styles.footerAction}
        />
      </View>
    </View>
  );
}
