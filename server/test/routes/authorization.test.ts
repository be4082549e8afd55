import { afterAll, expect, test } from 'vitest';

import { readClip } from '../../../test/clips/index.ts';
import { createApp } from '../../src/app.ts';
import { FEATURES } from '../../src/features/index.ts';
import { createRouteServer } from './createRouteServer.ts';
import {
  createRouteAccount,
  getResourceName,
  listPlaceholders,
  sendRouteRequest,
  UUID_PLACEHOLDER,
} from './routeAccount.ts';
import { PRIVATE_REQUESTS, ROUTE_REQUESTS } from './routeRequests.ts';

const FILES = { audio: readClip('second-one') };

/** Another user's value gets the same answer as an unknown or used one; for an id, that is 404. */
const FOREIGN_VALUE_STATUSES = {
  $cursor: [410],
  $receipt: [409],
  $connectionCode: [400],
  // A report of an unknown write is ignored, so that a phone can repeat it.
  $deviceWrite: [200, 204],
};

const server = await createRouteServer();
afterAll(server.stop);

function listRoutes({ stack }): string[] {
  return stack.flatMap(({ route, handle }) => {
    if (route)
      return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? listRoutes(handle) : [];
  });
}

test('routeRequests.ts has a request for every route of the production app', () => {
  const { router } = createApp({ ...server.dependencies, features: FEATURES });

  expect(listRoutes(router).sort()).toEqual(Object.keys(ROUTE_REQUESTS).sort());
});

test.each(Object.entries(PRIVATE_REQUESTS))(
  '%s refuses a missing session and another user’s ids, and accepts the user’s own',
  async (route, template) => {
    const [caller, otherUser] = await Promise.all([
      createRouteAccount(server),
      createRouteAccount(server),
    ]);
    const sendRequest = (client, request) =>
      sendRouteRequest(client, route, request, FILES[template.fileField]);
    const validRequest = await caller.resolvePlaceholders(template);

    await sendRequest(server.client, validRequest).expect(401);
    await sendRequest(server.client, validRequest).auth('unknown', { type: 'bearer' }).expect(401);

    for (const placeholder of listPlaceholders(template)) {
      if (placeholder === UUID_PLACEHOLDER) continue;
      const foreignValue = await otherUser.getResource(getResourceName(placeholder));
      const request = await caller.resolvePlaceholders(template, { [placeholder]: foreignValue });
      await server.waitForJobs();
      const exportAccounts = () =>
        Promise.all(
          [caller, otherUser].map(({ callRoute }) => callRoute('GET /v1/account/export')),
        );
      const initialExports = await exportAccounts();

      const { status } = await sendRequest(caller.client, request);

      expect(status, placeholder).toBeOneOf(FOREIGN_VALUE_STATUSES[placeholder] ?? [404]);
      expect(await exportAccounts(), placeholder).toEqual(initialExports);
    }

    const { ok, text } = await sendRequest(caller.client, validRequest);
    expect(ok, text).toBe(true);
  },
  180_000,
);
