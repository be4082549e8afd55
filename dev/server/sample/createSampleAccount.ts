import { randomInt } from 'node:crypto';

import { ENTITY_NAMES, type User } from '@daylark/core';
import { loadRecords } from '@daylark/server/src/db/records.ts';
import { runUserTransaction } from '@daylark/server/src/db/runUserTransaction.ts';
import type { Dependencies } from '@daylark/server/src/dependencies.ts';
import type { SessionGrant } from '@daylark/server/src/features/auth/sessions.ts';
import { draftPlan } from '@daylark/server/src/features/planning/draftPlan.ts';

import { createDevSession } from '../createDevSession.ts';
import type { CalendarFakes } from '../providers/fakeProvider.ts';
import { SampleContext } from './sampleContext.ts';
import { chooseSampleDay } from './sampleDay.ts';
import { seedBookings } from './seedBookings.ts';
import { seedCalendars } from './seedCalendars.ts';
import { seedLife } from './seedLife.ts';
import { seedOffers } from './seedOffers.ts';

/** Each seeder sees the records of those before it. */
const SEEDERS: ((context: SampleContext) => void)[] = [seedLife, seedOffers, seedBookings];

/** Creates a new account whose week surrounds the current time, and signs in to it. */
export async function createSampleAccount(
  dependencies: Dependencies,
  calendarFakes: CalendarFakes,
  { tier, ...settings }: Pick<User, 'timeZone' | 'clockFormat' | 'tier'>,
): Promise<SessionGrant & { email: string }> {
  const email = `alex.${randomInt(100_000, 1_000_000)}@example.com`;
  const { planDate, workEnd } = chooseSampleDay(dependencies.clock.now(), settings.timeZone);
  // The sample exceeds the free tier's limits, so `tier` applies only after seeding.
  const profile = { ...settings, email, workEnd, name: 'Alex', tier: 'pro' } as const;
  const { userId } = await createDevSession(dependencies, profile);
  await seedCalendars(dependencies, calendarFakes, { ...profile, userId, planDate });

  await runUserTransaction(dependencies, userId, async (tx) => {
    const selection = Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, true as const]));
    const records = await loadRecords(tx.db, userId, selection);
    const context = new SampleContext(records, tx.now, planDate);
    for (const seedRecords of SEEDERS) seedRecords(context);
    await tx.saveChanges(context.changes);
    await draftPlan(tx, planDate);
  });
  return { ...(await createDevSession(dependencies, { email, tier })), email };
}
