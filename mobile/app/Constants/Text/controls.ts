export const CONTROLS_TEXT = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  dismissNotice: 'Hide message',
  loading: 'Loading…',
  progress: 'Progress',
} as const;
