import { formatCount, type ImportItemType, INPUT_LIMITS, type ReviewGroup } from '@daylark/core';
import type { DocumentSourceName } from '@Types/services';

const MAX_SIZE = `${INPUT_LIMITS.importBytes / 1024 / 1024} MB`;

export const IMPORT_SOURCE_TEXT: Record<DocumentSourceName, { label: string; hint: string }> = {
  pdf: { label: 'Choose a PDF', hint: 'From your files' },
  scanner: { label: 'Scan pages', hint: 'Best for paper' },
  camera: { label: 'Take a photo', hint: 'One quick page' },
  library: { label: 'Choose photos', hint: 'Or screenshots' },
};

export const IMPORT_TYPE_TEXT: Record<ImportItemType, { name: string; estimate: string }> = {
  assignment: { name: 'Assignment', estimate: 'Assignments' },
  exam: { name: 'Exam', estimate: 'Exam study' },
  quiz: { name: 'Quiz', estimate: 'Quiz study' },
  project: { name: 'Project', estimate: 'Projects' },
  reading: { name: 'Reading', estimate: 'Readings' },
  other: { name: 'To-do', estimate: 'To-dos' },
};

export const REVIEW_GROUP_TEXT: Record<ReviewGroup, { title: string; hint?: string }> = {
  moved: { title: 'New date', hint: 'Checked ones move, with their calendar events.' },
  upcoming: { title: 'Coming up' },
  undated: { title: 'No date', hint: 'Keep them as they are, or tap one to give it a date.' },
  past: { title: 'Date has passed', hint: 'Any that you add will show as overdue.' },
  existing: { title: 'Already in Daylark', hint: 'Check one only if you want a second copy.' },
  other: {
    title: 'Other dates',
    hint: 'Lark didn’t take these for deadlines. Check any that you need.',
  },
};

function formatChanges(addedCounts: string, movedCount: number): string {
  if (!addedCounts) return `Move ${formatCount(movedCount, 'task')}`;
  return movedCount > 0 ? `Add ${addedCounts}, move ${movedCount}` : `Add ${addedCounts}`;
}

