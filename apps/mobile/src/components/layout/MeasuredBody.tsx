import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const MIN_REGULAR_HEIGHT = 560;
const MIN_TALL_HEIGHT = 620;

export type HeightClass = 'compact' | 'regular' | 'tall';

function getHeightClass(height: number): HeightClass {
  if (height < MIN_REGULAR_HEIGHT) return 'compact';
  return height < MIN_TALL_HEIGHT ? 'regular' : 'tall';
}

interface MeasuredBodyProps {
  children: (heightClass: HeightClass) => ReactNode;
}

/** Fills the space between the header and the mini player or tab bar, and reports its height. */
export function MeasuredBody({ children: renderContent }: MeasuredBodyProps) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.body}>
      {size && renderContent(getHeightClass(size.height))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
