import type { OAuthProviderName } from '@daylark/server/src/adapters/calendarProviders.ts';
import type { Database } from '@daylark/server/src/db/database.ts';

import type { AccountSnapshot } from './fakeAccount.ts';
import type { CalendarFakes } from './fakeProvider.ts';

type SnapshotRow = { provider: OAuthProviderName; email: string; snapshot: AccountSnapshot };

/** In a schema of its own, apart from the tables that the migrations define. */
const TABLE_NAME = 'dev.provider_accounts';

/** Stores the fakes' accounts, so that grants and events survive a restart of the dev server. */
export async function saveSnapshots({ $client }: Database, fakes: CalendarFakes): Promise<void> {
  const accounts = Object.values(fakes).flatMap((provider) => provider.listAccounts());
  if (accounts.length === 0) return;
  await $client.query(`
    create schema if not exists dev;
    create table if not exists ${TABLE_NAME} (provider text, email text, snapshot json)`);
  await $client.query(
    `insert into ${TABLE_NAME} select * from unnest($1::text[], $2::text[], $3::json[])`,
    [
      accounts.map((account) => account.provider),
      accounts.map((account) => account.email),
      accounts.map((account) => JSON.stringify(account.createSnapshot())),
    ],
  );
}

/**
 * Loads and deletes the stored accounts. After a crash there is then no outdated snapshot, which
 * would make recent events look deleted: the tokens are unknown and the app asks to reconnect.
 */
export async function restoreSnapshots({ $client }: Database, fakes: CalendarFakes): Promise<void> {
  const table = await $client.query('select 1 where to_regclass($1) is not null', [TABLE_NAME]);
  if (table.rowCount === 0) return;
  const { rows } = await $client.query<SnapshotRow>(`delete from ${TABLE_NAME} returning *`);
  for (const { provider, email, snapshot } of rows) {
    fakes[provider].createAccount({ email }).restoreSnapshot(snapshot);
  }
}
