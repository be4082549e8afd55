import type { AxiosInstance } from 'axios';

import { usePolledList } from './usePolledList';

export type MailMessage = { to: string; subject: string; text: string };

/** The dev server's mail, newest first, or null while the server is unreachable. */
export function useInbox(api: AxiosInstance): MailMessage[] | null {
  const { items } = usePolledList<MailMessage>(api, '/dev/inbox');
  return items && [...items].reverse();
}
