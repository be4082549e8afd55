import { formatCount } from '@daylark/core';

export const ASSISTANT_TEXT = {
  sheetLabel: 'Lark',
  greeting: 'What can I plan for you?',
  speak: 'Speak to Lark',
  stopAndSend: 'Stop and send',
  inputLevel: 'Input level',
  hints: {
    idle: 'Hold Lark to speak, or tap to start',
    starting: 'Turning the microphone on…',
    hold: 'Release to send',
    tap: 'Tap Lark when you’re done',
    working: 'Working on it…',
    reply: 'Hold to answer',
    again: 'Hold to speak again',
    againOr: 'Hold to speak again, or',
  },
  typeInstead: 'type instead',
  listening: 'I’m listening…',
  quote: (text: string) => `“${text}”`,
  fields: {
    request: { label: 'Or type a request', placeholder: 'Dentist on Friday at 3' },
    answer: { label: 'Or type your answer' },
    correction: { label: 'Or type a change', placeholder: 'Make it Friday' },
  },
  send: 'Send',
  confirm: 'Confirm',
  edit: 'Edit',
  cancel: 'Cancel',
  view: 'View',
  undo: 'Undo',
  deleting: (title: string) => `Deleting “${title}”…`,
  kept: 'Event kept',
  notDeleted: (title: string, reason: string) => `Couldn’t delete “${title}”. ${reason}`,
  deletionUnknown: (title: string) =>
    `Can’t reach Daylark. “${title}” may have been deleted, so check your calendar.`,
  saveUnknown:
    'Can’t reach Daylark. This may have been saved. Confirm again: it won’t be saved twice.',
  closedSaveUnknown:
    'Can’t reach Daylark. Your change may have been saved, so check before you ask again.',
  remainingRequests: (count: number) => `${formatCount(count, 'free request')} left today`,
  examples: {
    createEvent: { label: 'Add an event', text: 'Lunch with Sam at 1' },
    createTask: { label: 'Add a task', text: 'Remind me to pay rent by Friday' },
    query: { label: 'Ask', text: 'What’s left today?' },
    planWeek: { label: 'Plan', text: 'Plan my week' },
  },
};

export const DRAFT_TEXT = {
  actions: {
    createEvent: { name: 'Create event', saved: 'Event added' },
    moveEvent: { name: 'Move event', saved: 'Event moved' },
    deleteEvent: { name: 'Delete event', saved: 'Event deleted' },
    createTask: { name: 'Create task', saved: 'Task added' },
    planWeek: { name: 'Plan your time', saved: 'Your plan is saved' },
  },
  writeSubjects: { createEvent: 'Event', moveEvent: 'New time', planWeek: 'Plan' },
  deletionBlocked: (source: string) => `Event deleted in Daylark. Waiting for ${source}.`,
  heading: (actionName: string) => `${actionName} · not saved yet`,
  unknownHeading: (actionName: string) => `${actionName} · may be saved`,
  calendar: (name: string) => (/@|calendar$/i.test(name) ? name : `${name} calendar`),
  board: (name: string) => `${name} board`,
  noConflicts: 'no conflicts',
  conflictCount: (count: number) => formatCount(count, 'conflict'),
  overlaps: (title: string, time: string) => `Overlaps ${title}, ${time}`,
  before: 'From',
  after: 'To',
  due: (due: string) => `Due ${due}`,
  noDue: 'No due date',
  planSummary: (count: number, duration: string) => `${formatCount(count, 'block')} · ${duration}`,
};

export const ASSISTANT_PROBLEM_TEXT = {
  permissionDenied: {
    title: 'Lark can’t hear you',
    text: 'Lark needs the microphone to hear your request. It listens only when you ask, and recordings are never kept.',
  },
  microphoneFailed: {
    title: 'The microphone didn’t start',
    text: 'A call or another app may be using it. Try again, or type your request.',
  },
  offline: {
    title: 'You’re offline',
    text: 'Lark needs a connection. You can still add things yourself, and they’ll sync later.',
  },
  dailyLimit: {
    title: 'No free requests left today',
    text: 'Lark is back tomorrow. With Daylark Pro, you can ask as often as you like.',
  },
  unavailable: {
    title: 'Assistant unavailable',
    text: 'Lark can’t answer right now, so this request changed nothing. Try again, or add it yourself.',
  },
  openSettings: 'Open settings',
  tryAgain: 'Try again',
  seePro: 'See Daylark Pro',
  newEvent: 'New event',
  newTask: 'New task',
  backToDraft: 'Back to the draft',
};
