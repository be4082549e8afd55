import {
  addDays,
  getWeekday,
  getWeekStart,
  listDates,
  type LocalDate,
  toEpoch,
  toInstant,
  type User,
} from '@daylark/core';
import type { Dependencies } from '@daylark/server/src/dependencies.ts';
import {
  receiveCallback,
  startAuthorization,
} from '@daylark/server/src/features/calendarSync/authorizations.ts';
import { connectAccount } from '@daylark/server/src/features/calendarSync/connectAccount.ts';
import { waitForPolls } from '@daylark/server/src/features/calendarSync/syncSchedule.ts';

import type { FakeAccount } from '../providers/fakeAccount.ts';
import type { CalendarFakes } from '../providers/fakeProvider.ts';
import { submitConsent } from '../providers/submitConsent.ts';
import {
  SAMPLE_CALENDARS,
  type SampleEvent,
  SINGLE_EVENTS,
  WEEKLY_EVENTS,
} from './sampleEvents.ts';

const PAST_DAY_COUNT = 28;
const FUTURE_DAY_COUNT = 42;
const POLL_TIMEOUT_MS = 30_000;
const EMAIL_DOMAINS = { google: 'gmail.example', outlook: 'northwind.example' };

type DatedEvent = SampleEvent & { date: LocalDate; seriesId?: string };

function listDatedEvents(planDate: LocalDate): DatedEvent[] {
  const weekStart = getWeekStart(planDate);
  const dates = listDates(addDays(weekStart, -PAST_DAY_COUNT), PAST_DAY_COUNT + FUTURE_DAY_COUNT);
  const occurrences = dates.flatMap((date) => {
    const weekday = getWeekday(date);
    return WEEKLY_EVENTS[weekday].map((event, index) => ({
      ...event,
      date,
      seriesId: `${weekday}${index}`,
    }));
  });
  return [
    ...occurrences,
    ...SINGLE_EVENTS.map(([dayOffset, event]) => ({
      ...event,
      date: addDays(weekStart, dayOffset),
    })),
  ];
}

function addEvent(account: FakeAccount, calendarId: string, event: DatedEvent): void {
  const { date, title, location, seriesId, times, dayCount = 1 } = event;
  const getInstant = (wallTime: string): string =>
    toInstant(toEpoch(date, wallTime, account.timeZone));
  const timing = times
    ? { start: getInstant(times[0]), end: getInstant(times[1]) }
    : ({ start: date, end: addDays(date, dayCount), showAs: 'free' } as const);
  account.addEvent({ calendarId, title, location, seriesId, ...timing });
}

function fillAccount(account: FakeAccount, events: DatedEvent[]): void {
  for (const [index, fields] of SAMPLE_CALENDARS[account.provider].entries()) {
    if (index === 0) account.updateCalendar(account.primaryCalendarId, fields);
    const calendarId = index === 0 ? account.primaryCalendarId : account.addCalendar(fields).id;
    for (const event of events) {
      if (event.calendar === fields.name) addEvent(account, calendarId, event);
    }
  }
}

async function authorizeAccount(
  dependencies: Dependencies,
  userId: string,
  { provider, email }: FakeAccount,
): Promise<string> {
  const consentUrl = await startAuthorization(dependencies, userId, { provider });
  const { searchParams } = new URL(await submitConsent(consentUrl, { email }));
  const result = await receiveCallback(dependencies, Object.fromEntries(searchParams));
  if ('error' in result) throw new Error(`Authorizing ${email} failed with ${result.error}.`);
  return connectAccount(dependencies, userId, result.code);
}

/** The events are created at the fake providers and arrive by sync, so later polls keep them. */
export async function seedCalendars(
  dependencies: Dependencies,
  calendarFakes: CalendarFakes,
  {
    userId,
    email,
    timeZone,
    planDate,
  }: Pick<User, 'email' | 'timeZone'> & { userId: string; planDate: LocalDate },
): Promise<void> {
  const events = listDatedEvents(planDate);
  const accountIds: string[] = [];
  for (const fake of Object.values(calendarFakes)) {
    const providerEmail = email.replace(/@.*/, `@${EMAIL_DOMAINS[fake.name]}`);
    const account = fake.createAccount({ email: providerEmail, timeZone });
    fillAccount(account, events);
    accountIds.push(await authorizeAccount(dependencies, userId, account));
  }
  if (!(await waitForPolls(dependencies, accountIds, POLL_TIMEOUT_MS))) {
    throw new Error(`The sample calendars did not sync within ${POLL_TIMEOUT_MS} ms.`);
  }
}
