import { createEmittingModule, installNativeModules } from '../../test/nativeModules';
import { NOTIFICATION_RESPONSE } from '../../test/nativeShapes';

const scheduledTriggers = new Map();
let lastResponse = NOTIFICATION_RESPONSE;
const emitter = createEmittingModule({
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
});
const permissions = { getPermissionsAsync: jest.fn() };
installNativeModules({
  ExpoGo: null,
  ExpoNotificationsEmitter: emitter,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationScheduler: {
    cancelAllScheduledNotificationsAsync: async () => scheduledTriggers.clear(),
    scheduleNotificationAsync: async (id, _content, trigger) => scheduledTriggers.set(id, trigger),
  },
});
const push = jest.requireActual('./push').createPush();

const FUTURE_TIME = Date.parse('9000-01-01T00:00:00Z');

function createMessage(id, deliverAt) {
  return { id, title: 'Essay', body: 'Starts now', path: '', deliverAt };
}

test('the later of two overlapping schedules stays, and a past message has no delay', async () => {
  await Promise.all([
    push.schedule([createMessage('removed', FUTURE_TIME)]),
    push.schedule([createMessage('future', FUTURE_TIME), createMessage('past', 0)]),
  ]);

  expect(Object.fromEntries(scheduledTriggers)).toEqual({
    future: { type: 'date', timestamp: FUTURE_TIME, channelId: 'reminders' },
    past: null,
  });
});

test('the tap that launched the app is delivered once, and so is a later one', () => {
  const listener = jest.fn();
  push.receive(listener)();
  const unsubscribe = push.receive(listener);
  expect(listener.mock.calls).toEqual([['plan?date=2027-05-11']]);

  emitter.emit('onDidReceiveNotificationResponse', NOTIFICATION_RESPONSE);
  unsubscribe();
  expect(listener).toHaveBeenCalledTimes(2);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the system’s answer %j is %s', async (answer, expectedPermission) => {
  permissions.getPermissionsAsync.mockResolvedValue(answer);

  expect(await push.getPermission()).toBe(expectedPermission);
});
