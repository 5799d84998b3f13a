import { Buffer } from 'node:buffer';
import { File } from 'expo-file-system';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { openMemoryRepository } from '@/lib/database/connection';
import { openRepository } from '@/lib/database/repository';
import { sourceOfBytes } from '@/lib/device/byte-source';
import { deleteFile, readFile, saveFile } from '@/lib/device/files';
import { UserError } from '@/lib/errors';
import { storedFiles, wipeDevice } from '@/testing/device';
import { aCar, aFillUp, anExtra, aReminder, aService, insertLogbook } from '@/testing/records';
import { contentsOf, restore } from '@/testing/transfer';
import { backupOf } from '../../../../scripts/sample-history';
import { openSqlite } from '../../../../scripts/sqlite';
import { guardText } from '../csv/text-cells';
import { openFiles } from '../open-files';
import { writeBackup } from './write-backup';

const PLAIN = { text: '机油, "5W-30"', real: 0.5, photos: [Uint8Array.of(0x50, 0x4B, 7, 8, 1), Uint8Array.of(2), Uint8Array.of(3)], count: 3 };

async function fill(repository, { text, real, photos, count } = PLAIN, carId = 'car') {
  const [carPhoto, ...attached] = photos;
  const service = aService({ carId, notes: text, itemType: 'other', customLabel: text, cost: 0 });
  await insertLogbook(repository, {
    car: aCar({ id: carId, name: text, initialOdometerKm: real, photoPath: carPhoto ? await saveFile('photos', carPhoto) : null }),
    fillUps: Array.from({ length: count }, (_, index) => aFillUp(10000 + 500 * index + real, 20 + real, { carId, note: text, unitPrice: real + 1e-9, isFull: index % 2 === 0, derived: 'litres' })),
    maintenance: [service],
    extras: [anExtra({ carId, note: text })],
    reminders: [aReminder({ carId, title: text, dueDate: '2099-01-01', leadKm: real, maintenanceId: service.id, notificationId: 'old' })],
  });
  for (const [index, bytes] of attached.entries())
    await repository.insert('attachments', { id: `${service.id}-${index}`, maintenanceId: service.id, filePath: await saveFile('attachments', bytes), mimeType: 'image/jpeg', createdAt: service.date });
  await repository.update('settings', 'settings', { launchCarId: carId, currency: '=€', distanceUnit: 'mi' });
  return repository;
}

async function source(shape = PLAIN) {
  wipeDevice();
  const repository = await fill(await openMemoryRepository(), shape);
  return { repository, contents: await contentsOf(repository), zip: await backupOf(repository, readFile) };
}

async function restored(zip) {
  const repository = await openMemoryRepository();
  await restore(repository, zip);
  return contentsOf(repository);
}

function edited(zip, name, change) {
  const files = unzipSync(zip);
  const { [name]: old, ...rest } = files;
  return zipSync(change ? { ...rest, [name]: strToU8(change(strFromU8(old))) } : rest);
}

it('restores any database exactly, and merging a backup into its source changes nothing', async () => {
  const text = fc.string({ minLength: 1, unit: fc.oneof(fc.constantFrom(...'=+-@\'",;\t\r\n 油'), fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })) });
  const shape = fc.record({ text, real: fc.double({ min: 0, max: 1, noNaN: true }), photos: fc.array(fc.uint8Array({ minLength: 1 }), { maxLength: 3 }), count: fc.nat(4) });
  await fc.assert(fc.asyncProperty(shape, async (value) => {
    const { repository, contents, zip } = await source(value);
    const files = await storedFiles();
    await restore(repository, zip, 'merge');
    expect([await contentsOf(repository), await storedFiles()]).toEqual([contents, files]);
    expect(await restored(zip)).toEqual(contents);
  }), { numRuns: 60 });
});

