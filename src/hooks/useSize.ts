import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** A view's size, 0 until it has been laid out, and the `onLayout` that measures it. */
export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setWidth(layout.width);
    setHeight(layout.height);
  }

  return [{ width, height }, onLayout];
}
