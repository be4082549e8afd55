import { describe, expect, it } from 'vitest';

import { buildInterval, buildRecords, buildTask, buildTime } from '../../test/builders.ts';
import { buildSearch, FRIDAY, THURSDAY, WEDNESDAY } from '../../test/slotSearch.ts';
import { listTaskRisks } from '../planning/taskRisks.ts';
import { toLocalDate } from '../time/zones.ts';
import { createCustomRange, listHoldRisks, listSlotDays, preselectSafeSlots } from './index.ts';

const SEARCH = buildSearch({ durationMin: 60 });

function buildReportRecords(estimateMin) {
  const task = buildTask({ estimateMin, startDate: WEDNESDAY, due: WEDNESDAY });
  return { task, records: buildRecords({ task: [task] }) };
}

function listPreselectedDates(records, search = SEARCH) {
  return preselectSafeSlots(records, listSlotDays(records, search), search).map(({ start }) =>
    toLocalDate(start, 'Europe/London'),
  );
}

describe('listHoldRisks', () => {
  it('names the task that no longer fits', () => {
    const { task, records } = buildReportRecords(420);
    expect(listTaskRisks(records, { now: buildTime('09:00') })).toEqual([]);
    expect(listHoldRisks(records, [buildInterval('14:00-17:00', WEDNESDAY)], SEARCH)).toMatchObject(
      [{ taskId: task.id, remainingMin: 420 }],
    );
  });

  it('is empty when the work can move to other free time', () => {
    const { records } = buildReportRecords(120);
    expect(listHoldRisks(records, [buildInterval('14:00-17:00', WEDNESDAY)], SEARCH)).toEqual([]);
  });
});

describe('preselectSafeSlots', () => {
  it('uses a day whose deadline has time to spare', () => {
    const { records } = buildReportRecords(120);
    expect(listPreselectedDates(records)).toEqual([WEDNESDAY, THURSDAY, FRIDAY]);
  });

  it.each([450, 600])('leaves the day to a task of %i minutes', (estimateMin) => {
    const dates = listPreselectedDates(buildReportRecords(estimateMin).records);
    expect(dates).toHaveLength(3);
    expect(dates).not.toContain(WEDNESDAY);
  });

  it('is empty when a deadline needs every searched day', () => {
    const search = buildSearch({ durationMin: 60, range: createCustomRange(WEDNESDAY, 1) });
    expect(listPreselectedDates(buildReportRecords(450).records, search)).toEqual([]);
  });
});
