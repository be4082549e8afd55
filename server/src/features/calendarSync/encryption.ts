import { compactDecrypt, CompactEncrypt } from 'jose';

import type { Config } from '../../config.ts';

function getKey({ tokenEncryptionKey }: Config): Uint8Array {
  if (!tokenEncryptionKey) throw new Error('TOKEN_ENCRYPTION_KEY is not set.');
  return tokenEncryptionKey;
}

/** Returns `value` as a compact JWE (AES-256-GCM). */
export function encryptJson(config: Config, value: object): Promise<string> {
  return new CompactEncrypt(Buffer.from(JSON.stringify(value)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(getKey(config));
}

export async function decryptJson<Value>(config: Config, ciphertext: string): Promise<Value> {
  const { plaintext } = await compactDecrypt(ciphertext, getKey(config));
  return JSON.parse(Buffer.from(plaintext).toString()) as Value;
}
