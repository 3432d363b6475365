import { useAppState } from '@react-native-community/hooks';
import { useIsFocused } from '@react-navigation/native';

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const appState = useAppState();
  return isFocused && appState !== 'background';
}
