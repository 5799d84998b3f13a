import type { Backup } from './backup/open-backup';
import type { Sheet } from './plain-csv/find-sheet';
import type { Progress } from './progress';
import type { ZipEntry } from './zip/read-zip';
import type { ByteSource } from '@/lib/device/byte-source';
import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { openBackup } from './backup/open-backup';
import { MANIFEST } from './backup/tables';
import { decodeText } from './csv/read-csv';
import { checkLimit } from './limits';
import { findCarNames, findSheet } from './plain-csv/find-sheet';
import { readIntact } from './zip/read-entry';
import { isZip, listZip } from './zip/read-zip';

/** `carNames` come from a cars file of our own export, by id. */
export type PlainFiles = { sheets: Sheet[]; ignoredFiles: string[]; carNames: Map<string, string> };

type Opened = { kind: 'backup'; backup: Backup } | ({ kind: 'plain' } & PlainFiles);

function named(entries: readonly ZipEntry[], name: string): ZipEntry | undefined {
  return entries.find(({ path }) => path === name || path.endsWith(`/${name}`));
}

/** Judges picked files by their bytes: one backup, or any mix of CSVs and zips of CSVs. Nothing is written. */
export async function openFiles(sources: readonly ByteSource[], progress?: Progress): Promise<Opened> {
  const plain: PlainFiles = { sheets: [], ignoredFiles: [], carNames: new Map() };
  let firstRefusal: string | undefined;

  function take(name: string, bytes: Uint8Array): void {
    const text = decodeText(bytes, name);
    const found = findSheet(name, text);
    if (typeof found !== 'string') {
      checkLimit('rows', plain.sheets.reduce((rows, sheet) => rows + sheet.rows.length, found.rows.length), name);
      plain.sheets.push(found);
      return;
    }
    firstRefusal ??= found;
    plain.ignoredFiles.push(name);
    findCarNames(text).forEach(([id, carName]) => plain.carNames.set(id, carName));
  }

  for (const source of sources) {
    if (!await isZip(source)) {
      checkLimit('csvBytes', source.size, source.name);
      take(source.name, await source.read(0, source.size));
      continue;
    }
    const entries = await listZip(source);
    const manifest = named(entries, MANIFEST);
    if (manifest && sources.length > 1)
      throw new UserError(t('transfer.backupAlone', { file: source.name }));
    if (manifest)
      return { kind: 'backup', backup: await openBackup(entries, manifest, progress) };
    if (named(entries, 'attachments.csv'))
      throw new UserError(t('transfer.missingFile', { file: MANIFEST }));
    for (const entry of entries) {
      if (/\.(?:csv|tsv|txt)$/i.test(entry.path))
        take(entry.path, await readIntact(entry, 'csvBytes'));
      else
        plain.ignoredFiles.push(entry.path);
    }
  }

  if (plain.sheets.length === 0)
    throw new UserError(firstRefusal ?? t('plainCsv.noCsv'));
  return { kind: 'plain', ...plain };
}