export const IMPORT_TEXT = {
  title: 'Import',
  menuLabel: 'Import a document',
  menuHint: 'Deadlines from a syllabus or notes',
  offline: 'You’re offline. Importing needs a connection.',
  cancel: 'Cancel import',
  discard: 'Discard import',
  retry: 'Retry',
  chooseAnother: 'Choose another file',
  formatPageCount: (pageCount: number): string => formatCount(pageCount, 'page'),
  source: {
    title: 'Hand Lark a syllabus',
    text: 'Or any notes. Lark finds the deadlines, and you check them before anything is added.',
    limits: `Up to ${INPUT_LIMITS.importPages} pages and ${MAX_SIZE}. Your upload is deleted once it’s read.`,
    preparing: 'Getting your pages ready…',
    cameraDenied: 'Daylark needs the camera to photograph your pages.',
    openSettings: 'Open settings',
    pickFailed: 'That couldn’t be opened. Please try again.',
    scanName: 'Scanned pages',
    formatPhotoName: (photoCount: number): string =>
      photoCount === 1 ? 'Photo' : `${photoCount} photos`,
  },
  progress: {
    uploadTitle: 'Sending it to Lark',
    readTitle: 'Lark is reading',
    text: 'You can leave this screen. Your import will be waiting in Life.',
    unreachable: 'Can’t reach Daylark right now. Still trying.',
    open: 'Open',
    checking: 'Checking the upload',
    findingDates: 'Finding the deadlines',
    ready: 'Ready to review',
    failed: 'Not imported',
    formatUpload: (fraction: number): string => `Uploading · ${Math.round(fraction * 100)}%`,
    formatPage: (page: number, pageCount: number): string => `Reading page ${page} of ${pageCount}`,
  },
  failure: {
    title: 'Lark couldn’t import this',
    tooLarge: `This is over ${MAX_SIZE}. Choose a smaller file or fewer pages.`,
    loadTitle: 'Can’t open this import',
    missingTitle: 'This import is gone',
    missingText: 'It was discarded, or it waited too long.',
  },
  review: {
    title: 'Review',
    hint: 'Tap an item to edit it. Nothing is added yet.',
    offline: 'You’re offline. Your changes are kept, and you can add the tasks once you’re back.',
    emptyTitle: 'No deadlines found',
    emptyTexts: {
      pdf: 'Try the file that has the schedule, or add items yourself.',
      photo: 'Fill the frame with the page and hold still, or add items yourself.',
    },
    addItem: 'Add an item',
    addedByUser: 'Added by you',
    noDate: 'No date',
    checkAll: 'Check all',
    uncheckAll: 'Uncheck all',
    ambiguousDates: 'This document doesn’t say whether the day or the month comes first.',
    truncated:
      'This is more than Lark can read at once, so the rest wasn’t read. Import what’s missing in smaller parts.',
    swapDates: 'Swap day and month',
    addNothing: 'Discard without adding',
    discardConfirmation: {
      title: 'Discard this import?',
      text: 'Its items and your changes will be deleted. No tasks are added.',
      confirmLabel: 'Discard',
      destructive: true,
    },
    formatFound: (itemCount: number): string => `Lark found ${formatCount(itemCount, 'item')}`,
    formatSwapExample: (date: string, otherDate: string): string =>
      `Reading ${date}, not ${otherDate}`,
    formatSource: (line: string, page: number | null): string =>
      page ? `Page ${page}: “${line}”` : `“${line}”`,
    formatExisting: (boardLabel: string): string => `In ${boardLabel}`,
    formatAddTasks: (taskCount: number, movedCount: number): string =>
      formatChanges(taskCount > 0 ? formatCount(taskCount, 'task') : '', movedCount),
    formatMoved: (due: string): string => `Was due: ${due}`,
    formatShowOthers: (itemCount: number): string => `Show ${itemCount}`,
    hideOthers: 'Hide',
  },
  item: {
    editTitle: 'Edit item',
    newTitle: 'New item',
    source: 'In the document',
    title: 'Title',
    titlePlaceholder: 'What’s due?',
    date: 'Due date',
    time: 'Time',
    noTime: 'Any time',
    type: 'Type',
    add: 'Add item',
    formatTaskTitle: (title: string): string => `Its task will be “${title}”.`,
  },
  event: {
    add: 'Add to calendar',
    staysFree: 'This time stays free',
    length: 'Length',
    formatBusy: (times: string): string => `Busy ${times}`,
  },
  confirmation: {
    title: 'Board and estimates',
    estimatesTitle: 'Time for each',
    estimatesHint:
      'Daily plans make room for a task in the week before it’s due. Without an estimate, it isn’t planned.',
    noEstimate: 'No estimate',
    formatType: (type: ImportItemType, itemCount: number): string =>
      `${IMPORT_TYPE_TEXT[type].estimate} (${itemCount})`,
    formatAdd: formatChanges,
  },
  success: {
    openBoard: 'Open board',
    done: 'Done',
    undo: 'Undo',
    undone: 'Import undone',
    nothingNew: 'Another import added these items in the meantime, so nothing was added twice.',
    formatTitle: (taskCount: number, movedCount: number): string => {
      if (taskCount + movedCount === 0) return 'Already added';
      if (taskCount === 0) return `${formatCount(movedCount, 'task')} moved`;
      return `${formatCount(taskCount, 'task')} added${movedCount > 0 ? `, ${movedCount} moved` : ''}`;
    },
    onlyMoved: 'Daily plans now work towards the new dates.',
    formatEventCount: (eventCount: number): string => formatCount(eventCount, 'event'),
    formatText: (boardLabel: string, eventText: string): string =>
      [
        boardLabel && `Saved in ${boardLabel}.`,
        eventText,
        'Lark will find the time as each deadline gets close.',
      ]
        .filter(Boolean)
        .join(' '),
    formatMore: (taskCount: number): string => `and ${taskCount} more`,
  },
};
