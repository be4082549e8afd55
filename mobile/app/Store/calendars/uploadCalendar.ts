import { type Calendar, computeChecksum, type DeviceEvent, type Interval } from '@daylark/core';

import { type DeviceContext, getNativeCalendar } from './deviceContext';
import { getExternalId, toDeviceEvent } from './deviceEvents';
import { createEventSearch } from './searchEvents';
import { getChecksumKey, loadMarkers, saveMarkers, type WriteMarkers } from './uploadState';

/** In UTF-16 code units of at most 3 bytes each, which keeps a page below the 1 MB body limit. */
const MAX_PAGE_LENGTH = 120_000;

type UploadResult = { missingExternalIds: string[] };

/** Returns one empty page for no events, since only an upload removes the stored ones. */
function splitIntoPages(events: readonly DeviceEvent[]): DeviceEvent[][] {
  let page: DeviceEvent[] = [];
  let pageLength = 0;
  const pages = [page];
  for (const event of events) {
    if (pageLength > MAX_PAGE_LENGTH) {
      page = [];
      pageLength = 0;
      pages.push(page);
    }
    page.push(event);
    pageLength += JSON.stringify(event).length;
  }
  return pages;
}

/** An unlisted event may have left the window or its calendar, or have a new id. */
async function reportMissingEvents(
  context: DeviceContext,
  calendar: Calendar,
  externalIds: readonly string[],
  window: Interval,
): Promise<void> {
  const markers = loadMarkers(context.cacheStorage, calendar.id);
  const searchEvent = createEventSearch(context, window);
  for (const externalId of externalIds) {
    const event =
      (await context.deviceCalendars.findEvent(externalId)) ??
      (await searchEvent(externalId, markers[externalId]));
    const currentCalendar = event
      ? context.calendars.find((candidate) => candidate.externalId === event.calendarId)
      : calendar;
    // An event that became a series is neither deleted nor one of the series' instances.
    if (!currentCalendar || (event?.isRecurring && getExternalId(event) !== externalId)) continue;
    const nativeCalendar = getNativeCalendar(context, currentCalendar.externalId);
    await context.sendRequest('post', 'lookups', {
      calendarId: currentCalendar.id,
      events: event ? [toDeviceEvent(event, nativeCalendar, context.environment)] : [],
      deletedExternalIds: event ? [] : [externalId],
      previousExternalId: externalId,
    });
  }
}

function collectMarkers(events: readonly DeviceEvent[]): WriteMarkers {
  return Object.fromEntries(
    events.flatMap(({ externalId, idempotencyKey }) =>
      idempotencyKey ? [[externalId, idempotencyKey]] : [],
    ),
  );
}

/** Sends nothing if the events equal the last complete upload's. `window` changes once a day. */
export async function uploadCalendar(
  context: DeviceContext,
  calendar: Calendar,
  window: Interval,
): Promise<void> {
  const { deviceCalendars, environment, cacheStorage, sendRequest } = context;
  const nativeCalendar = getNativeCalendar(context, calendar.externalId);
  const events = (await deviceCalendars.listEvents(nativeCalendar.id, window))
    .map((event) => toDeviceEvent(event, nativeCalendar, environment))
    .sort((left, right) => (left.externalId < right.externalId ? -1 : 1));
  const checksumKey = getChecksumKey(calendar.id);
  const checksum = computeChecksum([window, events]);
  if (cacheStorage.getString(checksumKey) === checksum) return;

  // The server can commit this upload without the response arriving.
  cacheStorage.remove(checksumKey);
  const markers = collectMarkers(events);
  saveMarkers(cacheStorage, calendar.id, { ...loadMarkers(cacheStorage, calendar.id), ...markers });
  const upload = { calendarId: calendar.id, uploadId: context.createId(), window };
  const pages = splitIntoPages(events);
  for (const [pageIndex, pageEvents] of pages.entries()) {
    const page = {
      ...upload,
      pageIndex,
      isLastPage: pageIndex === pages.length - 1,
      events: pageEvents,
    };
    const { missingExternalIds } = await sendRequest<UploadResult>('post', 'uploads', page);
    await reportMissingEvents(context, calendar, missingExternalIds, window);
  }
  saveMarkers(cacheStorage, calendar.id, markers);
  cacheStorage.set(checksumKey, checksum);
}
