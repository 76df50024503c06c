import { Directory, File, Paths } from 'expo-file-system';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

function removeFolder() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

export const removeSharedFiles = async () => removeFolder();

/** Replaces the last shared file. That one stays until now, as an Android app may read it after the sheet has closed. */
export function writeSharedFile(name, text) {
  removeFolder();
  sharedFolder().create();
  const file = new File(sharedFolder(), name);
  // As bytes, so that no native string type gets the chance to drop a byte order mark.
  file.write(new TextEncoder().encode(text));
  return file.uri;
}
