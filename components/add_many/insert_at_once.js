/** A phone's text box takes inserted text in one change. */
export const insertAtOnce = undefined;
