// A phone gives a drag to nothing but its gesture.
export const claimDrags = undefined;
