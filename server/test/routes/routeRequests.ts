import { computeSeriesChecksum } from '@daylark/core';

/**
 * A valid request for each route. `$task` stands for the id of one of the caller's tasks, and
 * `$new:task` for an unused id where the request creates a task; see `routeAccount.ts`.
 */
export type RouteRequest = {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** Makes the request multipart, with a file in this field. */
  fileField?: string;
};

const SLOT = { start: '2027-05-12T10:00:00.000Z', end: '2027-05-12T10:30:00.000Z' };
const NEXT_SLOT = { start: '2027-05-13T10:00:00.000Z', end: '2027-05-13T10:30:00.000Z' };

const AREA = { name: 'Work', color: '#336699', order: 1 };
const BOARD = { name: 'Errands', areaId: '$area', order: 1 };
const EVENT = {
  title: 'Call',
  calendarId: '$calendar',
  ...NEXT_SLOT,
  allDay: false,
  location: 'Office',
  busy: true,
};
const SERIES = {
  timeZone: 'UTC',
  originDate: '2027-06-07',
  segments: [
    {
      pattern: 'FREQ=DAILY',
      firstDate: '2027-06-07',
      lastDate: '2027-06-08',
      title: 'Call',
      location: 'Office',
      busy: true,
      allDay: true,
      startMin: 0,
      durationMin: 1440,
    },
  ],
  excludedDates: [],
};
const GOAL = {
  title: 'Run',
  boardId: '$board',
  weeklyTargetMin: 120,
  sessionMin: 30,
  windows: ['morning'],
  deadline: '2027-08-01',
  status: 'active',
};
const TASK = {
  title: 'Essay',
  boardId: '$board',
  goalId: '$goal',
  notes: 'Draft',
  due: '2027-05-14',
  startDate: '2027-05-10',
  estimateMin: 30,
  status: 'todo',
};
const LINK = {
  title: 'Intro call',
  calendarId: '$calendar',
  durationMin: 30,
  windowDays: 14,
  bufferMin: 10,
  minNoticeMin: 60,
  maxBookingsPerDay: 8,
  hours: { wed: [{ start: '09:00', end: '17:00' }] },
  active: true,
};
const OFFER = {
  label: 'Sam',
  slots: [SLOT],
  durationMin: 30,
  isJoined: false,
  windows: ['morning'],
  message: 'Would this work?',
  holdUntil: SLOT.end,
};
const USER = {
  name: 'Alex',
  timeZone: 'Asia/Tokyo',
  workStart: '08:00',
  workEnd: '16:00',
  planTime: '07:00',
  clockFormat: '24h',
  workDays: ['sun', 'mon'],
  dayHours: { mon: { start: '09:00', end: '12:00' } },
  breakHours: { start: '12:30', end: '13:00' },
  dailyTaskCapMin: 240,
  planNotificationDays: ['mon'],
};

export const INSTALLATION = { installationId: '7b1f3c52-9d0e-4a6b-8c21-5e4f6a7b8c9d' };
const DEVICE = { params: { id: '$deviceAccount' }, query: INSTALLATION };
const DEVICE_WRITE = { ...DEVICE, params: { ...DEVICE.params, writeId: '$deviceWrite' } };
const DEVICE_CALENDAR = {
  externalId: '1',
  name: 'Home',
  color: null,
  writable: true,
  sourceName: 'iCloud',
};
const DEVICE_EVENT = {
  externalId: '2',
  title: 'Dentist',
  ...SLOT,
  allDay: false,
  location: null,
  busy: true,
  isRecurring: false,
  hasAttendees: false,
  readOnlyReason: null,
  idempotencyKey: null,
};

function listCrudRequests(path: string, resourceName: string, body: object) {
  const params = { id: `$${resourceName}` };
  return {
    [`POST ${path}`]: { body: { id: `$new:${resourceName}`, ...body } },
    [`PATCH ${path}/:id`]: { params, body },
    [`DELETE ${path}/:id`]: { params },
  };
}

