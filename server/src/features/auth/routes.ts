import {
  createEnumSchema,
  createObjectSchema,
  createTextSchema,
  emailSchema,
  parseInput,
  shortCodeSchema,
} from '@daylark/core';
import { Router } from 'express';

import { IDENTITY_PROVIDER_NAMES } from '../../adapters/identity.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getSession } from '../../http/authentication.ts';
import { encodeEmailDomain } from '../../http/encodeEmailDomain.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import { getMailboxKey, getNetworkKey } from '../../http/rateLimitKeys.ts';
import { createAppAssociationRouter } from './appAssociation.ts';
import { relayGoogleCallback, serveGoogleReturnPage } from './googleCallback.ts';
import { issueNonce, signInWithIdentityToken } from './identitySignIn.ts';
import { redeemMagicLink, redeemShortCode, requestMagicLink } from './magicLinks.ts';
import { deleteSession, refreshSession, type SessionGrant } from './sessions.ts';
import { serveSignInPage } from './signInPage.ts';

const MAX_CREDENTIAL_LENGTH = 8192;
const MIN_VERIFIER_LENGTH = 32;

// One IP address can be a whole campus, so its limits are the wider ones.
const LINKS_PER_EMAIL = { name: 'magic-link-email', maxRequests: 5, windowMin: 15 };
const LINKS_PER_IP = { name: 'magic-link-ip', maxRequests: 60, windowMin: 15 };
const SIGN_INS_PER_IP = { name: 'sign-in-ip', maxRequests: 200, windowMin: 15 };
const REFRESHES_PER_USER = { name: 'refresh-user', maxRequests: 60, windowMin: 15 };

const credentialSchema = createTextSchema(MAX_CREDENTIAL_LENGTH).required('This can’t be empty.');
/** A random secret of one installation. No link carries it, so no other app can intercept it. */
const verifierSchema = credentialSchema.min(MIN_VERIFIER_LENGTH);
const asciiEmailSchema = emailSchema.transform((value: unknown) =>
  typeof value === 'string' ? encodeEmailDomain(value) : value,
);
const magicLinkSchema = createObjectSchema({ email: asciiEmailSchema, verifier: verifierSchema });
const nonceSchema = createObjectSchema({ verifier: verifierSchema });
const codeSchema = createObjectSchema({ code: credentialSchema, verifier: verifierSchema });
const typedCodeSchema = createObjectSchema({
  email: asciiEmailSchema,
  shortCode: shortCodeSchema,
  verifier: verifierSchema,
});
const identitySchema = createObjectSchema({
  provider: createEnumSchema(IDENTITY_PROVIDER_NAMES).required(),
  identityToken: credentialSchema,
  authorizationCode: createTextSchema(MAX_CREDENTIAL_LENGTH),
  nonce: credentialSchema,
  verifier: verifierSchema,
});

function redeemCredentials(dependencies: Dependencies, body: object): Promise<SessionGrant> {
  if ('provider' in body) {
    return signInWithIdentityToken(dependencies, parseInput(identitySchema, body));
  }
  return 'shortCode' in body
    ? redeemShortCode(dependencies, parseInput(typedCodeSchema, body))
    : redeemMagicLink(dependencies, parseInput(codeSchema, body));
}

export function createSignInRouter(dependencies: Dependencies): Router {
  const limitLinksByEmail = createRateLimiter(dependencies, LINKS_PER_EMAIL);
  const limitLinksByIp = createRateLimiter(dependencies, LINKS_PER_IP);
  const limitSignInsByIp = createRateLimiter(dependencies, SIGN_INS_PER_IP);
  const router = Router();

  router.post('/v1/auth/magic-links', async (request, response) => {
    const input = parseInput(magicLinkSchema, request.body);
    await limitLinksByIp(getNetworkKey(request));
    await limitLinksByEmail(getMailboxKey(input.email));
    await requestMagicLink(dependencies, input);
    response.status(202).json({});
  });

  router.get('/sign-in', serveSignInPage(dependencies));
  router.use(createAppAssociationRouter(dependencies.config));

  router.post('/v1/auth/nonces', async (request, response) => {
    const { verifier } = parseInput(nonceSchema, request.body);
    await limitSignInsByIp(getNetworkKey(request));
    response.status(201).json({ nonce: await issueNonce(dependencies, verifier) });
  });

  router.post('/v1/auth/google/callback', relayGoogleCallback(dependencies.config));
  router.get('/google-sign-in', serveGoogleReturnPage);

  router.post('/v1/auth/sessions', async (request, response) => {
    await limitSignInsByIp(getNetworkKey(request));
    response.status(201).json(await redeemCredentials(dependencies, request.body as object));
  });

  return router;
}

export function createSessionRouter(dependencies: Dependencies): Router {
  const { clock, database } = dependencies;
  const limitRefreshesByUser = createRateLimiter(dependencies, REFRESHES_PER_USER);
  const router = Router();

  router.post('/v1/auth/sessions/refresh', async (request, response) => {
    const session = getSession(request);
    await limitRefreshesByUser(session.userId);
    response.json(await refreshSession(database, session, clock.now()));
  });

  router.delete('/v1/auth/sessions/current', async (request, response) => {
    await deleteSession(database, getSession(request));
    response.status(204).end();
  });

  return router;
}
