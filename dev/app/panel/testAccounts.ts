import type { Session } from '@Types/services';
import { createId } from '@Utils/createId';

import type { DevEnvironment } from '../devEnvironment';
import { getDeviceSettings } from '../getDeviceSettings';

async function restartWithSession(
  { services, isOffline, restartCount }: DevEnvironment,
  { token, expiresAt, userId }: Session,
): Promise<void> {
  await services.tokenStore.saveSession({ token, expiresAt, userId });
  restartCount.setValue(restartCount.getValue() + 1);
  // The new account has no cache to show offline.
  isOffline.setValue(false);
}

export async function openSampleAccount(environment: DevEnvironment): Promise<void> {
  const settings = getDeviceSettings(environment);
  const { data } = await environment.api.post<Session>('/dev/sample-accounts', settings);
  await environment.services.push.register();
  await restartWithSession(environment, data);
}

export async function openFreshAccount(environment: DevEnvironment): Promise<void> {
  const { data } = await environment.api.post<Session>('/dev/sessions', {
    email: `fresh.${createId().slice(0, 8)}@example.com`,
    timeZone: getDeviceSettings(environment).timeZone,
    tier: 'free',
  });
  await restartWithSession(environment, data);
}
