import type { Clock } from '@Types/services';
import { AppState } from 'react-native';

export const deviceClock: Clock = {
  now: () => Date.now(),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
