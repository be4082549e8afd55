import type { TestAccount, TestApi } from './index.ts';

const GUEST = { guestName: 'Maya Okafor', guestEmail: 'maya@example.com' };

export function getSlug(text: string): string {
  const slug = /\/book\/([\w-]{8,32})$/m.exec(text)?.[1];
  if (!slug) throw new Error(`text contains no booking URL: ${text}`);
  return slug;
}

/** The starts that a guest can book; empty for a link that is inactive or does not exist. */
export async function listBookableStarts(api: TestApi, slug: string): Promise<string[]> {
  const response = await api.sendRequest('GET', `/v1/public/links/${slug}/slots`);
  if (response.status === 403 || response.status === 404) return [];
  const { slots } = (await response.json()) as { slots: { start: string }[] };
  return slots.map(({ start }) => start);
}

export function bookSlot(api: TestApi, slug: string, start: string) {
  return api.fetchJson('POST', `/v1/public/links/${slug}/bookings`, { ...GUEST, start });
}

/** Returns the slug. */
export async function createLink(account: TestAccount): Promise<string> {
  await account.submitEdit('createBookingLink', { title: 'Intro call' });
  const [link] = await account.listRecords('bookingLink');
  return link?.slug ?? '';
}
