// The fixtures were written by schema 1 and are never edited. Every later version must open them whole.
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openMemoryRepository } from '@/lib/database/connection';
import { SCHEMA_VERSION } from '@/lib/database/migrations';
import { openRepository } from '@/lib/database/repository';
import { restore } from '@/testing/transfer';
import { openSqlite } from '../../../../scripts/sqlite';
import { readTables } from './tables';

const fixture = extension => readFileSync(join(__dirname, 'fixtures', `schema-1.${extension}`));
const frozen = JSON.parse(fixture('json'));
const expected = { ...frozen, settings: [{ ...frozen.settings[0], schemaVersion: SCHEMA_VERSION }] };

it('opens a schema 1 database', async () => {
  expect(await readTables(await openRepository(await openSqlite(fixture('sqlite'))))).toMatchObject(expected);
});

it('restores a schema 1 backup', async () => {
  const repository = await openMemoryRepository();
  // Each fixture photo holds its own path, so storing it under that path checks its bytes too.
  await restore(repository, fixture('zip'), 'replace', async (_folder, bytes) => Buffer.from(bytes).toString().replace('bytes of ', ''));
  expect(await readTables(repository)).toMatchObject(expected);
});
