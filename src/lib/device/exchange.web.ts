import type { ByteSource } from './byte-source';
import { getDocumentAsync } from 'expo-document-picker';

const DOWNLOAD_MS = 60_000;

export async function pickFiles(): Promise<ByteSource[]> {
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, base64: false });
  return (assets ?? []).map(({ name, file }) => ({
    name,
    size: file!.size,
    read: async (offset, length) => new Uint8Array(await file!.slice(offset, offset + length).arrayBuffer()),
  }));
}

/** The browser downloads the file. */
export async function shareFile<T>(name: string, type: 'csv' | 'zip', produce: (write: (bytes: Uint8Array) => void) => Promise<T>): Promise<T> {
  const parts: Blob[] = [];
  const result = await produce(bytes => parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
  const href = URL.createObjectURL(new Blob(parts, { type: type === 'csv' ? 'text/csv' : 'application/zip' }));
  Object.assign(document.createElement('a'), { href, download: `${name}.${type}` }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  return result;
}

/** A page keeps no copies. */
export async function clearExchangedFiles(): Promise<void> {}
