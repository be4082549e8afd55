import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { CALENDAR_ACCOUNTS_TEXT } from '@Constants/Text/calendarAccounts';
import type { CalendarAccount } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { formatAge } from '@Utils/formatAge';
import type { ReactElement } from 'react';

import { useStyles } from '../styles';

type SyncStatusProps = { account: CalendarAccount; isSyncing: boolean };

const TEXT = CALENDAR_ACCOUNTS_TEXT.status;

function formatStatus(
  { account: { status, lastSyncAt }, isSyncing }: SyncStatusProps,
  now: number,
): string {
  if (isSyncing && status !== 'needsReauth') return TEXT.syncing;
  if (!lastSyncAt) return TEXT.neverSynced;
  const age = formatAge(now - Date.parse(lastSyncAt));
  return status === 'active' ? TEXT.formatSynced(age) : TEXT.formatLastSynced(age);
}

export function SyncStatus(props: SyncStatusProps): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const isHealthy = props.account.status === 'active' && props.account.lastSyncAt !== null;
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
