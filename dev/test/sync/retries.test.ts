import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { startHttpServer } from '@daylark/server/src/http/httpServer.ts';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startTestDevice } from './testDevice.ts';

const EMPTY_PAGE = JSON.stringify({ changes: [], cursor: 'cursor', hasMore: false });
const clock = { now: () => Date.parse('2027-05-11T09:00:00Z') };

/** The stub answers the device's initial sync, and passes every later request to `handleRequest`. */
async function startDeviceWithStub(handleRequest) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const listener = vi.fn((_request, response) => response.end(EMPTY_PAGE));
  const { server, url, stop } = await startHttpServer({ host: '127.0.0.1', port: 0 }, listener);
  onTestFinished(async () => {
    vi.useRealTimers();
    server.closeAllConnections();
    await stop();
  });
  const device = await startTestDevice({ url, clock }, { token: 'token', userId: randomUUID() });
  listener.mockImplementation(handleRequest);
  const requestSpy = vi.fn((_config, sendRequest) => sendRequest());
  device.setInterceptor(requestSpy);
  return { device, server, requestSpy };
}

test('a request with no response times out after 15 seconds and is retried', async () => {
  const { device, server, requestSpy } = await startDeviceWithStub(() => undefined);
  void device.requestSync();
  await once(server, 'request');

  await vi.advanceTimersByTimeAsync(14_999);
  expect(device.getState().sync.failure).toBeNull();
  await vi.advanceTimersByTimeAsync(1);
  expect(device.getState().sync.failure).toBe('network');
  await vi.advanceTimersByTimeAsync(1_000);
  expect(requestSpy).toHaveBeenCalledTimes(2);
});

test.each([
  [429, '120'],
  [503, 'Tue, 11 May 2027 09:02:00 GMT'],
])('status %i with Retry-After: %s delays the retry by two minutes', async (status, retryAfter) => {
  const { device, requestSpy } = await startDeviceWithStub((_request, response) => {
    response.writeHead(status, { 'Retry-After': retryAfter }).end();
  });
  await device.requestSync();

  await vi.advanceTimersByTimeAsync(119_999);
  expect(requestSpy).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1);
  expect(requestSpy).toHaveBeenCalledTimes(2);
});
