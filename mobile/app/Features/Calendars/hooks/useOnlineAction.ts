import { CALENDAR_ACCOUNTS_TEXT as TEXT } from '@Constants/Text/calendarAccounts';
import { useClient } from '@Hooks/useClient';
import { isNetworkError } from '@Store/apiError';
import { getErrorText } from '@Utils/getErrorText';
import { showNotice } from '@Utils/showNotice';
import { useState } from 'react';

type OnlineAction = {
  /** Shows a notice instead of running `action` when offline, and when `action` rejects. */
  runAction: (action: () => Promise<void>) => void;
  isRunning: boolean;
};

function showOfflineNotice(): void {
  showNotice({ text: TEXT.offline, tone: 'warning' });
}

export function useOnlineAction(): OnlineAction {
  const { store } = useClient();
  const [isRunning, setIsRunning] = useState(false);

  function runAction(action: () => Promise<void>): void {
    if (!store.getState().sync.isConnected) {
      showOfflineNotice();
      return;
    }
    setIsRunning(true);
    action()
      .catch((error: unknown) => {
        if (isNetworkError(error)) showOfflineNotice();
        else showNotice({ text: getErrorText(error), tone: 'error' });
      })
      .finally(() => setIsRunning(false));
  }

  return { runAction, isRunning };
}
