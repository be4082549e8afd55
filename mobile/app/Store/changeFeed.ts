import type { ChangePage, RecordChange } from '@daylark/core';
import type { AxiosInstance } from 'axios';

import { getApiError } from './apiError';
import type { ChangeBatch } from './recordCache';

export type ChangeFeed = {
  /** Everything since the previous batch, or null when nothing changed. */
  fetchBatch: () => Promise<ChangeBatch | null>;
};

/**
 * Buffers pages up to the last one, because a page can end inside a transaction. After an error
 * the next call resumes from the buffered pages.
 */
export function createChangeFeed(
  api: AxiosInstance,
  initialCursor: string | null,
  signal: AbortSignal,
): ChangeFeed {
  let batchCursor = initialCursor;
  let pageCursor = initialCursor;
  let pages: RecordChange[][] = [];

  async function fetchPage(): Promise<ChangePage> {
    try {
      const params = { cursor: pageCursor };
      return (await api.get<ChangePage>('/v1/changes', { params, signal })).data;
    } catch (error) {
      if (pageCursor === null || getApiError(error)?.code !== 'cursor_expired') throw error;
      batchCursor = null;
      pageCursor = null;
      pages = [];
      return fetchPage();
    }
  }

  return {
    async fetchBatch() {
      let page: ChangePage;
      do {
        page = await fetchPage();
        pages.push(page.changes);
        pageCursor = page.cursor;
      } while (page.hasMore);

      const batch = { changes: pages.flat(), cursor: page.cursor, isSnapshot: !batchCursor };
      const isUnchanged = batch.changes.length === 0 && batch.cursor === batchCursor;
      batchCursor = page.cursor;
      pages = [];
      return isUnchanged ? null : batch;
    },
  };
}
