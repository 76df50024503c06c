import * as parts from './later_parts';

/** A phone has the whole app on disk, so nothing is loaded later. */
export const later = (name) => parts[name];
