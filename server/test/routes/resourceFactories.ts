import { randomUUID } from 'node:crypto';

import type { Response } from 'supertest';

import {
  followCallback,
  grantConsent,
} from '../../src/features/calendarSync/test/connectedAccount.ts';
import { importJobs } from '../../src/features/imports/tables.ts';
import type { TestServer, TestUser } from '../createTestServer.ts';
import { createReceipt } from '../receipts.ts';
import { INSTALLATION } from './routeRequests.ts';

type FactoryContext = TestUser & {
  server: TestServer;
  getResource: (name: string) => Promise<string>;
  /** Sends the route's valid request with `fields` merged into its body, and expects success. */
  callRoute: (route: string, fields?: object) => Promise<Response['body']>;
};

type ResourceFactory = (context: FactoryContext) => Promise<string>;

function createRouteFactory(route: string, fields?: object): ResourceFactory {
  return async ({ callRoute }) => (await callRoute(route, fields)).id;
}

/** Each creates a resource for the user, and returns the value by which a request names it. */
export const RESOURCE_FACTORIES: Record<string, ResourceFactory> = {
  user: async ({ userId }) => userId,
  calendar: async ({ getRecords }) => [...(await getRecords()).calendar.keys()][0],
  area: createRouteFactory('POST /v1/areas'),
  secondArea: createRouteFactory('POST /v1/areas'),
  board: createRouteFactory('POST /v1/boards'),
  event: createRouteFactory('POST /v1/events'),
  allDayEvent: createRouteFactory('POST /v1/events', {
    allDay: true,
    start: '2027-06-01',
    end: '2027-06-03',
  }),
  series: createRouteFactory('POST /v1/events', {
    allDay: true,
    start: '2027-06-07',
    end: '2027-06-08',
    recurrence: 'FREQ=DAILY;COUNT=2',
  }),
  goal: createRouteFactory('POST /v1/goals', { boardId: undefined }),
  task: createRouteFactory('POST /v1/tasks', { boardId: undefined, goalId: undefined }),
  block: createRouteFactory('POST /v1/blocks'),
  link: createRouteFactory('POST /v1/booking-links'),
  offer: createRouteFactory('POST /v1/slot-offers'),
  googleAccount: createRouteFactory('POST /v1/calendar-accounts'),
  deviceAccount: createRouteFactory('POST /v1/device-accounts', {
    ...INSTALLATION,
    accountId: undefined,
  }),
  draft: createRouteFactory('POST /v1/assistant/drafts', {
    text: 'Lunch with Sam tomorrow at 1pm',
    draftId: undefined,
  }),
  unansweredDraft: createRouteFactory('POST /v1/assistant/drafts', {
    text: 'Schedule a meeting with Sam',
    draftId: undefined,
  }),
  cursor: async ({ client }) => (await client.get('/v1/changes')).body.cursor,
  slug: async ({ callRoute }) => (await callRoute('POST /v1/booking-links')).slug,
  async plan({ getResource, callRoute }) {
    await getResource('task');
    return (await callRoute('POST /v1/plans')).id;
  },
  async guestToken({ callRoute }) {
    const { confirmationPath } = await callRoute('POST /v1/public/links/:slug/bookings');
    return confirmationPath.split('/').at(-1);
  },
  async booking({ getResource, getRecords }) {
    await getResource('guestToken');
    return [...(await getRecords()).booking.keys()][0];
  },
  async receipt({ callRoute }) {
    const receipt = createReceipt();
    await callRoute('POST /v1/purchases', { receipt });
    return receipt;
  },
  async connectionCode(user) {
    const email = `${randomUUID()}@example.com`;
    return (await followCallback(await grantConsent(user, { provider: 'google', email }))).code;
  },
  deviceCalendar: async ({ callRoute }) =>
    (await callRoute('PUT /v1/device-accounts/:id/calendars')).calendars[0].id,
  async deviceWrite({ callRoute }) {
    await callRoute('POST /v1/events', { calendarId: '$deviceCalendar' });
    return (await callRoute('GET /v1/device-accounts/:id/writes')).writes[0].id;
  },
  async importJob({ server, userId }) {
    const id = randomUUID();
    await server.dependencies.database.insert(importJobs).values({
      id,
      userId,
      fileKey: id,
      fileName: 'Syllabus',
      kind: 'pdf',
      status: 'review',
      pageCount: 1,
      createdAt: '2027-05-11T09:00:00.000Z',
    });
    return id;
  },
};
