import { formatCount } from '@daylark/core';

function formatOthers(name: string, otherCount: number): string {
  return otherCount > 0 ? `${name} and ${otherCount} more` : name;
}

export const OFFERS_TEXT = {
  unlabelled: (timeCount: number): string => `${formatCount(timeCount, 'time')} offered`,
  sentAt: (dateTime: string): string => `Sent ${dateTime}`,
  dateTime: (day: string, time: string): string => `${day} at ${time}`,
  held: (expiry: string | null): string =>
    expiry ? `Held until ${expiry}` : 'Held for their answer',
  notHeld: 'Not held',
  heldFor: (label: string | null): string => (label ? `Held for ${label}` : 'Held time'),
  moreTimes: (timeCount: number): string => `+${timeCount} more`,
  names: formatOthers,
  someoneElse: 'someone else',
  sendAgain: 'Send again',
  phase: {
    awaiting: 'Waiting for an answer',
    expired: 'These times have passed',
    accepted: 'Booked',
    closed: 'Closed',
  },
  history: {
    title: 'Sent offers',
    earlier: 'Earlier',
    emptyTitle: 'Nothing sent yet',
    emptyText: 'Times you send wait here, safe from your plans, until the answer comes.',
    emptyAction: 'Send open times',
  },
  home: {
    seeAll: 'See all',
    seeAllLabel: 'See all sent offers',
    warning: (label: string | null, isPartial: boolean): string =>
      `A time you offered${label ? ` ${label}` : ''} is ${isPartial ? 'partly taken' : 'taken'}`,
    warningDetail: (conflict: string, freeCount: number): string =>
      `It now clashes with ${conflict}. ${
        freeCount > 0 ? `${formatCount(freeCount, 'time')} still free.` : 'No other time is free.'
      }`,
    dismiss: 'Dismiss',
  },
  onOffer: (label: string | null, time: string): string =>
    `You offered ${time} to ${label ?? 'someone'} and are waiting for an answer.`,
  offer: {
    title: 'Your offer',
    question: 'Which time did they pick?',
    offeredTimes: 'Times you offered',
    booking: 'On your calendar',
    noneFree: 'None of these times is free any more. Send fresh ones in a tap.',
    message: 'Your message',
    liveLink: 'They can book one of these times with your link.',
    delete: 'Delete offer',
    deleteTitle: 'Delete this offer?',
    deleteText: 'It leaves your history, and any held times are released.',
    deleteAcceptedText: 'It leaves your history. The event stays on your calendar.',
    deleted: 'Offer deleted',
    close: 'Close offer',
    closed: 'Offer closed',
    reopen: 'Reopen',
    undo: 'Undo',
  },
  label: {
    add: 'Who is it for?',
    edit: 'Edit name',
    field: 'Name',
    placeholder: 'Sam, the design team…',
    hint: 'Only you see this.',
    save: 'Save',
  },
  hold: {
    title: 'Hold these times',
    released: 'Your plans can use them',
    expired: 'The hold has ended. Your plans can use them',
  },
  option: {
    status: { free: 'Still free', taken: 'Taken', past: 'Passed' },
    takenBy: (conflict: string): string => `Taken by ${conflict}`,
    partlyTakenBy: (conflict: string): string => `Partly taken by ${conflict}`,
    alsoOffered: (name: string): string => `Also offered to ${name}`,
    recipientTime: (time: string, city: string): string => `${time} in ${city}`,
    selectedSlot: 'They picked this',
    slotLabel: (slot: string): string => `They picked this: ${slot}`,
  },
  accept: {
    title: 'Book this time',
    start: 'When does it start?',
    startMissing: 'Choose a start',
    eventTitle: 'Event title',
    person: 'With',
    location: 'Location',
    locationPlaceholder: 'A place or a link',
    taken: (conflict: string): string => `This time now clashes with ${conflict}.`,
    past: 'This time has passed.',
    alsoOffered: (name: string): string =>
      `You also offered this time to ${name}. You can send them fresh times next.`,
    confirm: 'Add to calendar',
    bookAnyway: 'Book anyway',
    back: 'See the other times',
  },
  suggestion: {
    open: 'They suggested another time',
    title: 'Book another time',
    day: 'Day',
    start: 'Starts',
    free: (time: string): string => `You’re free ${time}.`,
  },
  success: {
    title: 'It’s booked',
    subject: 'Event',
    released: 'The other times are yours again.',
    alsoOffered: (name: string): string => `You offered this time to ${name} too.`,
    sendConfirmation: 'Send a confirmation',
    confirmation: (line: string): string => `Great, see you then:\n${line}`,
    shareFailed: 'Couldn’t open the share sheet. Try again.',
  },
} as const;
