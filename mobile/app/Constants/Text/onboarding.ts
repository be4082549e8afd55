export const ONBOARDING_TEXT = {
  skip: 'Skip',
  next: 'Next',
  finish: 'Start planning',
  step: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
  timeZone: {
    title: 'Hi, I’m Lark',
    text: 'I find the time that’s really free. First, a little about you.',
  },
  workHours: {
    title: 'When do you work?',
    text: 'I plan your tasks in these hours. Tap a day to give it its own.',
  },
  planTime: {
    title: 'Wake up to a plan',
    text: 'I draft each day around your events. Nothing is saved until you approve.',
  },
  calendars: {
    title: 'Bring your calendars',
    text: 'Once I can see your events, I’ll never offer a time that’s taken.',
  },
  tasks: {
    title: 'What’s on your list?',
    text: 'Add a task or two, and I’ll draft your first plan.',
  },
  taskLabel: (index: number) => (index === 0 ? 'First task' : 'Another task'),
  taskPlaceholder: (index: number) => (index === 0 ? 'Write the proposal' : 'Book the dentist'),
};
