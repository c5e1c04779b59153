import { createHash } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode accented letters, so passwords are normalized first.
const UNICODE_FORM = 'NFKC';

/** Hashes with the library's defaults: Argon2id, 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize(UNICODE_FORM));
}

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
