import type { CalendarAccount, CalendarProvider } from '@daylark/core';
import type { DevicePlatform } from '@Types/services';

export const PROVIDER_NAMES: Record<CalendarProvider, string> = {
  google: 'Google',
  outlook: 'Outlook',
  device: 'This phone',
};

export const DEVICE_NAMES: Record<DevicePlatform, string> = {
  ios: 'iPhone',
  android: 'Android phone',
};

/** `Outlook`, or a phone's own name. */
export function formatAccountSource({ provider, name }: CalendarAccount): string {
  return provider === 'device' ? `“${name}”` : PROVIDER_NAMES[provider];
}

export const CALENDAR_ACCOUNTS_TEXT = {
  title: 'Calendars',
  syncNow: 'Sync now',
  offline: 'You’re offline. Syncing and connecting need a connection.',
  empty: {
    title: 'Free should mean free',
    text: 'Connect your calendars, and Daylark never plans or offers a time that’s taken.',
  },
  add: {
    title: 'Add calendars',
    formatLabel: (name: string) => `Connect ${name}`,
    formatConnectedLabel: (name: string) => `${name} is connected`,
    connect: 'Connect',
    connecting: 'Connecting…',
    addAnother: 'Add another',
    connected: 'Connected',
    freeLimit: 'Daylark Free includes one account. Pro connects them all.',
    cancelled: 'Nothing was connected.',
    failed: 'The calendar wasn’t connected. Try again, and allow calendar access when asked.',
    samePhoneTitle: 'Another phone is connected',
    formatReplace: (name: string) => `Replace “${name}”`,
    replaceHint: 'After a reinstall, or on a new phone',
    addPhone: 'Keep both phones',
    addPhoneHint: 'Each one syncs its own calendars',
  },
  consent: {
    title: 'Use this phone’s calendars?',
    text: 'Daylark copies the titles, times and places of your events to your account, so your morning plan and booking links work around them. Notes and guest lists stay on your phone. Disconnect at any time to remove the copies.',
    confirmLabel: 'Allow and continue',
    cancelLabel: 'Not now',
  },
  permission: {
    denied:
      'Calendar access is off, so this phone’s calendars are hidden. Their last known times stay busy.',
    allow: 'Allow calendar access',
    prompt: {
      title: 'Calendar access is off',
      text: 'Daylark can’t see this phone’s calendars. Give it full calendar access in Settings, then come back.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    },
  },
  defaultCalendar: {
    label: 'Default calendar',
    hint: 'New events and plans go to',
    formatOffer: (name: string) =>
      `Save new events and the blocks you approve to “${name}”? You’ll see them wherever you use that calendar.`,
    accept: 'Make it the default',
    decline: 'Keep them in Daylark',
  },
  builtIn: { title: 'Built in', subtitle: 'Kept only in Daylark' },
  otherPhone: 'Another phone',
  columns: { visible: 'Show', busy: 'Counts as busy' },
  calendar: {
    formatVisibleLabel: (name: string) => `Show ${name}`,
    formatBusyLabel: (name: string) => `${name} counts as busy`,
    isDefault: 'Default',
    readOnly: 'Read-only',
    hiddenButBusy: 'Hidden, still busy',
    switchedOff: 'Off',
    problems: {
      hidden: 'Not syncing. Show and sync it in your phone’s calendar app.',
      failed: 'Couldn’t sync this calendar.',
    },
    none: 'No calendars here yet.',
  },
  status: {
    syncing: 'Syncing…',
    neverSynced: 'Not synced yet',
    formatSynced: (age: string) => `Synced ${age}`,
    formatLastSynced: (age: string) => `Last synced ${age}`,
    error: 'Can’t sync right now. Daylark keeps trying.',
    otherPhone: 'Syncs when Daylark opens on that phone.',
    takeOver: 'Use this phone',
    retry: 'Try again',
  },
  stale: {
    formatBanner: (account: CalendarAccount, age: string | null) =>
      `Calendars on ${formatAccountSource(account)} ${age ? `last synced ${age}` : 'haven’t synced yet'}. Your free time may be out of date.`,
    action: 'Review',
  },
  formatHiddenBusyTime: (duration: string) =>
    `${duration} of today is busy with events that are hidden.`,
  reconnect: {
    action: 'Reconnect',
    formatBanner: (name: string) => `${name} needs reconnecting. New events may be missing.`,
  },
  disconnect: {
    action: 'Disconnect',
    formatLabel: (name: string) => `Disconnect ${name}`,
    title: 'Disconnect this account?',
    formatText: (name: string) =>
      `Events from ${name} leave Daylark and stop counting as busy. Nothing is deleted from the calendars themselves.`,
    formatUndelivered: (count: number) =>
      `Your changes to ${count === 1 ? '1 event' : `${count} events`} haven’t reached this account yet, and won’t while it’s disconnected.`,
    formatDone: (name: string) => `${name} is disconnected`,
  },
  writes: {
    formatFailed: (title: string, calendar: string) => `Couldn’t save “${title}” to ${calendar}.`,
    formatRemaining: (count: number) => (count > 0 ? ` (${count} more)` : ''),
    review: 'Review',
    sheetTitle: 'This change didn’t arrive',
    retry: 'Retry',
    discard: 'Discard my change',
  },
};
