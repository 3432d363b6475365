import { createContext, use, type PropsWithChildren } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { fontFamilies, textVariants, type FontWeight, type TextVariant } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const CAPPED_FONT_SCALE = 1.2;

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the system text size inside a layout of fixed height. */
export function CappedFontScale({ children }: PropsWithChildren) {
  return <MaxFontScaleContext value={CAPPED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Gives all digits one width, so that a changing number does not shift. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  tabular = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[
        styles[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  tabular: { fontVariant: ['tabular-nums'] },
});
