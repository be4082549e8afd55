import { describe, expect, it } from 'vitest';

import {
  buildBlock,
  buildEvent,
  buildInstantRange,
  buildInterval,
  buildRecords,
} from '../../test/builders.ts';
import { listBlockConflicts } from './index.ts';

describe('listBlockConflicts', () => {
  function listConflictTitles(hours, { busy = true, status = 'approved' } = {}) {
    const blockTimes = buildInstantRange('10:00-11:00');
    const blockEvent = buildEvent({ title: 'Essay', ...blockTimes });
    const records = buildRecords({
      block: [buildBlock({ ...blockTimes, eventId: blockEvent.id, status })],
      event: [blockEvent, buildEvent({ title: 'Review', busy, ...buildInstantRange(hours) })],
    });
    return listBlockConflicts(records, buildInterval('09:00-17:00')).map(
      ({ blockItem, eventItem }) => [blockItem.title, eventItem.title],
    );
  }

  it('pairs a block with an overlapping event, and not with its own event', () => {
    expect(listConflictTitles('10:45-11:30')).toEqual([['Essay', 'Review']]);
  });

  it('ignores an adjacent event, a free event and a completed block', () => {
    expect(listConflictTitles('11:00-11:30')).toEqual([]);
    expect(listConflictTitles('10:45-11:30', { busy: false })).toEqual([]);
    expect(listConflictTitles('10:45-11:30', { status: 'completed' })).toEqual([]);
  });
});
