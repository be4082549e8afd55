import express, { type RequestHandler } from 'express';

import type { Config } from '../../config.ts';

const RELAYED_FIELDS = ['id_token', 'state', 'error'];

/**
 * Google does not redirect to an app's scheme on Android, so it posts its result here and the
 * browser is sent on to the app. The token signs in only together with the app's verifier.
 */
export function relayGoogleCallback({ appUrl }: Config): RequestHandler[] {
  const redirectToApp: RequestHandler = (request, response) => {
    const form = request.body as Record<string, unknown>;
    const fragment = new URLSearchParams();
    for (const name of RELAYED_FIELDS) {
      const value = form[name];
      if (typeof value === 'string') fragment.set(name, value);
    }
    response.redirect(303, `${appUrl}google-sign-in#${fragment.toString()}`);
  };
  return [express.urlencoded({ limit: '16kb' }), redirectToApp];
}
