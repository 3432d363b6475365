import { useEffect } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';
import { durationsMs } from '@/theme/tokens';

function refocusInput(): void {
  if (Keyboard.isVisible()) return;
  const input = TextInput.State.currentlyFocusedInput();
  // Both ignore null, and focusing has no effect on an input that already has focus.
  TextInput.State.blurTextInput(input);
  TextInput.State.focusTextInput(input);
}

/**
 * Opens the keyboard for an `autoFocus` input of a new modal. Android ignores the input's own
 * request, which comes before the modal's window has focus.
 */
export function useInitialKeyboard(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const timer = setTimeout(refocusInput, durationsMs.overlayIn);
    return () => clearTimeout(timer);
  }, []);
}
