export const SEARCH_TEXT = {
  title: 'Search',
  label: 'Search tasks and goals',
  clear: 'Clear search',
  promptTitle: 'Looking for something?',
  promptText: 'Search the titles and notes on all your boards, finished ones too.',
  noMatchTitle: 'Nothing found',
  noMatchText: 'Try fewer words, or make it a new task.',
  addAsTask: 'Add as a task',
} as const;
