import { CALENDAR_ACCOUNTS_TEXT as TEXT, DEVICE_NAMES } from '@Constants/Text/calendarAccounts';
import { ERROR_CODE_TEXT } from '@Constants/Text/errors';
import type { CalendarAccount, CalendarProvider, ErrorCode } from '@daylark/core';
import { useCalendarSync } from '@Hooks/useCalendarSync';
import { useClient } from '@Hooks/useClient';
import { useConfirm } from '@Hooks/useConfirm';
import { useServices } from '@Hooks/useServices';
import type { AuthorizationResult } from '@Types/services';
import { showNotice } from '@Utils/showNotice';

import { useFinishConnection } from './useFinishConnection';
import { useOnlineAction } from './useOnlineAction';

type AccountActions = {
  /** With `accountId`, reauthorizes that provider account or takes over that device account. */
  connectAccount: (provider: CalendarProvider, accountId?: string) => void;
  /** Renews a provider's grant, or this phone's calendar permission. */
  reconnectAccount: (account: CalendarAccount) => void;
  disconnectAccount: (account: CalendarAccount) => void;
  /** Handles a redirect that arrived as a deep link. */
  resumeAuthorization: (result: AuthorizationResult) => void;
  isRunning: boolean;
};

/** Android delivers a redirect both to the browser session and as a deep link. */
const redeemedCodes = new Set<string>();

function showAuthorizationError(error: string | undefined): void {
  if (error === 'access_denied') showNotice({ text: TEXT.add.cancelled, tone: 'info' });
  else showNotice({ text: ERROR_CODE_TEXT[error as ErrorCode] ?? TEXT.add.failed, tone: 'error' });
}

export function useAccountActions(): AccountActions {
  const { api, requestSync } = useClient();
  const { authBrowser, device, deviceCalendars } = useServices();
  const calendarSync = useCalendarSync();
  const confirm = useConfirm();
  const finishConnection = useFinishConnection();
  const { runAction, isRunning } = useOnlineAction();

  async function completeAuthorization({ code, error }: AuthorizationResult): Promise<void> {
    if (!code) return showAuthorizationError(error);
    if (redeemedCodes.has(code)) return;
    redeemedCodes.add(code);
    await finishConnection(
      async () => (await api.post<CalendarAccount>('/v1/calendar-accounts', { code })).data,
    );
  }

  async function connectProvider(provider: CalendarProvider, accountId?: string): Promise<void> {
    const body = { provider, accountId };
    const { data } = await api.post<{ url: string }>('/v1/calendar-authorizations', body);
    const result = await authBrowser.openAuthorization(data.url);
    if (result) await completeAuthorization(result);
  }

  async function requestPermission(): Promise<boolean> {
    if (await deviceCalendars.requestPermission()) return true;
    if (await confirm(TEXT.permission.prompt)) await device.openSettings();
    return false;
  }

  async function connectDevice(accountId?: string): Promise<void> {
    if (!(await confirm(TEXT.consent)) || !(await requestPermission())) return;
    const name = DEVICE_NAMES[deviceCalendars.getPlatform()];
    await finishConnection(() => calendarSync.registerDevice({ name, accountId }));
  }

  async function reconnectAccount({ id, provider }: CalendarAccount): Promise<void> {
    if (provider !== 'device') await connectProvider(provider, id);
    else if (await requestPermission()) await calendarSync.syncDevice();
  }

  async function disconnectAccount({ id, name }: CalendarAccount): Promise<void> {
    const { title, action, formatText, formatUndelivered, formatDone } = TEXT.disconnect;
    // Sends this phone's queue first, so that the count includes it.
    await requestSync();
    const path = `/v1/calendar-accounts/${id}`;
    const { count } = (await api.get<{ count: number }>(`${path}/undelivered-events`)).data;
    const text = count > 0 ? `${formatUndelivered(count)} ${formatText(name)}` : formatText(name);
    if (!(await confirm({ title, text, confirmLabel: action, destructive: true }))) return;
    await api.delete(path);
    await requestSync();
    showNotice({ text: formatDone(name) });
  }

  return {
    isRunning,
    connectAccount: (provider, accountId) =>
      runAction(() =>
        provider === 'device' ? connectDevice(accountId) : connectProvider(provider, accountId),
      ),
    reconnectAccount: (account) => runAction(() => reconnectAccount(account)),
    disconnectAccount: (account) => runAction(() => disconnectAccount(account)),
    resumeAuthorization: (result) => runAction(() => completeAuthorization(result)),
  };
}
