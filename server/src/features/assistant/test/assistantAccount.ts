import type { AssistantDraft, User } from '@daylark/core';

import type { TestServer } from '../../../../test/createTestServer.ts';
import { createPlanAccount } from '../../planning/test/planAccount.ts';

export const DRAFTS_PATH = '/v1/assistant/drafts';

export async function createAssistantAccount(server: TestServer, profile?: Partial<User>) {
  const account = await createPlanAccount(server, { clockFormat: '24h', ...profile });
  const postDraft = (body: object) => account.client.post(DRAFTS_PATH).send(body);
  return {
    ...account,
    postDraft,
    requestDraft: async (text: string) =>
      (await postDraft({ text }).expect(201)).body as AssistantDraft,
    answerDraft: async ({ id }: AssistantDraft, answer: { text: string } | { choiceId?: string }) =>
      (await postDraft({ draftId: id, ...answer }).expect(200)).body as AssistantDraft,
    getDraft: async ({ id }: AssistantDraft) =>
      (await account.client.get(`${DRAFTS_PATH}/${id}`).expect(200)).body as AssistantDraft,
    confirmDraft: ({ id }: AssistantDraft) => account.client.post(`${DRAFTS_PATH}/${id}/confirm`),
    cancelDraft: ({ id }: AssistantDraft) => account.client.post(`${DRAFTS_PATH}/${id}/cancel`),
    getUsedCount: async () =>
      (await account.client.get('/v1/assistant/usage').expect(200)).body.usedCount,
    /** `start` is `MM-DDTHH:mm` in UTC, and the event lasts one hour. */
    createEvent(title: string, start: string) {
      const startTime = Date.parse(`2027-${start}Z`);
      return account.createRecord('/v1/events', {
        title,
        start: new Date(startTime),
        end: new Date(startTime + 3_600_000),
      });
    },
    /** Each event as `MM-DDTHH:mm title`, in UTC. */
    async describeEvents() {
      const { event } = await account.getRecords();
      return [...event.values()].map(({ start, title }) => `${start.slice(5, 16)} ${title}`).sort();
    },
  };
}
