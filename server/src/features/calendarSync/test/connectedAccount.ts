import { randomUUID } from 'node:crypto';

import { type Edit, type EditType, toHttpRequest, type User } from '@daylark/core';

import { submitConsent } from '../../../../../dev/server/providers/submitConsent.ts';
import type { TestServer, TestUser } from '../../../../test/createTestServer.ts';
import type { OAuthProviderName } from '../../../adapters/calendarProviders.ts';

type Consent = Parameters<typeof submitConsent>[1];
type AuthorizationInput = Consent & { provider: OAuthProviderName; accountId?: string };

export type ConnectedAccount = Awaited<ReturnType<typeof createConnectedAccount>>;

/** `hours` has the form `10:00-11:00`, in UTC. */
export function toUtcRange(hours: string, date = '2027-05-12') {
  return {
    start: `${date}T${hours.slice(0, 5)}:00.000Z`,
    end: `${date}T${hours.slice(6)}:00.000Z`,
  };
}

/** Returns the callback URL, not yet followed. */
export async function grantConsent(
  user: TestUser,
  { provider, accountId, ...consent }: AuthorizationInput,
) {
  const { body } = await user.client
    .post('/v1/calendar-authorizations')
    .send({ provider, accountId })
    .expect(201);
  return submitConsent(body.url, consent);
}

/** Returns the query of the link that returns to the app. */
export async function followCallback(callbackUrl: string | URL) {
  const { headers } = await fetch(callbackUrl, { redirect: 'manual' });
  return Object.fromEntries(new URL(headers.get('location') ?? '').searchParams);
}

export async function connectProvider(user: TestUser, input: AuthorizationInput) {
  const { code } = await followCallback(await grantConsent(user, input));
  return user.client.post('/v1/calendar-accounts').send({ code });
}

/** A new user whose default calendar is the primary calendar of a new, empty provider account. */
export async function createConnectedAccount(
  server: TestServer,
  provider: OAuthProviderName,
  profile: Partial<User> = {},
) {
  const user = await server.createUser(profile);
  const fake = server.calendarFakes[provider].createAccount({
    email: `${randomUUID()}@example.com`,
  });
  const accountId: string = (await connectProvider(user, { provider, email: fake.email })).body.id;
  await server.waitForJobs();

  async function sendEdit(type: EditType, id: string, fields: object = {}) {
    const { method, path, body } = toHttpRequest({ type, id, fields } as Edit);
    return user.client[method.toLowerCase() as Lowercase<typeof method>](path).send(body);
  }

  /** Also waits for the first attempt of the edit's writes. */
  async function commitEdit(type: EditType, id: string, fields?: object) {
    const { ok, text } = await sendEdit(type, id, fields);
    if (!ok) throw new Error(`${type} failed: ${text}`);
    await server.waitForJobs();
    return id;
  }

  async function findCalendarId(externalId: string | null) {
    const calendars = [...(await user.getRecords()).calendar.values()];
    return calendars.find((calendar) => calendar.externalId === externalId)?.id ?? '';
  }

  async function syncAccount() {
    await user.client.post('/v1/calendar-syncs').expect(200);
    await server.waitForJobs();
  }

  async function listEvents() {
    const events = [...(await user.getRecords()).event.values()];
    return events.sort((first, second) => first.start.localeCompare(second.start));
  }

  const calendarId = await findCalendarId(fake.primaryCalendarId);
  await commitEdit('updateCalendar', calendarId, { isDefaultWrite: true });

  return {
    ...user,
    fake,
    accountId,
    calendarId,
    sendEdit,
    commitEdit,
    findCalendarId,
    syncAccount,
    listEvents,
    getAccount: async () => (await user.getRecords()).calendarAccount.get(accountId),
    listRequests: (operation: string) =>
      fake.requests.filter((request) => request.operation === operation),
    createEvent: (fields: object = {}) =>
      commitEdit('createEvent', randomUUID(), {
        title: 'Lunch',
        ...toUtcRange('12:00-13:00'),
        ...fields,
      }),
    /** Adds an event at the provider and syncs it. */
    async importEvent(fields: Partial<Parameters<typeof fake.addEvent>[0]> = {}) {
      const externalId = fake.addEvent({
        title: 'Review',
        ...toUtcRange('10:00-11:00'),
        ...fields,
      }).id;
      await syncAccount();
      const event = (await listEvents()).find((candidate) => candidate.externalId === externalId);
      return { id: event?.id ?? '', externalId };
    },
    /** Approves a block for a new task, on 12 May from 08:00 to 09:00 UTC. */
    async scheduleBlock() {
      const taskId = await commitEdit('createTask', randomUUID(), { title: 'Write report' });
      const blockId = randomUUID();
      await commitEdit('scheduleBlocks', blockId, {
        taskId,
        blocks: [{ id: blockId, ...toUtcRange('08:00-09:00') }],
      });
      return { taskId, blockId };
    },
    async reconnectAccount() {
      const response = await connectProvider(user, { provider, accountId, email: fake.email });
      await server.waitForJobs();
      return response;
    },
  };
}
