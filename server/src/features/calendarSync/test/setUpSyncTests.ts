import { afterAll, afterEach } from 'vitest';

import { createTestServer } from '../../../../test/createTestServer.ts';
import type { ChangeListener } from '../../../db/runUserTransaction.ts';
import { FEATURES } from '../../index.ts';
import { users } from '../../users/tables.ts';

const NOW = '2027-05-11T09:00:00Z';

/** Starts one server for a test file. `deletionOrigins` records the origin of each event deletion. */
export async function setUpSyncTests() {
  const deletionOrigins = new Map<string, string | undefined>();
  const originListener: ChangeListener<'event'> = {
    entity: 'event',
    handleChanges(_tx, transitions, origin) {
      for (const { id, record } of transitions) if (!record) deletionOrigins.set(id, origin);
      return Promise.resolve();
    },
  };
  const features = [...FEATURES, { changeListeners: [originListener] }];
  const server = await createTestServer({
    now: NOW,
    overrides: { features },
    settings: { LOG_LEVEL: 'error' },
  });

  afterEach(async () => {
    await server.dependencies.database.delete(users);
    server.clock.setTime(NOW);
  });
  afterAll(() => server.stop());

  const advanceClock = (durationMs: number) =>
    server.clock.setTime(server.clock.now() + durationMs);
  return { server, deletionOrigins, advanceClock };
}
