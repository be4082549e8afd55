import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@daylark/core';
import { type SQL, sql } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { submitConsent } from '../../../../dev/server/providers/submitConsent.ts';
import {
  createTestServer,
  type TestServer,
  type TestUser,
} from '../../../test/createTestServer.ts';
import { createReceipt } from '../../../test/receipts.ts';
import { runUserTransaction } from '../../db/runUserTransaction.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { hashText } from '../../secrets.ts';
import { providerConnections } from '../calendarSync/tables.ts';
import { listExportedTables } from './exportAccount.ts';

/** Short-lived rows that can precede an account. Every other table counts as user data. */
const TABLES_WITHOUT_USER = ['magic_links', 'nonces', 'rate_limits'];

const SECRET_NAME_PATTERN = /token|secret|hash|password|verifier|credential|encrypted|receipt/;

let server: TestServer;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.stop());

async function selectNames(query: SQL) {
  const { rows } = await server.dependencies.database.execute<{ name: string }>(query);
  return rows.map(({ name }) => name).sort();
}

async function listUserTables() {
  const names = await selectNames(
    sql`select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'users'`,
  );
  return names.filter((name) => !TABLES_WITHOUT_USER.includes(name));
}

/** Searches every column of every table, the job queue's included. */
async function findTablesContaining(text: string) {
  const names = await selectNames(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const queries = names.map(
    (name) =>
      sql`select ${name} as name from ${sql.raw(name)} entry where strpos(entry::text, ${text}) > 0`,
  );
  return selectNames(sql.join(queries, sql` union `));
}

async function connectGoogle({ client }: TestUser) {
  const { body } = await client.post('/v1/calendar-authorizations').send({ provider: 'google' });
  const callbackUrl = await submitConsent(body.url, { email: `${randomUUID()}@gmail.example` });
  const { headers } = await fetch(callbackUrl, { redirect: 'manual' });
  const code = new URL(headers.get('location') ?? '').searchParams.get('code');
  await client.post('/v1/calendar-accounts').send({ code }).expect(201);
}

async function createPopulatedAccount() {
  const { body } = await server.client.post('/dev/sample-accounts').send({}).expect(201);
  const account = { ...server.createClient(body), email: body.email, receipt: createReceipt() };
  const { client, email, receipt, userId } = account;
  const task = { id: randomUUID(), title: 'Deleted task' };
  await client.post('/v1/tasks').set('Idempotency-Key', randomUUID()).send(task).expect(201);
  await client.delete(`/v1/tasks/${task.id}`);
  await client.post('/v1/purchases').send({ receipt }).expect(200);
  await server.client
    .post('/v1/auth/magic-links')
    .send({ email, verifier: randomUUID() })
    .expect(202);
  await connectGoogle(account);
  const jobOptions = { runAt: Date.now() + DAY_MS };
  await enqueueJob(server.dependencies.database, 'waitingJob', { userId }, jobOptions);
  await runUserTransaction(server.dependencies, userId, (tx) =>
    tx.enqueueJob('waitingJob', { email }, jobOptions),
  );
  await server.waitForJobs();
  return account;
}

describe('the export', () => {
  test('has all of the user’s rows in every table, and no other user’s', async () => {
    const { client, userId, email } = await createPopulatedAccount();
    const otherUser = await server.createUser();

    const { body, text } = await client.get('/v1/account/export').expect(200);

    for (const name of await listUserTables()) {
      const rowCount = await server.dependencies.database.$count(
        sql`${sql.identifier(name)}`,
        sql`user_id = ${userId}`,
      );
      expect(body[toCamelCase(name)], name).toHaveLength(rowCount);
    }
    expect(body).toMatchObject({
      exportedAt: '2027-05-11T09:00:00.000Z',
      user: { email, name: 'Alex' },
    });
    expect(body.areas).toContainEqual(expect.objectContaining({ name: 'Work', userId }));
    expect(text).not.toContain(otherUser.userId);
  });

  test('covers a table that is added later', async () => {
    const { client, userId } = await server.createUser();
    const { database } = server.dependencies;
    await database.execute(sql`create table journal_entries (user_id uuid, entry_text text)`);
    onTestFinished(async () => void (await database.execute(sql`drop table journal_entries`)));
    await database.execute(sql`insert into journal_entries values (${userId}, 'Slept well')`);

    const { body } = await client.get('/v1/account/export').expect(200);

    expect(body.journalEntries).toEqual([{ userId, entryText: 'Slept well' }]);
  });

  test('has no binary column and none named like a secret; see excludeFromExport', async () => {
    const binaryPaths = await selectNames(sql`
      select table_name || '.' || column_name as name from information_schema.columns
      where table_schema = 'public' and udt_name in ('bytea', '_bytea')`);

    const leakedPaths = (await listExportedTables(server.dependencies.database)).flatMap(
      ({ tableName, columnNames }) =>
        columnNames
          .filter(
            (name) =>
              SECRET_NAME_PATTERN.test(name) || binaryPaths.includes(`${tableName}.${name}`),
          )
          .map((name) => `${tableName}.${name}`),
    );

    expect(leakedPaths).toEqual([]);
  });

  test('contains no session token, receipt or provider token', async () => {
    const { client, token, receipt } = await createPopulatedAccount();
    const connections = await server.dependencies.database.select().from(providerConnections);
    const secrets = [
      token,
      hashText(token),
      JSON.stringify(receipt),
      ...connections.map(({ encryptedTokens }) => encryptedTokens),
    ];

    const { text } = await client.get('/v1/account/export').expect(200);

    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });
});

describe('deletion', () => {
  test('cascades from the user to every table, also to one that these tests leave empty', async () => {
    const cascadingTables = await selectNames(sql`
      select conrelid::regclass::text as name from pg_constraint
      join pg_attribute on attrelid = conrelid and array[attnum] = conkey
      where confrelid = 'users'::regclass and confdeltype = 'c' and attname = 'user_id' and attnotnull`);

    expect(cascadingTables).toEqual(await listUserTables());
  });

  test('leaves no row with the user’s id or address, and no other user changes', async () => {
    const { client, userId, email } = await createPopulatedAccount();
    const otherUser = await createPopulatedAccount();
    const otherRecords = await otherUser.getRecords();
    const otherTables = await findTablesContaining(otherUser.email);
    expect(await findTablesContaining(email)).toEqual(
      expect.arrayContaining([
        'public.magic_links',
        'public.users',
        expect.stringContaining('jobs'),
      ]),
    );

    await client.delete('/v1/account').expect(204);
    // The guests' cancellation mails name the owner until they are sent.
    await server.waitForJobs();

    expect(await findTablesContaining(userId)).toEqual([]);
    expect(await findTablesContaining(email)).toEqual([]);
    expect(await findTablesContaining(otherUser.email)).toEqual(otherTables);
    expect(await otherUser.getRecords()).toEqual(otherRecords);
  });

  test('ends every session, and the address then starts an empty account', async () => {
    const email = 'two.phones@example.com';
    const [phone, tablet] = [
      await server.createUser({ email }),
      await server.createUser({ email }),
    ];
    await phone.client.post('/v1/tasks').send({ id: randomUUID(), title: 'Essay' }).expect(201);

    await phone.client.delete('/v1/account').expect(204);

    await phone.client.get('/v1/account/export').expect(401);
    await tablet.client.get('/v1/changes').expect(401);
    expect((await (await server.createUser({ email })).getRecords()).task.size).toBe(0);
  });

  test('asks Google to revoke its grant, and completes even if that fails', async () => {
    const user = await server.createUser();
    await connectGoogle(user);
    await server.waitForJobs();
    const { google } = server.dependencies.calendarProviders;
    if (!google) throw new Error('calendarProviders.google is not configured.');
    const revokeGrant = vi.spyOn(google, 'revokeGrant').mockRejectedValueOnce(new Error('Timeout'));

    await user.client.delete('/v1/account').expect(204);

    expect(revokeGrant).toHaveBeenCalledOnce();
    expect(await findTablesContaining(user.userId)).toEqual([]);
  });
});
