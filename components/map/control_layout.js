// Where the chips and buttons lie over the map, so that the camera, the names and the sheet can keep clear of them.
import { TOUCH } from '../theme';

export const CHIPS = { top: 6, side: 10 };
export const BUTTONS = { right: 10, bottom: 22, gap: 8 };

/** The band of the map that the buttons take, from its right edge. */
export const BUTTONS_WIDTH = BUTTONS.right + TOUCH;

/** The band that the chips take from the top edge, which on a phone lies under the status bar. */
export const chipsHeight = (statusBar) => statusBar + 2 * CHIPS.top + TOUCH;

export function controlBoxes({ width, height }, { statusBar, buttonCount }) {
  const column = buttonCount * (TOUCH + BUTTONS.gap) - BUTTONS.gap;
  return [
    { left: 0, top: 0, width, height: chipsHeight(statusBar) - CHIPS.top },
    { left: width - BUTTONS_WIDTH, top: height - BUTTONS.bottom - column, width: TOUCH, height: column },
  ];
}
