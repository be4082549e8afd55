import { DAY_MS, type Instant, type Interval, toInstantRange } from '@daylark/core';

import { createInvalidBodyError, isJsonObject } from './responses.ts';

const MAX_PAGE_COUNT = 5000;

type Page<Item> = {
  items: Item[] | undefined;
  nextCursor: string | null | undefined;
  syncToken?: unknown;
};

/** Only the last page has a `syncToken`. */
export type Pages<Item> = AsyncIterable<{ items: Item[]; syncToken: string | null }>;

/** Providers filter all-day events by instants in a zone of their own, hence the margin. */
export function toRequestWindow({ start, end }: Interval): { start: Instant; end: Instant } {
  return toInstantRange({ start: start - DAY_MS, end: end + DAY_MS });
}

/**
 * Yields each page's objects; only a missing cursor ends the list, never an empty page. An invalid
 * page throws, because a caller treats whatever a complete list lacks as deleted.
 */
export async function* iteratePages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Pages<Item> {
  const usedCursors = new Set<string>();
  let cursor: string | undefined;
  for (;;) {
    const { items, nextCursor, syncToken } = await fetchPage(cursor);
    if (!Array.isArray(items)) throw createInvalidBodyError('a page of items');
    yield {
      items: items.filter(isJsonObject),
      syncToken: typeof syncToken === 'string' ? syncToken : null,
    };
    if (!nextCursor) return;
    if (usedCursors.has(nextCursor) || usedCursors.size >= MAX_PAGE_COUNT) {
      throw createInvalidBodyError('a page of a finite list');
    }
    usedCursors.add(nextCursor);
    cursor = nextCursor;
  }
}

export async function collectItems<Item>(pages: Pages<Item>): Promise<Item[]> {
  const items: Item[] = [];
  for await (const page of pages) items.push(...page.items);
  return items;
}
