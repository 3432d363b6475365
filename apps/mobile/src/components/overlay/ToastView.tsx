import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { CappedFontScale, Text } from '@/components/ui/Text';
import type { Toast } from '@/stores/toastStore';
import { radii, sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

interface ToastViewProps {
  toast: Toast;
  opacity: SharedValue<number>;
}

export function ToastView({ toast, opacity }: ToastViewProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <Animated.View style={[styles.container, { top: top + spacing.md, opacity }]}>
      <View role="alert" style={styles.toast}>
        <Icon icon={toast.type === 'error' ? CircleAlert : CircleCheck} color="background" />
        <CappedFontScale>
          <Text
            variant="detail"
            weight="medium"
            color="background"
            numberOfLines={2}
            style={styles.message}
          >
            {toast.message}
          </Text>
        </CappedFontScale>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.card,
    right: spacing.card,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.block,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.textPrimary,
  },
  message: { flex: 1 },
}));
