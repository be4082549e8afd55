import { randomUUID } from 'node:crypto';

import type { User } from '@daylark/core';

import type { TestServer } from '../../../../test/createTestServer.ts';

export async function createPlanAccount(server: TestServer, profile?: Partial<User>) {
  const user = await server.createUser(profile);

  async function createRecord(path: string, fields: object) {
    const { body } = await user.client
      .post(path)
      .send({ id: randomUUID(), ...fields })
      .expect(201);
    return body.id as string;
  }

  return {
    ...user,
    createRecord,
    createTask: (title: string, estimateMin: number, due?: string) =>
      createRecord('/v1/tasks', { title, estimateMin, due }),
    draftPlan: async (date?: string) =>
      (await user.client.post('/v1/plans').send({ date }).expect(200)).body,
    approvePlan: (id: string, fields = {}) =>
      user.client.post(`/v1/plans/${id}/approve`).send(fields),
    async listPlans() {
      const { dailyPlan } = await user.getRecords();
      return [...dailyPlan.values()].sort((first, second) => first.date.localeCompare(second.date));
    },
    /** Each block as `HH:mm title status`, with the time in UTC. */
    async describeBlocks() {
      const records = await user.getRecords();
      return [...records.block.values()]
        .map(({ start, taskId, goalId, status }) => {
          const subject = records.task.get(taskId ?? '') ?? records.goal.get(goalId ?? '');
          return `${start.slice(11, 16)} ${subject?.title} ${status}`;
        })
        .sort();
    },
  };
}
