import { unescape } from 'node:querystring';

const DEFAULT_BASE_NAME = 'resume';
const MAX_BASE_NAME_LENGTH = 100;
// Control and text-direction characters, and those that a phone's file system refuses.
const UNSAFE_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}\p{Surrogate}\\/:*?"<>|]/gu;

/** Returns the name to store and to download under. React Native percent-encodes `uploadedName`. */
export function normalizeResumeFileName(uploadedName: string): string {
  const baseName = unescape(uploadedName)
    .replace(UNSAFE_CHARACTER_PATTERN, '')
    .trim()
    .replace(/\.pdf$/i, '');
  return `${Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('') || DEFAULT_BASE_NAME}.pdf`;
}
