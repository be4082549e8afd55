import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** The client's IPv4 address, or its IPv6 /64 prefix: one subscriber controls a whole /64. */
export function getNetworkKey({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

/** Equal for the addresses of one mailbox: without a `+tag` and, at Gmail, without dots. */
export function getMailboxKey(email: string): string {
  const [localPart = '', domain = ''] = email.toLowerCase().split('@');
  const name = localPart.replace(/\+.*/, '');
  return GMAIL_DOMAINS.includes(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}
