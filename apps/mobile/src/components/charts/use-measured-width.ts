import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width is 0 until the first layout. A hidden screen reports 0, which is ignored. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  };

  return { width, onLayout };
}
