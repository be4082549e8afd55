import { getBusyIntervals, toDeletion, toUpsert } from '@daylark/core';
import { expect, test } from 'vitest';

import {
  buildEvent,
  buildInstantRange,
  buildInterval,
  buildRecords,
} from '../../../core/test/builders.ts';
import { createRecordDraft } from '../../../mobile/app/Store/recordDraft';

const DAY = buildInterval('09:00-17:00');

function createEventChange(id: string, hours: string) {
  return toUpsert('event', buildEvent({ id, ...buildInstantRange(hours) }));
}

test('memoized queries see each step of a draft, and the base records do not change', () => {
  const baseRecords = buildRecords();
  const draft = createRecordDraft(baseRecords);
  const steps = [
    createEventChange('a', '10:00-10:30'),
    createEventChange('b', '12:00-12:30'),
    toDeletion('event', 'a'),
  ];

  const busyCounts = steps.map((change) => {
    draft.applyChanges([change]);
    return getBusyIntervals(draft.getView(), DAY).length;
  });
  expect(busyCounts).toEqual([1, 2, 1]);
  expect([...draft.toRecordSet().event.keys()]).toEqual(['b']);
  expect(baseRecords.event.size).toBe(0);
});
