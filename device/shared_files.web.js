/** A browser shares from memory, and leaves no file. */
export async function removeSharedFiles() {}
