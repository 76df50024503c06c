// Safari reports the smallest move, and gives no click after one that was cancelled.
const TAP_SLIP = 6;

/**
 * Keeps from the browser the drags that begin in `element`. Serves as a ref. Chromium would take a quick one for a
 * fling, even where nothing scrolls, and spend the next tap on stopping it.
 */
export function claimDrags(element) {
  let start = { clientX: 0, clientY: 0 };
  function begin({ changedTouches: [{ clientX, clientY }] }) {
    start = { clientX, clientY };
  }
  function move(event) {
    const { clientX, clientY } = event.changedTouches[0];
    const isDrag = Math.hypot(clientX - start.clientX, clientY - start.clientY) > TAP_SLIP;
    if (isDrag && event.cancelable) event.preventDefault();
  }
  element?.addEventListener('touchstart', begin, { passive: true });
  element?.addEventListener('touchmove', move, { passive: false });
}
