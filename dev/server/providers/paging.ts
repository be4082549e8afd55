import type { Request } from 'express';

export const CALENDAR_PAGE_SIZE = 2;
const EMPTY_PAGE_NUMBER = 2;

export type FakePage<Item> = { items: Item[]; nextToken?: string };

export function getPageNumber({ query }: Request): number {
  const token = query.pageToken ?? query.$skiptoken;
  return typeof token === 'string' ? Number(token.replace('page-', '')) : 1;
}

/** The second page of a longer list is empty, as both providers allow. */
export function selectPage<Item>(
  items: Item[],
  request: Request,
  pageSize: number,
): FakePage<Item> {
  const pageNumber = getPageNumber(request);
  const nextToken = `page-${pageNumber + 1}`;
  if (pageNumber === EMPTY_PAGE_NUMBER) return { items: [], nextToken };
  const startIndex = Math.max(0, pageNumber - EMPTY_PAGE_NUMBER) * pageSize;
  const endIndex = startIndex + pageSize;
  return {
    items: items.slice(startIndex, endIndex),
    nextToken: endIndex < items.length ? nextToken : undefined,
  };
}
