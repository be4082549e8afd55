import { inspect } from 'node:util';

import { describe, expect, onTestFinished, test } from 'vitest';

import { startHttpServer } from '../../../http/httpServer.ts';
import { PROVIDER_NAMES, startProviderFixture, TIMES } from './providerFixture.ts';

const { url, createAdapter, connectAccount } = await startProviderFixture();

/** Answers every request with the JSON that `createBody` returns for the server's own origin. */
async function startFixedServer(createBody: (origin: string) => unknown) {
  const server = await startHttpServer({ host: '127.0.0.1', port: 0 }, (_request, response) => {
    response
      .setHeader('Content-Type', 'application/json')
      .end(JSON.stringify(createBody(server.url)));
  });
  onTestFinished(server.stop);
  return server.url;
}

describe.each(PROVIDER_NAMES)('%s', (name) => {
  test.each(['serverError', 'invalidBody', 'dropResponse', 'syncTokenExpired'] as const)(
    '%s on page 2 gives no partial list, and the retry lists everything',
    async (type) => {
      const { account, listEvents } = await connectAccount(name);
      account.pageSize = 10;
      for (let index = 0; index < 23; index += 1) account.addEvent(TIMES);
      account.addFault({ type, pageNumber: 2, count: 1 });

      await expect(listEvents()).rejects.toMatchObject({ kind: 'unavailable', isRetryable: true });

      expect(await listEvents()).toHaveLength(23);
      expect(account.requests.map((request) => request.pageNumber)).toEqual([1, 2, 1, 2, 3, 4]);
    },
  );

  test.each([
    [{ type: 'rateLimit', retryAfterSec: 7 }, 'rateLimited', 7000],
    [{ type: 'rateLimit' }, 'rateLimited', null],
    [{ type: 'userRateLimit' }, 'rateLimited', null],
    [{ type: 'serverError', retryAfterSec: 120 }, 'unavailable', 120_000],
  ] as const)(
    '%j is %s with retryAfterMs %s, after one request',
    async (fault, kind, retryAfterMs) => {
      const { account, listEvents } = await connectAccount(name);
      account.addFault(fault);

      await expect(listEvents()).rejects.toMatchObject({ kind, retryAfterMs, isRetryable: true });
      expect(account.requests).toHaveLength(1);
    },
  );

  test('a request with no response times out, and its error holds no token', async () => {
    const { account, clientOptions, grant } = await connectAccount(name);
    const client = createAdapter(name, { timeoutMs: 200 }).createClient(clientOptions);
    account.addFault({ type: 'noResponse' });

    const error = await client.listCalendars().catch((reason: unknown) => reason);

    expect(error).toMatchObject({
      kind: 'unavailable',
      message: 'The request to the provider timed out after 200 ms.',
    });
    expect(inspect(error, { depth: null })).not.toContain(grant.tokens.accessToken);
  });

  test('an abort signal ends a request in flight', async () => {
    const { account, adapter, clientOptions } = await connectAccount(name);
    const controller = new AbortController();
    account.addFault({ type: 'noResponse' });
    const request = adapter
      .createClient({ ...clientOptions, signal: controller.signal })
      .listCalendars();
    await expect.poll(() => account.requests, { timeout: 20_000 }).toHaveLength(1);

    controller.abort();

    await expect(request).rejects.toThrow('The request to the provider got no response.');
  });

  test('a removed calendar is not found, rather than empty', async () => {
    const { account, calendarId, listEvents } = await connectAccount(name);
    account.removeCalendar(calendarId);

    await expect(listEvents()).rejects.toMatchObject({ kind: 'notFound' });
  });

  test.each([
    ['an empty object', () => ({}), 'a page of items'],
    ['null', () => null, 'a page of items'],
    [
      'a page that links to itself',
      (origin: string) => ({ items: [], nextPageToken: 'a', value: [], '@odata.nextLink': origin }),
      'a page of a finite list',
    ],
  ])('%s is not accepted as a list', async (_description, createBody, expectedMessage) => {
    const { clientOptions } = await connectAccount(name);
    const client = createAdapter(name, { origin: await startFixedServer(createBody) }).createClient(
      clientOptions,
    );

    await expect(client.listCalendars()).rejects.toThrow(expectedMessage);
  });
});

test('google: an exhausted quota waits for the next poll', async () => {
  const { account, listEvents } = await connectAccount('google');
  account.addFault({ type: 'quotaExceeded' });

  await expect(listEvents()).rejects.toMatchObject({ kind: 'accountError', isRetryable: false });
});

test('google: lost access to a calendar does not confirm a deletion', async () => {
  const { account, client, calendarId } = await connectAccount('google');
  const { id } = account.addEvent(TIMES);
  account.removeCalendar(calendarId);

  await expect(client.getEvent(calendarId, id)).rejects.toMatchObject({ kind: 'notFound' });
});

test('outlook: a missing mailbox is an account error and does not confirm a deletion', async () => {
  const { account, client, calendarId } = await connectAccount('outlook');
  const { id } = account.addEvent(TIMES);
  account.hasMailbox = false;

  await expect(client.listCalendars()).rejects.toMatchObject({ kind: 'accountError' });
  await expect(client.getEvent(calendarId, id)).rejects.toMatchObject({ kind: 'accountError' });
});

test('outlook: a forbidden calendar list is an account error', async () => {
  const { account, client } = await connectAccount('outlook');
  account.addFault({ type: 'forbidden' });

  await expect(client.listCalendars()).rejects.toMatchObject({ kind: 'accountError' });
});

test('outlook: a fifth concurrent request is rate limited', async () => {
  const { account, adapter, client, clientOptions } = await connectAccount('outlook');
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const stalledClient = adapter.createClient({ ...clientOptions, signal: controller.signal });
  account.addFault({ type: 'noResponse', count: 4 });
  void Promise.allSettled(Array.from({ length: 4 }, () => stalledClient.listCalendars()));
  await expect.poll(() => account.requests, { timeout: 20_000 }).toHaveLength(4);

  await expect(client.listCalendars()).rejects.toMatchObject({ kind: 'rateLimited' });
});

test('outlook: the token is not sent to a next link on another origin', async () => {
  const { account, clientOptions } = await connectAccount('outlook');
  const origin = await startFixedServer(() => ({
    value: [],
    '@odata.nextLink': `${url}/fakes/graph/v1.0/me/calendars`,
  }));
  const client = createAdapter('outlook', { origin }).createClient(clientOptions);

  await expect(client.listCalendars()).rejects.toThrow('same-origin @odata.nextLink');
  expect(account.requests).toEqual([]);
});
