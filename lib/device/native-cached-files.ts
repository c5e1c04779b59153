import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export const EXPORT_DIRECTORY_NAME = 'exports';

/** expo-image-picker and expo-image-manipulator return files in directories with their names. */
const DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'ImagePicker', 'ImageManipulator'];

export async function deleteNativeCachedFiles(): Promise<void> {
  for (const name of DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Image.clearDiskCache();
}
