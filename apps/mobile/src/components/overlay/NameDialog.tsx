import { getNameLength, normalizeName, validateName } from '@tactwell/core/names';
import { useState } from 'react';
import { TextField } from '@/components/ui/TextField';
import { Dialog } from './Dialog';
import { useOverlaySubmit } from './useOverlaySubmit';

interface NameDialogProps {
  title: string;
  initialName?: string;
  /** In code points. */
  maxLength: number;
  /** Receives a valid, normalized name. The dialog stays open if this resolves with false. */
  onSave: (name: string) => Promise<boolean>;
}

export function NameDialog({ title, initialName = '', maxLength, onSave }: NameDialogProps) {
  const { submitAction } = useOverlaySubmit();
  const [input, setInput] = useState(initialName);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const error = validateName(input, maxLength);
  const errorMessages = {
    empty: hasTriedToSave ? 'Enter a name' : null,
    tooLong: `Use ${maxLength} characters or fewer`,
  };

  function handleSave() {
    setHasTriedToSave(true);
    if (!error) submitAction(() => onSave(normalizeName(input)));
  }

  return (
    <Dialog title={title} confirmLabel="Save" onConfirm={handleSave}>
      <TextField
        label="Name"
        value={input}
        counter={`${getNameLength(input)}/${maxLength}`}
        error={error && errorMessages[error]}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setInput}
        onSubmitEditing={handleSave}
      />
    </Dialog>
  );
}
