import { loadWidgetModules } from '../../modules/widgets';
import { createWidgets } from './widgets';

jest.mock('../../modules/widgets', () => ({
  loadWidgetModules: jest.fn(jest.requireActual('../../modules/widgets').loadWidgetModules),
}));

const SNAPSHOT = { version: 1, userId: null, isLiveActivityEnabled: true, entries: [] };

function createWidgetsWithModules(modules) {
  jest.mocked(loadWidgetModules).mockReturnValueOnce(modules);
  return createWidgets();
}

it('reads nothing and does not throw where the native modules are absent', async () => {
  const widgets = createWidgets();
  await widgets.writeSnapshot(SNAPSHOT);
  await widgets.setLiveActivity(null);
  await widgets.acknowledgeWatchActions(['action-1']);
  widgets.subscribeToWatchActions(jest.fn())();

  expect(await widgets.readSnapshot()).toBeNull();
  expect(await widgets.listWatchActions()).toEqual([]);
});

it('stores the snapshot as JSON and reads it back', async () => {
  let storedJson = null;
  const widgets = createWidgetsWithModules({
    snapshotStore: {
      writeSnapshot: async (json) => (storedJson = json),
      readSnapshot: async () => storedJson,
    },
  });
  expect(await widgets.readSnapshot()).toBeNull();

  await widgets.writeSnapshot(SNAPSHOT);
  expect(storedJson).toBe('{"version":1,"userId":null,"isLiveActivityEnabled":true,"entries":[]}');
  expect(await widgets.readSnapshot()).toEqual(SNAPSHOT);
});

it('makes the live activity stale at the end of its item, and ends it on null', async () => {
  const liveActivity = { showActivity: jest.fn(), endActivity: jest.fn() };
  const widgets = createWidgetsWithModules({ liveActivity });

  await widgets.setLiveActivity({ item: { id: 'block-1', end: 2000 } });
  expect(liveActivity.showActivity.mock.calls).toEqual([
    ['block-1', '{"item":{"id":"block-1","end":2000}}', 2000],
  ]);
  expect(liveActivity.endActivity).not.toHaveBeenCalled();

  await widgets.setLiveActivity(null);
  expect(liveActivity.endActivity).toHaveBeenCalledTimes(1);
});

it('lists the watch’s actions without acknowledging them', async () => {
  const watchActions = {
    listActions: async () => '[{"id":"action-1","userId":"user-1","blockId":"block-1"}]',
    acknowledgeActions: jest.fn(),
  };
  const widgets = createWidgetsWithModules({ watchActions });

  expect(await widgets.listWatchActions()).toEqual([
    { id: 'action-1', userId: 'user-1', blockId: 'block-1' },
  ]);
  expect(watchActions.acknowledgeActions).not.toHaveBeenCalled();

  await widgets.acknowledgeWatchActions(['action-1']);
  expect(watchActions.acknowledgeActions).toHaveBeenCalledWith(['action-1']);
});
