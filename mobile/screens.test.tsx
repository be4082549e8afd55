import { EMPTY_RECORD_SET } from '@daylark/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { DeviceEventEmitter, Linking, Platform, Pressable } from 'react-native';

import { AREA_ID, BOARD_ID, buildRecords } from '../core/test/builders';
import {
  getFocusedScreenName,
  listNativeViolations,
  listRegisteredScreenNames,
} from './test/nativeTree';
import {
  EVENT_ID,
  GOAL_ID,
  IMPORT_JOB,
  LINK_ID,
  OFFER_ID,
  POPULATED_RECORDS,
  TASK_ID,
} from './test/populatedAccount';
import { advanceTimers, renderApp } from './test/renderApp';

const ACCOUNTS = {
  signedOut: undefined,
  new: buildRecords({ user: { onboarded: false } }),
  free: buildRecords(),
  populated: POPULATED_RECORDS,
};

type AccountName = keyof typeof ACCOUNTS;

const SCREEN_CASES: { name: string; path: string; text: string; account?: AccountName }[] = [
  { name: 'SignIn', path: '', text: 'Send my link', account: 'signedOut' },
  { name: 'SignIn', path: 'sign-in?code=abc', text: 'Not signed in yet', account: 'signedOut' },
  { name: 'Onboarding', path: '', text: 'Hi, I’m Lark', account: 'new' },
  { name: 'Home', path: '', text: 'Send the budget' },
  { name: 'Tasks', path: 'tasks', text: 'Renew passport' },
  { name: 'Calendar', path: 'calendar?date=2027-05-11', text: 'Design review' },
  { name: 'Share', path: 'share', text: 'Send these 3' },
  { name: 'Life', path: 'life', text: 'Learn Spanish' },
  { name: 'PlanReview', path: 'plan', text: 'Send the budget' },
  { name: 'EventEditor', path: `event?eventId=${EVENT_ID}`, text: 'Edit event' },
  { name: 'TaskEditor', path: `task?taskId=${TASK_ID}`, text: 'Edit task' },
  { name: 'GoalEditor', path: `goal?goalId=${GOAL_ID}`, text: 'Edit goal' },
  { name: 'Offers', path: 'offers', text: 'Sam' },
  { name: 'Offer', path: `offer?offerId=${OFFER_ID}`, text: 'Sam' },
  { name: 'Answer', path: 'answer', text: 'They sent you times?' },
  { name: 'OfferSent', path: `offer-sent?offerId=${OFFER_ID}&method=copy`, text: 'Copied!' },
  { name: 'CalendarAccounts', path: 'calendars', text: 'ada@work.example' },
  { name: 'Area', path: `area?areaId=${AREA_ID}`, text: 'Inbox' },
  { name: 'Board', path: `board?boardId=${BOARD_ID}`, text: 'Renew passport' },
  { name: 'Goal', path: `goal-progress?goalId=${GOAL_ID}`, text: 'Learn Spanish' },
  { name: 'Search', path: 'search', text: 'Looking for something?' },
  { name: 'Paywall', path: 'pro', text: 'Room for your whole life', account: 'free' },
  { name: 'BookingLinks', path: 'booking-links', text: 'Grace' },
  { name: 'BookingLinkEditor', path: `booking-link?linkId=${LINK_ID}`, text: 'Edit link' },
  { name: 'Import', path: 'import', text: 'Hand Lark a syllabus' },
  { name: 'Import', path: `import?importId=${IMPORT_JOB.id}`, text: 'Final essay' },
  { name: 'Settings', path: 'settings', text: 'ada@example.com' },
];

const SHEET_CASES = [
  { title: 'Quick add', path: '', button: 'Quick add' },
  { title: 'Lark', path: '', button: 'Ask Lark' },
  { title: 'Event', path: 'calendar', button: /^Design review/ },
  { title: 'Add to your calendar', path: 'calendar', button: 'Add an event or a block' },
  { title: 'Your message', path: 'share', button: 'Preview' },
  { title: 'Add a time', path: 'share', button: 'Add your own time' },
  { title: 'What time of day?', path: 'share', button: /^Hours/ },
  { title: 'Their time zone', path: 'share', button: 'Their zone' },
  { title: 'Book this time', path: `offer?offerId=${OFFER_ID}`, button: /^They picked this/ },
  { title: 'Add to Life', path: 'life', button: 'Add to Life' },
  { title: 'New board', path: `area?areaId=${AREA_ID}`, button: 'Add board' },
  { title: 'Find time', path: `goal?goalId=${GOAL_ID}`, button: 'Find time' },
  { title: 'Schedule it', path: `task?taskId=${TASK_ID}`, button: 'Schedule it' },
  { title: 'Delete this task?', path: `task?taskId=${TASK_ID}`, button: 'Delete task' },
  { title: 'Start date', path: 'event', button: /^Start date/ },
  { title: 'Start time', path: 'event', button: /^Start time/ },
];

/** A cold start from a deep link. */
async function launchApp(path: string, account: AccountName = 'populated') {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`daylark://${path}`);
  renderApp(ACCOUNTS[account]);
  await advanceTimers();
}

/** A deep link that reaches the running app. */
async function openLink(path: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url: `daylark://${path}` }));
  await advanceTimers();
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await advanceTimers();
}

