import { expect, onTestFinished, test } from 'vitest';

import { createTestServer } from '../../../test/createTestServer.ts';

async function startServer(settings) {
  const server = await createTestServer({ settings });
  onTestFinished(server.stop);
  return server.client;
}

test('the privacy page names the operator as text, and /terms leads to the operator’s', async () => {
  const client = await startServer({
    OPERATOR_NAME: 'Hill & <Dale> Ltd',
    OPERATOR_EMAIL: 'data@example.com',
    TERMS_URL: 'https://example.com/legal/terms',
  });

  const { text } = await client.get('/privacy').expect(200);
  expect(text).toContain('Hill &amp; &lt;Dale&gt; Ltd');
  expect(text).toContain('href="mailto:data@example.com"');
  await client.get('/terms').expect(302).expect('Location', 'https://example.com/legal/terms');
});

test('a deployment without the settings serves both pages with its host and sender', async () => {
  const client = await startServer({ MAIL_FROM: 'Daylark <hello@example.com>' });

  await client.get('/privacy').expect(200, /operator of 127\.0\.0\.1.*mailto:hello@example\.com"/s);
  await client.get('/terms').expect(200, /No terms published/);
});
