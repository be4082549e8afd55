import { buildUser, TEST_DATE } from '../../../../core/test/builders';
import { formatPlanNotification } from './formatPlanNotification';

const WORK_DAYS = ['mon', 'tue', 'wed', 'thu', 'fri'];

it.each([
  ['07:00', WORK_DAYS, 'Mon–Fri at 07:00'],
  ['20:00', WORK_DAYS, 'Sun–Thu at 20:00, for the next day'],
  ['20:00', ['sat'], 'Fri at 20:00, for the next day'],
  ['20:00', [], 'Off. Your plan still waits on Home.'],
])(
  'names the days on which a %s plan for %j notifies',
  (planTime, planNotificationDays, expected) => {
    expect(formatPlanNotification(buildUser({ planTime, planNotificationDays }), TEST_DATE)).toBe(
      expected,
    );
  },
);
