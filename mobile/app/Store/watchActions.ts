import { getMarkDoneEdit, type WatchAction } from '@daylark/core';

import type { Widgets } from '../Types/services';
import { addTaskStatusEdit } from '../Utils/addTaskStatusEdit';
import type { Client } from './client';
import { selectAppPhase } from './selectors';

const HANDLED_IDS_PREFERENCE_KEY = 'handledWatchActionIds';
const MAX_HANDLED_ID_COUNT = 200;

type WatchInbox = Pick<Widgets, 'listWatchActions' | 'acknowledgeWatchActions'>;

function isForActiveUser(client: Client, { userId }: WatchAction): boolean {
  const state = client.store.getState();
  return selectAppPhase(state) === 'ready' && state.auth.session?.userId === userId;
}

/** The stored ids keep a repeated delivery from completing a block that was reopened since. */
function submitAction(client: Client, { id, blockId }: WatchAction): boolean {
  const { replica, preferences } = client.store.getState();
  const handledIds = (preferences[HANDLED_IDS_PREFERENCE_KEY] ?? []) as string[];
  if (handledIds.includes(id)) return false;

  const edit = getMarkDoneEdit(replica.records, blockId);
  if (edit) client.submitEdits(addTaskStatusEdit(replica, edit));
  client.setPreference(
    HANDLED_IDS_PREFERENCE_KEY,
    [...handledIds, id].slice(-MAX_HANDLED_ID_COUNT),
  );
  return edit !== null;
}

/**
 * Moves the watch's actions into the edit queue, and resolves to the number of edits. An action is
 * acknowledged only once its edit is stored. Another user's stays in `inbox` until they sign in.
 */
export async function submitWatchActions(client: Client, inbox: WatchInbox): Promise<number> {
  const storedActions = await inbox.listWatchActions();
  if (!storedActions.some((action) => isForActiveUser(client, action))) return 0;

  // The cache may predate a deletion elsewhere, which would make the server refuse the edit.
  await client.requestSync();
  const actions = storedActions.filter((action) => isForActiveUser(client, action));
  let editCount = 0;
  for (const action of actions) {
    if (submitAction(client, action)) editCount += 1;
  }
  await inbox.acknowledgeWatchActions(actions.map(({ id }) => id));
  return editCount;
}
