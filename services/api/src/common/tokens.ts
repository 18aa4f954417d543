import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

// No 0, O, 1, I or L: people read these codes on one screen and type them on another.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Returns a typed code in its stored form: upper case, without spaces or hyphens. */
export function normalizeCode(typedCode: string): string {
  return typedCode.replace(/[\s-]/g, '').toUpperCase();
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** For values short enough to guess from a plain hash, such as codes and email addresses. */
export function hashWithKey(value: string, secretKey: string): string {
  return createHmac('sha256', secretKey).update(value).digest('base64url');
}
