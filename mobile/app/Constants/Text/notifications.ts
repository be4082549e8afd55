export const NOTIFICATIONS_TEXT = {
  channelName: 'Plans and reminders',
  planTitle: 'Your plan is ready',
  tomorrowPlanTitle: 'Tomorrow’s plan is ready',
  planBody: 'Lark drafted your day. Take a look and approve it with one tap.',
  blockBody: (lead: string, times: string) => `Starts in ${lead} · ${times}`,
  blockStartBody: (times: string) => `Starts now · ${times}`,
  dueBody: (due: string) => `Due ${due}`,
  dueGroupTitle: (count: number, due: string) => `${count} tasks due ${due}`,
  dueGroupBody: (titles: string[], otherCount: number) =>
    otherCount > 0 ? `${titles.join(', ')} and ${otherCount} more` : titles.join(', '),
  enable: 'Turn on notifications',
  enabled: 'Notifications are on.',
  denied: 'Notifications are off for Daylark.',
  openSettings: 'Open settings',
};
