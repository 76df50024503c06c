import { useState } from 'react';

/** A view's size (null until known) and its `onLayout`. */
export function useSize() {
  const [size, setSize] = useState(null);
  function onLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (size?.width !== width || size.height !== height) setSize({ width, height });
  }
  return [size, onLayout];
}
