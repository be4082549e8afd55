export const NOTIFICATIONS_TEXT = {
  channelName: 'Plans and reminders',
  planTitle: 'Your plan is ready',
  tomorrowPlanTitle: 'Tomorrow’s plan is ready',
  planBody: 'Lark drafted your day. Take a look and approve it with one tap.',
  enable: 'Turn on notifications',
  enabled: 'Notifications are on.',
  denied: 'Notifications are off for Daylark.',
  openSettings: 'Open settings',
};
