import * as parts from './deferred_parts';

/** A phone has the whole app on disk, so nothing is loaded later. */
export const deferredPart = (name) => parts[name];
