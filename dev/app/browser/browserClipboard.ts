import { clipboard } from '@Services/clipboard';
import type { Clipboard } from '@Types/services';

import { createStoredObservable, observeStorage } from '../state/observableStorage';
import { STORAGE_KEYS } from '../state/storageKeys';
import { browserStorage } from './browserStorage';

export const copiedText = createStoredObservable<string | null>(
  observeStorage(browserStorage),
  STORAGE_KEYS.copiedText,
  null,
);

/** Writes to the computer's clipboard, and keeps the text for the dev panel. */
export const browserClipboard: Clipboard = {
  ...clipboard,
  async copyText(text) {
    await clipboard.copyText(text);
    copiedText.setValue(text);
  },
};
