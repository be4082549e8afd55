import { afterAll, expect, test, vi } from 'vitest';

import { readClip } from '../../../../test/clips/index.ts';
import { createTestServer } from '../../../test/createTestServer.ts';

const transcribeClip = vi.fn().mockResolvedValue('What is on tomorrow?');
const server = await createTestServer({ overrides: { speechRecognizer: { transcribeClip } } });
afterAll(server.stop);

test('a clip past the daily quota is not transcribed, but a repeated request is answered', async () => {
  const { client } = await server.createUser();
  const sendClip = (path: string, key: string) =>
    client
      .post(`/v1/assistant/${path}`)
      .set('Idempotency-Key', key)
      .attach('audio', readClip('lunch-with-sam'), 'clip.wav');
  for (const key of ['a', 'b', 'c', 'd', 'e']) await sendClip('drafts', key).expect(201);

  await sendClip('drafts', 'f').expect(402);
  await sendClip('transcripts', 'g').expect(402);

  expect(transcribeClip).toHaveBeenCalledTimes(5);
  await sendClip('drafts', 'e').expect(201);
});
