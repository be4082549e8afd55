import type { ClockFormat, DateOrder } from '@daylark/core';

export type Device = {
  /** An IANA name. */
  getTimeZone: () => string;
  getClockFormat: () => ClockFormat;
  getDateOrder: () => DateOrder;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
};
