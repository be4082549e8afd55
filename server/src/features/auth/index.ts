import type { Feature } from '../feature.ts';
import { SEND_MAGIC_LINK_JOB, sendMagicLink } from './magicLinks.ts';
import { createSessionRouter, createSignInRouter } from './routes.ts';

export const authFeature: Feature = {
  createPublicRouter: createSignInRouter,
  createPrivateRouter: createSessionRouter,
  createJobs: (dependencies) => ({
    [SEND_MAGIC_LINK_JOB]: (payload) =>
      sendMagicLink(dependencies, (payload as { email: string }).email),
  }),
};
