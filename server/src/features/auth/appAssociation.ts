import { Router } from 'express';

import type { Config } from '../../config.ts';

/** The files by which iOS and Android verify that the app may open this origin's sign-in links. */
export function createAppAssociationRouter(config: Config): Router {
  const { appleClientIds, appleSigningKey, androidPackageName, androidFingerprints } = config;
  const appIds = appleClientIds.map((bundleId) => `${appleSigningKey?.teamId}.${bundleId}`);
  const appleDetails = appIds.map((id) => ({ appIDs: [id], components: [{ '/': '/sign-in' }] }));
  const androidStatements = androidFingerprints.map((fingerprint) => ({
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: androidPackageName,
      sha256_cert_fingerprints: [fingerprint],
    },
  }));

  return Router()
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({ applinks: { details: appleDetails }, webcredentials: { apps: appIds } });
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      response.json(androidStatements);
    });
}
