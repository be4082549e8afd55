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
    text: 'I’ll tell you when there’s a plan, a block is about to start or a task is due.',
  },
};
