// Where the sheet and the controls lie, so that the camera and the names can keep clear of them.

export const [LOWERED, RESTING, RAISED] = [0, 1, 2];

export const CHIPS = { top: 6, side: 10 };
export const BUTTONS = { right: 10, bottom: 22, gap: 8, size: 44 };
/** The scale bar lies above the line that holds our credit, or Google's logo. */
export const SCALE_BAR = { left: 10, bottom: { bundled: 4, google: 32 }, width: 84, height: 20 };
export const NOTE_HEIGHT = 22;
const CREDIT = { width: 176, height: 16 };
const RESTING_SHEET = { share: 0.45, least: 254, largestShare: 0.6 };

// A `frame` is what was measured: `{ width, height, statusBar, chipsHeight, headerHeight }`.

const chipsBottom = ({ statusBar, chipsHeight }) => statusBar + CHIPS.top + chipsHeight;

/** The sheet's height at each stop. */
export function sheetHeights(frame) {
  const { share, least, largestShare } = RESTING_SHEET;
  const resting = Math.max(frame.height * share, Math.min(least, frame.height * largestShare));
  return [frame.headerHeight, resting, frame.height - chipsBottom(frame) - CHIPS.top].map(Math.round);
}

/** The map ends where the sheet begins, so its centre and its credit are in sight. A raised sheet just covers it. */
export function mapSize(frame, stop) {
  return { width: frame.width, height: frame.height - sheetHeights(frame)[Math.min(stop, RESTING)] };
}

/** The band that the chips take, with the note under them. */
export const topControlsHeight = (frame, hasNote) => chipsBottom(frame) + (hasNote ? NOTE_HEIGHT : 0);

/** Inside these, a marker is clear of every control. */
export const clearMargins = (frame, hasNote) => ({
  top: topControlsHeight(frame, hasNote) + 22,
  right: BUTTONS.right + BUTTONS.size + 14,
  bottom: 40,
  left: 36,
});

/** What the scale bar and the credit cover. */
export function footBoxes({ width, height }, renderer) {
  const { left, bottom, ...bar } = SCALE_BAR;
  return [
    { left, top: height - bottom[renderer] - bar.height, ...bar },
    { left: width - CREDIT.width, top: height - CREDIT.height, ...CREDIT },
  ];
}

/** What that band and the buttons cover. */
export function controlBoxes({ width, height }, controlsHeight, buttonCount) {
  const { right, bottom, gap, size } = BUTTONS;
  const column = buttonCount * (size + gap) - gap;
  return [
    { left: 0, top: 0, width, height: controlsHeight },
    { left: width - right - size, top: height - bottom - column, width: size, height: column },
  ];
}
