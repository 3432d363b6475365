import { z } from 'zod';

export type NameError = 'empty' | 'tooLong';

const INVISIBLE_TEXT = /^[\s\u200B-\u200F\u2060]*$/;

/** Returns the form in which a typed name is stored: one line, trimmed, with composed accents. */
export function normalizeName(input: string): string {
  return input.normalize('NFC').replace(/\s/g, ' ').trim();
}

/** Counts the code points of the normalized name, so that an emoji counts as one. */
export function getNameLength(input: string): number {
  return Array.from(normalizeName(input)).length;
}

export function validateName(input: string, maxLength: number): NameError | null {
  if (INVISIBLE_TEXT.test(input)) return 'empty';
  return getNameLength(input) > maxLength ? 'tooLong' : null;
}

export function createNameSchema(maxLength: number) {
  return z.string().refine((name) => validateName(name, maxLength) === null);
}
