export const SCHEDULE_TEXT = {
  allDay: 'All day',
  allDayRow: 'All-day events',
  now: (time: string): string => `Now, ${time}`,
  moreCount: (count: number): string => `+${count}`,
  moreItems: (count: number, time: string): string => `${count} more, ${time}`,
  clockChange: { forward: 'Clocks go forward', back: 'Clocks go back' },
  blockStatus: { approved: 'Planned', completed: 'Done', missed: 'Missed' },
  busy: 'Busy',
  free: 'Shown as free',
  calendar: 'Calendar',
  eventTitle: 'Event',
  blockTitle: 'Block',
  viewCalendar: 'View calendar',
  openTask: 'Open task',
  openGoal: 'Open goal',
  edit: 'Edit',
  delete: 'Delete',
  markDone: 'Mark done',
  markNotDone: 'Mark not done',
  undo: 'Undo',
  readOnly: (calendarName: string): string =>
    `“${calendarName}” is read-only, so this event can’t be changed here.`,
  readOnlyReasons: {
    notOrganizer: 'Someone else organises this event, so only they can change it.',
    locked: 'Its calendar has locked this event, so it can’t be changed here.',
    recurringOnDevice: 'This event repeats, so change it in your phone’s calendar app.',
  },
  recurring: {
    title: 'Repeats',
    hint: 'Changes here apply to this occurrence only',
    editing: 'This event repeats. Only this occurrence changes.',
    change: 'Only this occurrence changes.',
    deletion: 'Only this occurrence is deleted.',
  },
  attendees: {
    title: 'Has guests',
    hint: 'They’re told about any change',
    changeTitle: 'Change it for everyone?',
    changeText: (title: string): string => `The guests of “${title}” will be told.`,
    confirmChange: 'Change and tell guests',
    deletion: 'Its guests will be told that it’s cancelled.',
  },
  move: {
    newTime: (slot: string): string => `New time: ${slot}.`,
    moved: (slot: string): string => `Moved: ${slot}.`,
    overlap: (title: string): string => `It overlaps “${title}”.`,
    holdOverlap: 'It overlaps a time you offered.',
    noEvent: 'This block isn’t on a calendar any more. Delete it and plan it again to move it.',
  },
  write: {
    subject: 'Change',
    pending: (calendar: string): string => `Saved in Daylark, and on its way to “${calendar}”.`,
    overridden: {
      update: (title: string, version: string): string =>
        version
          ? `“${title}” changed elsewhere first, so your version wasn’t kept: ${version}.`
          : `“${title}” changed elsewhere first, so your edit wasn’t kept.`,
      delete: (title: string): string => `“${title}” changed elsewhere, so it wasn’t deleted.`,
      create: (title: string, version: string): string =>
        `“${title}” was deleted in its calendar, so your edit wasn’t saved${version && `: ${version}`}.`,
    },
    reapply: { update: 'Use my version', delete: 'Delete anyway', create: 'Add it back' },
    noLocation: 'no location',
    failed: {
      create: (calendar: string): string =>
        `Couldn’t add this to “${calendar}”. Discard keeps it in Daylark only.`,
      update: (calendar: string): string =>
        `Couldn’t save your change to “${calendar}”. Discard brings back the version there.`,
      delete: (calendar: string): string =>
        `Couldn’t delete this from “${calendar}”. Discard keeps the event.`,
    },
    retry: 'Retry',
    discard: 'Discard',
    acknowledge: 'Got it',
  },
  copies: {
    writable: 'Also in this calendar',
    readOnly: 'Also in this calendar, as a read-only copy',
    changeTitle: 'Change this event?',
    confirmChange: 'Change it',
    formatUnchanged: (calendar: string): string =>
      `The copy in “${calendar}” stays as it is, since Daylark can’t change it.`,
    formatUnlinked: (calendar: string): string =>
      `The one in “${calendar}” stays as it is, since it may be a different event.`,
  },
  deleteEventTitle: 'Delete this event?',
  deleteEventText: (title: string): string => `“${title}” will be removed from your calendar.`,
  deleteBlockTitle: 'Delete this block?',
  deleteBlockText: (title: string): string =>
    `The time becomes free again. You keep “${title}” and can plan it for later.`,
  eventDeleted: 'Event deleted',
  blockDeleted: 'Block deleted',
} as const;
