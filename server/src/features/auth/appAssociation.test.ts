import { afterAll, test } from 'vitest';

import { createTestServer } from '../../../test/createTestServer.ts';

const FINGERPRINT = Array(32).fill('A1').join(':');

const server = await createTestServer({
  settings: { ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT },
});
afterAll(server.stop);

test('iOS may open only the sign-in path in the app', async () => {
  await server.client
    .get('/.well-known/apple-app-site-association')
    .expect('Content-Type', /^application\/json/)
    .expect(200, {
      applinks: {
        details: [{ appIDs: ['DEVTEAM123.daylark-dev'], components: [{ '/': '/sign-in' }] }],
      },
      webcredentials: { apps: ['DEVTEAM123.daylark-dev'] },
    });
});

test('Android gets the package name and its certificate', async () => {
  await server.client.get('/.well-known/assetlinks.json').expect(200, [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.daylark',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
