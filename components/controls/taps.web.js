import { useEffect } from 'react';

export const allowsDoubleTap = { dataSet: { doubleTap: true } };

export function useTaps(onTouch, onTap) {
  useEffect(() => {
    let selectsWord = false;
    function onPointerDown({ target, pointerType, clientX, clientY }) {
      // A finger's first tap on a field raises the keyboard, which moves the form. A mouse raises none.
      selectsWord = target.matches('input, textarea') && (pointerType === 'mouse' || target === document.activeElement);
      onTouch({ x: clientX, y: clientY });
    }
    function onClick({ target, detail }) {
      // A click from a key or a screen reader has no count.
      if (detail > 0 && !selectsWord && !target.closest('[data-double-tap]')) onTap();
    }
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener('pointerdown', onPointerDown, options);
    document.addEventListener('click', onClick, options);
    return () => listening.abort();
  }, [onTouch, onTap]);
}