function listSheetTitles() {
  return screen.root
    .findAll(({ type, props }) => type === 'View' && props.role === 'dialog')
    .map(({ props }) => props['aria-label']);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockClear();
  // Each sheet warns that the test renderer gives its scroll view no native handle.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  axios.defaults.adapter = async (config) => {
    if (config.url !== `/v1/imports/${IMPORT_JOB.id}`) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return { status: 200, statusText: 'OK', headers: {}, config, data: IMPORT_JOB };
  };
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});

test('SCREEN_CASES lists every registered screen', async () => {
  const registeredNames: string[] = [];
  for (const account of ['signedOut', 'new', 'free'] as const) {
    await launchApp('', account);
    registeredNames.push(...listRegisteredScreenNames());
    screen.unmount();
  }
  const listedNames = ['Tabs', ...SCREEN_CASES.map(({ name }) => name)];
  expect(new Set(listedNames)).toEqual(new Set(registeredNames));
});

test('listNativeViolations reports a number outside Text and a nested control', () => {
  render(
    <Pressable>
      {0}
      <Pressable aria-label="Delete" />
    </Pressable>,
  );
  expect(listNativeViolations()).toEqual([
    'The string "0" is outside Text.',
    'The control "Delete" is inside an accessible view, which hides it from VoiceOver.',
  ]);
});

test.each(SCREEN_CASES)('$name renders from daylark://$path', async (screenCase) => {
  await launchApp(screenCase.path, screenCase.account);
  expect(getFocusedScreenName()).toBe(screenCase.name);
  expect(screen.queryAllByText(screenCase.text, { exact: false })).not.toHaveLength(0);
  expect(listNativeViolations()).toEqual([]);
});

test.each(SHEET_CASES)('the sheet "$title" renders', async ({ title, path, button }) => {
  await launchApp(path);
  await pressControl('button', button);
  expect(listSheetTitles()).toEqual([title]);
  expect(listNativeViolations()).toEqual([]);
});

test('each calendar view and the slot timeline render', async () => {
  await launchApp('calendar');
  for (const view of ['Day', '3-day', 'Week', 'Month', 'Agenda']) {
    await pressControl('radio', view);
    expect(listNativeViolations()).toEqual([]);
  }
  await pressControl('tab', 'Share');
  await pressControl('radio', 'Friends');
  expect(listNativeViolations()).toEqual([]);
});

test('the other tabs mount when the app is idle, hidden until they are visited', async () => {
  await launchApp('');
  expect(screen.queryByText('3-day', { includeHiddenElements: true })).toBeNull();
  await advanceTimers(10_000);
  expect(screen.getByText('3-day', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByText('3-day')).toBeNull();
  await pressControl('tab', 'Calendar');
  expect(screen.getByText('3-day')).toBeOnTheScreen();
  expect(listNativeViolations()).toEqual([]);
});

test('Download offers to sign out when there is no cache and no connection', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  renderApp(EMPTY_RECORD_SET);
  await advanceTimers();
  expect(screen.getByText('Can’t load your account')).toBeOnTheScreen();
  expect(listNativeViolations()).toEqual([]);
  await pressControl('button', 'Sign out');
  expect(screen.getByText('Send my link')).toBeOnTheScreen();
});

test('a sign-in link reaches the running app', async () => {
  await launchApp('', 'signedOut');
  await openLink('sign-in?code=abc');
  expect(screen.getByText('Not signed in yet')).toBeOnTheScreen();
});

test('a verified link starts the sign-in without another tap', async () => {
  const adapter = jest.spyOn(axios.defaults, 'adapter');
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue('https://daylark.example.com/sign-in?code=abc');
  renderApp();
  await advanceTimers();
  expect(adapter.mock.calls.map(([{ url, data }]) => [url, JSON.parse(data)])).toEqual([
    ['/v1/auth/sessions', { code: 'abc', verifier: expect.stringMatching(/^.{36}$/) }],
  ]);
});

test('a calendar redirect reaches the running app', async () => {
  await launchApp('', 'free');
  await openLink('calendar-connected?code=abc');
  expect(getFocusedScreenName()).toBe('CalendarAccounts');
});

test('a launch link that the system reports late still opens its screen', async () => {
  let resolveUrl: (url: string) => void;
  jest
    .mocked(Linking.getInitialURL)
    .mockReturnValue(new Promise((resolve) => (resolveUrl = resolve)));
  renderApp(ACCOUNTS.free);
  await advanceTimers();
  await advanceTimers();
  await act(async () => resolveUrl('daylark://search'));
  expect(getFocusedScreenName()).toBe('Search');
});

test.each(['Quick add', 'Ask Lark'])('a link closes the sheet of "%s"', async (button) => {
  await launchApp('', 'free');
  await pressControl('button', button);
  await openLink('search');
  expect(getFocusedScreenName()).toBe('Search');
  expect(listSheetTitles()).toEqual([]);
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    async function pressBackButton() {
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceTimers();
    }

    test('asks before leaving an unsaved form, and then closes only the question', async () => {
      await launchApp('task', 'free');
      await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'Call Sam'));
      await pressBackButton();
      expect(listSheetTitles()).toEqual(['Discard your changes?']);
      await pressBackButton();
      expect(listSheetTitles()).toEqual([]);
      expect(screen.getByDisplayValue('Call Sam')).toBeOnTheScreen();
    });

    test('returns from a later sign-in step to the first', async () => {
      await launchApp('sign-in?code=abc', 'signedOut');
      await pressBackButton();
      expect(screen.getByText('Send my link')).toBeOnTheScreen();
    });
  });
}
