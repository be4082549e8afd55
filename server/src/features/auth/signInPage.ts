import type { RequestHandler } from 'express';

import type { Dependencies } from '../../dependencies.ts';
import type { Notice } from '../../html/notice.ts';
import { renderNoticePage } from '../../html/renderPage.ts';
import { bindAppLink } from './bindAppLink.ts';
import { isCodeValid, MAGIC_LINK_LIFETIME_MIN } from './magicLinks.ts';

function createValidNotice(url: string | undefined): Notice {
  return {
    heading: 'You’re nearly in',
    paragraphs: ['Go back to Daylark on your phone, and type the code from the e-mail.'],
    action: url ? { label: 'Open Daylark', url } : undefined,
    footnote: 'Nowhere to type it? Update Daylark, then ask for a new e-mail.',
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
  const { config } = dependencies;
  return async (request, response) => {
    const { code } = request.query;
    if (typeof code === 'string' && (await isCodeValid(dependencies, code))) {
      const url = bindAppLink(config, request, `sign-in?code=${encodeURIComponent(code)}`);
      response.send(renderNoticePage(createValidNotice(url)));
    } else {
      response.status(410).send(renderNoticePage(createExpiredNotice(config.appUrl)));
    }
  };
}
