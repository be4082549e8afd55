import { type SQL, sql } from 'drizzle-orm';

import type { Queryable } from './database.ts';

/** Bounds the memory of a batch, and the time for which handling it blocks the event loop. */
const BATCH_SIZE = 200;

/** Yields the rows of `query` as JSON texts, through a cursor. `db` must be a transaction. */
export async function* readBatches(db: Queryable, query: SQL): AsyncGenerator<string[]> {
  await db.execute(sql`
    declare batches no scroll cursor for select to_json(batch_row)::text as json from (${query}) batch_row`);
  for (;;) {
    const { rows } = await db.execute<{ json: string }>(
      sql.raw(`fetch ${BATCH_SIZE} from batches`),
    );
    if (rows.length > 0) yield rows.map(({ json }) => json);
    if (rows.length < BATCH_SIZE) break;
  }
  await db.execute(sql`close batches`);
}