it('refuses or restores exactly a backup with a flipped byte or a missing end', async () => {
  const { contents, zip } = await source();
  await fc.assert(fc.asyncProperty(fc.nat(zip.length - 1), fc.integer({ min: 0, max: 255 }), fc.boolean(), async (at, flip, cut) => {
    const bytes = Uint8Array.from(cut ? zip.subarray(0, at) : zip);
    bytes[at] ^= flip;
    const outcome = await restored(bytes).catch(error => error);
    expect(outcome).toEqual(outcome instanceof Error ? expect.any(UserError) : contents);
  }), { numRuns: 400, unbiased: true });
});

it.each(['replace', 'merge'])('changes nothing when any write or file step of a %s fails', async (mode) => {
  const { zip } = await source();
  wipeDevice();
  const connection = await openSqlite();
  let stepsLeft = Infinity;
  const failing = step => (...args) => (args[0] !== 'ROLLBACK' && stepsLeft-- === 0 ? Promise.reject(new Error('injected')) : step(...args));
  const repository = await fill(await openRepository({ ...connection, execAsync: failing(connection.execAsync), runAsync: failing(connection.runAsync) }), PLAIN, 'other');
  const state = async () => [await contentsOf(repository), await repository.logbook('other'), await storedFiles()];
  const before = await state();
  let failures = 0;
  for (stepsLeft = 0; await restore(repository, zip, mode, failing(saveFile)).then(() => false, error => error.message === 'injected'); stepsLeft = ++failures)
    expect(await state()).toEqual(before);
  expect(failures).toBeGreaterThan(10);
  expect([(await repository.list('cars')).length, (await storedFiles()).length]).toEqual(mode === 'merge' ? [2, 6] : [1, 3]);
});

it.each([
  ['fillups.csv', text => text.replace('10500.5', '1O5OO'), 'Row 3 of fillups: invalid odometer'],
  ['fillups.csv', text => text.replace('10500.5', '90500'), /^Row 4 of fillups: odometer out of order: 11,000.5 km on .* is not above 90,500 km/],
  ['fillups.csv', text => text.replace(/[^\n]+\n$/, ''), 'Row 4 of fillups: the file has 2 records, but the backup lists 3'],
  ['fillups.csv', text => text.slice(0, -26), /^Row 4 of fillups/],
  ['fillups.csv', text => text.replace('litres', 'liters'), 'Row 1 of fillups: the column litres is missing'],
  ['extras.csv', text => text.replace(',car,', ',van,'), 'Row 2 of extras: carId names van'],
  ['extras.csv', text => text.replace('机油', 'x'.repeat(2001)), 'at most 2,000 characters'],
  ['extras.csv', text => text.replace('机油', '机\0油'), 'NUL character'],
  ['manifest.json', text => text.replace('"schemaVersion": 1', '"schemaVersion": 2'), 'newer version'],
  ['manifest.json', () => '{', 'manifest.json is damaged'],
  ['manifest.json', null, 'manifest.json is missing'],
  ['reminders.csv', null, 'reminders.csv is missing'],
])('names what is wrong with %s (case %#)', async (name, change, message) => {
  await expect(restored(edited((await source()).zip, name, change))).rejects.toThrow(message);
});

it('names the bad row of a damaged file, and the checksum only when every row reads', async () => {
  const { zip } = await source();
  const damage = to => Buffer.from(zip.toString('latin1').replace('11000.5', to), 'latin1');
  await expect(restored(damage('11\xFF00.5'))).rejects.toThrow('Row 4 of fillups: invalid odometer');
  await expect(restored(damage('91000.5'))).rejects.toThrow('fillups.csv is damaged');
});

it('refuses a backup without a named photo, and never writes one', async () => {
  const { repository, zip } = await source();
  const [path] = await storedFiles();
  await expect(restored(edited(zip, path, null))).rejects.toThrow('which is not in the backup');
  await deleteFile(path);
  expect(await writeBackup(repository, readFile, () => {})).toBe(1);
  expect((await restored(await backupOf(repository, readFile))).attachments).toHaveLength(1);
});

