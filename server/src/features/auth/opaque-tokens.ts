import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** A token has 256 random bits, so an unsalted fast hash is enough. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
