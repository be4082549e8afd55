import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, toInstant } from '@daylark/core';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { listPendingEdits } from '../../../mobile/app/Store/editQueue';
import {
  createConnectedAccount,
  toUtcRange,
} from '../../../server/src/features/calendarSync/test/connectedAccount.ts';
import { createTestServer } from '../../../server/test/createTestServer.ts';
import { ACTIONS } from './faultActions.ts';
import { setNetworkFault, startTestDevice } from './testDevice.ts';

const STEP_COUNT = 150;
const TIMEOUT_MS = 300_000;

const server = await createTestServer({ settings: { LOG_LEVEL: 'silent' } });
afterAll(server.stop);

/** One of `values` in about one step of `interval`, and otherwise null. */
const createRareArbitrary = (interval: number, ...values) =>
  fc.oneof(
    { weight: interval - 1, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.constantFrom(...values) },
  );

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom(...Object.keys(ACTIONS), 'createTask', 'draftPlan', 'approvePlan'),
  itemIndex: fc.nat(),
  hourOffset: fc.nat(8),
  networkFault: createRareArbitrary(4, 'none', 'none', 'offline', 'lostRequest', 'lostResponse'),
  providerFault: createRareArbitrary(12, 'none', 'none', 'serverError', 'dropResponse'),
  elapsedMin: createRareArbitrary(8, 5, 20, 45, 90),
  restartsApp: createRareArbitrary(20, true),
});

async function createModel(account) {
  await account.commitEdit('createGoal', randomUUID(), { title: 'Run', sessionMin: 30 });
  const { body: link } = await account.sendEdit('createBookingLink', randomUUID(), {
    title: 'Call',
  });
  const meetings = [];
  for (const hour of [13, 14, 15]) {
    const expectedFields = { title: `Meeting ${hour}`, ...toUtcRange(`${hour}:00-${hour}:30`) };
    meetings.push({ ...(await account.importEvent(expectedFields)), expectedFields });
  }
  const linkPath = `/v1/public/links/${link.slug}`;
  return { meetings, linkPath, bookingRequests: [], expectations: [] };
}

async function advanceClock(durationMs: number) {
  server.clock.setTime(server.clock.now() + durationMs);
  await server.runPeriodicJobs();
}

function listDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function describeEvents(events) {
  return events
    .map(({ title, start, end, location }) => [title, start, end, location].join())
    .sort();
}

test.each([
  ['google', 1],
  ['outlook', 2],
])(
  'no change vanishes or doubles through outages of two phones and %s (seed %i)',
  { timeout: TIMEOUT_MS },
  async (provider, seed) => {
    server.clock.setTime('2027-05-11T06:00:00Z');
    const profile = { name: 'Ada', tier: 'pro', workStart: '06:00', workEnd: '22:00' };
    const account = await createConnectedAccount(server, provider, profile);
    const model = await createModel(account);
    const devices = [
      await startTestDevice(server, account),
      await startTestDevice(server, account),
    ];

    const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
    for (const [stepIndex, step] of steps.entries()) {
      const device = devices[step.deviceIndex];
      if (step.elapsedMin) await advanceClock(step.elapsedMin * MINUTE_MS);
      if (step.networkFault) setNetworkFault(device, step.networkFault);
      if (step.providerFault) account.fake.clearFaults();
      if (step.providerFault && step.providerFault !== 'none') {
        account.fake.addFault({ type: step.providerFault });
      }
      const label = `Step ${String(stepIndex).padStart(3, '0')}`;
      await ACTIONS[step.action]({ ...step, label, server, account, device, model });
      await device.requestSync();
      if (step.restartsApp) await device.restart();
    }

    account.fake.clearFaults();
    for (const device of devices) {
      setNetworkFault(device, 'none');
      await device.requestSync();
    }
    await advanceClock(HOUR_MS);
    await account.syncAccount();
    const records = await account.getRecords();
    for (const device of devices) {
      await device.requestSync();
      expect(listPendingEdits(device.getQueue())).toEqual([]);
      expect(device.getRecords()).toEqual(records);
    }

    // What is still queued is shown as refused, or as held up by a refusal.
    const reportedKeys = new Set(
      devices.flatMap((device) => device.getQueue()).map(({ key }) => key),
    );
    const omittedBlocks = devices.flatMap(
      (device) => device.getState().preferences.omittedBlocks ?? [],
    );
    const state = { records, omittedIds: new Set(omittedBlocks.map(({ id }) => id)) };
    const lostEdits = model.expectations.filter(
      ({ key, isSatisfied }) => !reportedKeys.has(key) && !isSatisfied(state),
    );
    expect(lostEdits.map(({ name }) => name)).toEqual([]);
    expect(reportedKeys.size).toBeLessThan(model.expectations.length / 4);
    for (const { id, expectedFields } of model.meetings) {
      expect(records.event.get(id)).toMatchObject(expectedFields);
    }

    const events = [...records.event.values()];
    const providerEvents = account.fake.listEvents().filter(({ isDeleted }) => !isDeleted);
    expect(describeEvents(providerEvents)).toEqual(describeEvents(events));
    expect(events.filter(({ writeStatus }) => writeStatus !== 'synced')).toEqual([]);

    const blocks = [...records.block.values()];
    const nowInstant = toInstant(server.clock.now());
    const upcomingTaskIds = blocks
      .filter(({ status, taskId, end }) => taskId && status === 'approved' && end > nowInstant)
      .map(({ taskId }) => taskId);
    const otherEvents = events.filter(({ id }) => !records.block.get(id)?.eventId);
    expect(listDuplicates(upcomingTaskIds)).toEqual([]);
    expect(listDuplicates(otherEvents.map(({ title }) => title))).toEqual([]);
    expect(records.booking.size).toBe(model.bookingRequests.length);
  },
);
