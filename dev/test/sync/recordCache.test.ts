import { expect, test, vi } from 'vitest';

import { createRecordCache } from '../../../mobile/app/Store/recordCache';
import { createMemoryStorage } from '../../../mobile/test/memoryServices';
import { listTaskTitles } from './testDevice.ts';

function toTaskChange(id, title) {
  return { entity: 'task', id, record: title && { id, title } };
}

function createFilledCache() {
  const storage = createMemoryStorage();
  const cache = createRecordCache(storage, 'ada');
  const changes = [toTaskChange('id-01', 'One'), toTaskChange('id-02', 'Two')];
  cache.save({ changes, cursor: 'first', isSnapshot: true });
  return { storage, cache };
}

test('a change rewrites only its own bucket', () => {
  const { storage, cache } = createFilledCache();
  const setValue = vi.spyOn(storage, 'set');
  cache.save({ changes: [toTaskChange('id-02', null)], cursor: 'second', isSnapshot: false });
  expect(setValue.mock.calls.map(([key]) => key)).toEqual(['manifest', 'bucket:02', 'manifest']);
  expect(listTaskTitles(cache.load().records)).toEqual(['One']);
});

test.each([
  [0, 'first', ['One', 'Two']],
  [1, 'second', ['Dos', 'Uno']],
  [2, 'second', ['Dos', 'Uno']],
  [3, 'second', ['Dos', 'Uno']],
])(
  'the records match the cursor when the app is killed after %i writes',
  (writeCount, expectedCursor, expectedTitles) => {
    const { storage, cache } = createFilledCache();
    const interruptedStorage = {
      ...storage,
      set: (key, value) => writeCount-- > 0 && storage.set(key, value),
    };
    const changes = [toTaskChange('id-01', 'Uno'), toTaskChange('id-02', 'Dos')];
    createRecordCache(interruptedStorage, 'ada').save({
      changes,
      cursor: 'second',
      isSnapshot: false,
    });

    const { records, cursor } = cache.load();
    expect([cursor, listTaskTitles(records)]).toEqual([expectedCursor, expectedTitles]);
  },
);

test.each([
  ['another format version', 'manifest', '{"formatVersion":0,"userId":"ada","cursor":"first"}'],
  ['another user', 'manifest', '{"formatVersion":1,"userId":"ben","cursor":"first","journal":[]}'],
  ['a corrupt bucket', 'bucket:01', '[{"entity"'],
])('a cache with %s is erased', (_description, key, value) => {
  const { storage, cache } = createFilledCache();
  storage.set(key, value);
  expect(cache.load().cursor).toBeNull();
  expect(storage.getAllKeys()).toEqual([]);
});

test('after a failed write, later changes do not form a partial cache', () => {
  const { storage, cache } = createFilledCache();
  vi.spyOn(storage, 'set').mockImplementationOnce(() => {
    throw new Error('Storage is full');
  });
  cache.save({ changes: [toTaskChange('id-03', 'Three')], cursor: 'second', isSnapshot: false });
  cache.save({ changes: [toTaskChange('id-04', 'Four')], cursor: 'third', isSnapshot: false });
  expect(cache.load().cursor).toBeNull();
});