export const PRIVATE_REQUESTS: Record<string, RouteRequest> = {
  ...listCrudRequests('/v1/areas', 'area', AREA),
  'DELETE /v1/areas/:id': { params: { id: '$area' }, query: { moveToAreaId: '$secondArea' } },
  ...listCrudRequests('/v1/boards', 'board', BOARD),
  ...listCrudRequests('/v1/events', 'event', EVENT),
  ...listCrudRequests('/v1/goals', 'goal', GOAL),
  ...listCrudRequests('/v1/tasks', 'task', TASK),
  ...listCrudRequests('/v1/booking-links', 'link', LINK),
  ...listCrudRequests('/v1/slot-offers', 'offer', OFFER),
  'POST /v1/slot-offers/:id/accept': {
    params: { id: '$offer' },
    body: { eventId: '$new:event', ...SLOT, title: 'Call', acceptedAt: '2027-05-11T09:00:00Z' },
  },
  'POST /v1/events/:id/resolve-write': { params: { id: '$event' }, body: { action: 'retry' } },
  'POST /v1/event-series/:id/restore': {
    params: { id: '$series' },
    body: { series: SERIES, occurrences: [], baseChecksum: computeSeriesChecksum(SERIES) },
  },
  'POST /v1/events/:id/away': { params: { id: '$allDayEvent' }, body: { isAway: true } },
  'POST /v1/booking-links/:id/cancel-bookings': { params: { id: '$link' } },
  'POST /v1/bookings/:id/cancel': { params: { id: '$booking' } },
  'POST /v1/blocks': {
    body: { id: '$new:block', taskId: '$task', blocks: [{ id: '$new:block', ...SLOT }] },
  },
  'PATCH /v1/blocks/:id': { params: { id: '$block' }, body: { status: 'dismissed' } },
  'PATCH /v1/users/:id': { params: { id: '$user' }, body: USER },
  'PATCH /v1/calendars/:id': {
    params: { id: '$calendar' },
    body: { visible: false, affectsAvailability: true, isDefaultWrite: true },
  },
  'POST /v1/plans': { body: { date: '2027-05-11' } },
  'POST /v1/plans/:id/approve': { params: { id: '$plan' }, body: { revision: undefined } },
  'GET /v1/changes': { query: { cursor: '$cursor' } },
  'POST /v1/auth/sessions/refresh': {},
  'DELETE /v1/auth/sessions/current': {},
  'GET /v1/account/export': {},
  'GET /v1/account/events.ics': {},
  'DELETE /v1/account': {},
  'POST /v1/purchases': { body: { receipt: '$receipt' } },
  'GET /v1/calendar-providers': {},
  'POST /v1/calendar-authorizations': { body: { provider: 'google', accountId: '$googleAccount' } },
  'POST /v1/calendar-accounts': { body: { code: '$connectionCode' } },
  'GET /v1/calendar-accounts/:id/undelivered-events': { params: { id: '$deviceAccount' } },
  'GET /v1/calendar-accounts/:id/busy-events': {
    params: { id: '$googleAccount' },
    query: { start: '2027-05-12T00:00:00Z', end: '2027-05-13T00:00:00Z' },
  },
  'DELETE /v1/calendar-accounts/:id': { params: { id: '$deviceAccount' } },
  'POST /v1/calendar-syncs': {},
  'POST /v1/device-accounts': {
    body: { installationId: '$uuid', name: 'iPhone', accountId: '$deviceAccount' },
  },
  'PUT /v1/device-accounts/:id/status': { ...DEVICE, body: { status: 'active' } },
  'PUT /v1/device-accounts/:id/calendars': { ...DEVICE, body: { calendars: [DEVICE_CALENDAR] } },
  'POST /v1/device-accounts/:id/uploads': {
    ...DEVICE,
    body: {
      calendarId: '$deviceCalendar',
      uploadId: '$uuid',
      pageIndex: 0,
      isLastPage: true,
      window: { start: Date.parse('2027-05-01'), end: Date.parse('2027-06-01') },
      events: [DEVICE_EVENT],
    },
  },
  'POST /v1/device-accounts/:id/lookups': {
    ...DEVICE,
    body: { calendarId: '$deviceCalendar', events: [DEVICE_EVENT], deletedExternalIds: ['3'] },
  },
  'GET /v1/device-accounts/:id/writes': DEVICE,
  'POST /v1/device-accounts/:id/writes/:writeId/check': {
    ...DEVICE_WRITE,
    body: { event: DEVICE_EVENT },
  },
  'POST /v1/device-accounts/:id/writes/:writeId/complete': {
    ...DEVICE_WRITE,
    body: { externalId: '2' },
  },
  'POST /v1/device-accounts/:id/writes/:writeId/fail': DEVICE_WRITE,
  'POST /v1/assistant/drafts': {
    body: { text: 'tomorrow at 3pm', draftId: '$unansweredDraft', choiceId: undefined },
  },
  'GET /v1/assistant/drafts/:id': { params: { id: '$draft' } },
  'POST /v1/assistant/drafts/:id/confirm': { params: { id: '$draft' } },
  'POST /v1/assistant/drafts/:id/cancel': { params: { id: '$draft' } },
  'GET /v1/assistant/usage': {},
  'POST /v1/assistant/transcripts': { fileField: 'audio' },
  'POST /v1/imports': { fileField: 'file', body: { id: '$new:importJob', fileName: 'Syllabus' } },
  'GET /v1/imports': {},
  'GET /v1/imports/:id': { params: { id: '$importJob' } },
  'POST /v1/imports/:id/retry': { params: { id: '$importJob' } },
  'POST /v1/imports/:id/confirm': {
    params: { id: '$importJob' },
    body: {
      boardId: '$board',
      estimates: { quiz: 30 },
      items: [
        { title: 'Quiz', date: '2027-05-25', time: '10:00', type: 'quiz', sourceIndex: null },
      ],
    },
  },
  'DELETE /v1/imports/:id': { params: { id: '$importJob' } },
};

