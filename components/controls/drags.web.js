import { TAP_SLIP } from '../theme';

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
    // Cancelling a smaller move could cost a tap its click.
    if (isDrag && event.cancelable) event.preventDefault();
  }
  element?.addEventListener('touchstart', begin, { passive: true });
  element?.addEventListener('touchmove', move, { passive: false });
}
