import { once } from 'node:events';
import { createServer } from 'node:net';

import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';

import { createApp } from '../app.ts';
import { parseConfig } from '../config.ts';
import { createDependencies } from '../createDependencies.ts';

// The app treats repeated 500 responses as a refusal of its edit, and retries a 503 indefinitely.
test.each(['end', 'resetAndDestroy'])(
  'a database whose sockets close with %s gives 503',
  async (closeMethod) => {
    const databaseServer = createServer((socket) =>
      socket.once('data', () => socket[closeMethod]()),
    );
    await once(databaseServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void databaseServer.close());
    const config = parseConfig({
      DATABASE_URL: `postgres://daylark@127.0.0.1:${databaseServer.address().port}/daylark`,
      PUBLIC_URL: 'https://daylark.test',
      SMTP_URL: 'smtp://daylark.test',
      MAIL_FROM: 'hello@daylark.test',
      LOG_LEVEL: 'silent',
    });

    const { status, body } = await supertest(createApp(createDependencies(config)))
      .get('/v1/changes')
      .auth('token', { type: 'bearer' });

    expect([status, body.error.code]).toEqual([503, 'service_unavailable']);
  },
);
