import { waitFor } from '@testing-library/react-native';

import { createEmittingModule, installNativeModules } from '../../test/nativeModules';

let pendingIds = [];
// `initial` is that of the launch that started JavaScript, long before this one.
const library = createEmittingModule({ initial: { id: 'task', title: 'Add task' } });
installNativeModules({
  ExpoQuickActions: library,
  DaylarkShortcuts: { takePendingShortcut: async () => pendingIds.pop() ?? null },
});
const quickActions = jest.requireActual('./quickActions').createQuickActions();

async function listOpenedPaths(interact = () => {}) {
  const paths = [];
  const unsubscribe = quickActions.receive((path) => paths.push(path));
  interact();
  await waitFor(() => expect(pendingIds).toEqual([]));
  unsubscribe();
  return paths;
}

test('the shortcut that opened the app is delivered once', async () => {
  pendingIds = ['share'];

  expect(await listOpenedPaths()).toEqual(['share']);
  expect(await listOpenedPaths()).toEqual([]);
});

test('a shortcut chosen while the app runs is delivered once', async () => {
  const paths = await listOpenedPaths(() => {
    pendingIds = ['plan'];
    library.emit('onQuickAction', { id: 'plan', title: 'Plan' });
  });

  expect(paths).toEqual(['plan']);
  expect(await listOpenedPaths()).toEqual([]);
});
