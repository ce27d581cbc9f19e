import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './geometry';

/** A view's size, once it has been laid out. A hidden view keeps the size that it last had. */
export function useSize() {
  const [size, setSize] = useState<Size>();

  function onLayout({
    nativeEvent: {
      layout: { width, height },
    },
  }: LayoutChangeEvent) {
    if (width && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return [size, onLayout] as const;
}
