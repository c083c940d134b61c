import { Directory, Paths } from 'expo-file-system';

export const EXPORT_DIRECTORY_NAME = 'Exports';
// Where the Expo modules of these names write their output. The rest of the cache belongs to the system.
const DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

/** Deletes the cached copies of exports, picked files and photos. */
export function deleteCachedFiles(): void {
  for (const name of DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
