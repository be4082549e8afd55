/** Keys of JSON values in the app's storage. Browser tests write them to localStorage. */
export const STORAGE_KEYS = {
  session: 'dev:session',
  frozenTime: 'dev:frozenTime',
  isOffline: 'dev:isOffline',
  pushPermission: 'dev:pushPermission',
  restartCount: 'dev:restartCount',
  sharePlatform: 'dev:sharePlatform',
  copiedText: 'dev:copiedText',
  syncRequestCount: 'dev:syncRequestCount',
  calendarPlatform: 'dev:calendarPlatform',
  calendarPermission: 'dev:calendarPermission',
  calendarEvents: 'dev:calendarEvents',
  lastCalendarEventId: 'dev:lastCalendarEventId',
} as const;
