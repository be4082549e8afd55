import { formatCount } from '@daylark/core';

export const BOOKING_LINKS_TEXT = {
  title: 'Booking links',
  shortTitle: 'Links',
  create: 'New link',
  offline: 'You’re offline. Your links still work, but changes and new bookings have to wait.',
  proEnded: 'Pro has ended, so your links aren’t accepting bookings.',
  renew: 'Renew',
  empty: {
    title: 'Let people pick a time',
    text: 'Share one link. Guests see only when you’re free, and their booking lands on your calendar.',
    action: 'Create a link',
    proAction: 'Get links with Pro',
  },
  sections: { links: 'Your links', upcoming: 'Bookings', earlier: 'Past and cancelled' },
  noBookings: {
    title: 'No bookings coming up',
    text: 'When someone picks a time, it shows here and on your calendar.',
  },
  link: {
    active: 'Accepting bookings',
    inactive: 'Not accepting bookings',
    unpublished: 'Ready to share once it has synced',
    formatToggleLabel: (title: string) => `Accept bookings: ${title}`,
    copy: 'Copy link',
    copied: 'Link copied',
    copyFailed: 'Couldn’t copy the link. Try again.',
    share: 'Share',
    shareFailed: 'Couldn’t open the share sheet. Try Copy link.',
    edit: 'Edit',
    everyDay: 'Every day',
    noDays: 'No hours',
  },
} as const;

export const BOOKING_TEXT = {
  cancel: 'Cancel',
  formatCancelLabel: (name: string) => `Cancel booking: ${name}`,
  cancelTitle: 'Cancel this booking?',
  formatCancelText: (name: string, slot: string) =>
    `${slot} becomes free again, and ${name} gets an e-mail.`,
  confirmCancel: 'Cancel booking',
  keep: 'Keep it',
  cancelled: 'Booking cancelled',
  cancelledOffline: 'Cancelled. Your guest is told when you’re back online.',
  cancelledStatus: 'Cancelled',
  offerLink: 'Picked from times you sent',
  formatBookedBy: (name: string) => `Booked by ${name}`,
  formatDeletionEffect: (name: string) => `This cancels the booking, and ${name} gets an e-mail.`,
  moveTitle: 'Move this booking?',
  formatMoveEffect: (name: string) => `${name} booked this time, and gets the new one by e-mail.`,
  confirmMove: 'Move and tell them',
} as const;

export const LINK_EDITOR_TEXT = {
  newTitle: 'New link',
  editTitle: 'Edit link',
  titlePlaceholder: 'Intro call, office hours…',
  saved: 'Link saved',
  delete: 'Delete link',
  deleteTitle: 'Delete this link?',
  formatDeleteText: (title: string) =>
    `“${title}” stops working for everyone who has it. Times already booked stay on your calendar.`,
  deleted: 'Link deleted',
  duration: 'Length',
  window: 'Bookable for',
  formatWindow: (dayCount: number) => (dayCount === 1 ? 'Today only' : `${dayCount} days`),
  notice: 'Minimum notice',
  formatHours: (hourCount: number) => formatCount(hourCount, 'hour'),
  formatDays: (dayCount: number) => formatCount(dayCount, 'day'),
  none: 'None',
  buffer: 'Gap around events',
  active: 'Accept bookings',
  activeOn: 'Anyone with the link can book',
  activeOff: 'Guests see “Not accepting bookings”',
  hours: {
    label: 'Hours',
    formatHint: (city: string) => `In ${city} time. Guests see their own time zone.`,
    formatBreakHint: (range: string) => `Your break, ${range}, stays clear.`,
    unavailable: 'Unavailable',
  },
  preview: {
    title: 'Next bookable times',
    formatTotal: (slotCount: number) => `${slotCount} in all`,
    formatMore: (slotCount: number) => `+${slotCount}`,
    empty: 'Nothing can be booked yet. Try more hours or days, a shorter length or less notice.',
  },
} as const;
