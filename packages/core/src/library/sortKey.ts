const NON_ASCII = /[^\x20-\x7E]/;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;
const NUMBERS = /0*(\d+)/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

function removeAccents(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** A digit-count prefix makes a longer number sort after a shorter one. */
function encodeNumber(_match: string, digits: string): string {
  return `0${String.fromCharCode(digits.length)}${digits}`;
}

/**
 * Returns a string whose `<` order ignores case and accents and compares numbers by value.
 * On Hermes, `Intl.Collator` calls into the platform for every comparison, which is too slow.
 */
export function createSortKey(text: string): string {
  const letters = NON_ASCII.test(text) ? removeAccents(text) : text.toLowerCase();
  return letters.replace(NUMBERS, encodeNumber);
}
