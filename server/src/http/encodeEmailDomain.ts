import { domainToASCII } from 'node:url';

/** Converts an internationalized domain to the ASCII form that mail uses, as Chromium's forms do. */
export function encodeEmailDomain(address: string): string {
  return address.trim().replace(/(?<=@)[\p{L}\p{M}\d.-]+$/u, (domain) => domainToASCII(domain));
}
