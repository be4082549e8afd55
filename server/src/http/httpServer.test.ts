import { once } from 'node:events';
import { connect } from 'node:net';

import { expect, test } from 'vitest';

import { startHttpServer } from './httpServer.ts';

test('stopping answers the request in flight and refuses new ones', async () => {
  const { server, url, stop } = await startHttpServer({ host: '127.0.0.1', port: 0 });
  const pendingResponse = fetch(url);
  const [, response] = await once(server, 'request');

  const stopped = stop();
  await expect(fetch(url)).rejects.toThrow();
  response.end('finished');

  expect(await (await pendingResponse).text()).toBe('finished');
  await stopped;
});

test('stopping closes a connection that never sent a request', async () => {
  const { server, url, stop } = await startHttpServer({ host: '127.0.0.1', port: 0 });
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  await once(server, 'connection');

  await Promise.all([stop(), once(socket, 'close')]);

  expect(socket.bytesRead).toBe(0);
});
