import { DAY_MS, type Interval } from '@daylark/core';

import type { NativeEvent } from '../../Types/services';
import type { DeviceContext } from './deviceContext';
import { getExternalId, parseWriteMarker } from './deviceEvents';

/** The longest range that iOS lists in one query. */
const MAX_RANGE_MS = 4 * 365 * DAY_MS;

type EventSearch = (externalId: string, marker: string | undefined) => Promise<NativeEvent | null>;

/** Every event in `range` that Daylark's own could have become. It skips an unreadable calendar. */
async function listWritableEvents(
  { deviceCalendars, nativeCalendars }: DeviceContext,
  range: Interval,
): Promise<NativeEvent[]> {
  const listings = nativeCalendars
    .filter(({ allowsModifications }) => allowsModifications)
    .map(({ id }) =>
      deviceCalendars.listEvents(id, range).catch(async (error: unknown) => {
        if (!(await deviceCalendars.hasPermission())) throw error;
        return [];
      }),
    );
  return (await Promise.all(listings)).flat();
}

/** A move or a full sync can replace an event's id, but keeps the marker in its notes. */
export function findListedEvent(
  events: readonly NativeEvent[],
  externalId: string | null,
  marker: string | undefined,
): NativeEvent | null {
  return (
    events.find((event) => getExternalId(event) === externalId) ??
    events.find((event) => parseWriteMarker(event) === marker) ??
    null
  );
}

/**
 * Searches `range` of every writable calendar. On iOS, where `findEvent` may miss, it goes on to the
 * years after and before `range`. Each range is listed at most once.
 */
export function createEventSearch(context: DeviceContext, range: Interval): EventSearch {
  const outerRanges = [
    { start: range.end, end: range.end + MAX_RANGE_MS },
    { start: range.start - MAX_RANGE_MS, end: range.start },
  ];
  const ranges = context.environment.platform === 'ios' ? [range, ...outerRanges] : [range];
  const listings: NativeEvent[][] = [];
  return async (externalId, marker) => {
    for (const [index, searchRange] of ranges.entries()) {
      const events = (listings[index] ??= await listWritableEvents(context, searchRange));
      const event = findListedEvent(events, externalId, marker);
      if (event) return event;
    }
    return null;
  };
}
