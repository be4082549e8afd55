import { formatCount } from '@Utils/formatCount';

export const SETTINGS_TEXT = {
  title: 'Settings',
  tiers: { free: 'Daylark Free', pro: 'Daylark Pro' },
  daySection: 'Your day',
  timeSection: 'Time',
  timeZone: 'Time zone',
  clockFormat: 'Clock',
  clockFormats: { '12h': '12-hour', '24h': '24-hour' },
  workStart: 'Day starts',
  workEnd: 'Day ends',
  workDuration: (duration: string) => `${duration} to plan each day`,
  overnightWorkDuration: (duration: string) => `${duration} to plan, ending the next day`,
  planTime: 'Draft my plan at',
  signOut: 'Sign out',
  signOutTitle: 'Sign out and lose changes?',
  signOutText: (count: number) =>
    `You have ${formatCount(count, 'change')} saved only on this phone. Stay signed in to sync first.`,
  signOutConfirm: 'Sign out anyway',
};
