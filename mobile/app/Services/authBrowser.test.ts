import { installNativeModules } from '../../test/nativeModules';

const openAuthSessionAsync = jest.fn();
installNativeModules({ ExpoWebBrowser: { openAuthSessionAsync } });
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'daylark' } },
}));
const authBrowser = jest.requireActual('./authBrowser').createAuthBrowser();

test.each([
  [{ type: 'success', url: 'daylark://calendar-connected?code=a-b_c' }, { code: 'a-b_c' }],
  [{ type: 'success', url: 'daylark://calendar-connected?error=denied' }, { error: 'denied' }],
  [{ type: 'cancel', url: null }, null],
])('the browser’s result %j gives %j', async (browserResult, expectedResult) => {
  openAuthSessionAsync.mockResolvedValue(browserResult);

  expect(await authBrowser.openAuthorization('https://example.com/consent')).toEqual(
    expectedResult,
  );
  expect(openAuthSessionAsync.mock.lastCall[1]).toBe('daylark://calendar-connected');
});
