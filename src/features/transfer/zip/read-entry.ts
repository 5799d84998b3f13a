import type { ZipEntry } from './read-zip';
import { Inflate, ZipPassThrough } from 'fflate';
import { checkLimit } from '../limits';
import { damaged, viewOf } from './read-zip';

const HEADER_LENGTH = 30;
/** Deflate expands at most about a thousandfold, so a step this small cannot run away. */
const INFLATE_STEP = 2 ** 14;

/** fflate checks no CRC when it reads, and computes one only for an entry being written. */
function crcOf(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** Stops at damage, or on passing the declared size, and returns what it has by then. */
function inflate(packed: Uint8Array, size: number): { bytes: Uint8Array; whole: boolean } {
  const bytes = new Uint8Array(size);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP)
      inflater.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
    return { bytes: bytes.subarray(0, length), whole: true };
  }
  catch {
    return { bytes: bytes.subarray(0, length), whole: false };
  }
}

/** An entry's bytes, and whether their length and CRC-32 are those declared. */
export async function readEntry(entry: ZipEntry, limit: 'csvBytes' | 'photoBytes'): Promise<{ bytes: Uint8Array; intact: boolean }> {
  const { source, offset, packedSize, size } = entry;
  checkLimit(limit, Math.max(size, packedSize / 2), entry.path);
  const header = viewOf(await source.read(offset, HEADER_LENGTH));
  if (header.byteLength < HEADER_LENGTH)
    throw damaged(entry.path);
  const packed = await source.read(offset + HEADER_LENGTH + header.getUint16(26, true) + header.getUint16(28, true), packedSize);
  const { bytes, whole } = entry.deflated ? inflate(packed, size) : { bytes: packed, whole: true };
  return { bytes, intact: whole && bytes.length === size && crcOf(bytes) === entry.crc };
}

export async function readIntact(entry: ZipEntry, limit: 'csvBytes' | 'photoBytes'): Promise<Uint8Array> {
  const { bytes, intact } = await readEntry(entry, limit);
  if (!intact)
    throw damaged(entry.path);
  return bytes;
}
