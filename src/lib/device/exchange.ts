import type { ByteSource } from './byte-source';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORTS = 'exports';
/** Where expo-document-picker puts its copies. */
const PICKED = 'DocumentPicker';

const TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

/** Any type may be picked: Android has many names for CSV, so files are judged by their bytes. */
export async function pickFiles(): Promise<ByteSource[]> {
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    const { size } = file;
    async function read(offset: number, length: number): Promise<Uint8Array> {
      if (offset >= size || length === 0)
        return new Uint8Array();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.min(length, size - offset));
      }
      finally {
        handle.close();
      }
    }
    return { name, size, read };
  });
}

/** Writes a file piece by piece and opens the share sheet, which does not tell whether the user saved it. */
export async function shareFile<T>(name: string, type: keyof typeof TYPES, produce: (write: (bytes: Uint8Array) => void) => Promise<T>): Promise<T> {
  const file = new File(Paths.cache, EXPORTS, `${name}.${type}`);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  const result = await produce(bytes => handle.writeBytes(bytes)).finally(() => handle.close()).catch((error: unknown) => {
    file.delete();
    throw error;
  });
  await shareAsync(file.uri, TYPES[type]);
  return result;
}

/** Deletes the exports and picked copies of earlier launches. Until then, another app may still be reading them. */
export async function clearExchangedFiles(): Promise<void> {
  for (const directory of [EXPORTS, PICKED].map(name => new Directory(Paths.cache, name))) {
    if (directory.exists)
      directory.delete();
  }
}
