import { eq } from 'drizzle-orm';

import { runUserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteOwnedJobs } from '../../jobs/enqueueJob.ts';
import { enqueueAppleRevocations } from '../auth/appleGrants.ts';
import { magicLinks } from '../auth/tables.ts';
import { enqueueFinalCancellations } from '../booking/mail/finalCancellations.ts';
import { revokeProviderGrants } from '../calendarSync/index.ts';
import { users } from '../users/tables.ts';

export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  await revokeProviderGrants(dependencies, userId);
  await runUserTransaction(dependencies, userId, async (tx) => {
    const { db, user } = tx;
    await deleteOwnedJobs(db, [userId, user.email]);
    await enqueueFinalCancellations(dependencies, tx);
    await enqueueAppleRevocations(tx);
    await db.delete(magicLinks).where(eq(magicLinks.email, user.email));
    // Cascades to every table with a `user_id`, sessions included.
    await db.delete(users).where(eq(users.id, userId));
  });
}
