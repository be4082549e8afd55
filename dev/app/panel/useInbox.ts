import type { AxiosInstance } from 'axios';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 2_000;

export type MailMessage = { to: string; subject: string; text: string };

/** The dev server's mail, newest first, or null while the server is unreachable. */
export function useInbox(api: AxiosInstance): MailMessage[] | null {
  const [messages, setMessages] = useState<MailMessage[] | null>([]);

  useEffect(() => {
    function loadMessages(): void {
      api.get<MailMessage[]>('/dev/inbox').then(
        ({ data }) => setMessages(data.reverse()),
        () => setMessages(null),
      );
    }
    loadMessages();
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api]);

  return messages;
}
