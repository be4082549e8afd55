import { randomUUID } from 'node:crypto';

import type { Clock } from '@daylark/server/src/dependencies.ts';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { onTestFinished } from 'vitest';

import { type Client, createClient } from '../../../mobile/app/Store/client';
import { selectFailedEdits, selectSyncState } from '../../../mobile/app/Store/selectors';
import { createMemoryServices } from '../../../mobile/test/memoryServices';

/** Stands between the client and the network; `sendRequest` performs the real request. */
export type Interceptor = (
  config: InternalAxiosRequestConfig,
  sendRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export function toSession({ token, userId, expiresAt = '9000-01-01T00:00:00.000Z' }) {
  return { token, userId, expiresAt };
}

export function createNetworkError(config: InternalAxiosRequestConfig) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export function createResponseError(config: InternalAxiosRequestConfig, status: number, data) {
  const response = { config, status, data, statusText: '', headers: {} };
  return new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** Runs the app's real data layer against `server`, with in-memory storage. A null `url` is an outage. */
export async function startTestDevice(
  server: { url: string | null; clock: Clock },
  user,
  services = createMemoryServices(toSession(user)),
) {
  let client: Client;
  let interceptor: Interceptor | null = null;

  async function startClient() {
    client = createClient({
      ...services,
      apiUrl: server.url,
      clock: server.clock,
      createId: randomUUID,
    });
    client.api.defaults.adapter = (config) => {
      const sendRequest = () =>
        server.url
          ? axios.getAdapter('http')({ ...config, baseURL: server.url, proxy: false })
          : Promise.reject(createNetworkError(config));
      return interceptor ? interceptor(config, sendRequest) : sendRequest();
    };
    await client.start();
    await client.requestSync();
  }

  await startClient();
  onTestFinished(() => client.stop());
  const getState = () => client.store.getState();

  return {
    services,
    getClient: () => client,
    getState,
    getRecords: () => getState().replica.records,
    getQueue: () => getState().replica.editQueue,
    getFailedEdits: () => selectFailedEdits(getState()),
    getSyncState: (id: string) => selectSyncState(getState(), id),
    setConnected: services.connectivity.setConnected,
    setInterceptor: (nextInterceptor: Interceptor | null) => void (interceptor = nextInterceptor),
    requestSync: () => client.requestSync(),
    /** Returns the id of the edited record. */
    submitEdit(type, fields, id: string = randomUUID()) {
      client.submitEdits([{ type, id, fields }]);
      return id;
    },
    async restart() {
      client.stop();
      await startClient();
    },
  };
}

export function setNetworkFault(device, fault: string) {
  device.setInterceptor(async (config, sendRequest) => {
    if (fault === 'lostRequest') throw createNetworkError(config);
    const response = await sendRequest();
    if (fault === 'lostResponse') throw createNetworkError(config);
    return response;
  });
  device.setConnected(fault !== 'offline');
}

export function listTaskTitles(records) {
  return [...records.task.values()].map(({ title }) => title).sort();
}
