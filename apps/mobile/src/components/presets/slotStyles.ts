import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/tokens';

/** The layout that saved and empty slots share. */
export const slotStyles = StyleSheet.create({
  button: { flex: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
  },
});
