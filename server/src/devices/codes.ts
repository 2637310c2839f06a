import { createHash, randomInt } from 'node:crypto';

/** No 0, O, 1, I or L: codes are read aloud and copied from paper. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Each character holds almost five bits. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export const inGroups = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1-');

/** Credentials and codes are random, so a quick hash guards them as well as a slow one would. */
export const hashOf = (secret: string | Uint8Array): string => createHash('sha256').update(secret).digest('hex');
