import {
  type CalendarAccount,
  type CalendarProvider,
  formatCount,
  formatDuration,
  HOLD_HOURS,
  type MessageStyle,
  type TaskRisk,
  truncateText,
} from '@daylark/core';
import { formatAge } from '@Utils/formatAge';

const CALENDAR_NAMES: Record<CalendarProvider, string> = {
  google: 'Google Calendar',
  outlook: 'Outlook',
  device: 'Your phone’s calendar',
};

function formatCopyAge(ageMs: number | null): string {
  return ageMs === null ? 'a while ago' : formatAge(ageMs);
}

function formatTimesPhrase(count: number): string {
  return count === 1 ? 'this time' : 'these times';
}

export const SLOT_MESSAGE_TEXT = {
  title: 'Your message',
  preview: 'Preview',
  copy: 'Copy',
  send: 'Send',
  formatSendLabel: (count: number) => ['Send', 'Send this time'][count] ?? `Send these ${count}`,
  noSelection: 'Pick at least one time to send',
  /** `duration` is given for a message with a range, whose lines do not state the length. */
  formatGreeting: (lineCount: number, duration: string | null) =>
    `Would ${duration ? `${duration} in ` : ''}${
      lineCount > 1 ? 'any of these' : `this${duration ? ' window' : ''}`
    } work for you?`,
  styles: {
    standard: 'Standard',
    theirTime: 'Their time',
    casual: 'Casual',
  } satisfies Record<MessageStyle, string>,
  failures: {
    share: 'Couldn’t open the share sheet. Try Copy in Preview.',
    copy: 'Couldn’t copy your message. Try again.',
  },
  hold: {
    title: 'Hold these times',
    subtitle: `Kept out of your plans for ${HOLD_HOURS / 24} weekdays`,
    formatOn: (count: number, expiry: string | null) =>
      `Sending holds ${count === 1 ? 'it' : 'these'} ${expiry ? `until ${expiry}` : 'for you'}`,
    formatOff: (count: number) => `Sending won’t hold ${formatTimesPhrase(count)}`,
  },
  link: {
    title: 'Add a link to pick one',
    hint: 'Their pick goes straight on your calendar',
    proHint: 'Pro',
    offlineHint: 'Left out while you’re offline',
    included: 'With a link to pick one',
    earlier: 'The link you sent before will show these times',
    omitted: 'The link is left out while you’re offline',
    suspended: 'The link takes no bookings until your calendars sync',
    states: {
      earlier: 'The link in your earlier message now books these times.',
      turnOff: 'Turn it off',
      off: 'The link you sent is off, so it takes no bookings.',
      noPro: 'Pro has ended, so the link you sent takes no bookings.',
    },
    guestTitle: 'Meeting',
    formatInvitation: (hasChoice: boolean, url: string) =>
      `${hasChoice ? 'Pick one' : 'Book it'} here:\n${url}`,
    failure: {
      title: 'Send without the link?',
      text: 'Daylark couldn’t set up your link just now. Your times can still go out as text.',
      confirmLabel: 'Leave the link out',
    },
  },
  options: {
    wording: 'Greeting and sign-off',
    greeting: 'Greeting',
    noGreeting: 'No greeting',
    signOff: 'Sign-off',
    noSignOff: 'No sign-off',
    wordingHint: 'Both are saved for your next message.',
    resetWording: 'Reset wording',
    addZone: 'Add their time zone',
    zone: 'Their time zone',
    formatNightWarning: (count: number) => `${formatCount(count, 'time')} at night for them`,
    recipientTime: 'Show their time too',
    style: 'Wording',
  },
  check: {
    running: 'Checking your calendars…',
    formatPassed: (ageMs: number) => `Free in all your calendars, checked ${formatAge(ageMs)}`,
    formatCacheAge: (isOnline: boolean, ageMs: number | null) =>
      `${isOnline ? 'No answer' : 'Offline'} · calendar last checked ${formatCopyAge(ageMs)}`,
    formatUnanswered: ({ provider, name, status }: CalendarAccount, ageMs: number | null) =>
      `${provider === 'device' ? `The calendar on ${name}` : `${CALENDAR_NAMES[provider]} (${name})`} ${
        status === 'needsReauth' ? 'needs reconnecting' : 'didn’t answer'
      } · last checked ${formatCopyAge(ageMs)}`,
    incomplete: 'Couldn’t check everything',
    consequence: 'Anything added since then may clash.',
    sendAnyway: 'Send anyway',
    copyAnyway: 'Copy anyway',
  },
  risk: {
    title: 'A deadline needs this time',
    formatText: (title: string, { remainingMin, availableMin }: TaskRisk, otherCount: number) =>
      `With these times held, “${truncateText(title, 60)}” won’t fit: ${formatDuration(remainingMin)} left, ${formatDuration(availableMin)} free before it’s due.${
        otherCount > 0 ? ` The same goes for ${formatCount(otherCount, 'other task')}.` : ''
      }`,
  },
  problems: {
    formatKept: (count: number) => `Includes ${formatCount(count, 'taken time')} that you kept`,
    formatHint: (count: number) =>
      count === 1
        ? '1 time isn’t free. Swap it in Preview'
        : `${count} times aren’t free. Swap them in Preview`,
    past: 'This time has passed',
    formatConflict: (title: string | undefined) => (title ? `Taken by “${title}”` : 'Now taken'),
    replacement: 'Nearest free time',
    noReplacement: 'No other free time fits',
    remove: 'Leave it out',
    removeAll: 'Leave them out',
    keep: 'Keep anyway',
    replace: 'Use the nearest free time',
    replaceAll: 'Use the nearest free times',
  },
  sent: {
    screenTitle: 'Share slots',
    titles: { share: 'On its way!', copy: 'Copied!' },
    texts: {
      share: 'When they answer, confirm their pick from Home.',
      copy: 'Paste your message into any chat or e-mail.',
    },
    linkText: 'When they pick one, it lands on your calendar.',
    unreportedTitle: 'Offer saved!',
    offlineTitles: { share: 'Shared!', copy: 'Copied!' },
    offlineText: 'You’re offline, so check that your message goes out.',
    formatHoldState: (isHeld: boolean, count: number) => {
      if (!isHeld) return 'Nothing is held.';
      return count === 1 ? 'Your time is held.' : 'Your times are held.';
    },
    times: 'Offered times',
    formatMore: (count: number) => `and ${count} more`,
    formatHeld: (expiry: string | null) =>
      expiry ? `Held until ${expiry}` : 'Held, so nothing gets planned over them',
    notHeld: 'Not held, so your plans can use them',
    label: 'Who did it go to?',
    labelPlaceholder: 'Add a name (only you see it)',
    sendAnother: 'Send times to someone else',
    undo: 'Undo',
    done: 'Done',
    deleted: 'Undone. Nothing is held.',
    deletedWithLink: 'Undone. Nothing is held, and the link no longer works.',
    unconfirmed: 'Undone here. The link changes once Daylark is back online, and a booking stays.',
    bookedTitle: 'It’s booked',
    formatBooked: (name: string | undefined) =>
      `${name ?? 'Someone'} has already picked a time. It’s on your calendar.`,
    restored: 'Undone. The offer has its earlier times.',
    missingTitle: 'This offer is gone',
    missingText: 'It was undone or deleted.',
    missingAction: 'Pick new times',
  },
};
