import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { useIsOnline } from '@Hooks/useIsOnline';
import type { ReactElement } from 'react';

import { AccountWarning } from './AccountWarning';
import { useFreshness } from './hooks/useFreshness';
import { StatusLine } from './StatusLine';

const TEXT = SLOT_MESSAGE_TEXT.freshness;

/** One line for each reason why the cache may lack events. */
export function FreshnessWarnings(): ReactElement {
  const isOnline = useIsOnline();
  const { ageMs, isStale, failingAccounts } = useFreshness();
  return (
    <>
      {isStale && (
        <StatusLine
          icon="cloud-off-outline"
          color="warning"
          text={TEXT.formatCacheAge(isOnline, ageMs)}
        />
      )}
      {failingAccounts.map((account) => (
        <AccountWarning key={account.id} account={account} />
      ))}
    </>
  );
}
