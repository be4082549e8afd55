import { type EntityName, formatCount, type OmissionCause } from '@daylark/core';

const SUBJECT_NAMES: Partial<Record<EntityName, string>> = {
  user: 'your settings',
  dailyPlan: 'your plan',
  block: 'a change to your plan',
  bookingLink: 'your booking link',
  booking: 'a change to a booking',
  slotOffer: 'the times you sent',
};

export const SYNC_TEXT = {
  pending: 'Pending',
  failed: 'Not saved',
  offline: 'You’re offline.',
  serverFailure: 'Daylark can’t sync right now.',
  outdated: 'Update Daylark in your app store to sync again.',
  nothingQueued: 'You can keep planning.',
  queued: (count: number) => `${formatCount(count, 'change')} will sync later.`,
  waitingFor: (source: string) => `Waiting for ${source}.`,
  writeStages: {
    queued: (subject: string) => `${subject} saved on this phone. Waiting to sync.`,
    refused: (subject: string, calendar: string) =>
      `${subject} saved in Daylark, but your ${calendar} calendar didn’t take the change.`,
    blocked: (subject: string, source: string) =>
      `${subject} saved in Daylark. Waiting for ${source}.`,
    sending: (subject: string, calendar: string) =>
      `${subject} saved, and on the way to your ${calendar} calendar.`,
    delivered: (subject: string, calendar: string) =>
      `${subject} added to your ${calendar} calendar.`,
  },
  syncNow: 'Sync now',
  saveFailed: (subject: string) => `Couldn’t save ${subject}`,
  deleteFailed: (subject: string) => `Couldn’t delete ${subject}`,
  subject: (entity: EntityName, title: string | null) =>
    title ? `“${title}”` : (SUBJECT_NAMES[entity] ?? 'a change'),
  dependents: (count: number) => `It holds up ${formatCount(count, 'change')} made after it.`,
  moreFailures: (count: number) => `+${count} more`,
  omittedTitle: (count: number) => `Saved, except for ${formatCount(count, 'block')}`,
  omittedBlock: (title: string | null, dateTime: string) =>
    title ? `“${title}”, ${dateTime}:` : `${dateTime}:`,
  omissionCauses: {
    slotTaken: 'that time is no longer free.',
    subjectClosed: 'it was finished, paused or deleted elsewhere.',
    alreadyScheduled: 'it’s already scheduled at another time.',
    blockChanged: 'it was changed elsewhere first.',
  } satisfies Record<OmissionCause, string>,
  showMore: (count: number) => `Show ${count} more`,
  acknowledge: 'Got it',
  retry: 'Retry',
  reviewPlan: 'Review plan',
  discard: 'Discard',
  discardTitle: 'Discard this change?',
  discardText: (dependentCount: number) =>
    dependentCount === 0
      ? 'It hasn’t been saved, so it will be gone for good.'
      : `It will be gone for good, along with ${formatCount(dependentCount, 'change')} made after it.`,
  discardConfirm: 'Discard change',
  downloading: 'Getting your day ready…',
  downloadFailedTitle: 'Can’t load your account',
  updateTitle: 'Time to update',
  downloadFailedText: 'Daylark needs a connection this once. After that it works offline too.',
};
