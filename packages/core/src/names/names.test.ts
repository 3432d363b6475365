import { describe, expect, it } from 'vitest';
import { normalizeName, validateName } from './names.ts';

describe('normalizeName', () => {
  it.each([
    ['  Scales\u00A0', 'Scales'],
    ['Pasted\ntext', 'Pasted text'],
    ['E\u0301tude', 'Étude'],
  ])('converts %j to %j', (input, expected) => {
    expect(normalizeName(input)).toBe(expected);
  });
});

describe('validateName', () => {
  it.each(['', '   ', '\u3000\u200B'])('rejects %j as empty', (input) => {
    expect(validateName(input, 30)).toBe('empty');
  });

  it('accepts the maximum length in code points', () => {
    expect(validateName(` ${'🥁'.repeat(30)} `, 30)).toBeNull();
  });

  it('rejects one code point more', () => {
    expect(validateName('🥁'.repeat(31), 30)).toBe('tooLong');
  });
});
