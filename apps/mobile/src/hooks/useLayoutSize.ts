import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's size, null until it is measured, and the `onLayout` handler that measures it. */
export function useLayoutSize() {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    setSize(nativeEvent.layout);
  }

  return [size, handleLayout] as const;
}
