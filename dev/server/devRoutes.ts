import {
  createEnumSchema,
  createObjectSchema,
  createStringSchema,
  emailSchema,
  instantSchema,
  parseInput,
  TIERS,
  timeZoneSchema,
  toInstant,
} from '@daylark/core';
import { IDENTITY_PROVIDER_NAMES } from '@daylark/server/src/adapters/identity.ts';
import type { Dependencies } from '@daylark/server/src/dependencies.ts';
import { type Response, Router } from 'express';

import { createDevSession } from './createDevSession.ts';
import type { DevClock } from './devClock.ts';
import type { FakeApple } from './fakeApple.ts';
import type { FakeIdentityIssuer } from './fakeIdentityIssuer.ts';
import { runPeriodicJobs } from './jobControl.ts';
import { createProviderControlRouter } from './providers/controlRoutes.ts';
import type { CalendarFakes } from './providers/fakeProvider.ts';
import type { Inbox } from './startInbox.ts';

export const KEY_SET_PATH = '/dev/identity-keys';

export type StandIns = {
  clock: DevClock;
  inbox: Inbox;
  identityIssuer: FakeIdentityIssuer;
  fakeApple: FakeApple;
  calendarFakes: CalendarFakes;
};

const sessionSchema = createObjectSchema({
  email: emailSchema,
  timeZone: timeZoneSchema,
  tier: createEnumSchema(TIERS),
});

const clockSchema = createObjectSchema({ now: instantSchema.defined().nullable() });

const identityTokenSchema = createObjectSchema({
  provider: createEnumSchema(IDENTITY_PROVIDER_NAMES).required(),
  email: emailSchema,
  nonce: createStringSchema().required(),
});

export function createDevRouter(
  dependencies: Dependencies,
  { clock, inbox, identityIssuer, fakeApple, calendarFakes }: StandIns,
): Router {
  const router = Router();
  const sendTime = (response: Response): Response =>
    response.json({ now: clock.isFrozen() ? toInstant(clock.now()) : null });

  router.post('/dev/sessions', async (request, response) => {
    response.json(await createDevSession(dependencies, parseInput(sessionSchema, request.body)));
  });

  router.get('/dev/clock', (_request, response) => sendTime(response));

  router.put('/dev/clock', async (request, response) => {
    clock.setTime(parseInput(clockSchema, request.body).now);
    await runPeriodicJobs(dependencies);
    sendTime(response);
  });

  router.get('/dev/inbox', async (_request, response) => {
    response.json(await inbox.listMessages());
  });

  router.get(KEY_SET_PATH, async (_request, response) => {
    response.json(await identityIssuer.getKeySet());
  });

  router.post('/dev/identity-tokens', async (request, response) => {
    const { provider, ...claims } = parseInput(identityTokenSchema, request.body);
    const identityToken = await identityIssuer.signToken(provider, claims);
    const authorizationCode = provider === 'apple' ? fakeApple.issueCode(identityToken) : undefined;
    response.json({ identityToken, authorizationCode });
  });

  return router.use(
    fakeApple.router,
    createProviderControlRouter(dependencies.database, calendarFakes),
  );
}
