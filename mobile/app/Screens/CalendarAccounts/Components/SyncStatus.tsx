import { AppText } from '@Components/AppText';
import { getSyncAgeMs, MAX_SYNC_AGE_MS } from '@Components/Calendars/syncAge';
import { Icon } from '@Components/Icon';
import { CALENDAR_ACCOUNTS_TEXT } from '@Constants/Text/calendarAccounts';
import type { CalendarAccount } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { formatAge } from '@Utils/formatAge';
import type { ReactElement } from 'react';

import { useStyles } from '../styles';

type SyncStatusProps = { account: CalendarAccount; isSyncing: boolean };

const TEXT = CALENDAR_ACCOUNTS_TEXT.status;

function isCurrent(account: CalendarAccount, now: number): boolean {
  return (
    account.status === 'active' &&
    account.lastSyncAt !== null &&
    getSyncAgeMs(account, now) <= MAX_SYNC_AGE_MS
  );
}

function formatStatus({ account, isSyncing }: SyncStatusProps, now: number): string {
  if (isSyncing && account.status !== 'needsReauth') return TEXT.syncing;
  if (!account.lastSyncAt) return TEXT.neverSynced;
  const age = formatAge(getSyncAgeMs(account, now));
  return isCurrent(account, now) ? TEXT.formatSynced(age) : TEXT.formatLastSynced(age);
}

export function SyncStatus(props: SyncStatusProps): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const isHealthy = isCurrent(props.account, now);
  return (
    <>
      <Icon
        name={isHealthy ? 'check-circle' : 'history'}
        size={16}
        color={isHealthy ? 'success' : 'textMuted'}
      />
      <AppText aria-live="polite" variant="caption" color="textMuted" style={styles.flexibleText}>
        {formatStatus(props, now)}
      </AppText>
    </>
  );
}
