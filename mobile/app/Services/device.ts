import type { Device } from '@Types/services';
import { getCalendars } from 'expo-localization';
import { Linking } from 'react-native';

export const device: Device = {
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getClockFormat: () => (getCalendars()[0].uses24hourClock === false ? '12h' : '24h'),
  openSettings: () => Linking.openSettings(),
};
