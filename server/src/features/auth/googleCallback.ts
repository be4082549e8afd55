import express, { type RequestHandler } from 'express';

import type { Config } from '../../config.ts';
import { renderNoticePage } from '../../html/renderPage.ts';
import { bindAppLink } from './bindAppLink.ts';

const RELAYED_FIELDS = ['id_token', 'state', 'error'];

/**
 * Google does not redirect to an app's scheme on Android, so it posts its result here and the
 * browser is sent on to the app. iOS hands an https address only to the app that its host lists
 * under `webcredentials`. The fields go in the fragment, which reaches no server's log.
 */
export function relayGoogleCallback(config: Config): RequestHandler[] {
  const redirectToApp: RequestHandler = (request, response) => {
    const form = request.body as Record<string, unknown>;
    const fragment = new URLSearchParams();
    for (const name of RELAYED_FIELDS) {
      const value = form[name];
      if (typeof value === 'string') fragment.set(name, value);
    }
    const path = `google-sign-in#${fragment.toString()}`;
    response.redirect(303, bindAppLink(config, request, path) ?? `${config.publicUrl}/${path}`);
  };
  return [express.urlencoded({ limit: '16kb' }), redirectToApp];
}

/** Loads only when no app took the redirect. */
export const serveGoogleReturnPage: RequestHandler = (_request, response) => {
  const paragraphs = ['Update Daylark and try again, or sign in there with your e-mail address.'];
  response.send(
    renderNoticePage({ heading: 'Not signed in yet', paragraphs }, { pose: 'sleeping' }),
  );
};
