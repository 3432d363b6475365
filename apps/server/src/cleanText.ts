import { normalizeName } from '@tactwell/core/names';

/** Returns `text` on one line and without control characters, or null if it is blank. */
export function cleanText(text: string | null | undefined): string | null {
  return normalizeName(text?.replace(/\p{Control}/gu, ' ') ?? '') || null;
}
