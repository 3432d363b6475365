import { normalizeName, validateName, type NameError } from '../names/index.ts';
import { MAX_TAG_LENGTH, UNKNOWN_ARTIST, type SongTags } from './cleanTags.ts';

/** Tags as the user typed them. */
export type TagInput = Required<SongTags>;

/** Only the title is required. */
export function validateTag(field: keyof TagInput, text: string): NameError | null {
  const error = validateName(text, MAX_TAG_LENGTH);
  return error === 'empty' && field !== 'title' ? null : error;
}

function parseOptionalTag(text: string): string | undefined {
  return validateName(text, MAX_TAG_LENGTH) === 'empty' ? undefined : normalizeName(text);
}

/** `input` must have passed `validateTag`. */
export function parseTagInput(input: TagInput): SongTags {
  return {
    title: normalizeName(input.title),
    artist: parseOptionalTag(input.artist) ?? UNKNOWN_ARTIST,
    album: parseOptionalTag(input.album),
  };
}
