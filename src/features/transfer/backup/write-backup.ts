import type { Progress } from '../progress';
import type { Write } from '../zip/write-zip';
import type { Repository } from '@/lib/database/repository';
import { SCHEMA_VERSION } from '@/lib/database/migrations';
import { now } from '@/lib/dates';
import { TABLES } from '@/lib/records/tables';
import { checkLimit } from '../limits';
import { startZip } from '../zip/write-zip';
import { EXPORTED, MANIFEST, nameOf, photosIn, readTables, tableToCsv, withPhotoPaths } from './tables';

export async function writeCsvSet(repository: Repository, write: Write): Promise<void> {
  const tables = await repository.transaction(readTables);
  const zip = startZip('CSV', write);
  for (const table of EXPORTED)
    zip.add(`${nameOf(table)}.csv`, tableToCsv(table, tables[table]));
  zip.end();
}

/** Writes a full backup, one photo at a time. Returns how many photos were left out because their files are gone. */
export async function writeBackup(repository: Repository, readPhoto: (path: string) => Promise<Uint8Array | null>, write: Write, progress?: Progress): Promise<number> {
  const stored = await repository.transaction(readTables);
  const photos = [...photosIn(stored).keys()];
  const zip = startZip('backup', write);
  checkLimit('entries', photos.length + TABLES.length + 1, 'backup');

  const written = new Map<string, string>();
  for (const [index, path] of photos.entries()) {
    await progress?.(index / photos.length);
    const bytes = await readPhoto(path);
    if (bytes) {
      checkLimit('photoBytes', bytes.length, path);
      zip.add(path, bytes);
      written.set(path, path);
    }
  }

  const tables = withPhotoPaths(stored, written);
  for (const table of TABLES)
    zip.add(`${nameOf(table)}.csv`, tableToCsv(table, tables[table]));
  const counts = Object.fromEntries(TABLES.map(table => [nameOf(table), tables[table].length]));
  zip.add(MANIFEST, new TextEncoder().encode(JSON.stringify({ schemaVersion: SCHEMA_VERSION, exportedAt: now(), counts }, null, 2)));
  zip.end();
  return photos.length - written.size;
}
