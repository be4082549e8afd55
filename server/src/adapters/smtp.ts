import { createTransport, type SendMailOptions } from 'nodemailer';

import type { Config } from '../config.ts';

const SMTP_TIMEOUT_MS = 15_000;

export type Mail = { to: string; subject: string; text: string; html: string } & Pick<
  SendMailOptions,
  'attachments' | 'icalEvent' | 'messageId' | 'replyTo'
>;

export type Mailer = { sendMail: (mail: Mail) => Promise<void> };

export function createSmtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, ...mail }) {
      // The object form stops nodemailer from parsing `to` as a list of recipients.
      await transport.sendMail({ ...mail, from: mailFrom, to: { name: '', address: to } });
    },
  };
}
