import type { PhotoFolder } from './file-paths';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { freshPath } from './file-paths';

// The browser has no document directory, so files are IndexedDB entries keyed by path.
const files = createStore('tankful', 'files');

export async function saveFile(folder: PhotoFolder, bytes: Uint8Array): Promise<string> {
  const path = freshPath(folder);
  // Storing a view would copy the whole buffer behind it.
  await set(path, bytes.byteLength === bytes.buffer.byteLength ? bytes : bytes.slice(), files);
  return path;
}

export async function adoptFile(folder: PhotoFolder, uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  discardTemporary(uri);
  return saveFile(folder, bytes);
}

export function discardTemporary(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function readFile(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
  return await get<Uint8Array<ArrayBuffer>>(path, files) ?? null;
}

export async function fileUri(path: string): Promise<string | null> {
  const bytes = await readFile(path);
  return bytes && URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
}

export async function deleteFile(path: string): Promise<void> {
  await del(path, files);
}

export async function listFiles(folder: PhotoFolder): Promise<string[]> {
  return (await keys<string>(files)).filter(path => path.startsWith(`${folder}/`));
}
