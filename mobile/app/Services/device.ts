import type { Device } from '@Types/services';
import { getLocaleDateOrder } from '@Utils/getLocaleDateOrder';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

export const device: Device = {
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getClockFormat: () => (getCalendars()[0].uses24hourClock === false ? '12h' : '24h'),
  getDateOrder: () => getLocaleDateOrder(getLocales()[0].languageTag),
  openSettings: () => Linking.openSettings(),
};
