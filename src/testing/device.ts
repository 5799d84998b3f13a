import { Directory, Paths } from 'expo-file-system';
import { PHOTO_FOLDERS } from '@/lib/device/file-paths';
import { listFiles } from '@/lib/device/files';
import { wipePhone } from './phone';

/** A fresh install: no database, no files. */
export function wipeDevice() {
  wipePhone();
  for (const directory of [Paths.document, Paths.cache])
    new Directory(directory).list().forEach(entry => entry.delete());
}

export async function storedFiles() {
  return (await Promise.all(PHOTO_FOLDERS.map(listFiles))).flat().sort();
}
