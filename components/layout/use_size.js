import { useState } from 'react';

/** A view's size (null until known) and its `onLayout`. A hidden tab measures as nothing, which is ignored. */
export function useSize() {
  const [size, setSize] = useState(null);
  function onLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0)
      setSize((before) => (before?.width === width && before.height === height ? before : { width, height }));
  }
  return [size, onLayout];
}
