/** A browser shares from memory, and leaves no file. */
export function removeSharedFiles() {}
