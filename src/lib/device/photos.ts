import type { ImagePickerResult } from 'expo-image-picker';
import type { PhotoFolder } from './file-paths';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { adoptFile, deleteFile, discardTemporary, readFile } from './files';

const LONG_EDGE = 1600;

export type PhotoSource = 'camera' | 'library';

function urisOf(result: ImagePickerResult): string[] {
  return result.assets?.map(asset => asset.uri) ?? [];
}

/** Temporary addresses of the chosen photos; none if the user cancels. The system's library picker needs no permission. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<string[] | 'denied'> {
  if (source === 'library')
    return urisOf(await launchImageLibraryAsync({ mediaTypes: ['images'], allowsMultipleSelection: limit > 1, selectionLimit: limit }));
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? urisOf(await launchCameraAsync({ mediaTypes: ['images'] })) : 'denied';
}

/** Android may close the app behind the camera. These are the photos that were taken meanwhile. */
export async function interruptedPhotos(): Promise<string[]> {
  const result = Platform.OS === 'android' ? await getPendingResultAsync() : null;
  return result && 'assets' in result ? urisOf(result) : [];
}

/** Android's encoder does not report a write that ran out of room. Such a file lacks the marker that ends a JPEG. */
async function refuseCutOff(path: string): Promise<void> {
  const bytes = await readFile(path);
  if (bytes?.[bytes.length - 2] === 0xFF && bytes.at(-1) === 0xD9)
    return;
  await deleteFile(path);
  throw new Error('ENOSPC: the photo was cut off');
}

/** Stores a picked photo and returns its path. Small ones are re-encoded too, which drops their location data. */
export async function keepPhoto(folder: PhotoFolder, uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, because the picker's own size ignores a photo's rotation on some phones.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    // Transparent parts would turn black in the JPEG. Only the browser's manipulator can paint behind them.
    if (Platform.OS === 'web')
      context.extent({ width, height, backgroundColor: 'white' });
    if (Math.max(width, height) > LONG_EDGE)
      context.resize(width >= height ? { width: LONG_EDGE } : { height: LONG_EDGE });
    const original = image;
    image = await context.renderAsync();
    original.release();
    const path = await adoptFile(folder, (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri);
    await refuseCutOff(path);
    return path;
  }
  finally {
    image.release();
    context.release();
    discardTemporary(uri);
  }
}
