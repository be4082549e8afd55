import type { Clipboard } from '@Types/services';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false.');
  },
};
