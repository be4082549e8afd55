import {
  applyChanges,
  EMPTY_RECORD_SET,
  type RecordChange,
  type Task,
  toUpsert,
  type User,
  WEEKDAYS,
} from '@daylark/core';

export function toTestId(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const USER_ID = toTestId(1);
export const AREA_ID = toTestId(2);
export const BOARD_ID = toTestId(3);
export const CALENDAR_ID = toTestId(4);
export const TASK_ID = toTestId(5);
export const CREATED_AT = '2027-05-01T00:00:00.000Z';

/** The records of a new, onboarded account in London. */
export function createAccountChanges(userFields: Partial<User> = {}): RecordChange[] {
  return [
    toUpsert('user', {
      id: USER_ID,
      email: 'ada@example.com',
      name: null,
      timeZone: 'Europe/London',
      workStart: '09:00',
      workEnd: '17:00',
      planTime: '07:00',
      tier: 'free',
      onboarded: true,
      clockFormat: '24h',
      dailyTaskCapMin: null,
      planNotificationDays: [...WEEKDAYS],
      createdAt: CREATED_AT,
      ...userFields,
    }),
    toUpsert('area', {
      id: AREA_ID,
      userId: USER_ID,
      name: 'Personal',
      color: '#6FC6FF',
      icon: 'personal',
      order: 0,
    }),
    toUpsert('board', { id: BOARD_ID, areaId: AREA_ID, name: 'Inbox', order: 0 }),
    toUpsert('calendar', {
      id: CALENDAR_ID,
      accountId: null,
      externalId: null,
      name: 'Daylark',
      color: '#6FC6FF',
      visible: true,
      writable: true,
      isDefaultWrite: true,
      affectsAvailability: true,
    }),
  ];
}

export function createTaskChange(fields: Partial<Task> = {}) {
  return toUpsert('task', {
    id: TASK_ID,
    boardId: BOARD_ID,
    goalId: null,
    title: 'Send the budget',
    notes: null,
    due: '2027-05-11',
    startDate: null,
    estimateMin: 30,
    status: 'todo',
    sourceImportId: null,
    createdAt: CREATED_AT,
    completedAt: null,
    ...fields,
  });
}

export function createRecords(userFields: Partial<User>, changes: RecordChange[]) {
  return applyChanges(EMPTY_RECORD_SET, [...createAccountChanges(userFields), ...changes]);
}
