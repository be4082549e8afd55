import { randomUUID } from 'node:crypto';

import {
  applyChanges,
  type ChangePage,
  type DailyPlan,
  type Edit,
  type EditEntity,
  type EditFields,
  type EditType,
  EMPTY_RECORD_SET,
  type EntityMap,
  type EntityName,
  type LocalDate,
  type RecordSet,
  toHttpRequest,
} from '@daylark/core';

import { createHttpClient } from './httpClient.ts';

export type AccountGrant = { email: string; token: string; expiresAt: string; userId: string };

export type TestAccount = ReturnType<typeof createTestAccount>;

/** Acts for one user through the HTTP API, as a second phone would. */
export function createTestAccount(apiUrl: string, { email, ...session }: AccountGrant) {
  const client = createHttpClient(apiUrl, session.token);

  function submitEdit<Type extends EditType>(
    type: Type,
    fields: EditFields<Type>,
    id: string = randomUUID(),
  ) {
    const { method, path, body } = toHttpRequest({ type, id, fields } as Edit);
    return client.fetchJson<EntityMap[EditEntity<Type>]>(method, path, body);
  }

  async function getRecords(): Promise<RecordSet> {
    let records = EMPTY_RECORD_SET;
    let page: ChangePage | undefined;
    do {
      const query = page ? `?cursor=${encodeURIComponent(page.cursor)}` : '';
      page = await client.fetchJson<ChangePage>('GET', `/v1/changes${query}`);
      records = applyChanges(records, page.changes);
    } while (page.hasMore);
    return records;
  }

  return {
    ...client,
    email,
    session,
    userId: session.userId,
    submitEdit,
    getRecords,
    async listRecords<Entity extends EntityName>(entity: Entity): Promise<EntityMap[Entity][]> {
      return [...(await getRecords())[entity].values()];
    },
    updateUser: (fields: EditFields<'updateUser'>) =>
      submitEdit('updateUser', fields, session.userId),
    createEvent: (fields: EditFields<'createEvent'>) => submitEdit('createEvent', fields),
    createTask: (fields: EditFields<'createTask'>) => submitEdit('createTask', fields),
    createGoal: (fields: EditFields<'createGoal'>) => submitEdit('createGoal', fields),
    draftPlan: (date: LocalDate) => client.fetchJson<DailyPlan>('POST', '/v1/plans', { date }),
  };
}
