import { createRequire } from 'node:module';

import express, { Router } from 'express';

import type { Feature } from '../../dependencies.ts';
import { ASSETS_DIRECTORY } from '../../paths.ts';

const CACHE_CONTROL = 'public, max-age=3600';
const FONT_WEIGHTS = { regular: '400Regular', semibold: '600SemiBold' };

/** Serves the styles, images and fonts of pages and mails. */
export const assetsFeature: Feature = {
  createPublicRouter() {
    const router = Router();
    for (const [name, weight] of Object.entries(FONT_WEIGHTS)) {
      const fontPath = createRequire(import.meta.url).resolve(
        `@expo-google-fonts/familjen-grotesk/${weight}/FamiljenGrotesk_${weight}.ttf`,
      );
      router.get(`/assets/fonts/${name}.ttf`, (_request, response) => {
        // The installation's absolute path may contain a dot directory.
        response.set('Cache-Control', CACHE_CONTROL).sendFile(fontPath, { dotfiles: 'allow' });
      });
    }
    return router.use(
      '/assets',
      express.static(ASSETS_DIRECTORY, {
        setHeaders(response) {
          response.setHeader('Cache-Control', CACHE_CONTROL);
          // Webmail loads the logo from its own origin.
          response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
        },
      }),
    );
  },
};
