import { useState } from 'react';

/** A view's size (null until known), its `onLayout`, and whether a browser has hidden it. It keeps its size meanwhile. */
export function useSize() {
  const [size, setSize] = useState(null);
  const [isHidden, setIsHidden] = useState(false);
  function onLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    setIsHidden(width === 0);
    if (width > 0 && (size?.width !== width || size.height !== height)) setSize({ width, height });
  }
  return [size, onLayout, isHidden];
}
