import { newId } from './ids';

export const PHOTO_FOLDERS = ['photos', 'attachments'] as const;
export type PhotoFolder = (typeof PHOTO_FOLDERS)[number];

const handedOut = new Set<string>();

/** A path, relative to the document directory, that was never used: images are cached by address. */
export function freshPath(folder: PhotoFolder): string {
  const path = `${folder}/${newId()}.jpg`;
  handedOut.add(path);
  return path;
}

export function isFromThisLaunch(path: string): boolean {
  return handedOut.has(path);
}
