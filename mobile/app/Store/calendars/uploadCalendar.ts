import { type Calendar, computeChecksum, type DeviceEvent, type Interval } from '@daylark/core';

import { type DeviceContext, getNativeCalendar } from './deviceContext';
import { getExternalId, toDeviceEvent } from './deviceEvents';
import { getChecksumKey } from './uploadChecksums';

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

/** An unlisted event may have left the window or its calendar, so it is looked up by id. */
async function reportMissingEvent(
  context: DeviceContext,
  calendar: Calendar,
  externalId: string,
): Promise<void> {
  const event = await context.deviceCalendars.findEvent(externalId);
  const currentCalendar = event
    ? context.calendars.find((candidate) => candidate.externalId === event.calendarId)
    : calendar;
  if (!currentCalendar || (event && getExternalId(event) !== externalId)) return;
  const nativeCalendar = getNativeCalendar(context, currentCalendar.externalId);
  await context.sendRequest('post', 'lookups', {
    calendarId: currentCalendar.id,
    events: event ? [toDeviceEvent(event, nativeCalendar, context.environment)] : [],
    deletedExternalIds: event ? [] : [externalId],
  });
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
    for (const externalId of missingExternalIds) {
      await reportMissingEvent(context, calendar, externalId);
    }
  }
  cacheStorage.set(checksumKey, checksum);
}
