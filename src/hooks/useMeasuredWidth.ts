import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

/** The width of the view that receives `measuredViewProps`, known before its first frame. */
export function useMeasuredWidth() {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => setWidth(ref.current?.getBoundingClientRect().width ?? 0), []);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen in the background is laid out with no width.
    if (layout.width > 0) setWidth(layout.width);
  }

  return { width, measuredViewProps: { ref, onLayout } };
}
