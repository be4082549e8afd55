import { DAY_MS, type DeviceWrite, getEventInterval, MASKED_EVENT_TITLE } from '@daylark/core';

import type { NativeEvent } from '../../Types/services';
import {
  type DeviceContext,
  getNativeCalendar,
  runForCalendar,
  type SendDeviceRequest,
} from './deviceContext';
import {
  formatWriteMarker,
  getExternalId,
  toDeviceEvent,
  toNativeChanges,
  toNativeDetails,
} from './deviceEvents';
import { createEventSearch, findListedEvent } from './searchEvents';
import { getChecksumKey, loadMarkers } from './uploadState';

/** How far from its last known time an event is searched for when no lookup by id finds it. */
const SEARCH_MARGIN_MS = 31 * DAY_MS;

export async function fetchWrites(sendRequest: SendDeviceRequest): Promise<DeviceWrite[]> {
  return (await sendRequest<{ writes: DeviceWrite[] }>('get', 'writes')).writes;
}

/** For a create, finds the event of an earlier attempt whose result never reached the server. */
async function findTargetEvent(
  context: DeviceContext,
  write: DeviceWrite,
): Promise<NativeEvent | null> {
  const { deviceCalendars, environment, cacheStorage } = context;
  const { id, externalId, baseEvent, calendarExternalId } = write;
  if (externalId !== null && !baseEvent.isRecurring) {
    const event = await deviceCalendars.findEvent(externalId);
    if (event) return event;
  }
  const { start, end } = getEventInterval(baseEvent, environment.timeZone);
  const range = { start: start - SEARCH_MARGIN_MS, end: end + SEARCH_MARGIN_MS };
  const events = await deviceCalendars.listEvents(calendarExternalId, range);
  if (externalId === null) return findListedEvent(events, null, id);
  // The instances of a series share one marker.
  const marker = baseEvent.isRecurring
    ? undefined
    : loadMarkers(cacheStorage, write.calendarId)[externalId];
  return (
    findListedEvent(events, externalId, marker) ??
    createEventSearch(context, range)(externalId, marker)
  );
}

/** Resolves to the event's external id. `target` is null only for a first attempt at a create. */
async function applyWrite(
  { deviceCalendars, environment }: DeviceContext,
  write: DeviceWrite,
  target: NativeEvent | null,
): Promise<string> {
  const { id, operation, baseEvent, changedFields, calendarExternalId } = write;
  const isMasked =
    (write.isPrivate && environment.platform === 'ios') || target?.title === MASKED_EVENT_TITLE;
  const privacy = {
    ...(write.isPrivate && { isPrivate: true }),
    ...(isMasked && { title: MASKED_EVENT_TITLE }),
  };
  if (!target) {
    const details = {
      ...toNativeDetails(baseEvent, environment),
      ...privacy,
      notes: formatWriteMarker(id),
    };
    return deviceCalendars.createEvent(calendarExternalId, details);
  }
  if (operation === 'delete') await deviceCalendars.deleteEvent(target);
  if (operation === 'update') {
    await deviceCalendars.updateEvent(target, {
      ...toNativeChanges(baseEvent, changedFields, environment),
      ...privacy,
    });
  }
  return getExternalId(target);
}

async function deliverWrite(context: DeviceContext, write: DeviceWrite): Promise<void> {
  const { sendRequest, deviceCalendars, environment } = context;
  const path = `writes/${write.id}`;
  const target = await findTargetEvent(context, write);
  if (write.operation !== 'create') {
    const calendar = getNativeCalendar(context, write.calendarExternalId);
    const event = target && toDeviceEvent(target, calendar, environment);
    const { isPending } = await sendRequest<{ isPending: boolean }>('post', `${path}/check`, {
      event,
    });
    if (!isPending) return;
  }

  const externalId = await applyWrite(context, write, target).catch(async (error: unknown) => {
    // Without permission the write stays pending, to be delivered once permission returns.
    if (!(await deviceCalendars.hasPermission())) throw error;
    return null;
  });
  if (externalId === null) await sendRequest('post', `${path}/fail`, {});
  else await sendRequest('post', `${path}/complete`, { externalId });
}

/** The server lists one write for each event, so the list is read until none can be delivered. */
export async function deliverWrites(context: DeviceContext): Promise<void> {
  const fetchDeliverableWrites = async (): Promise<DeviceWrite[]> =>
    (await fetchWrites(context.sendRequest)).filter(
      ({ calendarId }) => !context.problems[calendarId],
    );
  let writes = await fetchDeliverableWrites();
  while (writes.length > 0) {
    for (const write of writes) {
      context.cacheStorage.remove(getChecksumKey(write.calendarId));
      await runForCalendar(context, write.calendarId, () => deliverWrite(context, write));
    }
    writes = await fetchDeliverableWrites();
  }
}
