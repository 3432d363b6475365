import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseCatalogCsv } from './catalogCsv.ts';

const AUDIO_FILE = 'live/Café.mp3';

function parseText(text, encoding = 'utf8') {
  const { overridesByFile, warnings } = parseCatalogCsv(Buffer.from(text, encoding), [AUDIO_FILE]);
  return { overrides: overridesByFile.get(AUDIO_FILE), warnings };
}

describe('parseCatalogCsv', () => {
  it.each([
    ['a byte order mark and CRLF', '\uFEFFfile,title\r\nlive/Café.mp3,"Yes, Today"\r\n'],
    ['semicolons', 'sep=;\nfile;title\nlive/Café.mp3;Yes, Today'],
    ['tabs', 'file\talbum\ttitle\nlive/Café.mp3\t\tYes, Today'],
    ['a title row and empty rows', 'My songs,\n,\nfile,title\n\nlive/Café.mp3,"Yes, Today"\n,'],
    ['reordered, capitalized headings', '"Title", File ,\n"Yes, Today", live/Café.mp3 ,'],
    ['a Windows path', 'file,title\n.\\LIVE\\café.MP3,"Yes, Today"'],
    ['a decomposed accent', 'file,title\nlive/Cafe\u0301.mp3,"Yes, Today"'],
    ['a line break in a cell', 'file,title\nlive/Café.mp3,"Yes,\nToday"'],
  ])('reads a table with %s', (_, text) => {
    expect(parseText(text)).toEqual({ overrides: { title: 'Yes, Today' }, warnings: [] });
  });

  it('reads any quoted title with any delimiter', () => {
    const titles = fc.string().filter((title) => title.trim() !== '');
    fc.assert(
      fc.property(titles, fc.constantFrom(',', ';', '\t'), (title, delimiter) => {
        const row = `${AUDIO_FILE}${delimiter}"${title.replaceAll('"', '""')}"`;
        expect(parseText(`file${delimiter}title\n${row}`).overrides.title).toBe(title.trim());
      }),
    );
  });

  it.each([
    [
      'an unknown column',
      'file,title,year\nlive/Café.mp3,One,1999',
      'line 1: ignored the column "year"',
    ],
    [
      'an http link',
      'file,title,YouTube\nlive/Café.mp3,One,http://example.com',
      'line 2: ignored the youtube',
    ],
    [
      'a missing file',
      'Songs\nfile,title\nlive/Café.mp3,One\nlost.mp3,Two',
      'line 4: ignored the row',
    ],
    ['a repeated file', 'file,title\nlive/Café.mp3,One\nlive/Café.mp3,Two', 'an earlier one'],
    ['an unquoted comma', 'file,title\nlive/Café.mp3,Yes, Today\nlive/Café.mp3,One', 'more cells'],
  ])('warns of %s and keeps the rest', (_, text, expectedWarning) => {
    expect(parseText(text)).toEqual({
      overrides: { title: 'One' },
      warnings: [expect.stringContaining(expectedWarning)],
    });
  });

  it.each(['latin1', 'utf16le'])('asks for UTF-8 when given %s', (encoding) => {
    expect(() => parseText(`file\n${AUDIO_FILE}`, encoding)).toThrow(
      'Save the file as "CSV UTF-8"',
    );
  });

  it('refuses a repeated column', () => {
    expect(() => parseText('file,title,Title')).toThrow('the column "title" appears twice');
  });
});
