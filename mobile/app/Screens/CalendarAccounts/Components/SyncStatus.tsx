import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { CALENDAR_ACCOUNTS_TEXT } from '@Constants/Text/calendarAccounts';
import { type CalendarAccount, getSyncAgeMs, isAccountStale } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { formatAge } from '@Utils/formatAge';
import type { ReactElement } from 'react';

import { useStyles } from '../styles';

type SyncStatusProps = { account: CalendarAccount; isSyncing: boolean };

const TEXT = CALENDAR_ACCOUNTS_TEXT.status;

function isCurrent(account: CalendarAccount, now: number): boolean {
  return (
    account.status === 'active' && account.lastSyncAt !== null && !isAccountStale(account, now)
  );
}

function formatStatus(account: CalendarAccount, now: number): string {
  const ageMs = getSyncAgeMs(account, now);
  if (ageMs === null) return TEXT.neverSynced;
  const age = formatAge(ageMs);
  return isCurrent(account, now) ? TEXT.formatSynced(age) : TEXT.formatLastSynced(age);
}

export function SyncStatus({ account, isSyncing }: SyncStatusProps): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const showsProgress = isSyncing && account.status !== 'needsReauth';
  const isHealthy = !showsProgress && isCurrent(account, now);
  const idleIcon = isHealthy ? 'check-circle' : 'history';
  return (
    <>
      <Icon
        name={showsProgress ? 'refresh' : idleIcon}
        size={16}
        color={isHealthy ? 'success' : 'textMuted'}
      />
      <AppText aria-live="polite" variant="caption" color="textMuted" style={styles.flexibleText}>
        {showsProgress ? TEXT.syncing : formatStatus(account, now)}
      </AppText>
    </>
  );
}
