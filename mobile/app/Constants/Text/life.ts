export const LIFE_TEXT = {
  title: 'Life',
  goals: 'Goals',
  tasks: 'Open tasks',
  addGoal: 'Add goal',
  addTask: 'Add task',
  findTimeFor: (title: string): string => `Find time for ${title}`,
  remaining: (duration: string): string => `${duration} to go`,
  covered: 'This week is covered',
  noGoalsTitle: 'No goals yet',
  noGoalsText: 'Add something you want time for each week, and Lark finds the hours.',
  noTasksTitle: 'No open tasks',
  noTasksText: 'Add a task with an estimate, and it joins your daily plan.',
} as const;
