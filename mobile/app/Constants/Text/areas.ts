import { type AREA_COLORS, type AreaIcon, formatCount } from '@daylark/core';

const COLOR_NAMES: Record<(typeof AREA_COLORS)[number], string> = {
  '#6FC6FF': 'Blue',
  '#D5B0FF': 'Violet',
  '#5BE3A5': 'Green',
  '#FFA3C7': 'Pink',
  '#FFC25C': 'Amber',
  '#AEBBFF': 'Indigo',
};

const ICON_NAMES: Record<AreaIcon, string> = {
  personal: 'Personal',
  work: 'Work',
  school: 'School',
  health: 'Health',
  people: 'People',
  home: 'Home',
  money: 'Money',
  travel: 'Travel',
  creative: 'Creative',
  reading: 'Reading',
};

export const AREA_TEXT = {
  title: 'Area',
  counts: (boardCount: number, openCount: number): string =>
    `${formatCount(boardCount, 'board')} · ${openCount} open`,
  progress: (done: string, target: string): string => `${done} of ${target} this\u00a0week`,
  plannedProgress: (planned: string, target: string): string => `${planned} of ${target} planned`,
  fullyPlanned: (target: string): string => `${target} planned`,
  noTarget: 'No active goals',
  newTitle: 'New area',
  editTitle: 'Edit area',
  editHint: 'Name, colour and icon',
  namePlaceholder: 'What do you care about?',
  color: 'Colour',
  colorNames: COLOR_NAMES,
  icon: 'Icon',
  iconNames: ICON_NAMES,
  create: 'Create area',
  firstBoardName: 'General',
  options: 'Area options',
  boards: 'Boards',
  goals: 'Goals',
  addBoard: 'Add board',
  reorderBoards: 'Reorder boards',
  noBoardsTitle: 'No boards here',
  noBoardsText: 'A board holds the tasks and goals of one project or subject.',
  delete: 'Delete area',
  deleteTitle: 'Delete this area?',
  deleteEmptyText: (name: string): string => `“${name}” has no boards, so nothing else is lost.`,
  deleteQuestion: (name: string, contents: string): string =>
    `“${name}” holds ${contents}. What should happen to everything in it?`,
  moveTo: (name: string): string => `Move to ${name}`,
  deleteContents: 'Delete everything',
  deleteContentsHint: 'Time still planned for it becomes free. This can’t be undone.',
  moveAndDelete: (boardCount: number): string =>
    `Move ${formatCount(boardCount, 'board')}, delete area`,
  deleteWithBoards: (boardCount: number): string =>
    `Delete area and ${formatCount(boardCount, 'board')}`,
  deleted: 'Area deleted',
  onlyArea: 'This is your only area. Add another first, so your tasks have somewhere to go.',
} as const;
