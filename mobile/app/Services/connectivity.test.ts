import { waitFor } from '@testing-library/react-native';
import { AppState, NativeModules } from 'react-native';

import { createConnectivity } from './connectivity';

test('a connection that returned in the background is reported in the foreground', async () => {
  const { getCurrentState } = NativeModules.RNCNetInfo;
  getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(false));

  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  for (const [, onChange] of jest.mocked(AppState.addEventListener).mock.calls) onChange('active');

  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
});
