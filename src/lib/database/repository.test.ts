import fc from 'fast-check';
import { storedFiles, wipeDevice } from '@/testing/device';
import { aCar, aFillUp, anExtra, aReminder, aService, insertLogbook } from '@/testing/records';
import { openSqlite } from '../../../scripts/sqlite';
import { saveFile } from '../device/files';
import { describeError } from '../errors';
import { columnsOf, TABLES } from '../records/tables';
import { openMemoryRepository } from './connection';
import { loadLogbook } from './logbook';
import { openRepository } from './repository';
import { sweepFiles } from './unused-files';

it('has exactly the columns that the record schemas declare', async () => {
  const connection = await openSqlite();
  await openRepository(connection);
  for (const table of TABLES) {
    const columns = await connection.getAllAsync(`SELECT name FROM pragma_table_info('${table}')`, []);
    expect(columns.map(column => column.name).sort()).toEqual(columnsOf(table).map(column => column.name).sort());
  }
});

it('rolls a failed transaction back, apart from a write queued beside it, and announces only the commit', async () => {
  const repository = await openMemoryRepository();
  await insertLogbook(repository);
  await repository.logbook('car');
  const changes = [];
  repository.subscribe(change => changes.push(change));
  const failing = repository.transaction(async (tx) => {
    await tx.insert('fillUps', aFillUp(100));
    throw new Error('stop');
  });
  const beside = repository.insert('extras', anExtra());
  await expect(failing).rejects.toThrow('stop');
  await beside;
  expect(await repository.list('fillUps')).toEqual([]);
  expect(await repository.logbook('car')).toMatchObject({ fillUps: [], extras: [{ amount: 30 }] });
  expect(changes).toEqual([{ carIds: new Set(['car']), tables: new Set(['extras']) }]);
});

it('enforces references, and keeps text as text', async () => {
  const repository = await openMemoryRepository();
  await expect(repository.insert('fillUps', aFillUp(100))).rejects.toThrow('FOREIGN KEY');
  const name = `Robert'); DROP TABLE cars; --`;
  await repository.insert('cars', aCar({ name }));
  expect(await repository.list('cars', { name })).toHaveLength(1);
});

it('reads every number back with the same bits, in the order of entry', async () => {
  const typed = fc.integer({ min: 1000, max: 5_000_000 }).chain(digits => fc.constantFrom(digits / 10_000, Math.ceil(digits / 10) / 1000, Math.ceil(digits / 10) * 0.001));
  const real = (min, max) => fc.oneof(typed, fc.double({ min, max, noNaN: true }));
  await fc.assert(fc.asyncProperty(fc.array(fc.tuple(real(1e-9, 2e7), real(0.1, 500), real(1e-9, 1e20)), { minLength: 100 }), async (numbers) => {
    const repository = await openMemoryRepository();
    const fillUps = numbers.map(([km, litres, unitPrice]) => aFillUp(km, litres, { unitPrice }));
    await insertLogbook(repository, { fillUps });
    expect(await repository.list('fillUps', { carId: 'car' })).toEqual(fillUps);
  }), { numRuns: 10 });
});

it('words a full disk, and keeps what it had', async () => {
  const connection = await openSqlite();
  const repository = await openRepository(connection);
  await insertLogbook(repository, { fillUps: [aFillUp(1)] });
  await connection.execAsync('PRAGMA max_page_count = 1');
  const many = Array.from({ length: 500 }, (_, index) => aFillUp(index + 2));
  expect(await repository.transaction(tx => tx.insertMany('fillUps', many)).catch(describeError)).toMatch(/^The storage is full/);
  expect((await repository.logbook('car')).fillUps).toHaveLength(1);
});

it('keeps the cached logbook equal to the database through any writes', async () => {
  const make = { fillUps: fields => aFillUp(1, 40, fields), maintenance: aService, extras: anExtra, reminders: fields => aReminder({ dueDate: '2030-01-01', ...fields }) };
  const step = fc.record({ table: fc.constantFrom(...Object.keys(make)), action: fc.constantFrom('insert', 'insert', 'update', 'delete'), pick: fc.nat(20), day: fc.integer({ min: 1, max: 4 }) });
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
    const connection = await openSqlite();
    const repository = await openRepository(connection);
    await insertLogbook(repository);
    for (const { table, action, pick, day } of steps) {
      const logbook = await repository.logbook('car');
      const target = logbook[table][pick % logbook[table].length];
      const fields = { date: `2026-03-0${day}T00:00:00Z`, odometerKm: pick + 1, maintenanceId: logbook.maintenance[0]?.id ?? null };
      await (action === 'insert' || !target ? repository.insert(table, make[table](fields)) : repository[action](table, target.id, fields));
    }
    expect(await repository.logbook('car')).toEqual(await loadLogbook(connection, 'car'));
  }), { numRuns: 30 });
});

it('sweeps only unnamed files from an earlier launch', async () => {
  const { File, Paths } = require('expo-file-system');
  wipeDevice();
  const repository = await openMemoryRepository();
  await insertLogbook(repository, { car: aCar({ photoPath: 'photos/named.jpg' }) });
  const recent = await saveFile('photos', new Uint8Array(1));
  for (const path of ['photos/named.jpg', 'photos/orphan.jpg', 'SQLite/tankful.db'])
    new File(Paths.document, path).create({ intermediates: true });
  await sweepFiles(repository);
  expect(await storedFiles()).toEqual([recent, 'photos/named.jpg'].sort());
  expect(new File(Paths.document, 'SQLite/tankful.db').exists).toBe(true);
});
