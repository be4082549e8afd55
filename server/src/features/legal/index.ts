import { Router } from 'express';

import type { Feature } from '../../dependencies.ts';
import { renderNoticePage } from '../../html/renderPage.ts';
import { renderPrivacyPage } from './privacyPage.ts';

/** The app links to both paths, so an operator changes them without a new build. */
export const legalFeature: Feature = {
  createPublicRouter({ config: { operator } }) {
    const missingTermsNotice = {
      heading: 'No terms published',
      paragraphs: [`This service is run by ${operator.name}. Ask ${operator.email} for its terms.`],
      secondaryAction: { label: 'Privacy', url: '/privacy' },
    };
    return Router()
      .get('/privacy', (_request, response) => {
        response.send(renderPrivacyPage(operator));
      })
      .get('/terms', (_request, response) => {
        if (operator.termsUrl) response.redirect(operator.termsUrl);
        else response.send(renderNoticePage(missingTermsNotice));
      });
  },
};
