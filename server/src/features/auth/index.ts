import type { Feature } from '../../dependencies.ts';
import { REVOKE_APPLE_GRANT_JOB, revokeAppleGrant } from './appleGrants.ts';
import { type MagicLinkRequest, SEND_MAGIC_LINK_JOB, sendMagicLink } from './magicLinks.ts';
import { createSessionRouter, createSignInRouter } from './routes.ts';

export const authFeature: Feature = {
  createPublicRouter: createSignInRouter,
  createPrivateRouter: createSessionRouter,
  createJobs: (dependencies) => ({
    [SEND_MAGIC_LINK_JOB]: (payload) => sendMagicLink(dependencies, payload as MagicLinkRequest),
    [REVOKE_APPLE_GRANT_JOB]: (payload) =>
      revokeAppleGrant(dependencies, (payload as { encryptedGrant: string }).encryptedGrant),
  }),
  jobGroups: { [SEND_MAGIC_LINK_JOB]: 'mail', [REVOKE_APPLE_GRANT_JOB]: 'providers' },
};
