import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';
import supertest from 'supertest';
import { expect, test, vi } from 'vitest';

import { fetchRecords } from '../../../server/test/createTestServer.ts';
import { startServerProcess } from './serverProcess.ts';
import { setNetworkFault, startTestDevice } from './testDevice.ts';

const SEED = 20270511;
const EDIT_COUNT = 1000;
const KILL_STEP_INDEXES = [330, 660];
const CONNECTION_DROP_INTERVAL = 50;
const TIMEOUT_MS = 600_000;

const SLOT = { start: '2027-05-12T10:00:00.000Z', end: '2027-05-12T11:00:00.000Z' };

/** Both devices edit every record, but each its own field, so the result is independent of timing. */
const DEVICE_FIELDS = { Task: ['title', 'notes'], Event: ['title', 'location'] };

/** Records every committed write of a task or event, which exposes an edit that is applied twice. */
const WRITE_LOG_SQL = `
  create table write_log (id uuid);
  create function log_write() returns trigger language plpgsql as
    'begin insert into write_log values (coalesce(new.id, old.id)); return null; end';
  create trigger log_write after insert or update or delete on tasks
    for each row execute function log_write();
  create trigger log_write after insert or update or delete on events
    for each row execute function log_write()`;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  entity: fc.constantFrom('Task', 'Event'),
  action: fc.constantFrom('create', 'create', 'update', 'update', 'update', 'delete'),
  recordIndex: fc.nat(),
  // Null keeps the device's current fault, so that an outage spans several edits.
  fault: fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    {
      weight: 1,
      arbitrary: fc.constantFrom('none', 'none', 'offline', 'lostRequest', 'lostResponse'),
    },
  ),
  restartsApp: fc.nat(19).map((value) => value === 0),
  waitsForSync: fc.boolean(),
  serverFaultDelayMs: fc.nat(15),
});

/** Submits the step's edit, and applies it to `model`, the expected records by id. */
function submitStep(device, model, { deviceIndex, entity, action, recordIndex }, text: string) {
  const candidates = [...model.values()].filter(
    ({ creatorIndex, fields }) =>
      device.getRecords()[entity.toLowerCase()].has(fields.id) &&
      (action === 'update' || creatorIndex === deviceIndex),
  );
  const fields = candidates[recordIndex % candidates.length]?.fields;
  if (action === 'create' || !fields) {
    const newFields = Object.fromEntries(DEVICE_FIELDS[entity].map((name) => [name, text]));
    const id = device.submitEdit(`create${entity}`, {
      ...newFields,
      ...(entity === 'Event' && SLOT),
    });
    model.set(id, { creatorIndex: deviceIndex, fields: { id, ...newFields } });
  } else if (action === 'update') {
    const changedFields = { [DEVICE_FIELDS[entity][deviceIndex]]: text };
    device.submitEdit(`update${entity}`, changedFields, fields.id);
    Object.assign(fields, changedFields);
  } else {
    model.delete(device.submitEdit(`delete${entity}`, {}, fields.id));
  }
}

test(
  '1,000 edits from two devices are each applied once through network, app, server and database faults',
  { timeout: TIMEOUT_MS },
  async () => {
    const server = await startServerProcess();
    await server.database.query(WRITE_LOG_SQL);
    const { body: session } = await supertest(server.url)
      .post('/dev/sessions')
      .send({ email: 'ada@example.com' });
    const devices = [
      await startTestDevice(server, session),
      await startTestDevice(server, session),
    ];
    const model = new Map();

    const steps = fc.sample(stepArbitrary, { seed: SEED, numRuns: EDIT_COUNT, unbiased: true });
    for (const [stepIndex, step] of steps.entries()) {
      const device = devices[step.deviceIndex];
      if (step.fault) setNetworkFault(device, step.fault);
      submitStep(device, model, step, `Step ${stepIndex}`);
      const killsServer = KILL_STEP_INDEXES.includes(stepIndex);
      if (killsServer || stepIndex % CONNECTION_DROP_INTERVAL === 0) {
        // Both devices start sending their queues, so the fault hits requests in flight.
        for (const eachDevice of devices) setNetworkFault(eachDevice, 'none');
        await sleep(step.serverFaultDelayMs);
        await (killsServer ? server.killAndRestart() : server.dropConnections());
      }
      if (step.waitsForSync) await device.requestSync();
      if (step.restartsApp) await device.restart();
    }

    for (const device of devices) setNetworkFault(device, 'none');
    const client = supertest.agent(server.url).auth(session.token, { type: 'bearer' });
    const serverRecords = await vi.waitFor(
      async () => {
        await Promise.all(devices.map((device) => device.requestSync()));
        const records = await fetchRecords(client);
        for (const device of devices) {
          expect(device.getQueue().filter(({ error }) => !error)).toEqual([]);
          expect(device.getRecords()).toEqual(records);
        }
        return records;
      },
      { timeout: 60_000 },
    );

    // A deletion loses to the other device's earlier update, and the event then reports it.
    const storedEvents = [...serverRecords.event].filter(
      ([, { overriddenEdit }]) => overriddenEdit?.operation !== 'delete',
    );
    const storedRecords = new Map([...serverRecords.task, ...storedEvents]);
    expect(storedRecords.size).toBe(model.size);
    for (const [id, { fields }] of model) expect(storedRecords.get(id)).toMatchObject(fields);

    // The only valid refusal is that of an update to a record which the other device deleted.
    const refusedEdits = devices.flatMap((device) => device.getQueue());
    for (const { edit, error } of refusedEdits) {
      expect([edit.type, error.code, model.has(edit.id)]).toEqual([
        expect.stringMatching(/^update/),
        'not_found',
        false,
      ]);
    }
    const { rowCount } = await server.database.query('select from write_log');
    expect(rowCount).toBe(EDIT_COUNT - refusedEdits.length);

    for (const device of devices) {
      device.setConnected(false);
      await device.restart();
      expect(device.getRecords()).toEqual(serverRecords);
    }
  },
);
