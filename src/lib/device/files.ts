import type { PhotoFolder } from './file-paths';
import { Directory, File, Paths } from 'expo-file-system';
import { freshPath } from './file-paths';

function fileAt(path: string): File {
  return new File(Paths.document, path);
}

function pathIn(folder: PhotoFolder): string {
  new Directory(Paths.document, folder).create({ idempotent: true });
  return freshPath(folder);
}

/** Stores bytes under a new name and returns its path. */
export async function saveFile(folder: PhotoFolder, bytes: Uint8Array): Promise<string> {
  const path = pathIn(folder);
  const file = fileAt(path);
  file.create();
  try {
    file.write(bytes);
    // Android writes what fits and reports no error.
    if (file.size !== bytes.length)
      throw new Error('ENOSPC: the file was cut off');
  }
  catch (error) {
    // Half a file would go on taking the room that ran out.
    file.delete();
    throw error;
  }
  return path;
}

/** Moves a temporary file into the app's own storage and returns its path. */
export async function adoptFile(folder: PhotoFolder, uri: string): Promise<string> {
  const path = pathIn(folder);
  await new File(uri).move(fileAt(path));
  return path;
}

/** Removes a picker's copy from the cache. Anything outside the cache is the user's own and stays. */
export function discardTemporary(uri: string): void {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists)
    file.delete();
}

/** Null if the file has gone missing. */
export async function readFile(path: string): Promise<Uint8Array | null> {
  const file = fileAt(path);
  return file.exists ? file.bytes() : null;
}

/** An address that an image can load. */
export async function fileUri(path: string): Promise<string | null> {
  const file = fileAt(path);
  return file.exists ? file.uri : null;
}

export async function deleteFile(path: string): Promise<void> {
  const file = fileAt(path);
  if (file.exists)
    file.delete();
}

export async function listFiles(folder: PhotoFolder): Promise<string[]> {
  const directory = new Directory(Paths.document, folder);
  return directory.exists ? directory.list().map(entry => `${folder}/${entry.name}`) : [];
}
