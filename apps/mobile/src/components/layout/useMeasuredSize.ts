import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, and the `onLayout` that measures it. Until then it is the window's size. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width: window.width, height: window.height });

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const hidden = width === 0 || height === 0;
    if (!hidden && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return [size, measure];
}
