import { normalizeName, validateName } from '../names/index.ts';

export const UNKNOWN_ARTIST = 'Unknown artist';
/** In code points. It bounds the size of a stored song. */
export const MAX_TAG_LENGTH = 200;

/** The fields of music-metadata's `common` that are used. */
export interface RawTags {
  title?: string | null;
  artist?: string | null;
  artists?: readonly string[];
  albumartist?: string | null;
  album?: string | null;
}

export interface SongTags {
  title: string;
  artist: string;
  album?: string;
}

const UNTITLED = 'Untitled';
const FILE_EXTENSION = /(.)\.(?=\d*[a-z])[a-z\d]{2,4}$/i;
const UTF8_SEQUENCE = /[\xC2-\xDF][\x80-\xBF]|[\xE0-\xF4][\x80-\xBF]{2}/;
const TRUNCATED_UTF8_SEQUENCE = /([\xC2-\xF4]|[\xE0-\xF4][\x80-\xBF])$/;
const CONTROL_CHARACTERS = /[^\x20-\x7E\xA0-\uFFFF]/g;
/** The characters of bytes 0x80 to 0x9F, which are control codes in Latin-1. */
const WINDOWS_1252_CHARACTERS = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';

function decodeAsUtf8(latin1Text: string): string | null {
  if (!UTF8_SEQUENCE.test(latin1Text)) return null;

  // ID3v1 cuts a tag at 30 bytes, even inside a character.
  const escapedText = latin1Text
    .replace(TRUNCATED_UTF8_SEQUENCE, '')
    .replace(/[%\x80-\xFF]/g, (byte) => `%${byte.charCodeAt(0).toString(16)}`);
  try {
    return decodeURIComponent(escapedText);
  } catch {
    return null;
  }
}

/** Taggers write UTF-8 or Windows-1252 into fields that are defined, and read, as Latin-1. */
function repairEncoding(text: string): string {
  return (
    decodeAsUtf8(text) ??
    text.replace(/[\x80-\x9F]/g, (byte) =>
      WINDOWS_1252_CHARACTERS.charAt(byte.charCodeAt(0) - 0x80),
    )
  );
}

function cleanText(rawText: string | null | undefined): string | undefined {
  if (!rawText) return undefined;

  const text = normalizeName(repairEncoding(rawText).replace(CONTROL_CHARACTERS, ' '));
  switch (validateName(text, MAX_TAG_LENGTH)) {
    case 'empty':
      return undefined;
    case 'tooLong':
      return Array.from(text).slice(0, MAX_TAG_LENGTH).join('').trim();
    case null:
      return text;
  }
}

/** music-metadata splits ID3v2.3 artists at slashes and reports "AC" as the artist of "AC/DC". */
function joinArtists({ artist, artists = [] }: RawTags) {
  return artists[0] === artist ? artists.join('/') : artist;
}

/** Returns displayable tags. A missing title is `fileName` without its extension. */
export function cleanTags(tags: RawTags, fileName: string): SongTags {
  return {
    title: cleanText(tags.title) ?? cleanText(fileName.replace(FILE_EXTENSION, '$1')) ?? UNTITLED,
    artist: cleanText(joinArtists(tags)) ?? cleanText(tags.albumartist) ?? UNKNOWN_ARTIST,
    album: cleanText(tags.album),
  };
}
