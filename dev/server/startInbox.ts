import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { MailDev } from 'maildev';

export const LOOPBACK_HOST = '127.0.0.1';

export type InboxMessage = {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; contentType: string; content: string }[];
};

export type Inbox = {
  /** The address of the web interface. */
  url: string;
  smtpUrl: string;
  /** Oldest first. */
  listMessages: () => Promise<InboxMessage[]>;
  stop: () => Promise<void>;
};

/** Starts an SMTP server, and its web interface on the preceding port. Port 0 selects free ports. */
export async function startInbox(smtpPort = 0): Promise<Inbox> {
  const mailDirectory = await mkdtemp(join(tmpdir(), 'daylark-inbox-'));
  const mailDev = new MailDev({
    smtp: smtpPort,
    web: smtpPort === 0 ? 0 : smtpPort - 1,
    ip: LOOPBACK_HOST,
    webIp: LOOPBACK_HOST,
    mailDirectory,
    silent: true,
  });
  const { smtp, api } = await mailDev.start();

  async function readMessage({ id }: { id: string }): Promise<InboxMessage> {
    const { to, subject, text = '', html = '', attachments } = await smtp.getEmail(id);
    return {
      to: to.map(({ address }) => address).join(', '),
      subject,
      text,
      html,
      attachments: await Promise.all(
        attachments.map(async ({ filename, contentType, generatedFileName }) => {
          const { stream } = await smtp.getEmailAttachment(id, generatedFileName);
          return { filename, contentType, content: await readText(stream) };
        }),
      ),
    };
  }

  return {
    url: `http://${LOOPBACK_HOST}:${api?.getPort()}`,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtp.getPort()}?ignoreTLS=true`,
    listMessages: async () => Promise.all((await smtp.getAllEmails()).map(readMessage)),
    async stop() {
      await mailDev.stop();
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
}
