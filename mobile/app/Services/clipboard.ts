import type { Clipboard } from '@Types/services';
import { setStringAsync } from 'expo-clipboard';

export const clipboard: Clipboard = {
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false.');
  },
};
