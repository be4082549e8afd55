import type { Database } from '@daylark/server/src/db/database.ts';
import { hashText } from '@daylark/server/src/secrets.ts';

const TIME_ZONE_QUERY = `
  select time_zone from users join calendar_authorizations on user_id = users.id
  where state_hash = $1`;

/** The zone of the user who started the authorization `state`, in which to seed sample events. */
export async function findUserTimeZone(
  { $client }: Database,
  state: string,
): Promise<string | undefined> {
  const { rows } = await $client.query<{ time_zone: string }>(TIME_ZONE_QUERY, [hashText(state)]);
  return rows[0]?.time_zone;
}

/** The provider's ids of the accounts that the user has connected; none for an unknown `userId`. */
export async function listExternalAccountIds(
  { $client }: Database,
  userId: string,
): Promise<string[]> {
  const { rows } = await $client.query<{ external_account_id: string }>(
    'select external_account_id from calendar_accounts where user_id::text = $1',
    [userId],
  );
  return rows.map((row) => row.external_account_id);
}
