import { getBusyIntervals, toDeletion, toUpsert } from '@daylark/core';
import { expect, test } from 'vitest';

import { createRecordDraft } from '../../../mobile/app/Store/recordDraft';
import { CALENDAR_ID, createRecords } from '../../../mobile/test/records';

const DAY = { start: Date.parse('2027-05-11T00:00Z'), end: Date.parse('2027-05-12T00:00Z') };

function createEventChange(id: string, hour: number) {
  const [start, end] = ['00', '30'].map((minute) => `2027-05-11T${hour}:${minute}:00.000Z`);
  return toUpsert('event', { id, calendarId: CALENDAR_ID, start, end, allDay: false, busy: true });
}

test('memoized queries see each step of a draft, and the base records do not change', () => {
  const baseRecords = createRecords({}, []);
  const draft = createRecordDraft(baseRecords);
  const steps = [createEventChange('a', 10), createEventChange('b', 12), toDeletion('event', 'a')];

  const busyCounts = steps.map((change) => {
    draft.applyChanges([change]);
    return getBusyIntervals(draft.getView(), DAY).length;
  });
  expect(busyCounts).toEqual([1, 2, 1]);
  expect([...draft.toRecordSet().event.keys()]).toEqual(['b']);
  expect(baseRecords.event.size).toBe(0);
});
