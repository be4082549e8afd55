import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as URL-safe text. */
export function createSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 without a salt, which suits random secrets and lookup keys but not passwords. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
