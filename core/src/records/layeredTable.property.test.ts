import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildEvent, buildRecords } from '../../test/builders.ts';
import { applyChanges, listUnsettledEvents, selectByField, toDeletion, toUpsert } from './index.ts';

const STORED_COUNT = 1200;
const IDS = ['0', '1', '2', 'a', 'b'];

/** The title `Gym` marks the events that the queries select. */
function buildTitledEvent(id: string, title: string) {
  return buildEvent({ id, title, writeStatus: title === 'Gym' ? 'pending' : 'synced' });
}

const storedEvents = Array.from({ length: STORED_COUNT }, (_, index) =>
  buildTitledEvent(String(index), index < 2 ? 'Gym' : 'Other'),
);

const changeArbitrary = fc
  .tuple(fc.constantFrom(...IDS), fc.constantFrom('Gym', 'Swim', null))
  .map(([id, title]) =>
    title ? toUpsert('event', buildTitledEvent(id, title)) : toDeletion('event', id),
  );

const stepArbitrary = fc.record({ changes: fc.array(changeArbitrary), isScanned: fc.boolean() });

function expectSameRecords(table, expected) {
  expect(IDS.map((id) => table.get(id))).toEqual(IDS.map((id) => expected.get(id)));
  const expectedIds = IDS.filter((id) => expected.get(id)?.title === 'Gym');
  for (const matches of [selectByField(table, 'title', ['Gym']), listUnsettledEvents(table)]) {
    expect(matches.map(({ id }) => id).sort()).toEqual(expectedIds);
  }
}

it('each version of a large table equals a copied map, before and after a scan', () => {
  fc.assert(
    fc.property(fc.array(stepArbitrary), (steps) => {
      let records = buildRecords({ event: storedEvents });
      let expected = new Map(records.event);
      const versions = steps.map(({ changes, isScanned }) => {
        records = applyChanges(records, changes);
        expected = new Map(expected);
        for (const { id, record } of changes) {
          if (record) expected.set(id, record);
          else expected.delete(id);
        }
        expectSameRecords(records.event, expected);
        if (isScanned) expect([...records.event.values()]).toHaveLength(expected.size);
        return { table: records.event, expected };
      });
      for (const version of versions) expectSameRecords(version.table, version.expected);
    }),
  );
});
