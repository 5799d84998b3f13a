import { File, Paths } from 'expo-file-system';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { saveFile } from '@/lib/device/files';
import { launchApp, pause, see, tap } from '@/testing/app';
import { phone } from '@/testing/phone';
import { aCar, aFillUp, anExtra, aService, insertLogbook } from '@/testing/records';
import { contentsOf } from '@/testing/transfer';

const PHOTO_SIZE = 100_000;

async function seed(repository) {
  const service = aService({ cost: 100 });
  await insertLogbook(repository, { fillUps: [aFillUp(10000, 40, { note: '中石化, 高速' }), aFillUp(10500)], maintenance: [service], extras: [anExtra()] });
  for (const shade of [1, 2])
    await repository.insert('attachments', { id: `photo-${shade}`, maintenanceId: service.id, filePath: await saveFile('attachments', new Uint8Array(PHOTO_SIZE).fill(shade)), mimeType: 'image/jpeg', createdAt: service.date });
}

async function backUp() {
  const repository = await launchApp({ url: '/settings', seed });
  await tap('Full backup');
  await tap('Create backup');
  return { repository, contents: await contentsOf(repository), backup: phone.shared[0] };
}

async function choose(...documents) {
  await pause(1000);
  phone.documents = documents;
  await tap('Choose file');
}

afterEach(() => jest.restoreAllMocks());

it('check 10: a backup moves every field and photo to a fresh install', async () => {
  const { contents, backup } = await backUp();
  expect(backup.name).toMatch(/^backup-\d{8}\.zip$/);
  const fresh = await launchApp();
  await tap('Import a backup');
  await choose(backup);
  await see(/with the backup’s units, currency and language/);
  await tap('Replace all');
  await tap('Go to the Garage');
  await see('¥0.90/km');
  expect(await contentsOf(fresh)).toEqual(contents);
});

it('check 11: a corrupted backup names the row and changes nothing; a sound one says what it will remove', async () => {
  const { repository, contents, backup } = await backUp();
  const files = unzipSync(backup.bytes);
  await tap('Back');
  await tap('Import backup');
  await choose({ name: 'bad.zip', bytes: zipSync({ ...files, 'fillups.csv': strToU8(strFromU8(files['fillups.csv']).replace(',10500,', ',x,')) }) });
  await see('Row 3 of fillups: invalid odometer');
  await choose(backup);
  await tap('Replace all');
  await see(/removes from this device:\s+Cars: 1\s+Fill-ups: 2/);
  await tap('Cancel');
  await tap('Merge');
  await see('Already here, skipped');
  expect(await contentsOf(repository)).toEqual(contents);
});

it('check 12: a CSV export has a byte order mark, field names and legible Chinese', async () => {
  await launchApp({ url: '/transfer/export', seed });
  await tap(/^Fill-ups/);
  await tap('Export all five as a zip');
  const [one, all] = phone.shared;
  expect([one.name, ...one.bytes.subarray(0, 3)]).toEqual(['fillups.csv', 0xEF, 0xBB, 0xBF]);
  expect(strFromU8(one.bytes)).toMatch(/id,carId,date,odometerKm,litres,.*\r\n.*,10000,40,8,320,,true,false,"中石化, 高速",/);
  expect(Object.keys(unzipSync(all.bytes))).toEqual(['cars.csv', 'fillups.csv', 'maintenance.csv', 'extras.csv', 'reminders.csv']);
});

it('previews a plain CSV before adding it to a car', async () => {
  const repository = await launchApp({ url: '/transfer/import', seed });
  await choose({ name: 'log.csv', bytes: strToU8('date,odometer,litres,total,station\n2025-01-20,11000,50,400,A') });
  await see('9.0 L/100km');
  await see('station');
  expect(await repository.list('fillUps')).toHaveLength(2);
  await tap('Import 1 fill-up');
  expect(await repository.list('fillUps', { carId: 'car' })).toHaveLength(3);
});

it('marks the gap between an older log and the stored fill-ups', async () => {
  const repository = await launchApp({ url: '/transfer/import', seed });
  await choose({ name: 'log.csv', bytes: strToU8('date,odometer,litres,total\n2000-01-01,2000,40,320\n2000-01-20,2500,40,320') });
  await see(/^It is a long way from 2,500 km .* to 10,000 km/);
  await tap('Yes, some are missing', 'radio');
  await see('8.0 L/100km');
  await tap('Import 2 fill-ups');
  expect(await repository.list('fillUps', { missedPrevious: true })).toMatchObject([{ odometerKm: 10000 }]);
});

it('offers to count from a first fill-up far past the start, and points out one in the future', async () => {
  const repository = await launchApp({ url: '/transfer/import', seed: seeded => insertLogbook(seeded, { car: aCar({ initialOdometerKm: 0 }) }) });
  await choose({ name: 'log.csv', bytes: strToU8('date,odometer,litres,total\n2025-01-01,50000,40,320\n2205-01-20,50050,40,320') });
  await tap('Count from the first fill-up', 'radio');
  await see(/^50,050 km on 20 Jan 2205 is in the future/);
  await see(/^That average is unlikely/);
  await tap('Import 2 fill-ups');
  expect(await repository.list('cars')).toMatchObject([{ initialOdometerKm: null }]);
});

it('writes each photo out before it reads the next, both ways', async () => {
  const steps = [];
  function watch(owner, method, name) {
    const original = owner[method];
    jest.spyOn(owner, method).mockImplementation(function (...args) {
      const result = original.apply(this, args);
      const size = method === 'bytes' ? this.size : (result ?? args[0]).length;
      if (size >= PHOTO_SIZE)
        steps.push(`${name} ${size / PHOTO_SIZE}`);
      return result;
    });
  }
  await launchApp({ url: '/transfer/backup', seed });
  const probe = new File(Paths.cache, 'probe');
  probe.create();
  const handle = Object.getPrototypeOf(probe.open('r'));
  watch(File.prototype, 'bytes', 'read');
  watch(handle, 'readBytes', 'read');
  watch(File.prototype, 'write', 'write');
  watch(handle, 'writeBytes', 'write');
  await tap('Create backup');
  const [backup] = phone.shared;
  const oneAtATime = ['read 1', 'write 1', 'read 1', 'write 1'];
  // The stand-ins for the share sheet and the picker each handle the whole archive once.
  expect(steps.slice(0, -1)).toEqual(oneAtATime);

  await launchApp({ url: '/transfer/import' });
  steps.length = 0;
  await choose(backup);
  await tap('Replace all');
  expect(steps.slice(1)).toEqual(oneAtATime);
});
