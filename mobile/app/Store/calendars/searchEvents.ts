import type { Interval } from '@daylark/core';

import type { NativeEvent } from '../../Types/services';
import type { DeviceContext } from './deviceContext';
import { getExternalId, parseWriteMarker } from './deviceEvents';

/** Every event in `range` that Daylark's own could have become. It skips an unreadable calendar. */
export async function listWritableEvents(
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
