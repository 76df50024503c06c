/** A phone scales text by the system's setting on its own. */
export const scalable = (points) => points;

export const CLIP = 'hidden';
