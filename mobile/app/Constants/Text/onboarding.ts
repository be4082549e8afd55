export const ONBOARDING_TEXT = {
  skip: 'Skip',
  next: 'Next',
  finish: 'Start planning',
  step: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
  timeZone: {
    title: 'Hi, I’m Lark',
    text: 'I find the time that’s really free. First, is this your time zone?',
  },
  workHours: {
    title: 'When is your day?',
    text: 'I count free time and plan your tasks between these hours.',
  },
  planTime: {
    title: 'Wake up to a plan',
    text: 'I draft each day around your meetings. Nothing is saved until you approve.',
  },
  calendars: {
    title: 'Bring your calendars',
    text: 'Once I can see your meetings, I’ll never offer a time that’s taken.',
  },
  notifications: {
    title: 'Know when it’s ready',
    text: 'One nudge a day, and only when there’s a plan to look at.',
  },
};
