import type { ClockFormat } from '@daylark/core';

export type Device = {
  /** An IANA name. */
  getTimeZone: () => string;
  getClockFormat: () => ClockFormat;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
};
