export const CONTROLS_TEXT = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  dismissNotice: 'Hide notice',
  dismissSheet: 'Hide sheet',
  loading: 'Loading…',
  progress: 'Progress',
} as const;

export const FIELDS_TEXT = {
  noValue: 'Not set',
  formatClearLabel: (label: string) => `Clear ${label.toLowerCase()}`,
  date: {
    title: 'Pick a day',
    today: 'Today',
    tomorrow: 'Tomorrow',
    nextWeek: 'Next week',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
  },
  time: {
    title: 'Pick a time',
    hour: 'Hour',
    minute: 'Minute',
    period: 'Before or after noon',
    am: 'AM',
    pm: 'PM',
    decrement: 'One minute earlier',
    increment: 'One minute later',
  },
  duration: {
    title: 'How long?',
    custom: 'Other',
    formatCustomLabel: (duration: string) => `Other, ${duration}`,
    decrement: 'Shorter',
    increment: 'Longer',
  },
  timeZone: {
    title: 'Time zone',
    search: 'Search by city or country',
    placeholder: 'Lisbon, India, Pacific…',
    universal: 'Coordinated Universal Time',
    emptyTitle: 'No place by that name',
    emptyText: 'Try the country, or a big city nearby.',
  },
} as const;
