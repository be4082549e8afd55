import type { RequestHandler } from 'express';

import type { Dependencies } from '../../dependencies.ts';
import type { Notice } from '../../html/notice.ts';
import { renderNoticePage } from '../../html/renderPage.ts';
import { isCodeValid, MAGIC_LINK_LIFETIME_MIN } from './magicLinks.ts';

function createValidNotice(appUrl: string, code: string): Notice {
  return {
    heading: 'You’re nearly in',
    paragraphs: ['Open the app to finish signing in.'],
    action: { label: 'Open Daylark', url: `${appUrl}sign-in?code=${encodeURIComponent(code)}` },
    footnote: 'Nothing happening? Open the e-mail on the phone where you asked for it.',
  };
}

function createExpiredNotice(appUrl: string): Notice {
  return {
    heading: 'This link has expired',
    paragraphs: [
      `A sign-in link works once, for ${MAGIC_LINK_LIFETIME_MIN} minutes. Ask for a new one in the app.`,
    ],
    action: { label: 'Open Daylark', url: appUrl },
  };
}

/** Only reads the code, because mail scanners open the link before its recipient does. */
export function serveSignInPage(dependencies: Dependencies): RequestHandler {
  const { appUrl } = dependencies.config;
  return async ({ query: { code } }, response) => {
    if (typeof code === 'string' && (await isCodeValid(dependencies, code))) {
      response.send(renderNoticePage(createValidNotice(appUrl, code)));
    } else {
      response.status(410).send(renderNoticePage(createExpiredNotice(appUrl)));
    }
  };
}
