import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** Starts at the window's width less `expectedInset`, so that the first render is usually final. */
export function useMeasuredWidth(expectedInset: number): {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - expectedInset);
  return {
    width,
    onLayout({ nativeEvent }) {
      // A hidden tab reports a width of 0.
      if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
    },
  };
}
