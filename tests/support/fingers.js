import { setTimeout as wait } from 'node:timers/promises';

/** How long a finger stays down in a quick tap. */
const TOUCH_MS = 60;
const FRAME_MS = 1000 / 60;

export const TOUCH_SCREEN = { hasTouch: true, isMobile: true };

export const devtoolsOf = (phone) => (phone.devtools ??= phone.context.newCDPSession(phone.page));

// Raw events: Playwright can only tap, and its checks would run in the page while the app answers.
export const sendTouch = async (phone, type, touchPoints) =>
  (await devtoolsOf(phone)).send('Input.dispatchTouchEvent', { type, touchPoints });

export async function touch(phone, spot) {
  const down = sendTouch(phone, 'touchStart', [spot]);
  await wait(TOUCH_MS);
  await Promise.all([down, sendTouch(phone, 'touchEnd', [])]);
}

/** A `gesture` says where its fingers are when a share of it is done. They move once a frame, and lift on the move. */
export async function perform(phone, gesture, steps) {
  await sendTouch(phone, 'touchStart', gesture(0));
  // A finger does not wait for the page to have handled its last move.
  const at = (step, type, fingers) => wait(step * FRAME_MS).then(() => sendTouch(phone, type, fingers));
  const moves = Array.from({ length: steps }, (_, index) => at(index + 1, 'touchMove', gesture((index + 1) / steps)));
  await Promise.all([...moves, at(steps, 'touchEnd', [])]);
}