it('restores nothing if a photo is written only in part', async () => {
  const { repository, contents, zip } = await source();
  const { write } = File.prototype;
  const cutOff = jest.spyOn(File.prototype, 'write').mockImplementationOnce(bytes => write.call(cutOff.mock.contexts[0], bytes.subarray(1)));
  await expect(restore(repository, zip)).rejects.toThrow('ENOSPC');
  expect([await contentsOf(repository), (await storedFiles()).length]).toEqual([contents, 3]);
});

it('reads a backup zipped again in a folder, and gives an absent column its default', async () => {
  const { contents, zip } = await source();
  const files = Object.entries(unzipSync(edited(zip, 'cars.csv', text => text.replace('archived', 'unknown'))));
  expect(await restored(zipSync(Object.fromEntries(files.flatMap(([name, bytes]) => [[`my backup\\${name}`, bytes], [`__MACOSX/._${name}`, bytes]]))))).toEqual(contents);
});

it('merges what is missing, keeps the phone\'s settings and photos, and names both sides of a conflict', async () => {
  const { repository, zip } = await source();
  const [, middle] = await repository.list('fillUps');
  await repository.delete('fillUps', middle.id);
  await repository.delete('attachments', (await repository.list('attachments'))[0].id);
  await repository.update('settings', 'settings', { distanceUnit: 'km' });
  await repository.insert('fillUps', { ...middle, id: 'again' });
  await expect(restore(repository, zip, 'merge')).rejects.toThrow(/^Row 3 of fillups: odometer out of order: 10,500.5 km on .* 10,500.5 km on .* If they are the same fill-up/);
  await repository.delete('fillUps', 'again');
  expect(await restore(repository, zip, 'merge')).toMatchObject({ fillUps: [middle], attachments: [] });
  expect((await repository.settings()).distanceUnit).toBe('km');
});

it('works alerts out afresh', async () => {
  const repository = await openMemoryRepository();
  await restore(repository, (await source()).zip);
  expect(await repository.list('reminders')).toMatchObject([{ notificationId: null, alertDate: '2098-12-25' }]);
});

it('guards only text that a spreadsheet would run', () => {
  expect(['=1+1', '-x', '\'@a', '\ta', 'it\'s', '\'a'].map(guardText)).toEqual(['\'=1+1', '\'-x', '\'\'@a', '\'\ta', 'it\'s', '\'a']);
});

describe('limits', () => {
  const open = bytes => openFiles([sourceOfBytes('big.zip', bytes)]);
  function declaring(zip, name, size) {
    const bytes = Buffer.from(zip);
    bytes.writeUInt32LE(size, bytes.lastIndexOf(name) - 46 + 24);
    return bytes;
  }

  it('refuses by declared size, reading next to nothing', async () => {
    const { zip } = await source();
    const huge = (size, start) => openFiles([{ name: 'big', size, read: async (_offset, length) => (length > 3 ? null : start) }]);
    await expect(huge(50 * 2 ** 20 + 1, strToU8('dat'))).rejects.toThrow('50 MB');
    await expect(huge(2 ** 32, zip.subarray(0, 3))).rejects.toThrow('4 GB');
    await expect(open(declaring(zip, 'fillups.csv', 51 * 2 ** 20))).rejects.toThrow('50 MB');
    await expect(open(declaring(zip, (await storedFiles())[0], 26 * 2 ** 20))).rejects.toThrow('25 MB');
    const crowded = Buffer.from(zip);
    crowded.writeUInt16LE(20_001, crowded.length - 12);
    await expect(open(crowded)).rejects.toThrow('20,000 files');
  });

  it('stops an entry that outgrows its declared size, and a file with too many rows', async () => {
    await expect(open(declaring(zipSync({ 'log.csv': new Uint8Array(2 ** 20) }), 'log.csv', 100))).rejects.toThrow('log.csv is damaged');
    await expect(open(strToU8(`date,odometer,litres,total\n${'1\n'.repeat(200_001)}`))).rejects.toThrow('200,000 rows');
  });
});
