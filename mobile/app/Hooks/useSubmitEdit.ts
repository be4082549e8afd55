import { formatAccountSource } from '@Constants/Text/calendarAccounts';
import { PRO_TEXT } from '@Constants/Text/pro';
import { SYNC_TEXT } from '@Constants/Text/sync';
import type { Edit } from '@daylark/core';
import { getApiError } from '@Store/apiError';
import { findBlockedAccount } from '@Utils/findBlockedAccount';
import { getEditLimitName } from '@Utils/getEditLimitName';
import { getErrorText } from '@Utils/getErrorText';
import { setNoticeCaveat, showNotice } from '@Utils/showNotice';
import { shieldRecentPress } from '@Utils/tapShield';
import { useCallback } from 'react';

import { useClient } from './useClient';
import { useOpenPaywall } from './useOpenPaywall';

/** Returns false, after telling the user why, when nothing was saved. A list is all or none. */
export type SubmitEdit = (edit: Edit | readonly Edit[]) => boolean;

export function useSubmitEdit(): SubmitEdit {
  const client = useClient();
  const openPaywall = useOpenPaywall();
  return useCallback(
    (edit) => {
      const edits = [edit].flat();
      const previousRecords = client.store.getState().replica.records;
      try {
        client.submitEdits(edits);
        shieldRecentPress();
        const account = findBlockedAccount(previousRecords, client.store.getState().replica);
        if (account) setNoticeCaveat(SYNC_TEXT.waitingFor(formatAccountSource(account)));
        return true;
      } catch (error) {
        const upgradeAction = getApiError(error)?.code === 'pro_required' && {
          actionLabel: PRO_TEXT.seePro,
          onAction: () => openPaywall(edits.map(getEditLimitName).find(Boolean)),
        };
        showNotice({ text: getErrorText(error), tone: 'error', ...upgradeAction });
        return false;
      }
    },
    [client, openPaywall],
  );
}
