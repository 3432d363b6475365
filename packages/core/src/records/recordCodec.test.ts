import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { defineListRecord, defineRecord } from './recordCodec.ts';

const format = { key: 'example', label: 'example', schema: z.string() };

describe('defineRecord', () => {
  const codec = defineRecord({ ...format, defaultValue: 'default' });

  it('stores the value with its format version', () => {
    expect(codec.encode('value')).toBe('{"version":1,"data":"value"}');
  });

  it.each(['', '{"version":1,"da', 'null', '{"data":"a"}', '{"version":1,"data":5}'])(
    'reports %j as damaged',
    (text) => {
      expect(codec.decode(text)).toEqual({ status: 'damaged', value: 'default' });
    },
  );

  it('reports a newer version', () => {
    expect(codec.decode('{"version":2,"data":"a"}').status).toBe('newerVersion');
  });

  it.each([
    [1, 'a23'],
    [2, 'a3'],
    [3, 'a'],
  ])('migrates version %i through every later migration', (version, expected) => {
    const migrations = [(data) => `${data}2`, (data) => `${data}3`];
    const migratingCodec = defineRecord({ ...format, defaultValue: '', migrations });
    expect(migratingCodec.decode(JSON.stringify({ version, data: 'a' })).value).toBe(expected);
  });
});

describe('defineListRecord', () => {
  const codec = defineListRecord(format);

  it('round-trips any text, including line breaks', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom('\n', '\r', '"', '\u2028', '🥁', 'a'),
    });
    fc.assert(
      fc.property(fc.array(textArbitrary), (items) => {
        expect(codec.decode(codec.encode(items))).toEqual({ status: 'valid', value: items });
      }),
    );
  });

  it('keeps the other items when one is not valid JSON', () => {
    const text = codec.encode(['a', 'b', 'c']).replace('"b"}', '"b');
    expect(codec.decode(text)).toEqual({ status: 'damaged', value: ['a', 'c'] });
  });

  it('reports a newer version if any item has one', () => {
    expect(codec.decode('damaged\n{"version":2,"data":"a"}').status).toBe('newerVersion');
  });
});
