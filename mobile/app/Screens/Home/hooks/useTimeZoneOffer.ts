import { DAY_MS, getUtcOffsetMin, isTimeZone, WEEK_DAY_COUNT } from '@daylark/core';
import { useKeptTimeZone } from '@Hooks/useKeptTimeZone';
import { useNow } from '@Hooks/useNow';
import { useServices } from '@Hooks/useServices';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useUser } from '@Hooks/useUser';
import { useSyncExternalStore } from 'react';

const COMPARED_WEEK_COUNT = 52;

type TimeZoneOffer = {
  deviceTimeZone: string;
  /** Returns whether the change was saved. */
  acceptOffer: () => boolean;
  declineOffer: () => void;
};

/** Compares offsets, not names: devices report aliases such as `Asia/Calcutta`. */
function haveEqualOffsets(firstZone: string, secondZone: string, now: number): boolean {
  return Array.from(
    { length: COMPARED_WEEK_COUNT },
    (_, weekIndex) => now + weekIndex * WEEK_DAY_COUNT * DAY_MS,
  ).every((time) => getUtcOffsetMin(time, firstZone) === getUtcOffsetMin(time, secondZone));
}

/** Null when the device's zone matches the user's, or the user chose theirs over it. */
export function useTimeZoneOffer(): TimeZoneOffer | null {
  const user = useUser();
  const now = useNow();
  const submitEdit = useSubmitEdit();
  const { clock, device } = useServices();
  // Read again on each return to the foreground, and on each render, so once a minute.
  const deviceTimeZone = useSyncExternalStore(clock.subscribe, device.getTimeZone);
  const { isKept, keepTimeZone } = useKeptTimeZone();

  if (
    isKept(user.timeZone, deviceTimeZone) ||
    !isTimeZone(deviceTimeZone) ||
    haveEqualOffsets(user.timeZone, deviceTimeZone, now)
  ) {
    return null;
  }
  return {
    deviceTimeZone,
    acceptOffer: () =>
      submitEdit({ type: 'updateUser', id: user.id, fields: { timeZone: deviceTimeZone } }),
    declineOffer: () => keepTimeZone(user.timeZone),
  };
}