const VERIFIER = 'v'.repeat(32);

const PUBLIC_REQUESTS: Record<string, RouteRequest> = {
  'GET /healthz': {},
  'GET /assets/fonts/regular.ttf': {},
  'GET /assets/fonts/semibold.ttf': {},
  'GET /scripts/booking.js': {},
  'GET /sign-in': { query: { code: 'code' } },
  'GET /google-sign-in': {},
  'GET /privacy': {},
  'GET /terms': {},
  'GET /.well-known/apple-app-site-association': {},
  'GET /.well-known/assetlinks.json': {},
  'POST /v1/auth/magic-links': { body: { email: 'sam@example.com', verifier: VERIFIER } },
  'POST /v1/auth/nonces': { body: { verifier: VERIFIER } },
  'POST /v1/auth/google/callback': { body: { id_token: 'token', state: 'state', error: 'error' } },
  'POST /v1/auth/sessions': {
    body: {
      code: 'code',
      provider: 'apple',
      identityToken: 'token',
      authorizationCode: 'code',
      nonce: 'nonce',
      verifier: VERIFIER,
    },
  },
  'GET /v1/public/calendar-callback': { query: { state: 'state', code: 'code', error: 'error' } },
  'GET /book/:slug': { params: { slug: '$slug' } },
  'GET /v1/public/links/:slug/slots': { params: { slug: '$slug' } },
  'POST /v1/public/links/:slug/bookings': {
    params: { slug: '$slug' },
    body: {
      start: SLOT.start,
      guestName: 'Sam',
      guestEmail: 'sam@example.com',
      timeZone: 'Asia/Tokyo',
      clockFormat: '12h',
    },
  },
  'GET /bookings/:token': { params: { token: '$guestToken' } },
  'GET /bookings/:token/invite.ics': { params: { token: '$guestToken' } },
  'GET /bookings/:token/cancel': { params: { token: '$guestToken' } },
  'POST /bookings/:token/cancel': { params: { token: '$guestToken' } },
};

export const ROUTE_REQUESTS = { ...PRIVATE_REQUESTS, ...PUBLIC_REQUESTS };
