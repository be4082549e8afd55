import { formatCount, type SeriesScope, truncateText } from '@daylark/core';

export const REPEAT_TEXT = {
  label: 'Repeat',
  presets: {
    never: 'Doesn’t repeat',
    day: 'Every day',
    workDay: 'Every work day',
    week: 'Every week',
    twoWeeks: 'Every two weeks',
    month: 'Every month',
    year: 'Every year',
  },
  days: 'On these days',
  noDays: 'Choose at least one day.',
  end: 'Ends',
  noEnd: 'Never',
  done: 'Done',
  until: (date: string): string => `Until ${date}`,
  firstDate: (date: string): string => `The first one is on ${date}.`,
  conflict: (title: string, date: string, otherCount: number): string =>
    `Overlaps “${truncateText(title, 40)}” on ${date}${otherCount > 0 ? `, and clashes on ${formatCount(otherCount, 'later date')}` : ''}`,
  formatRevisionConflict: (conflict: string): string => `${conflict}, if all events change`,
  keptZone: (city: string): string => `It keeps to ${city} time.`,
  builtInCalendar: (name: string): string => `Repeating events stay on your ${name} calendar.`,
  taskHint: 'Finishing it adds the next one.',
  taskDeletion: 'It will stop repeating.',
  taskDone: (due: string): string => `Task done. The next one is due ${due}.`,
  changeTitle: 'Save which events?',
  deleteTitle: 'Delete which events?',
  question: (title: string): string => `“${title}” repeats.`,
  scopes: {
    single: 'This event',
    following: 'This and following',
    all: 'All events',
  } satisfies Record<SeriesScope, string>,
  saved: {
    single: 'This event saved',
    following: 'This and the following events saved',
    all: 'All events saved',
  } satisfies Record<SeriesScope, string>,
  deleted: {
    single: 'This event deleted',
    following: 'This and the following events deleted',
    all: 'All events deleted',
  } satisfies Record<SeriesScope, string>,
  undo: 'Undo',
};
