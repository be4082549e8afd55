export const EXAMPLE_REQUESTS = [
  { title: 'Lunch with Sam at 1', detail: 'Add an event' },
  { title: 'Move my 3pm to 4', detail: 'Move an event' },
  { title: 'Cancel tomorrow’s stand-up', detail: 'Delete an event' },
  { title: 'Remind me to send the form by Friday', detail: 'Add a task' },
  { title: 'I finished the essay', detail: 'Mark a task done' },
  { title: 'Plan my week', detail: 'Find time for tasks and goals' },
  { title: 'Am I free Thursday afternoon?', detail: 'Ask about your schedule' },
];

/** What Lark says. A `period` reads "today", "on Thu 13 May" or "from Mon 17 May to Sun 23 May". */
export const TEXT = {
  notHeard: 'I didn’t catch that.',
  help: 'Here’s what I can do.',
  unsupported: 'I can’t help with that one. Here’s what I can do.',
  replyNotUnderstood: 'I didn’t understand that answer. Pick one, or say it another way.',
  correctionNotUnderstood: 'I didn’t change anything. Tap Confirm, or tell me what to change.',
  draftChanged: 'Your schedule changed, so I updated this. Have another look.',
  outOfRange: 'That date is too far away for me to plan.',

  askEventTitle: 'What should I call it?',
  eventTitles: ['Meeting', 'Call', 'Appointment', 'Focus time'],
  askTaskTitle: 'What should I remind you about?',
  taskTitles: ['Reminder', 'Follow up', 'Make a call'],
  askWhen: 'When should it be?',
  askDay: 'Which day?',
  askConflictingDay: 'That weekday and date don’t match. Which do you mean?',
  askValidDay: 'That date doesn’t exist. Which day do you mean?',
  askTime: (period: string): string => `What time ${period}?`,
  askDestination: (title: string): string => `When should I move “${title}” to?`,
  askThisEvent: 'Do you mean this one?',
  askWhichEvent: 'Which one do you mean?',
  askWhichOfMany: 'Which one do you mean? If it isn’t here, tell me its day.',
  askSimilarEvent: 'I didn’t find an exact match. Is it here?',
  askOtherEvent: 'I couldn’t find that event. Is it here?',
  askOneEvent: 'I change one event at a time. Which one?',
  allDay: 'All day',

  partOfEvent: (title: string): string =>
    `I can’t remove a person or a detail from “${title}”, so I left it as it is.`,
  eventNotFound: 'I couldn’t find that event on your calendar.',
  readOnly: (title: string, calendarName: string): string =>
    `“${title}” on ${calendarName} can’t be changed from Daylark.`,
  notOrganizer: (title: string): string =>
    `Someone else organises “${title}”, so only they can change it.`,
  alreadyThere: (title: string): string => `“${title}” is already at that time.`,
  unreadRepeat: (phrase: string): string =>
    `You said “${phrase}”, but I couldn’t make a repeat of that. Only this one will be saved.`,
  seriesCalendar: (name: string): string => `Repeating events go on your ${name} calendar.`,
  severalTimes:
    'I heard more than one time, and I add one thing at a time. Only this will be saved.',
  oneOccurrence: 'Only this occurrence changes, not the ones on other days.',
  attendees: 'The other attendees will be told.',
  otherTimeZone: (zoneTime: string, userTime: string): string =>
    `${zoneTime} is ${userTime} your time.`,
  unknownTimeZone: 'I read the time in your own time zone.',
  pastTime: 'This time has already passed.',
  heldTime: 'You’re holding some of this time for an offer you sent.',
  calendarNotFound: (name: string, calendarName: string): string =>
    `I can’t add to a calendar called “${name}”, so this goes on ${calendarName}.`,
  estimateTooLong: 'An estimate can be 24 hours at most, so I left it out.',

  completeThis: 'Nice work. Tap the circle to mark it done.',
  completeWhich: 'Which one? Tap its circle to mark it done.',
  completeSimilar: 'I didn’t find an exact match. If it’s here, tap its circle.',
  askOtherTask: 'I couldn’t find that among your open tasks. Is it one of these?',
  taskNotFound: 'I couldn’t find that among your open tasks.',
  openToMove: 'That’s a task. Open it to change when it’s due.',
  openToDelete: 'That’s a task. Mark it done, or open it to delete it.',

  handovers: {
    replan: 'Let’s fit the rest of your day in. Open today’s plan.',
    share: 'Pick the times to send in Share.',
    goal: 'That’s a weekly goal. Save it in Life, and I’ll plan time for it.',
  },

  nothingToPlan:
    'I found nothing to fit into those days. I plan goals, and tasks that have an estimate.',
  noTimeToPlan: 'There’s no free time that fits your tasks and goals on those days.',
  planOutOfRange: 'I can plan from today to the end of next week.',
  notPlanned: {
    noEstimate: (titles: string): string => `Not planned without an estimate: ${titles}.`,
    late: (titles: string): string => `Can’t be finished in time: ${titles}.`,
    noRoom: (titles: string): string => `No room for: ${titles}.`,
  },
  moreTitles: (titles: string, count: number): string => `${titles} and ${count} more`,

  agenda: (counts: string, period: string): string => `You have ${counts} ${period}.`,
  nouns: { event: 'event', block: 'planned block', task: 'task' },
  nothing: 'nothing',
  noTasks: 'no tasks',
  partOfDay: (period: string): string => `at that time ${period}`,
  nextSevenDays: 'in the next 7 days',
  undatedTask: 'a task with no due date',
  closestMatches: 'I didn’t find an exact match. This is the closest.',
  leftToday: 'left today',
  freeToday: (duration: string): string => `${duration} of your working day is still free.`,
  eventTime: (title: string, time: string): string => `${title} is ${time}.`,
  scheduledTask: (title: string, due: string, time: string): string =>
    `${title} is due ${due}. You have time planned for it ${time}.`,
  noMatch: (title: string, period: string): string => `I couldn’t find “${title}” ${period}.`,
  upcoming: 'coming up',
  openTasks: 'open',
  overdueTasks: 'overdue',
  rightNow: 'right now',
  due: (period: string): string => `due ${period}`,
  dueDetail: (time: string): string => `Due ${time}`,
  overdue: 'Overdue',
  noDueDate: 'No due date',
  free: (period: string): string => `You’re free ${period}.`,
  partlyFree: (duration: string, period: string): string => `You have ${duration} free ${period}.`,
  busy: (period: string): string => `You’re not free ${period}.`,
  noSlot: (duration: string, period: string): string =>
    `You don’t have ${duration} free in one stretch ${period}.`,
  freeDetail: (duration: string): string => `${duration} free`,
  truncatedList: (count: number, totalCount: number): string =>
    `Showing ${count} of ${totalCount}.`,
};
