import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccountChanges, createTaskChange } from './test/records';
import { renderApp } from './test/renderApp';

const WAIT_OPTIONS = { timeout: 30_000 };

function findText(text: string | RegExp) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

test('opens on Sign-in without a session', async () => {
  renderApp();
  expect(await findText('Send my link')).toBeOnTheScreen();
});

test('opens on Onboarding for a new account, and Skip leads to Home', async () => {
  renderApp(createAccountChanges({ onboarded: false }));
  fireEvent.press(await findText('Skip'));
  expect(await findText('Tuesday 11 May')).toBeOnTheScreen();
});

test('shows Home from the cache while offline', async () => {
  renderApp([...createAccountChanges(), createTaskChange()]);
  expect(await findText('Send the budget')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. You can keep planning.')).toBeOnTheScreen();
});

test('schedules the next plan’s notification, and a tap on it opens Plan Review', async () => {
  const { services, tapNotification } = renderApp([...createAccountChanges(), createTaskChange()]);
  await waitFor(() => expect(services.push.schedule).toHaveBeenCalled(), WAIT_OPTIONS);
  const [[message]] = services.push.schedule.mock.lastCall;
  expect(message).toMatchObject({
    title: 'Your plan is ready',
    deliverAt: Date.parse('2027-05-12T06:00:00Z'),
  });

  await tapNotification(message.path);
  expect(await findText(/^Tomorrow.s plan$/)).toBeOnTheScreen();
});

test('offers to try again when a screen throws', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  renderApp(createAccountChanges({ workStart: null }));
  expect(await findText('Everything you saved is safe.')).toBeOnTheScreen();
  logError.mockRestore();
});
