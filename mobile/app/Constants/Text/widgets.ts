import { formatCount } from '@daylark/core';

export const WIDGETS_TEXT = {
  appName: 'Daylark',
  now: 'Now',
  next: 'Next',
  tomorrow: 'Tomorrow',
  nothingNext: 'Nothing coming up',
  hiddenTitle: 'Busy',
  allDay: 'All day',
  until: (time: string) => `Until ${time}`,
  free: {
    short: 'Free',
    title: 'You’re free',
    titleUntil: (time: string) => `Free until ${time}`,
    remaining: (count: number) => `${formatCount(count, 'thing')} left today`,
    detail: 'Tap to plan your day',
    inline: 'Free for the rest of today',
  },
  done: {
    short: 'Done',
    title: 'Done for today',
    detail: 'Tap to plan tomorrow',
    upcoming: (count: number) => `${formatCount(count, 'thing')} tomorrow`,
  },
  signedOut: {
    short: 'Sign in',
    title: 'See your day here',
    detail: 'Tap to sign in',
    inline: 'Sign in to Daylark',
  },
  outdated: {
    short: 'Open',
    title: 'Time to catch up',
    detail: 'Open Daylark to refresh',
    inline: 'Open Daylark to refresh',
  },
  liveActivity: { ended: 'Time’s up' },
  markedDoneOnWatch: 'Marked done from your watch.',
  quickActions: { share: 'Send open times', task: 'Add task', plan: 'Plan my day' },
};
