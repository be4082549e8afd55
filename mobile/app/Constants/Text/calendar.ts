export const CALENDAR_TEXT = {
  pickDate: 'Pick a date',
  addEvent: 'Add event',
  today: 'Today',
  goToToday: 'Go to today',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  eventCount: (count: number): string => {
    if (count === 0) return 'No events';
    return count === 1 ? '1 event' : `${count} events`;
  },
  freeTime: (duration: string): string => `${duration} free`,
  emptyTitle: 'Nothing on this day',
  emptyText: 'Press and hold a time, or tap +, to add an event.',
} as const;
