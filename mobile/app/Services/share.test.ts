import { File } from 'expo-file-system';
import { Share } from 'react-native';

import { installNativeModules } from '../../test/nativeModules';
import { share } from './share';

const sharing = { shareAsync: jest.fn(async () => undefined) };
installNativeModules({ ExpoSharing: sharing });
const fileShare = jest.requireActual('./fileShare').createFileShare();

test.each([
  [Share.sharedAction, 'shared'],
  [Share.dismissedAction, 'dismissed'],
])('the share sheet’s %s is reported as %s', async (action, expected) => {
  const openSheet = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action });

  expect(await share.shareText('Wed 14:00?')).toBe(expected);
  expect(openSheet).toHaveBeenLastCalledWith({ message: 'Wed 14:00?' });
});

test('a shared file outlives the sheet until the shared files are deleted', async () => {
  await fileShare.shareFile({ name: 'daylark.json', mimeType: 'application/json', text: '{}' });

  const [uri, options] = sharing.shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: 'application/json' });
  expect(await new File(uri).text()).toBe('{}');
  fileShare.deleteSharedFiles();
  expect(new File(uri).exists).toBe(false);
});
