import type { Song } from '@tactwell/core/library';
import { MAX_TAG_LENGTH, parseTagInput, validateTag } from '@tactwell/core/tags';
import { useState } from 'react';
import { Dialog } from '@/components/overlay/Dialog';
import { useOverlaySubmit } from '@/components/overlay/useOverlaySubmit';
import { TextField } from '@/components/ui/TextField';
import { useAppStore } from '@/hooks/useAppStore';

const FIELDS = [
  { name: 'title', label: 'Title' },
  { name: 'artist', label: 'Artist' },
  { name: 'album', label: 'Album' },
] as const;

const ERROR_MESSAGES = {
  empty: 'Enter a title',
  tooLong: `Use ${MAX_TAG_LENGTH} characters or fewer`,
};

export function RenameSongDialog({ song }: { song: Song }) {
  const { id, title, artist, album = '' } = song;
  const renameSong = useAppStore('library', (state) => state.renameSong);
  const { submitAction } = useOverlaySubmit();
  const [input, setInput] = useState({ title, artist, album });
  const fields = FIELDS.map((field) => ({
    ...field,
    error: validateTag(field.name, input[field.name]),
  }));

  function handleSave() {
    if (fields.some(({ error }) => error)) return;
    submitAction(() => renameSong(id, parseTagInput(input)));
  }

  return (
    <Dialog title="Rename song" confirmLabel="Save" onConfirm={handleSave}>
      {fields.map(({ name, label, error }) => (
        <TextField
          key={name}
          label={label}
          value={input[name]}
          error={error && ERROR_MESSAGES[error]}
          autoFocus={name === 'title'}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={(text) => setInput({ ...input, [name]: text })}
          onSubmitEditing={handleSave}
        />
      ))}
    </Dialog>
  );
}
