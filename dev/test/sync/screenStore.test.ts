import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createScreenStore, HIDDEN_UPDATE_DELAY_MS } from '../../../mobile/app/Store/screenStore';
import { createAppStore, preferencesChanged } from '../../../mobile/app/Store/store';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createSubscribedStore({ isVisible }) {
  const store = createScreenStore(createAppStore());
  const listener = vi.fn();
  const unsubscribe = store.subscribe(listener);
  store.setVisible(isVisible);
  store.dispatch(preferencesChanged({ view: 'day' }));
  store.dispatch(preferencesChanged({ view: 'week' }));
  return { store, listener, unsubscribe };
}

test('a visible screen is notified of each change at once', () => {
  expect(createSubscribedStore({ isVisible: true }).listener).toHaveBeenCalledTimes(2);
});

test('a hidden screen reads the current state, and is notified once after the delay', () => {
  const { store, listener } = createSubscribedStore({ isVisible: false });
  expect(store.getState().preferences).toEqual({ view: 'week' });
  expect(listener).not.toHaveBeenCalled();
  vi.advanceTimersByTime(HIDDEN_UPDATE_DELAY_MS);
  expect(listener).toHaveBeenCalledOnce();
});

test('a screen that becomes visible is notified without the delay', () => {
  const { store, listener } = createSubscribedStore({ isVisible: false });
  store.setVisible(true);
  expect(listener).toHaveBeenCalledOnce();
  vi.runAllTimers();
  expect(listener).toHaveBeenCalledOnce();
});

test('a listener that unsubscribes during the delay is not notified', () => {
  const { listener, unsubscribe } = createSubscribedStore({ isVisible: false });
  unsubscribe();
  vi.runAllTimers();
  expect(listener).not.toHaveBeenCalled();
});
