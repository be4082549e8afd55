import { randomUUID } from 'node:crypto';

import { draftPlanForDate, getUser, toInstant, toInstantRange, toUpsert } from '@daylark/core';

import type { SampleContext } from './sampleContext.ts';

export function seedPlan(context: SampleContext): void {
  const { records, now, planDate: date } = context;
  const userId = getUser(records).id;
  const planId = randomUUID();
  context.addChanges([
    toUpsert('dailyPlan', {
      id: planId,
      userId,
      date,
      status: 'draft',
      revision: 1,
      generatedAt: toInstant(now),
      announcedAt: null,
    }),
    ...draftPlanForDate(records, { now, date }).blocks.map(
      ({ taskId = null, goalId = null, ...interval }) =>
        toUpsert('block', {
          id: randomUUID(),
          userId,
          planId,
          taskId,
          goalId,
          eventId: null,
          status: 'proposed',
          ...toInstantRange(interval),
        }),
    ),
  ]);
}
