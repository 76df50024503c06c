import { useState } from 'react';

/** A view's size (null until known) and its `onLayout`. While a browser hides the view, it keeps its size. */
export function useSize() {
  const [size, setSize] = useState(null);
  function onLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && (size?.width !== width || size.height !== height)) setSize({ width, height });
  }
  return [size, onLayout];
}
