import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecords, buildTask, TEST_DATE } from '../core/test/builders';
import { advanceTimers, renderApp } from './test/renderApp';

const RECORDS_WITH_TASK = buildRecords({
  task: [buildTask({ title: 'Send the budget', due: TEST_DATE })],
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});

test('opens on Onboarding for a new account, and Skip leads to Home', async () => {
  renderApp(buildRecords({ user: { onboarded: false } }));
  await advanceTimers();
  fireEvent.press(screen.getByText('Skip'));
  await advanceTimers();
  expect(screen.getByText('Tuesday 11 May')).toBeOnTheScreen();
});

test('shows Home from the cache while offline', async () => {
  renderApp(RECORDS_WITH_TASK);
  await advanceTimers();
  expect(screen.getByText('Send the budget')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. You can keep planning.')).toBeOnTheScreen();
});

test('schedules the next plan’s notification, and a tap on it opens Plan Review', async () => {
  const { services, tapNotification } = renderApp(RECORDS_WITH_TASK);
  await advanceTimers();
  await advanceTimers(5000);
  const [[message]] = services.push.schedule.mock.lastCall;
  expect(message).toMatchObject({
    title: 'Your plan is ready',
    deliverAt: Date.parse('2027-05-12T06:00:00Z'),
  });

  await tapNotification(message.path);
  await advanceTimers();
  expect(screen.getByText(/^Tomorrow.s plan$/)).toBeOnTheScreen();
});

test('offers to try again when a screen throws', async () => {
  jest.mocked(console.error).mockImplementation(() => undefined);
  renderApp(buildRecords({ user: { workStart: null } }));
  await advanceTimers();
  expect(screen.getByText('Everything you saved is safe.')).toBeOnTheScreen();
  jest.mocked(console.error).mockClear();
});
