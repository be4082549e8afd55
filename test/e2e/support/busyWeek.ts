import type { TestAccount } from './testAccount.ts';

const BUSY_PERIODS = [
  ['11T09:00', '12T09:50'],
  ['12T11:10', '13T14:50'],
  ['13T15:40', '14T08:00'],
  ['14T09:40', '18T17:00'],
];

/** The default message for the slots that are preselected after `seedBusyWeek`. */
export const BUSY_WEEK_MESSAGE = `Would any of these work for you?

Wed 12 May, 10:00–10:30 (GMT+1)
Thu 13 May, 15:00–15:30 (GMT+1)
Fri 14 May, 09:00–09:30 (GMT+1)`;

/** Leaves Wed 10:00–11:00, Thu 15:00–15:30 and Fri 09:00–09:30 open in the week of `DEFAULT_NOW`. */
export async function seedBusyWeek(account: TestAccount): Promise<void> {
  for (const [start, end] of BUSY_PERIODS) {
    await account.createEvent({
      title: 'Confidential merger talks',
      start: `2027-05-${start}:00+01:00`,
      end: `2027-05-${end}:00+01:00`,
    });
  }
}
