import { Zip, ZipPassThrough } from 'fflate';
import { checkLimit } from '../limits';

export type Write = (bytes: Uint8Array) => void;

/** Streams entries out uncompressed: photos would not shrink, and damage to a stored CSV stays within one row. */
export function startZip(name: string, write: Write): { add: (path: string, bytes: Uint8Array) => void; end: () => void } {
  let [entries, size] = [0, 0];
  const zip = new Zip((error, bytes) => {
    if (error)
      throw error;
    checkLimit('archiveBytes', size += bytes.length, name);
    write(bytes);
  });
  return {
    add(path, bytes) {
      checkLimit('entries', ++entries, name);
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      entry.push(bytes, true);
    },
    end: () => zip.end(),
  };
}
