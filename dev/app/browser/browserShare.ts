import type { Share, ShareResult } from '@Types/services';

import { createObservable } from '../state/observable';
import { createStoredObservable, observeStorage } from '../state/observableStorage';
import { STORAGE_KEYS } from '../state/storageKeys';
import { browserStorage } from './browserStorage';

export type SharePlatform = 'ios' | 'android';

type ShareRequest = { text: string; closeSheet: (result: ShareResult) => void };

/** The platform whose way of reporting a share is simulated. */
export const sharePlatform = createStoredObservable<SharePlatform>(
  observeStorage(browserStorage),
  STORAGE_KEYS.sharePlatform,
  'ios',
);

/** The request that `ShareSheet` shows. Always null on a phone, which has the system's sheet. */
export const shareRequest = createObservable<ShareRequest | null>(null);

export const browserShare: Share = {
  reportsOutcome: () => sharePlatform.getValue() === 'ios',
  shareText: (text) =>
    new Promise((resolve) => {
      shareRequest.setValue({
        text,
        closeSheet(result) {
          shareRequest.setValue(null);
          resolve(result);
        },
      });
      if (sharePlatform.getValue() === 'android') resolve('shared');
    }),
};
