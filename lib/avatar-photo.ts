import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Twice the size that the server stores, and small enough to upload on a weak signal. */
const MAX_SIDE_PX = 1024;
const JPEG_QUALITY = 0.85;

/**
 * Opens the photo library and returns the URI of a square JPEG copy of the selected photo, or null
 * if the user cancels. The device converts it because the server cannot decode HEIC.
 */
export async function pickAvatarPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const asset = assets?.[0];
  if (asset === undefined) return null;

  // The decoded image is upright, whereas the asset's dimensions may ignore its EXIF orientation.
  const photo = await ImageManipulator.manipulate(asset.uri).renderAsync();
  const side = Math.min(photo.width, photo.height);
  const square = await ImageManipulator.manipulate(photo)
    .crop({
      originX: Math.floor((photo.width - side) / 2),
      originY: Math.floor((photo.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: Math.min(side, MAX_SIDE_PX) })
    .renderAsync();
  const { uri } = await square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}
