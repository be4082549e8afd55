import type { Device } from '@Types/services';
import { getLocaleDateOrder } from '@Utils/getLocaleDateOrder';
import { showNotice } from '@Utils/showNotice';

function getLocaleOptions(): Intl.ResolvedDateTimeFormatOptions {
  return new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
}

export const browserDevice: Device = {
  getTimeZone: () => getLocaleOptions().timeZone,
  getClockFormat: () => (getLocaleOptions().hour12 ? '12h' : '24h'),
  getDateOrder: () => getLocaleDateOrder(),
  openSettings() {
    showNotice({
      text: 'A phone opens its settings here. In a browser, use Dev tools.',
      tone: 'info',
    });
    return Promise.resolve();
  },
};
