/** A phone draws its own. */
export const backArrow = undefined;
