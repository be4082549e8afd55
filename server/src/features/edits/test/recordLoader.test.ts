import { sql } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';

import { createTestServer } from '../../../../test/createTestServer.ts';
import { runUserTransaction } from '../../../db/runUserTransaction.ts';
import { RecordLoader } from '../recordLoader.ts';

const server = await createTestServer();
afterAll(server.stop);

test('loads that start together share one statement, and each is scoped to the user', async () => {
  await server.createUser();
  const { userId } = await server.createUser();

  await runUserTransaction(server.dependencies, userId, async (tx) => {
    const execute = vi.spyOn(tx.db, 'execute');
    const loader = new RecordLoader(tx);
    const lists = await Promise.all([
      loader.loadRecords('area', sql`false or true`),
      loader.loadRecords('task'),
      loader.loadRecords('calendar'),
    ]);

    expect(lists).toMatchObject([[{ name: 'Personal', userId }], [], [{ name: 'Daylark' }]]);
    expect(execute).toHaveBeenCalledTimes(1);

    await loader.loadRecords('board');
    const { area, calendar, board } = loader.records;
    expect([area.size, calendar.size, board.size]).toEqual([1, 1, 1]);
    expect(execute).toHaveBeenCalledTimes(2);
  });
});
