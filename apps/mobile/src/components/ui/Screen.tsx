import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/theme/tokens';

/** A screen's root: below the status bar, centred and limited in width. */
export function Screen({ style, ...props }: ViewProps) {
  const { top } = useSafeAreaInsets();
  return <View role="main" style={[styles.screen, { paddingTop: top }, style]} {...props} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
});
