import { randomUUID } from 'node:crypto';

import {
  AREA_COLORS,
  DEFAULT_BOARD_NAME,
  DEFAULT_WORK_DAYS,
  type RecordChange,
  toInstant,
  toUpsert,
  type User,
  WEEKDAYS,
} from '@daylark/core';
import { eq } from 'drizzle-orm';

import { runUserTransaction, type TransactionDependencies } from '../../db/runUserTransaction.ts';
import { users } from './tables.ts';

const DEFAULT_PROFILE: Omit<User, 'id' | 'email' | 'createdAt'> = {
  name: null,
  // Onboarding replaces the zone and the clock format with the device's.
  timeZone: 'UTC',
  clockFormat: '24h',
  workStart: '09:00',
  workEnd: '17:00',
  workDays: [...DEFAULT_WORK_DAYS],
  dayHours: {},
  breakHours: null,
  awayAnswers: {},
  dateOrder: null,
  planTime: '07:00',
  tier: 'free',
  onboarded: false,
  dailyTaskCapMin: null,
  planNotificationDays: [...WEEKDAYS],
};

function createDefaultRecords(userId: string): RecordChange[] {
  const areaId = randomUUID();
  return [
    toUpsert('calendar', {
      id: randomUUID(),
      accountId: null,
      externalId: null,
      name: 'Daylark',
      color: '#AEBBFF',
      visible: true,
      writable: true,
      isDefaultWrite: true,
      affectsAvailability: true,
    }),
    toUpsert('area', {
      id: areaId,
      userId,
      name: 'Personal',
      color: AREA_COLORS[0],
      icon: 'personal',
      order: 0,
    }),
    toUpsert('board', { id: randomUUID(), areaId, name: DEFAULT_BOARD_NAME, order: 0 }),
  ];
}

/** Returns the id of the user with the normalized address `email`. Safe to call concurrently. */
export function findOrCreateUser(
  dependencies: TransactionDependencies,
  email: string,
): Promise<string> {
  return dependencies.database.transaction(async (database) => {
    const id = randomUUID();
    await database
      .insert(users)
      .values({ ...DEFAULT_PROFILE, id, email, createdAt: toInstant(dependencies.clock.now()) })
      .onConflictDoNothing({ target: users.email });
    const [user] = await database
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, email));
    if (user && user.id !== id) return user.id;
    await runUserTransaction({ ...dependencies, database }, id, (tx) =>
      tx.saveChanges(createDefaultRecords(id)),
    );
    return id;
  });
}
