import type { ByteSource } from '@/lib/device/byte-source';
import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { checkLimit } from '../limits';

// fflate can read a zip only from memory, or as a stream that misreads some photos. So the
// central directory is read here, and then one entry at a time.

const END_SIGNATURE = 0x06054B50;
const END_LENGTH = 22;
const RECORD_SIGNATURE = 0x02014B50;
const RECORD_LENGTH = 46;
const MAX_COMMENT = 0xFFFF;
const MAX_DIRECTORY = 16 * 2 ** 20;

export type ZipEntry = { source: ByteSource; path: string; deflated: boolean; crc: number; packedSize: number; size: number; offset: number };

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function damaged(file: string): UserError {
  return new UserError(t('transfer.damaged', { file }));
}

export async function isZip(source: ByteSource): Promise<boolean> {
  const [p, k, kind] = await source.read(0, 3);
  return p === 0x50 && k === 0x4B && (kind === 3 || kind === 5);
}

async function readDirectory(source: ByteSource): Promise<{ count: number; bytes: Uint8Array }> {
  const tail = viewOf(await source.read(Math.max(0, source.size - END_LENGTH - MAX_COMMENT), END_LENGTH + MAX_COMMENT));
  let end = tail.byteLength - END_LENGTH;
  while (end >= 0 && tail.getUint32(end, true) !== END_SIGNATURE)
    end--;
  if (end < 0)
    throw damaged(source.name);
  const count = tail.getUint16(end + 10, true);
  checkLimit('entries', count, source.name);
  return { count, bytes: await source.read(tail.getUint32(end + 16, true), Math.min(tail.getUint32(end + 12, true), MAX_DIRECTORY)) };
}

/** The archive's files, without folders and the litter that macOS adds. Their paths are labels, never places to write. */
export async function listZip(source: ByteSource): Promise<ZipEntry[]> {
  checkLimit('archiveBytes', source.size, source.name);
  const { count, bytes } = await readDirectory(source);
  const view = viewOf(bytes);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let at = 0, total = 0; entries.length < count;) {
    if (at + RECORD_LENGTH > bytes.length || view.getUint32(at, true) !== RECORD_SIGNATURE)
      throw damaged(source.name);
    const start = at;
    const short = (offset: number): number => view.getUint16(start + offset, true);
    const long = (offset: number): number => view.getUint32(start + offset, true);
    const encrypted = (short(8) & 1) === 1;
    if (encrypted || ![0, 8].includes(short(10)))
      throw new UserError(t('transfer.unreadableZip', { file: source.name }));
    checkLimit('archiveBytes', total += long(24), source.name);
    const path = decoder.decode(bytes.subarray(at + RECORD_LENGTH, at + RECORD_LENGTH + short(28))).replace(/\\/g, '/');
    entries.push({ source, path, deflated: short(10) === 8, crc: long(16), packedSize: long(20), size: long(24), offset: long(42) });
    at += RECORD_LENGTH + short(28) + short(30) + short(32);
  }
  return entries.filter(({ path }) => !/\/$|(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$)/.test(path));
}
