import { loadGlanceModules } from '../../modules/glance';
import { createGlance } from './glance';

jest.mock('../../modules/glance', () => ({
  loadGlanceModules: jest.fn(jest.requireActual('../../modules/glance').loadGlanceModules),
}));

const SNAPSHOT = { version: 1, userId: null, isLiveActivityEnabled: true, entries: [] };

function createGlanceWithModules(modules) {
  jest.mocked(loadGlanceModules).mockReturnValueOnce(modules);
  return createGlance();
}

it('reads nothing and does not throw where the native modules are absent', async () => {
  const glance = createGlance();
  await glance.writeSnapshot(SNAPSHOT);
  await glance.setLiveActivity(null);
  await glance.acknowledgeWatchActions(['action-1']);
  glance.subscribeToWatchActions(jest.fn())();

  expect(await glance.readSnapshot()).toBeNull();
  expect(await glance.listWatchActions()).toEqual([]);
});

it('stores the snapshot as JSON and reads it back', async () => {
  let storedJson = null;
  const glance = createGlanceWithModules({
    snapshotStore: {
      writeSnapshot: async (json) => (storedJson = json),
      readSnapshot: async () => storedJson,
    },
  });
  expect(await glance.readSnapshot()).toBeNull();

  await glance.writeSnapshot(SNAPSHOT);
  expect(storedJson).toBe('{"version":1,"userId":null,"isLiveActivityEnabled":true,"entries":[]}');
  expect(await glance.readSnapshot()).toEqual(SNAPSHOT);
});

it('makes the live activity stale at the end of its item, and ends it on null', async () => {
  const liveActivity = { showActivity: jest.fn(), endActivity: jest.fn() };
  const glance = createGlanceWithModules({ liveActivity });

  await glance.setLiveActivity({ item: { id: 'block-1', end: 2000 } });
  expect(liveActivity.showActivity.mock.calls).toEqual([
    ['block-1', '{"item":{"id":"block-1","end":2000}}', 2000],
  ]);
  expect(liveActivity.endActivity).not.toHaveBeenCalled();

  await glance.setLiveActivity(null);
  expect(liveActivity.endActivity).toHaveBeenCalledTimes(1);
});

it('lists the watch’s actions without acknowledging them', async () => {
  const watchActions = {
    listActions: async () => '[{"id":"action-1","userId":"user-1","blockId":"block-1"}]',
    acknowledgeActions: jest.fn(),
  };
  const glance = createGlanceWithModules({ watchActions });

  expect(await glance.listWatchActions()).toEqual([
    { id: 'action-1', userId: 'user-1', blockId: 'block-1' },
  ]);
  expect(watchActions.acknowledgeActions).not.toHaveBeenCalled();

  await glance.acknowledgeWatchActions(['action-1']);
  expect(watchActions.acknowledgeActions).toHaveBeenCalledWith(['action-1']);
});
