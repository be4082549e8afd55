import { DAY_MS, getBusyIntervals } from '@daylark/core';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';

import { createTestServer } from '../../../../test/createTestServer.ts';
import { runUserTransaction } from '../../../db/runUserTransaction.ts';
import { loadUnavailableTime } from '../loadUnavailableTime.ts';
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

test('reading a table, an id or a time range that was not loaded throws', async () => {
  const { userId } = await server.createUser();

  await runUserTransaction(server.dependencies, userId, async (tx) => {
    const loader = new RecordLoader(tx);
    const day = { start: tx.now, end: tx.now + DAY_MS };
    await loadUnavailableTime(loader, day);

    expect(getBusyIntervals(loader.records, day)).toEqual([]);
    expect(() => getBusyIntervals(loader.records, { ...day, end: day.end + DAY_MS })).toThrow(
      'was not loaded',
    );
    expect(() => [...loader.records.task.values()]).toThrow('records.task was not loaded');
    expect(() => loader.records.goal.get(userId)).toThrow('records.goal was not loaded');
  });
});

test('runWithRecords loads what its callback reads, and ignores errors from missing data', async () => {
  const { userId } = await server.createUser();

  await runUserTransaction(server.dependencies, userId, async (tx) => {
    const execute = vi.spyOn(tx.db, 'execute');
    const areaName = await new RecordLoader(tx).runWithRecords((records) => {
      const [board] = records.board.values();
      return records.area.get(board.areaId).name;
    });

    expect(areaName).toBe('Personal');
    expect(execute).toHaveBeenCalledTimes(2);
  });
});
