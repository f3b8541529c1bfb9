import { compactDecrypt, CompactEncrypt } from 'jose';

import { calculateHmac } from './hashing.js';

function deriveKey(secret: string): Uint8Array {
  return Buffer.from(calculateHmac(secret, ['encryption_key']), 'hex');
}

export function encryptText(secret: string, plaintext: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(plaintext))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(secret));
}

export async function decryptText(secret: string, ciphertext: string): Promise<string> {
  const { plaintext } = await compactDecrypt(ciphertext, deriveKey(secret));
  return Buffer.from(plaintext).toString();
}
